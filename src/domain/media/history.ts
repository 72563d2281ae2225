import type { Mark } from './types';

const MAX_UNDO_COUNT = 200;

export interface MarkHistory {
  past: Mark[][];
  marks: Mark[];
  future: Mark[][];
}

export function createHistory(marks: Mark[]): MarkHistory {
  return { past: [], marks, future: [] };
}

export function recordMarks(history: MarkHistory, marks: Mark[]): MarkHistory {
  return { past: [...history.past, history.marks].slice(-MAX_UNDO_COUNT), marks, future: [] };
}

export function undoChange(history: MarkHistory): MarkHistory {
  const marks = history.past[history.past.length - 1];
  if (!marks) return history;
  return { past: history.past.slice(0, -1), marks, future: [history.marks, ...history.future] };
}

export function redoChange(history: MarkHistory): MarkHistory {
  const [marks, ...future] = history.future;
  if (!marks) return history;
  return { past: [...history.past, history.marks], marks, future };
}
