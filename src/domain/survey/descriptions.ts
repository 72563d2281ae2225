import { formatCount } from '../format';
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
