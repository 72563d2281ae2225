import { formatCount } from '../format';
import type { Customer } from '../visit/types';
import { getSystemName, getUnitName } from './descriptions';
import type { Room, Survey, System } from './types';

/** The record to open. A `null` ID means that the record has yet to be created. */
export type SurveyTarget =
  | { kind: 'details' }
  | { kind: 'room'; roomId: string | null }
  | { kind: 'system'; systemId: string | null; unitId?: string }
  | { kind: 'electrics' };

export type CompletenessKey = 'customer' | 'rooms' | 'served' | 'routes' | 'outdoor' | 'electrics';

export interface CompletenessItem {
  key: CompletenessKey;
  isDone: boolean;
  /** An instruction while the item is open, and a statement once it is done. */
  title: string;
  detail: string;
  target: SurveyTarget;
}

export interface Completeness {
  items: CompletenessItem[];
  doneCount: number;
  isComplete: boolean;
}

type ItemState = Omit<CompletenessItem, 'key'>;

const newRoom: SurveyTarget = { kind: 'room', roomId: null };
const newSystem: SurveyTarget = { kind: 'system', systemId: null };

function createOpenItem(title: string, detail: string, target: SurveyTarget): ItemState {
  return { isDone: false, title, detail, target };
}

function createDoneItem(title: string, detail: string, target: SurveyTarget): ItemState {
  return { isDone: true, title, detail, target };
}

function getFirstSystemTarget(systems: readonly System[]): SurveyTarget {
  return { kind: 'system', systemId: systems[0]?.id ?? null };
}

function hasCapacity(room: Room): boolean {
  return room.overrideW !== null || ![room.lengthMm, room.widthMm, room.heightMm].includes(null);
}

export function getUnservedRooms({ rooms, systems }: Survey): Room[] {
  const servedIds = new Set(systems.flatMap((system) => system.indoorUnits.flatMap((unit) => unit.roomIds)));
  return rooms.filter((room) => !servedIds.has(room.id));
}

function hasElectrics({ electrics }: System): boolean {
  return electrics.supply.trim() !== '' && electrics.cableMm !== null;
}

function checkCustomer({ customerName, siteAddress }: Customer): ItemState {
  const target: SurveyTarget = { kind: 'details' };
  if (!customerName.trim()) return createOpenItem('Add the customer', 'The visit has no name yet', target);
  if (!siteAddress.trim()) return createOpenItem('Add the address', 'The site has no address yet', target);
  return createDoneItem('Customer and address', customerName, target);
}

function checkRooms({ rooms }: Survey): ItemState {
  const [firstRoom] = rooms;
  if (!firstRoom) return createOpenItem('Add a room', 'No rooms yet', newRoom);
  const unmeasured = rooms.find((room) => !hasCapacity(room));
  if (unmeasured) {
    const target: SurveyTarget = { kind: 'room', roomId: unmeasured.id };
    return createOpenItem('Measure the rooms', `${unmeasured.name} has no size yet`, target);
  }
  const target: SurveyTarget = { kind: 'room', roomId: firstRoom.id };
  return createDoneItem('Rooms measured', formatCount(rooms.length, 'room'), target);
}

function findUnitWithoutRoom(systems: readonly System[]): SurveyTarget | null {
  for (const system of systems) {
    const unit = system.indoorUnits.find(({ roomIds }) => roomIds.length === 0);
    if (unit) return { kind: 'system', systemId: system.id, unitId: unit.id };
  }
  return null;
}

function checkServedRooms(survey: Survey): ItemState {
  const title = 'Give every room a unit';
  if (survey.rooms.length === 0) return createOpenItem(title, 'Add a room first', newRoom);
  const [firstRoom, ...otherRooms] = getUnservedRooms(survey);
  if (!firstRoom) {
    const detail = formatCount(survey.systems.length, 'system');
    return createDoneItem('Every room has a unit', detail, getFirstSystemTarget(survey.systems));
  }
  const subject = otherRooms.length > 0 ? `${otherRooms.length + 1} rooms have` : `${firstRoom.name} has`;
  return createOpenItem(title, `${subject} no unit yet`, findUnitWithoutRoom(survey.systems) ?? newSystem);
}

function findRouteGap(system: System, { rooms, systems }: Survey): ItemState | null {
  const title = 'Measure the pipe routes';
  const name = getSystemName(system, systems);
  const target: SurveyTarget = { kind: 'system', systemId: system.id };
  if (system.indoorUnits.length === 0)
    return createOpenItem('Add an indoor unit', `${name} has none`, target);
  for (const [index, unit] of system.indoorUnits.entries()) {
    const unitTarget = { ...target, unitId: unit.id };
    if (unit.roomIds.length === 0) {
      return createOpenItem('Give every unit a room', `${name}: unit ${index + 1} has no room`, unitTarget);
    }
    if (unit.routeLengthMm === null) {
      return createOpenItem(title, `No route yet to ${getUnitName(unit, rooms)}`, unitTarget);
    }
  }
  if (system.type !== 'vrf') return null;
  if (system.mainLengthMm === null) return createOpenItem(title, `${name} has no main length yet`, target);
  const index = system.jointSpacingsMm.indexOf(null);
  if (index < 0) return null;
  return createOpenItem(title, `${name} has no length from joint ${index + 1} to ${index + 2}`, target);
}

function checkRoutes(survey: Survey): ItemState {
  const { systems } = survey;
  if (systems.length === 0) return createOpenItem('Measure the pipe routes', 'Add a system first', newSystem);
  for (const system of systems) {
    const gap = findRouteGap(system, survey);
    if (gap) return gap;
  }
  const detail = formatCount(systems.flatMap((system) => system.indoorUnits).length, 'indoor unit');
  return createDoneItem('Pipe routes measured', detail, getFirstSystemTarget(systems));
}

function checkOutdoorPositions({ systems }: Survey): ItemState {
  const title = 'Position the outdoor unit';
  if (systems.length === 0) return createOpenItem(title, 'Add a system first', newSystem);
  const system = systems.find(({ outdoorPosition }) => !outdoorPosition.trim());
  if (system) {
    const detail = `${getSystemName(system, systems)} has no outdoor position yet`;
    return createOpenItem(title, detail, { kind: 'system', systemId: system.id });
  }
  const detail = formatCount(systems.length, 'outdoor unit');
  return createDoneItem('Outdoor positions chosen', detail, getFirstSystemTarget(systems));
}

function checkElectrics({ systems }: Survey): ItemState {
  const title = 'Add the electrics';
  if (systems.length === 0) return createOpenItem(title, 'Add a system first', newSystem);
  const target: SurveyTarget = { kind: 'electrics' };
  const system = systems.find((candidate) => !hasElectrics(candidate));
  if (!system) {
    return createDoneItem('Electrics recorded', formatCount(systems.length, 'supply', 'supplies'), target);
  }
  const missingValue = system.electrics.supply.trim() ? 'cable run' : 'supply';
  return createOpenItem(title, `${getSystemName(system, systems)} has no ${missingValue} yet`, target);
}

/** The six requirements of a finished survey, in the order that an installer works through them. */
export function getCompleteness(visit: Customer & Survey): Completeness {
  const items: CompletenessItem[] = [
    { key: 'customer', ...checkCustomer(visit) },
    { key: 'rooms', ...checkRooms(visit) },
    { key: 'served', ...checkServedRooms(visit) },
    { key: 'routes', ...checkRoutes(visit) },
    { key: 'outdoor', ...checkOutdoorPositions(visit) },
    { key: 'electrics', ...checkElectrics(visit) },
  ];
  const doneCount = items.filter((item) => item.isDone).length;
  return { items, doneCount, isComplete: doneCount === items.length };
}
