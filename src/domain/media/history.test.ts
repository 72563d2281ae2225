import { createHistory, recordMarks, redoChange, undoChange } from './history';
import type { Mark } from './types';

const first: Mark = { id: 'first', color: '#E11D2E', kind: 'stroke', points: [[1, 1]] };
const second: Mark = { ...first, id: 'second' };
const history = recordMarks(createHistory([first]), [first, second]);

it('undoes the last change', () => {
  expect(undoChange(history).marks).toEqual([first]);
});

it('does not undo past the marks that it opened with', () => {
  expect(undoChange(undoChange(history)).marks).toEqual([first]);
});

it('redoes an undone change', () => {
  expect(redoChange(undoChange(history))).toEqual(history);
});

it('forgets undone changes after a new one', () => {
  expect(redoChange(recordMarks(undoChange(history), [])).marks).toEqual([]);
});
