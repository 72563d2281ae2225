import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useSyncExternalStore } from 'react';

import type { Visit } from '../domain/visit/types';
import { useRequiredContext, useStores } from './context';
import type { VisitEdit } from './visitStore';

/** The visit as it was when its screen opened. `VisitScope` provides it to every route with a `visitId`. */
export const OpenedVisitContext = createContext<Visit | null>(null);

function subscribeToNothing(): () => void {
  return () => undefined;
}

export function useVisitId(): string {
  return useRequiredContext(OpenedVisitContext, 'OpenedVisitContext').id;
}

/**
 * Selects from the screen's visit. `selector` must return a primitive or a part of the visit; wrap it in
 * `useShallow` otherwise. A screen that is not focused ignores edits until it is focused again, so a
 * keystroke in an editor renders nothing behind it.
 */
export function useVisit<T>(selector: (visit: Visit) => T): T {
  const { visits } = useStores();
  const opened = useRequiredContext(OpenedVisitContext, 'OpenedVisitContext');
  const subscribe = useIsFocused() ? visits.subscribe : subscribeToNothing;
  // A deleted visit's screens stay mounted during the closing transition.
  return useSyncExternalStore(subscribe, () => selector(visits.getState().visits[opened.id] ?? opened));
}

/** A failed save shows in the app's banner, so the returned function reports nothing. */
export function useEditVisit(): (edit: VisitEdit) => void {
  const { visits } = useStores();
  const visitId = useVisitId();
  return useCallback((edit) => void visits.getState().editVisit(visitId, edit), [visits, visitId]);
}
