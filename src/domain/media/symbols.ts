import { buildCirclePath, buildPolylinePath, buildRectanglePath } from './shapes';
import type { CanvasSize, Point, SketchSymbol } from './types';

/** Before scaling. */
export const symbolSizes: Record<SketchSymbol, CanvasSize> = {
  indoor_unit: { width: 16, height: 6 },
  outdoor_unit: { width: 14, height: 10 },
  isolator: { width: 8, height: 8 },
};

/** The outline of `symbol`, centred on `position`, and the lines inside it. */
export function buildSymbolPaths(
  symbol: SketchSymbol,
  position: Point,
  scale: number,
): { outline: string; detail: string } {
  const toPoint = (x: number, y: number): Point => [position[0] + x * scale, position[1] + y * scale];
  const buildLine = (x1: number, y1: number, x2: number, y2: number): string =>
    buildPolylinePath([toPoint(x1, y1), toPoint(x2, y2)]);
  const { width, height } = symbolSizes[symbol];
  const details: Record<SketchSymbol, string[]> = {
    indoor_unit: [buildLine(-6, 1.2, 6, 1.2), buildLine(5, -1.1, 6, -1.1)],
    outdoor_unit: [
      buildCirclePath(toPoint(-2, 0), 3.2 * scale),
      buildLine(-5.2, 0, 1.2, 0),
      buildLine(-2, -3.2, -2, 3.2),
      buildLine(3.3, -2.8, 3.3, 2.8),
      buildLine(5, -2.8, 5, 2.8),
    ],
    isolator: [buildCirclePath(position, 2.4 * scale), buildLine(-1.1, 1.1, 1.1, -1.1)],
  };
  return {
    outline: buildRectanglePath(toPoint(-width / 2, -height / 2), toPoint(width / 2, height / 2)),
    detail: details[symbol].join(''),
  };
}
