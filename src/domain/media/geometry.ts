import { getMarkMetrics } from './markStyle';
import { listRectangleCorners } from './shapes';
import { symbolSizes } from './symbols';
import { layOutText } from './textLayout';
import type { CanvasSize, Mark, MarkedCanvas, Point } from './types';

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

/** The largest size with the aspect ratio of `content` that fits in `frame`. */
export function fitSize(content: CanvasSize, frame: CanvasSize): CanvasSize {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** The vertices of a line mark, or two opposite corners of a text or a symbol. */
function listVertices(mark: Mark, size: CanvasSize): Point[] {
  const listCorners = ([x, y]: Point, { width, height }: CanvasSize, scale: number): Point[] => [
    [x - (width * scale) / 2, y - (height * scale) / 2],
    [x + (width * scale) / 2, y + (height * scale) / 2],
  ];
  switch (mark.kind) {
    case 'stroke':
      return mark.points;
    case 'line':
    case 'arrow':
      return [mark.start, mark.end];
    case 'rectangle':
      return [...listRectangleCorners(mark.start, mark.end), mark.start];
    case 'text':
      return listCorners(mark.position, layOutText(mark.text, size), 1);
    case 'symbol':
      return listCorners(mark.position, symbolSizes[mark.symbol], getMarkMetrics(size).symbolScale);
  }
}

function getBounds(points: readonly Point[]): { left: number; top: number; right: number; bottom: number } {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const projection = (point[0] - start[0]) * dx + (point[1] - start[1]) * dy;
  const fraction = projection <= 0 ? 0 : Math.min(1, projection / (dx * dx + dy * dy));
  return getDistance(point, [start[0] + fraction * dx, start[1] + fraction * dy]);
}

function getMarkDistance(mark: Mark, point: Point, size: CanvasSize): number {
  const vertices = listVertices(mark, size);
  if ('position' in mark) {
    const { left, top, right, bottom } = getBounds(vertices);
    return getDistance(point, [clamp(point[0], left, right), clamp(point[1], top, bottom)]);
  }
  return vertices.reduce(
    (distance, vertex, index) =>
      Math.min(distance, getSegmentDistance(point, vertex, vertices[index + 1] ?? vertex)),
    Infinity,
  );
}

/** The mark nearest to `point` within a fingertip's reach. Of equally near marks, the topmost. */
export function findMarkAt(canvas: MarkedCanvas, point: Point): Mark | null {
  let nearestMark: Mark | null = null;
  let nearestDistance = getMarkMetrics(canvas).touchRadius;
  for (const mark of canvas.marks) {
    const distance = getMarkDistance(mark, point, canvas);
    if (distance <= nearestDistance) {
      nearestMark = mark;
      nearestDistance = distance;
    }
  }
  return nearestMark;
}

/** Moves `mark` by `offset`, or as far as keeps all of it on the canvas. */
export function moveMark(mark: Mark, offset: Point, size: CanvasSize): Mark {
  const { left, top, right, bottom } = getBounds(listVertices(mark, size));
  const dx = Math.round(clamp(offset[0], -left, size.width - right));
  const dy = Math.round(clamp(offset[1], -top, size.height - bottom));
  const movePoint = ([x, y]: Point): Point => [x + dx, y + dy];
  if ('position' in mark) return { ...mark, position: movePoint(mark.position) };
  if (mark.kind === 'stroke') return { ...mark, points: mark.points.map(movePoint) };
  return { ...mark, start: movePoint(mark.start), end: movePoint(mark.end) };
}
