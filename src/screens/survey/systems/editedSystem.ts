import { createContext, useState } from 'react';

import { calculateUnitCapacities, type UnitCapacities } from '../../../domain/capacity/unitCapacity';
import { findById } from '../../../domain/collections';
import { addSystem, createSystem, updateSystem } from '../../../domain/survey/systems';
import type { System } from '../../../domain/survey/types';
import type { Visit } from '../../../domain/visit/types';
import { useRequiredContext, useServices, useStores } from '../../../store/context';
import { useEditVisit, useVisit, useVisitId } from '../../../store/useVisit';
import { type UndoableEdit, useUndoableEdit } from '../useUndoableEdit';

/** `visit` includes `system`, whether or not it is stored yet. */
export interface SystemSnapshot {
  visit: Visit;
  system: System;
  capacities: UnitCapacities;
}

interface EditedSystem {
  systemId: string;
  /** Cached per visit, so that all selectors share one calculation and receive stable references. */
  getSnapshot: (visit: Visit) => SystemSnapshot;
}

export const EditedSystemContext = createContext<EditedSystem | null>(null);

function createEditedSystem(initialSystem: System): EditedSystem {
  const snapshots = new WeakMap<Visit, SystemSnapshot>();
  return {
    systemId: initialSystem.id,
    getSnapshot(storedVisit) {
      const cached = snapshots.get(storedVisit);
      if (cached) return cached;
      const visit = addSystem(storedVisit, initialSystem);
      const system = findById(visit.systems, initialSystem.id) ?? initialSystem;
      const snapshot = { visit, system, capacities: calculateUnitCapacities(visit) };
      snapshots.set(storedVisit, snapshot);
      return snapshot;
    },
  };
}

/** The value for `EditedSystemContext`: the stored system with `systemId`, or a new one. */
export function useEditedSystemValue(visitId: string, systemId: string): EditedSystem {
  const { visits } = useStores();
  const { createId } = useServices();
  const [editedSystem] = useState(() => {
    const visit = visits.getState().getVisit(visitId);
    return createEditedSystem(findById(visit.systems, systemId) ?? createSystem(systemId, visit, createId));
  });
  return editedSystem;
}

/** `selector` has the constraints of a `useVisit` selector. */
export function useSystem<T>(selector: (snapshot: SystemSnapshot) => T): T {
  const { getSnapshot } = useRequiredContext(EditedSystemContext, 'EditedSystemContext');
  return useVisit((visit) => selector(getSnapshot(visit)));
}

interface SystemEditor {
  systemId: string;
  /** The current system, for event handlers. It does not subscribe. */
  getSystem: () => System;
  /** Stores a new system unchanged. */
  storeSystem: () => void;
  /** Stores a new system, and applies `update` to it. */
  editSystem: (update: (system: System, visit: Visit) => System) => void;
  editSystemWithUndo: (request: UndoableEdit<System>) => void;
}

export function useSystemEditor(): SystemEditor {
  const { systemId, getSnapshot } = useRequiredContext(EditedSystemContext, 'EditedSystemContext');
  const { visits } = useStores();
  const visitId = useVisitId();
  const editVisit = useEditVisit();
  const applyUndoableEdit = useUndoableEdit();
  return {
    systemId,
    getSystem: () => getSnapshot(visits.getState().getVisit(visitId)).system,
    storeSystem: () => editVisit((visit) => getSnapshot(visit).visit),
    editSystem: (update) =>
      editVisit((storedVisit) => {
        const { visit } = getSnapshot(storedVisit);
        return updateSystem(visit, systemId, (system) => update(system, visit));
      }),
    editSystemWithUndo: ({ message, edit, undo }) =>
      applyUndoableEdit({
        message,
        edit: (visit) => updateSystem(getSnapshot(visit).visit, systemId, edit),
        undo: (visit, previous) =>
          updateSystem(visit, systemId, (system) => undo(system, getSnapshot(previous).system)),
      }),
  };
}
