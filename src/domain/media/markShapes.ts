import { getHaloColor, getMarkMetrics } from './markStyle';
import {
  buildPolylinePath,
  buildRectanglePath,
  createPathShape,
  createTextShapes,
  formatPoint,
  getMidpoint,
  type Shape,
} from './shapes';
import { buildSymbolPaths } from './symbols';
import { layOutText } from './textLayout';
import type { CanvasSize, Mark, MarkedCanvas, Point } from './types';

const ARROW_HEAD_ANGLE = Math.PI / 7;

/** Curves through the midpoints of `points`. A single point gives a dot. */
function buildStrokePath(points: readonly Point[]): string {
  const segments = points.map((point, index) => {
    const next = points[index + 1];
    const start = index === 0 ? `M${formatPoint(point)}` : '';
    return next
      ? `${start}Q${formatPoint(point)} ${formatPoint(getMidpoint(point, next))}`
      : `${start}L${formatPoint(point)}`;
  });
  return segments.join('');
}

function buildArrowPath(start: Point, end: Point, headLength: number): string {
  const angle = Math.atan2(start[1] - end[1], start[0] - end[0]);
  const getHeadPoint = (offset: number): Point => [
    end[0] + headLength * Math.cos(angle + offset),
    end[1] + headLength * Math.sin(angle + offset),
  ];
  const head = [getHeadPoint(-ARROW_HEAD_ANGLE), end, getHeadPoint(ARROW_HEAD_ANGLE)];
  return buildPolylinePath([start, end]) + buildPolylinePath(head);
}

export interface MarkShapes {
  /** A line's halo. It lies beneath every mark, so that it does not cut the lines that it crosses. */
  background: Shape[];
  foreground: Shape[];
}

/** The shapes of one mark in canvas coordinates. */
export function getMarkShapes(mark: Mark, size: CanvasSize): MarkShapes {
  const metrics = getMarkMetrics(size);
  const haloColor = getHaloColor(mark.color);
  const createLineShapes = (d: string): MarkShapes => ({
    background: [createPathShape(d, { stroke: haloColor, strokeWidth: metrics.haloWidth })],
    foreground: [createPathShape(d, { stroke: mark.color, strokeWidth: metrics.strokeWidth })],
  });

  switch (mark.kind) {
    case 'stroke':
      return createLineShapes(buildStrokePath(mark.points));
    case 'line':
      return createLineShapes(buildPolylinePath([mark.start, mark.end]));
    case 'rectangle':
      return createLineShapes(buildRectanglePath(mark.start, mark.end));
    case 'arrow':
      return createLineShapes(buildArrowPath(mark.start, mark.end, metrics.arrowHeadLength));
    case 'symbol': {
      const { outline, detail } = buildSymbolPaths(mark.symbol, mark.position, metrics.symbolScale);
      const foreground = [
        createPathShape(outline, { fill: haloColor, stroke: haloColor, strokeWidth: metrics.haloWidth }),
        createPathShape(outline + detail, { stroke: mark.color, strokeWidth: metrics.strokeWidth * 0.7 }),
      ];
      return { background: [], foreground };
    }
    case 'text': {
      const { lines, fontSize, lineHeight } = layOutText(mark.text, size);
      const [x, y] = mark.position;
      const foreground = lines.flatMap((line, index) =>
        createTextShapes(line, [x, y + (index - (lines.length - 1) / 2) * lineHeight], {
          fontSize,
          fontWeight: '700',
          textAnchor: 'middle',
          color: mark.color,
          haloColor,
        }),
      );
      return { background: [], foreground };
    }
  }
}

/** The shapes of every mark, for a `viewBox` of `0 0 width height`. */
export function getCanvasShapes(canvas: MarkedCanvas): Shape[] {
  const shapes = canvas.marks.map((mark) => getMarkShapes(mark, canvas));
  return [
    ...shapes.flatMap(({ background }) => background),
    ...shapes.flatMap(({ foreground }) => foreground),
  ];
}
