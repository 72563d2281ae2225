import { MILLI, sumBy } from '../numbers';
import type { IndoorUnit, Room, Survey, System } from '../survey/types';
import { calculateRoomCapacity, roundUpToStandardSize } from './roomCapacity';

/** A value is `null` while the unit has no room, or one of its rooms has no size. */
export interface UnitCapacity {
  /** The unit's rooms that still exist. */
  rooms: Room[];
  /** The sum of the rooms' effective capacities, or of this unit's shares of them. */
  derivedW: number | null;
  /** The unit's override, else `derivedW`. */
  requiredW: number | null;
  /** The rooms' calculated load. A room with n units contributes 1/n of its load. */
  loadMilliW: number | null;
  loadW: number | null;
}

export type UnitCapacities = ReadonlyMap<string, UnitCapacity>;

export interface SystemCapacity {
  requiredW: number | null;
  /** A unit whose load is unknown contributes its required capacity. */
  loadW: number | null;
}

/** `null` when `values` is empty or contains `null`. */
function sumKnownValues(values: readonly (number | null)[]): number | null {
  return values.length === 0 || values.includes(null) ? null : sumBy(values, (value) => value ?? 0);
}

function convertToWatts(milliW: number | null): number | null {
  return milliW === null ? null : Math.ceil(milliW / MILLI);
}

function calculateRoomShare(
  room: Room,
  unitCount: number,
): { capacityW: number | null; loadMilliW: number | null } {
  const { effectiveW, loadW, loadMilliW } = calculateRoomCapacity(room);
  if (unitCount === 1) return { capacityW: effectiveW, loadMilliW };
  const sharedW = room.overrideW ?? loadW;
  return {
    capacityW: sharedW === null ? null : roundUpToStandardSize(Math.ceil(sharedW / unitCount)),
    loadMilliW: loadMilliW === null ? null : Math.floor(loadMilliW / unitCount),
  };
}

/** By indoor unit ID. Units of different systems can share a room, so this takes the whole survey. */
export function calculateUnitCapacities(survey: Survey): UnitCapacities {
  const units = survey.systems.flatMap((system) => system.indoorUnits);
  const roomsById = new Map(survey.rooms.map((room) => [room.id, room]));
  const unitCountsByRoomId = new Map<string, number>();
  for (const roomId of units.flatMap((unit) => unit.roomIds)) {
    unitCountsByRoomId.set(roomId, (unitCountsByRoomId.get(roomId) ?? 0) + 1);
  }

  function calculateUnitCapacity(unit: IndoorUnit): UnitCapacity {
    const rooms = unit.roomIds.flatMap((roomId) => roomsById.get(roomId) ?? []);
    const shares = rooms.map((room) => calculateRoomShare(room, unitCountsByRoomId.get(room.id) ?? 1));
    const derivedW = sumKnownValues(shares.map((share) => share.capacityW));
    const loadMilliW = sumKnownValues(shares.map((share) => share.loadMilliW));
    return {
      rooms,
      derivedW,
      requiredW: unit.overrideW ?? derivedW,
      loadMilliW,
      loadW: convertToWatts(loadMilliW),
    };
  }

  return new Map(units.map((unit) => [unit.id, calculateUnitCapacity(unit)]));
}

export function getUnitCapacity(capacities: UnitCapacities, indoorUnitId: string): UnitCapacity {
  const capacity = capacities.get(indoorUnitId);
  if (!capacity) throw new Error(`capacities has no entry for indoorUnitId ${indoorUnitId}`);
  return capacity;
}

export function calculateSystemCapacity(system: System, capacities: UnitCapacities): SystemCapacity {
  const units = system.indoorUnits.map((unit) => getUnitCapacity(capacities, unit.id));
  const loadsMilliW = units.map(
    ({ loadMilliW, requiredW }) => loadMilliW ?? (requiredW === null ? null : requiredW * MILLI),
  );
  return {
    requiredW: sumKnownValues(units.map((unit) => unit.requiredW)),
    loadW: convertToWatts(sumKnownValues(loadsMilliW)),
  };
}
