import { findById, insertAt, removeById, restoreById, updateById } from '../collections';
import type { IdGenerator, Visit } from '../visit/types';
import { getUnservedRooms } from './completeness';
import {
  type IndoorUnit,
  type IndoorUnitType,
  indoorUnitTypes,
  type Survey,
  type System,
  type SystemType,
} from './types';
import { createUnit, hasUnitInput, MAX_INDOOR_UNITS, setUnits } from './units';

/** Domestic multi-split outdoor units have at most five ports. */
const MAX_SUGGESTED_MULTI_SPLIT_UNITS = 5;

export function allowsSeveralUnits(type: SystemType): boolean {
  return type === 'multi' || type === 'vrf';
}

/** A ducted unit on its own outdoor unit is a ducted system, and not a single-split. */
export function getAllowedUnitTypes(type: SystemType): IndoorUnitType[] {
  return indoorUnitTypes.filter(
    (unitType) => allowsSeveralUnits(type) || (unitType === 'ducted') === (type === 'ducted'),
  );
}

function createEmptySystem(id: string, type: SystemType): System {
  return {
    id,
    type,
    outdoorPosition: '',
    mainLengthMm: null,
    jointSpacingsMm: [],
    indoorUnits: [],
    electrics: { supply: '', cableMm: null, hasIsolator: true, notes: '' },
  };
}

function suggestSystemType(unitCount: number): SystemType {
  if (unitCount <= 1) return 'single';
  return unitCount <= MAX_SUGGESTED_MULTI_SPLIT_UNITS ? 'multi' : 'vrf';
}

/** Starts with an unmeasured unit for each unserved room of `survey`, or one unit without a room. */
export function createSystem(id: string, survey: Survey, createId: IdGenerator): System {
  const rooms = getUnservedRooms(survey).slice(0, MAX_INDOOR_UNITS);
  const roomIdLists = rooms.length > 0 ? rooms.map((room) => [room.id]) : [[]];
  const units = roomIdLists.map((roomIds) => createUnit(createId(), 'wall', roomIds));
  return setUnits(createEmptySystem(id, suggestSystemType(units.length)), units);
}

/** Appends `system` unless `visit` already has a system with its ID. */
export function addSystem(visit: Visit, system: System): Visit {
  return findById(visit.systems, system.id) ? visit : { ...visit, systems: [...visit.systems, system] };
}

export function updateSystem(visit: Visit, systemId: string, update: (system: System) => System): Visit {
  return { ...visit, systems: updateById(visit.systems, systemId, update) };
}

/** Also clears `systemId` from photos. */
export function removeSystem(visit: Visit, systemId: string): Visit {
  return {
    ...visit,
    systems: removeById(visit.systems, systemId),
    photos: visit.photos.map((photo) => (photo.systemId === systemId ? { ...photo, systemId: null } : photo)),
  };
}

/** Reverses `removeSystem(previous, systemId)` and keeps every edit made since. */
export function restoreSystem(visit: Visit, previous: Visit, systemId: string): Visit {
  return {
    ...visit,
    systems: restoreById(visit.systems, previous.systems, systemId),
    photos: visit.photos.map((photo) =>
      findById(previous.photos, photo.id)?.systemId === systemId ? { ...photo, systemId } : photo,
    ),
  };
}

/** The units with input that `type` has no port for. `changeSystemType` moves each to its own system. */
export function getDisplacedUnits(system: System, type: SystemType): IndoorUnit[] {
  return allowsSeveralUnits(type) ? [] : system.indoorUnits.filter(hasUnitInput).slice(1);
}

function convertToOneUnit(system: System, type: 'single' | 'ducted'): IndoorUnit[] {
  const unit = system.indoorUnits.find(hasUnitInput) ?? system.indoorUnits[0];
  if (!unit) return [];
  if (type === 'single') {
    const unitType = unit.unitType === 'ducted' ? 'wall' : unit.unitType;
    return [{ ...unit, unitType, roomIds: unit.roomIds.slice(0, 1) }];
  }
  const mergedUnits = system.indoorUnits.filter((other) => other === unit || !hasUnitInput(other));
  return [
    { ...unit, unitType: 'ducted', roomIds: [...new Set(mergedUnits.flatMap((other) => other.roomIds))] },
  ];
}

function convertToSeveralUnits(system: System, survey: Survey, createId: IdGenerator): IndoorUnit[] {
  if (allowsSeveralUnits(system.type)) return system.indoorUnits;
  const units = convertToOneUnit(system, 'single');
  const systems = updateById(survey.systems, system.id, () => ({ ...system, indoorUnits: units }));
  const addedUnits = getUnservedRooms({ ...survey, systems }).map(({ id }) =>
    createUnit(createId(), 'wall', [id]),
  );
  return [...units, ...addedUnits].slice(0, MAX_INDOOR_UNITS);
}

/**
 * Changes the type and discards no measurement. A ducted system takes the rooms of unmeasured units, a
 * multi-split or VRF system gains a unit for each unserved room, and values that `type` does not use stay stored.
 */
export function changeSystemType(
  visit: Visit,
  systemId: string,
  type: SystemType,
  createId: IdGenerator,
): Visit {
  const system = findById(visit.systems, systemId);
  if (!system || system.type === type) return visit;
  const units =
    type === 'single' || type === 'ducted'
      ? convertToOneUnit(system, type)
      : convertToSeveralUnits(system, visit, createId);
  const addedSystems = getDisplacedUnits(system, type).map((unit) =>
    setUnits(createEmptySystem(createId(), unit.unitType === 'ducted' ? 'ducted' : 'single'), [unit]),
  );
  const systems = updateById(visit.systems, systemId, () => setUnits({ ...system, type }, units));
  return { ...visit, systems: insertAt(systems, visit.systems.indexOf(system) + 1, addedSystems) };
}

export function setJointSpacing(system: System, spacingIndex: number, lengthMm: number | null): System {
  const jointSpacingsMm = system.jointSpacingsMm.map((value, index) =>
    index === spacingIndex ? lengthMm : value,
  );
  return { ...system, jointSpacingsMm };
}

/** Gives each unmeasured spacing the length of the spacing before it. */
export function repeatJointSpacings(system: System): System {
  let previousMm: number | null = null;
  return {
    ...system,
    jointSpacingsMm: system.jointSpacingsMm.map((lengthMm) => (previousMm = lengthMm ?? previousMm)),
  };
}

export function canRepeatJointSpacings(system: System): boolean {
  return repeatJointSpacings(system).jointSpacingsMm.some(
    (lengthMm, index) => lengthMm !== system.jointSpacingsMm[index],
  );
}
