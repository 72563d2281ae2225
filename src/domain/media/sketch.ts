import { buildPolylinePath, buildRectanglePath, createPathShape, type Shape } from './shapes';
import type { CanvasSize } from './types';

export const sketchSize: CanvasSize = { width: 1200, height: 1400 };
const SKETCH_GRID_SPACING = 50;

const PAPER_COLOR = '#FFFFFF';
const GRID_COLOR = '#DDE4EE';

/** The white sheet and faint grid beneath a drawing's marks. */
export function getGridShapes({ width, height }: CanvasSize): Shape[] {
  const lines: string[] = [];
  for (let x = SKETCH_GRID_SPACING; x < width; x += SKETCH_GRID_SPACING) {
    lines.push(
      buildPolylinePath([
        [x, 0],
        [x, height],
      ]),
    );
  }
  for (let y = SKETCH_GRID_SPACING; y < height; y += SKETCH_GRID_SPACING) {
    lines.push(
      buildPolylinePath([
        [0, y],
        [width, y],
      ]),
    );
  }
  return [
    createPathShape(buildRectanglePath([0, 0], [width, height]), { fill: PAPER_COLOR }),
    createPathShape(lines.join(''), { stroke: GRID_COLOR, strokeWidth: 2 }),
  ];
}
