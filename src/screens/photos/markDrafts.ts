import { useIsFocused } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useMemo } from 'react';

import { marksSchema } from '../../domain/media/marksSchema';
import type { Mark } from '../../domain/media/types';
import { useIsReadOnly, useStores } from '../../store/context';
import { useVisitId } from '../../store/useVisit';

export const noMarks: Mark[] = [];

/** `id` is that of a photo or a drawing, and `undefined` for a drawing that has never been saved. */
export function getMarkDraftKey(visitId: string, id: string | undefined): string {
  return `${visitId}/marks/${id ?? 'new'}`;
}

/** Whether the app closed while these marks were being edited. Reads the draft each time the screen is focused. */
export function useHasMarkDraft(id: string | undefined, savedMarks: Mark[]): boolean {
  const { drafts } = useStores();
  const draftKey = getMarkDraftKey(useVisitId(), id);
  const isFocused = useIsFocused();
  const isReadOnly = useIsReadOnly();
  return useMemo(() => {
    const marks = isFocused && !isReadOnly ? drafts.getDraft(draftKey, marksSchema) : null;
    return marks !== null && !dequal(marks, savedMarks);
  }, [drafts, draftKey, savedMarks, isFocused, isReadOnly]);
}
