import type { UnitCapacity } from '../capacity/unitCapacity';
import { formatCount, formatDecimal, formatKilowatts, formatMetres } from '../format';
import { systemTypeLabels } from '../labels';
import type { IndoorUnit, IndoorUnitType, Room, Survey, System } from './types';

export const indoorUnitShortLabels: Record<IndoorUnitType, string> = {
  wall: 'Wall',
  cassette: 'Cassette',
  ducted: 'Ducted',
  floor: 'Floor',
};

/** "Multi-split, 3 rooms". */
export function describeJob({ rooms, systems }: Survey): string {
  const roomText = rooms.length > 0 ? formatCount(rooms.length, 'room') : 'No rooms yet';
  const [firstSystem] = systems;
  if (!firstSystem) return roomText;
  const systemText =
    systems.length === 1 ? systemTypeLabels[firstSystem.type] : formatCount(systems.length, 'system');
  return `${systemText}, ${roomText.toLowerCase()}`;
}

/** "Multi-split", or "Single-split 2" when `systems` holds several of that type. */
export function getSystemName(system: System, systems: readonly System[]): string {
  const label = systemTypeLabels[system.type];
  const sameType = systems.filter(({ type }) => type === system.type);
  const index = sameType.findIndex(({ id }) => id === system.id);
  return sameType.length > 1 && index >= 0 ? `${label} ${index + 1}` : label;
}

/** The names of the rooms that `unit` serves: "Lounge", "Bedroom, Study" or "No room". */
export function getUnitName(unit: IndoorUnit, rooms: readonly Room[]): string {
  const names = rooms.filter(({ id }) => unit.roomIds.includes(id)).map(({ name }) => name);
  return names.length > 0 ? names.join(', ') : 'No room';
}

/** "6.2 × 4.5 × 2.4 m". */
export function describeRoomSize({ lengthMm, widthMm, heightMm }: Room): string {
  if (lengthMm === null || widthMm === null || heightMm === null) return 'Not measured yet';
  return `${formatDecimal(lengthMm, 3)} × ${formatDecimal(widthMm, 3)} × ${formatMetres(heightMm)}`;
}

export const UNKNOWN_VALUE = '–';

export function formatOptionalKilowatts(powerW: number | null): string {
  return powerW === null ? UNKNOWN_VALUE : formatKilowatts(powerW);
}

/** "3 rooms add up to 6.0 kW for a 3.2 kW load". */
export function describeDerivedCapacity(capacity: UnitCapacity | undefined): string {
  if (!capacity?.derivedW) return 'There is no measured room to size it from';
  const { rooms, derivedW, loadW } = capacity;
  const source = rooms.length > 1 ? `${rooms.length} rooms add up to` : 'The room is sized at';
  const load = loadW === null ? '' : ` for a ${formatKilowatts(loadW)} load`;
  return `${source} ${formatKilowatts(derivedW)}${load}`;
}

/** "Wall · 3.5 kW · 8 m". */
export function describeUnit(unit: IndoorUnit, requiredW: number | null): string {
  const route = unit.routeLengthMm === null ? 'no route yet' : formatMetres(unit.routeLengthMm);
  const capacity = requiredW === null ? [] : [formatKilowatts(requiredW)];
  return [indoorUnitShortLabels[unit.unitType], ...capacity, route].join(' · ');
}
