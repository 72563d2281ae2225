import { findById, insertAt, removeById, restoreById, updateById } from '../collections';
import type { IndoorUnit, IndoorUnitType, Room, System } from './types';

export const MAX_INDOOR_UNITS = 64;

const measurementKeys = [
  'overrideW',
  'routeLengthMm',
  'heightDifferenceMm',
  'trunkingMm',
  'drainMm',
  'ductLengthMm',
  'ventCount',
  'plenumCount',
] as const;

export function createUnit(id: string, unitType: IndoorUnitType, roomIds: string[]): IndoorUnit {
  return {
    id,
    unitType,
    roomIds,
    overrideW: null,
    routeLengthMm: null,
    heightDifferenceMm: null,
    trunkingMm: null,
    condensate: 'gravity',
    drainMm: null,
    ductLengthMm: null,
    ventCount: null,
    plenumCount: null,
    accessNote: '',
  };
}

export function hasUnitInput(unit: IndoorUnit): boolean {
  return unit.accessNote !== '' || measurementKeys.some((key) => unit[key] !== null);
}

/** Sets the units and resizes `jointSpacingsMm` to match, whatever the type of `system`. */
export function setUnits(system: System, indoorUnits: IndoorUnit[]): System {
  const jointSpacingsMm = indoorUnits.slice(2).map((_, index) => system.jointSpacingsMm[index] ?? null);
  return { ...system, indoorUnits, jointSpacingsMm };
}

/** Appends an unmeasured unit with the type of the last unit. */
export function addUnit(system: System, unitId: string, room: Room | undefined): System {
  const unitType = system.indoorUnits[system.indoorUnits.length - 1]?.unitType ?? 'wall';
  return setUnits(system, [...system.indoorUnits, createUnit(unitId, unitType, room ? [room.id] : [])]);
}

export function updateUnit(system: System, unitId: string, changes: Partial<IndoorUnit>): System {
  const indoorUnits = updateById(system.indoorUnits, unitId, (unit) => ({ ...unit, ...changes }));
  return { ...system, indoorUnits };
}

/** Only a ducted unit serves several rooms, so any other type keeps the first. */
export function changeUnitType(system: System, unitId: string, unitType: IndoorUnitType): System {
  const roomIds = findById(system.indoorUnits, unitId)?.roomIds ?? [];
  return updateUnit(system, unitId, {
    unitType,
    roomIds: unitType === 'ducted' ? roomIds : roomIds.slice(0, 1),
  });
}

/** Toggles `roomId` among a ducted unit's rooms, and replaces the room of any other unit. */
export function selectUnitRoom(system: System, unitId: string, roomId: string): System {
  const unit = findById(system.indoorUnits, unitId);
  if (unit?.unitType !== 'ducted') return updateUnit(system, unitId, { roomIds: [roomId] });
  const roomIds = unit.roomIds.includes(roomId)
    ? unit.roomIds.filter((id) => id !== roomId)
    : [...unit.roomIds, roomId];
  return updateUnit(system, unitId, { roomIds });
}

/** Whether `unit` lacks the room or the route that a complete survey needs. */
function isUnitIncomplete(unit: IndoorUnit): boolean {
  return unit.roomIds.length === 0 || unit.routeLengthMm === null;
}

/** The first incomplete unit after `currentUnitId`, continuing from the start of the list. */
export function findNextIncompleteUnit(system: System, currentUnitId: string | null): IndoorUnit | undefined {
  const units = system.indoorUnits;
  const index = units.findIndex(({ id }) => id === currentUnitId);
  return [...units.slice(index + 1), ...units.slice(0, Math.max(index, 0))].find(isUnitIncomplete);
}

/** The index of the spacing that leads to the joint of `unitId`. The last two units share a joint. */
function getSpacingIndex(system: System, unitId: string): number {
  const unitIndex = system.indoorUnits.findIndex(({ id }) => id === unitId);
  return Math.max(0, Math.min(unitIndex, system.jointSpacingsMm.length) - 1);
}

/** Also removes the spacing that leads to the unit's joint. */
export function removeUnit(system: System, unitId: string): System {
  const spacingIndex = getSpacingIndex(system, unitId);
  const jointSpacingsMm = system.jointSpacingsMm.filter((_, index) => index !== spacingIndex);
  return setUnits({ ...system, jointSpacingsMm }, removeById(system.indoorUnits, unitId));
}

/** Reverses `removeUnit(previous, unitId)` and keeps every edit made since. */
export function restoreUnit(system: System, previous: System, unitId: string): System {
  const spacingIndex = getSpacingIndex(previous, unitId);
  const spacingMm = previous.jointSpacingsMm[spacingIndex] ?? null;
  const jointSpacingsMm = insertAt(system.jointSpacingsMm, spacingIndex, [spacingMm]);
  return setUnits(
    { ...system, jointSpacingsMm },
    restoreById(system.indoorUnits, previous.indoorUnits, unitId),
  );
}

/** Moves a unit along the trunk. The spacings belong to the trunk, so they keep their order. */
export function moveUnit(system: System, unitId: string, offset: -1 | 1): System {
  const unit = findById(system.indoorUnits, unitId);
  if (!unit) return system;
  const index = Math.max(0, system.indoorUnits.indexOf(unit) + offset);
  return { ...system, indoorUnits: insertAt(removeById(system.indoorUnits, unitId), index, [unit]) };
}

/** Copies everything but the rooms, the capacity override and the access note. */
function copyInstallation(source: IndoorUnit, target: IndoorUnit): IndoorUnit {
  const { id, roomIds, overrideW, accessNote } = target;
  const unitType = roomIds.length > 1 ? target.unitType : source.unitType;
  return { ...source, id, roomIds, overrideW, accessNote, unitType };
}

export function copyUnitToOthers(system: System, sourceId: string): System {
  const source = findById(system.indoorUnits, sourceId);
  if (!source) return system;
  const indoorUnits = system.indoorUnits.map((unit) =>
    unit === source ? unit : copyInstallation(source, unit),
  );
  return { ...system, indoorUnits };
}

/** Reverses a copy onto the units that `isTarget` selects, and keeps edits to the others. */
export function restoreInstallations(
  system: System,
  previous: System,
  isTarget: (unitId: string) => boolean,
): System {
  const indoorUnits = system.indoorUnits.map((unit) => {
    const previousUnit = findById(previous.indoorUnits, unit.id);
    return previousUnit && isTarget(unit.id) ? copyInstallation(previousUnit, unit) : unit;
  });
  return { ...system, indoorUnits };
}

export function copyPreviousUnit(system: System, unitId: string): System {
  const source = system.indoorUnits[system.indoorUnits.findIndex(({ id }) => id === unitId) - 1];
  if (!source) return system;
  const indoorUnits = updateById(system.indoorUnits, unitId, (unit) => copyInstallation(source, unit));
  return { ...system, indoorUnits };
}
