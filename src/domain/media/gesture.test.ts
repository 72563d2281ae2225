import {
  type CanvasTool,
  continueGesture,
  finishGesture,
  type GestureResult,
  setLabelText,
  startGesture,
  type TextMark,
} from './gesture';
import type { Mark, Point } from './types';

const size = { width: 1000, height: 1000 };
const style = { id: 'new', color: '#E11D2E' };
const label: TextMark = {
  id: 'label',
  color: '#FFFFFF',
  kind: 'text',
  position: [500, 500],
  text: 'Unit here',
};
const line: Mark = { id: 'line', color: '#FFFFFF', kind: 'line', start: [100, 100], end: [900, 100] };

function touch(marks: Mark[], tool: CanvasTool, origin: Point, ...path: Point[]): GestureResult {
  const gesture = startGesture({ ...size, marks }, tool, origin, style);
  if (!gesture) return { kind: 'none' };
  return finishGesture(
    path.reduce((current, point) => continueGesture(current, point, size), gesture),
    marks,
  );
}

describe('drawing', () => {
  it('records a freehand stroke in whole pixels', () => {
    expect(touch([], 'pen', [10.4, 10], [50, 60.6])).toEqual({
      kind: 'changed',
      marks: [
        {
          ...style,
          kind: 'stroke',
          points: [
            [10, 10],
            [50, 61],
          ],
        },
      ],
    });
  });

  it('stops a stroke at the edge of the canvas', () => {
    expect(touch([], 'pen', [10, 10], [-80, 1200])).toMatchObject({
      marks: [
        {
          points: [
            [10, 10],
            [0, 1000],
          ],
        },
      ],
    });
  });

  it('draws an arrow from the first touch to the last', () => {
    expect(touch([], 'arrow', [10, 10], [90, 90], [300, 20])).toMatchObject({
      marks: [{ kind: 'arrow', start: [10, 10], end: [300, 20] }],
    });
  });

  it('draws nothing for a tap with the arrow tool', () => {
    expect(touch([], 'arrow', [10, 10], [12, 12])).toEqual({ kind: 'none' });
  });

  it('straightens a nearly level line', () => {
    expect(touch([], 'line', [100, 100], [600, 120])).toMatchObject({ marks: [{ end: [600, 100] }] });
  });

  it('puts a symbol wholly on the canvas', () => {
    expect(touch([], 'isolator', [0, 500])).toMatchObject({
      marks: [{ symbol: 'isolator', position: [40, 500] }],
    });
  });
});

describe('labels', () => {
  it('asks for the text of a new label', () => {
    expect(touch([], 'text', [200, 300])).toMatchObject({
      kind: 'text_requested',
      mark: { position: [200, 300], text: '' },
    });
  });

  it('asks to reword a tapped label', () => {
    expect(touch([label], 'text', [540, 505])).toEqual({ kind: 'text_requested', mark: label });
  });

  it('moves a dragged label by the distance dragged', () => {
    expect(touch([label], 'text', [540, 505], [640, 305])).toEqual({
      kind: 'changed',
      marks: [{ ...label, position: [600, 300] }],
    });
  });

  it('keeps a label that is typed at the edge on the canvas', () => {
    expect(setLabelText({ ...size, marks: [] }, { ...label, position: [0, 500] }, 'Drain')).toMatchObject([
      { position: [69, 500] },
    ]);
  });

  it('removes a label whose text is cleared', () => {
    expect(setLabelText({ ...size, marks: [line, label] }, label, '  ')).toEqual([line]);
  });
});

describe('moving and erasing', () => {
  it('moves a line no further than the edge', () => {
    expect(touch([line], 'move', [500, 110], [900, 310])).toMatchObject({
      marks: [{ start: [200, 300], end: [1000, 300] }],
    });
  });

  it('erases only the touched mark', () => {
    expect(touch([line, label], 'erase', [300, 120])).toEqual({ kind: 'changed', marks: [label] });
  });

  it('erases the upper of two overlapping marks', () => {
    expect(touch([line, { ...line, id: 'upper' }], 'erase', [300, 100])).toEqual({
      kind: 'changed',
      marks: [line],
    });
  });

  it('does not select a rectangle by its empty interior', () => {
    const rectangle: Mark = { ...line, kind: 'rectangle', end: [900, 900] };
    expect(touch([rectangle], 'erase', [500, 500])).toEqual({ kind: 'none' });
  });
});
