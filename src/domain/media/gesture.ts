import { removeById, updateById } from '../collections';
import { clamp, findMarkAt, getDistance, moveMark } from './geometry';
import { getMarkMetrics } from './markStyle';
import type { CanvasSize, Mark, MarkedCanvas, Point, SketchSymbol } from './types';

export type CanvasTool = 'pen' | 'arrow' | 'line' | 'rectangle' | 'text' | SketchSymbol | 'move' | 'erase';

export type TextMark = Extract<Mark, { kind: 'text' }>;

/** One touch, from the finger's landing to its lifting. */
export interface CanvasGesture {
  action: 'draw' | 'drag' | 'erase';
  origin: Point;
  /** `mark` as it was when the touch began. */
  initialMark: Mark;
  mark: Mark;
  isNewMark: boolean;
  /** False while the touch is still a tap. */
  hasMoved: boolean;
}

export type GestureResult =
  | { kind: 'none' }
  | { kind: 'changed'; marks: Mark[] }
  /** The text is empty for a new label. */
  | { kind: 'text_requested'; mark: TextMark };

/** A line within this slope of horizontal or vertical is straightened, as a wall would be. */
const SNAP_SLOPE = 0.09;

function clampPoint([x, y]: Point, size: CanvasSize): Point {
  return [Math.round(clamp(x, 0, size.width)), Math.round(clamp(y, 0, size.height))];
}

function snapToAxis(start: Point, end: Point): Point {
  const dx = Math.abs(end[0] - start[0]);
  const dy = Math.abs(end[1] - start[1]);
  if (dy < dx * SNAP_SLOPE) return [end[0], start[1]];
  return dx < dy * SNAP_SLOPE ? [start[0], end[1]] : end;
}

/** `style` is that of the mark to create. Returns `null` when the touch has nothing to act on. */
export function startGesture(
  canvas: MarkedCanvas,
  tool: CanvasTool,
  touch: Point,
  style: Pick<Mark, 'id' | 'color'>,
): CanvasGesture | null {
  const origin = clampPoint(touch, canvas);
  const start = (action: CanvasGesture['action'], mark: Mark): CanvasGesture => ({
    action,
    origin,
    initialMark: mark,
    mark,
    isNewMark: mark.id === style.id,
    hasMoved: false,
  });
  const findMark = (kind: Mark['kind']): Mark | null =>
    findMarkAt({ ...canvas, marks: canvas.marks.filter((mark) => mark.kind === kind) }, origin);

  switch (tool) {
    case 'pen':
      return start('draw', { ...style, kind: 'stroke', points: [origin] });
    case 'arrow':
    case 'line':
    case 'rectangle':
      return start('draw', { ...style, kind: tool, start: origin, end: origin });
    case 'text':
      return start('drag', findMark('text') ?? { ...style, kind: 'text', position: origin, text: '' });
    case 'indoor_unit':
    case 'outdoor_unit':
    case 'isolator': {
      const symbol: Mark = { ...style, kind: 'symbol', position: origin, symbol: tool };
      const touchedMark = findMark('symbol');
      const isSameSymbol = touchedMark?.kind === 'symbol' && touchedMark.symbol === tool;
      return start('drag', isSameSymbol ? touchedMark : moveMark(symbol, [0, 0], canvas));
    }
    case 'move':
    case 'erase': {
      const mark = findMarkAt(canvas, origin);
      return mark && start(tool === 'move' ? 'drag' : 'erase', mark);
    }
  }
}

/** Reads none of the canvas's other marks, so its cost does not depend on their number. */
export function continueGesture(gesture: CanvasGesture, touch: Point, size: CanvasSize): CanvasGesture {
  const { action, origin, initialMark, mark } = gesture;
  if (action === 'erase') return gesture;
  const point = clampPoint(touch, size);
  const { strokeWidth, touchRadius } = getMarkMetrics(size);

  if (action === 'draw' && mark.kind === 'stroke') {
    const lastPoint = mark.points[mark.points.length - 1] ?? origin;
    if (getDistance(lastPoint, point) < strokeWidth / 2) return gesture;
    return { ...gesture, hasMoved: true, mark: { ...mark, points: [...mark.points, point] } };
  }
  if (!gesture.hasMoved && getDistance(origin, point) < touchRadius / 2) return gesture;
  if (action === 'draw' && 'end' in mark) {
    const end = mark.kind === 'line' ? snapToAxis(origin, point) : point;
    return { ...gesture, hasMoved: true, mark: { ...mark, end } };
  }
  const offset: Point = [point[0] - origin[0], point[1] - origin[1]];
  return { ...gesture, hasMoved: true, mark: moveMark(initialMark, offset, size) };
}

/** False for a line, arrow or rectangle that has no length yet. */
export function isGestureVisible(gesture: CanvasGesture): boolean {
  return gesture.hasMoved || !(gesture.isNewMark && 'end' in gesture.mark);
}

export function finishGesture(gesture: CanvasGesture, marks: Mark[]): GestureResult {
  const { action, mark, isNewMark, hasMoved } = gesture;
  if (action === 'erase') return { kind: 'changed', marks: removeById(marks, mark.id) };
  if (mark.kind === 'text' && (isNewMark || !hasMoved)) return { kind: 'text_requested', mark };
  if (isNewMark && isGestureVisible(gesture)) return { kind: 'changed', marks: [...marks, mark] };
  return hasMoved ? { kind: 'changed', marks: updateById(marks, mark.id, () => mark) } : { kind: 'none' };
}

/** Adds or rewords the label `mark` and keeps it on the canvas. Blank `text` removes it. */
export function setLabelText(canvas: MarkedCanvas, mark: TextMark, text: string): Mark[] {
  const otherMarks = removeById(canvas.marks, mark.id);
  const label = { ...mark, text: text.replace(/\s+/g, ' ').trim() };
  return label.text === '' ? otherMarks : [...otherMarks, moveMark(label, [0, 0], canvas)];
}
