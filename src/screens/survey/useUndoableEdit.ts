import type { Visit } from '../../domain/visit/types';
import { useFeedback } from '../../store/context';
import { useEditVisit } from '../../store/useVisit';

export interface UndoableEdit<T> {
  message: string;
  edit: (value: T) => T;
  /** `previous` is the value that `edit` received. */
  undo: (value: T, previous: T) => T;
}

/** Applies an edit and shows a toast with an Undo button. */
export function useUndoableEdit(): (request: UndoableEdit<Visit>) => void {
  const editVisit = useEditVisit();
  const { showToast } = useFeedback();
  return ({ message, edit, undo }) =>
    editVisit((previous) => {
      showToast({ message, onUndo: () => editVisit((visit) => undo(visit, previous)) });
      return edit(previous);
    });
}
