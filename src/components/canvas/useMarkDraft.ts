import { dequal } from 'dequal';
import { useState } from 'react';

import {
  createHistory,
  type MarkHistory,
  recordMarks,
  redoChange,
  undoChange,
} from '../../domain/media/history';
import { marksSchema } from '../../domain/media/marksSchema';
import type { Mark } from '../../domain/media/types';
import { useStores } from '../../store/context';

interface MarkDraft {
  marks: Mark[];
  hasChanges: boolean;
  canUndo: boolean;
  canRedo: boolean;
  changeMarks: (marks: Mark[]) => void;
  /** Sets what a restart restores, and changes neither `marks` nor the history. */
  storeDraft: (marks: Mark[]) => void;
  undo: () => void;
  redo: () => void;
  clearDraft: () => void;
}

/** Marks with undo and redo, kept as a draft until saved. Undoing a restored draft gives `savedMarks`. */
export function useMarkDraft(draftKey: string, savedMarks: Mark[]): MarkDraft {
  const { drafts } = useStores();
  const [restoredMarks] = useState(() => drafts.getDraft(draftKey, marksSchema));
  const [history, setHistory] = useState(() =>
    restoredMarks && !dequal(restoredMarks, savedMarks)
      ? recordMarks(createHistory(savedMarks), restoredMarks)
      : createHistory(savedMarks),
  );

  function storeDraft(marks: Mark[]): void {
    if (dequal(marks, savedMarks)) drafts.clearDraft(draftKey);
    else drafts.setDraft(draftKey, marks);
  }

  function applyHistory(next: MarkHistory): void {
    setHistory(next);
    storeDraft(next.marks);
  }

  return {
    marks: history.marks,
    hasChanges: !dequal(history.marks, savedMarks),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    changeMarks: (marks) => applyHistory(recordMarks(history, marks)),
    storeDraft,
    undo: () => applyHistory(undoChange(history)),
    redo: () => applyHistory(redoChange(history)),
    clearDraft: () => drafts.clearDraft(draftKey),
  };
}
