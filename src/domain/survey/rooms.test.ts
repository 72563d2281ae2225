import {
  buildPhoto,
  buildRoom,
  buildSystem,
  buildUnit,
  buildVisit,
  createSequentialIds,
} from '../../../dev/fixtures/surveyRecords';
import { changeRoomType, copyRoom, createRoom, removeRoom, restoreRoom, saveRoom } from './rooms';

const visit = buildVisit({
  rooms: [buildRoom('Lounge'), buildRoom('Study')],
  systems: [
    buildSystem('single', [buildUnit('Lounge')], { id: 'first' }),
    buildSystem('single', [buildUnit('Study')], { id: 'second' }),
  ],
  photos: [buildPhoto({ roomId: 'Lounge' })],
});

describe('createRoom', () => {
  test('takes the remembered height and no other dimension', () => {
    expect(createRoom('new', [], 2500)).toMatchObject({ lengthMm: null, widthMm: null, heightMm: 2500 });
  });

  test('follows the type and height of the last room, under an unused name', () => {
    const rooms = [buildRoom('Office', { type: 'office', heightMm: 2700 })];
    expect(createRoom('new', rooms, 2400)).toMatchObject({
      name: 'Office 2',
      type: 'office',
      heightMm: 2700,
    });
  });
});

test.each([
  ['Bedroom 2', 'Office'],
  ['Master bedroom', 'Master bedroom'],
])('changing the type of %j to office names it %j', (name, expected) => {
  expect(changeRoomType(buildRoom(name), 'office', visit.rooms).name).toBe(expected);
});

test('copies are numbered after the highest number in use', () => {
  const rooms = [buildRoom('Office'), buildRoom('Office 4')];
  const result = copyRoom(buildVisit({ rooms }), 'Office', 2, createSequentialIds());
  expect(result.rooms.map(({ name }) => name)).toEqual(['Office', 'Office 4', 'Office 5', 'Office 6']);
});

describe('removeRoom', () => {
  const result = removeRoom(visit, 'Lounge');

  test('leaves the unit with its measurements and no room', () => {
    expect(result.systems[0].indoorUnits).toMatchObject([{ roomIds: [], routeLengthMm: 5000 }]);
  });

  test('clears the tag of a photo', () => {
    expect(result.photos[0].roomId).toBeNull();
  });

  test('keeps the identity of an unaffected system', () => {
    expect(result.systems[1]).toBe(visit.systems[1]);
  });
});

describe('restoreRoom', () => {
  test('restores the order, the unit and the photo tag', () => {
    expect(restoreRoom(removeRoom(visit, 'Lounge'), visit, 'Lounge')).toEqual(visit);
  });

  test('keeps an edit made after the removal', () => {
    const edited = saveRoom(removeRoom(visit, 'Lounge'), buildRoom('Study', { name: 'Den' }));
    expect(restoreRoom(edited, visit, 'Lounge').rooms.map(({ name }) => name)).toEqual(['Lounge', 'Den']);
  });
});
