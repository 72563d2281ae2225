import { findById, removeById, restoreById, upsertById } from '../collections';
import { roomTypeLabels } from '../labels';
import type { IdGenerator, Visit } from '../visit/types';
import type { IndoorUnit, Room, RoomType, System } from './types';

function removeNumberSuffix(name: string): string {
  return name.replace(/ \d+$/, '');
}

function getUniqueName(baseName: string, rooms: readonly Room[]): string {
  const names = new Set(rooms.map(({ name }) => name));
  let name = baseName;
  for (let suffix = 2; names.has(name); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}

/** "Bedroom", then "Bedroom 2". */
function suggestRoomName(type: RoomType, otherRooms: readonly Room[]): string {
  return getUniqueName(roomTypeLabels[type], otherRooms);
}

/** A suggested name follows the type, and a name that the installer typed does not. */
export function changeRoomType(room: Room, type: RoomType, rooms: readonly Room[]): Room {
  const hasSuggestedName = removeNumberSuffix(room.name) === roomTypeLabels[room.type];
  if (!hasSuggestedName || type === room.type) return { ...room, type };
  return { ...room, type, name: suggestRoomName(type, removeById(rooms, room.id)) };
}

/** Takes the type and height of the last of `rooms`, else `rememberedHeightMm`. */
export function createRoom(id: string, rooms: readonly Room[], rememberedHeightMm: number | null): Room {
  const lastRoom = rooms[rooms.length - 1];
  const type = lastRoom?.type ?? 'bedroom';
  return {
    id,
    name: suggestRoomName(type, rooms),
    type,
    lengthMm: null,
    widthMm: null,
    heightMm: lastRoom?.heightMm ?? rememberedHeightMm,
    overrideW: null,
  };
}

export function saveRoom(visit: Visit, room: Room): Visit {
  return { ...visit, rooms: upsertById(visit.rooms, room) };
}

/** Appends `copyCount` rooms with the type, size and capacity of `roomId`, numbered after its name. */
export function copyRoom(visit: Visit, roomId: string, copyCount: number, createId: IdGenerator): Visit {
  const room = findById(visit.rooms, roomId);
  if (!room) return visit;
  const baseName = removeNumberSuffix(room.name);
  const highestNumber = Math.max(
    ...visit.rooms
      .filter(({ name }) => removeNumberSuffix(name) === baseName)
      .map(({ name }) => Number(name.slice(baseName.length)) || 1),
  );
  const copies = Array.from({ length: copyCount }, (_, index) => ({
    ...room,
    id: createId(),
    name: `${baseName} ${highestNumber + index + 1}`,
  }));
  return { ...visit, rooms: [...visit.rooms, ...copies] };
}

/** Keeps the identity of each system in which `update` changes no unit. */
function updateUnits(systems: readonly System[], update: (unit: IndoorUnit) => IndoorUnit): System[] {
  return systems.map((system) => {
    const indoorUnits = system.indoorUnits.map(update);
    const isChanged = indoorUnits.some((unit, index) => unit !== system.indoorUnits[index]);
    return isChanged ? { ...system, indoorUnits } : system;
  });
}

/** Also clears `roomId` from units and photos. A unit left without a room keeps its measurements. */
export function removeRoom(visit: Visit, roomId: string): Visit {
  return {
    ...visit,
    rooms: removeById(visit.rooms, roomId),
    systems: updateUnits(visit.systems, (unit) =>
      unit.roomIds.includes(roomId) ? { ...unit, roomIds: unit.roomIds.filter((id) => id !== roomId) } : unit,
    ),
    photos: visit.photos.map((photo) => (photo.roomId === roomId ? { ...photo, roomId: null } : photo)),
  };
}

/** Reverses `removeRoom(previous, roomId)` and keeps every edit made since. */
export function restoreRoom(visit: Visit, previous: Visit, roomId: string): Visit {
  const previousUnits = previous.systems.flatMap((system) => system.indoorUnits);
  return {
    ...visit,
    rooms: restoreById(visit.rooms, previous.rooms, roomId),
    systems: updateUnits(visit.systems, (unit) => {
      const servedRoom = findById(previousUnits, unit.id)?.roomIds.includes(roomId);
      const acceptsRoom = unit.roomIds.length === 0 || unit.unitType === 'ducted';
      return servedRoom && acceptsRoom ? { ...unit, roomIds: [...unit.roomIds, roomId] } : unit;
    }),
    photos: visit.photos.map((photo) =>
      findById(previous.photos, photo.id)?.roomId === roomId ? { ...photo, roomId } : photo,
    ),
  };
}
