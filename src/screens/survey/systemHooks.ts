import { useShallow } from 'zustand/react/shallow';

import { getSystemName } from '../../domain/survey/descriptions';
import { findById } from '../../domain/collections';
import { useVisit } from '../../store/useVisit';

/** Changes only when a system is added or removed, so a list does not re-render while its forms are edited. */
export function useSystemIds(): string[] {
  return useVisit(useShallow((visit) => visit.systems.map(({ id }) => id)));
}

export function useSystemName(systemId: string): string {
  return useVisit(({ systems }) => {
    const system = findById(systems, systemId);
    return system ? getSystemName(system, systems) : '';
  });
}
