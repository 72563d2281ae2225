import { useShallow } from 'zustand/react/shallow';

import { useVisit } from '../../store/useVisit';

/** Changes only when a system is added or removed, so a list does not re-render while its forms are edited. */
export function useSystemIds(): string[] {
  return useVisit(useShallow((visit) => visit.systems.map(({ id }) => id)));
}
