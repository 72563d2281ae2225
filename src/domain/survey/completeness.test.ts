import { buildRoom, buildSystem, buildUnit, buildVisit } from '../../../dev/fixtures/surveyRecords';
import { getCompleteness } from './completeness';

const system = buildSystem('single', [buildUnit('Lounge')]);
const completeVisit = buildVisit({ rooms: [buildRoom('Lounge')], systems: [system] });

function getOpenItems(changes) {
  return getCompleteness({ ...completeVisit, ...changes }).items.filter((item) => !item.isDone);
}

test('a finished survey has six of six items done', () => {
  expect(getCompleteness(completeVisit)).toMatchObject({ doneCount: 6, isComplete: true });
});

test('a visit without rooms has only its customer done', () => {
  expect(getCompleteness(buildVisit())).toMatchObject({ doneCount: 1, isComplete: false });
});

test('a blank address targets the visit details', () => {
  expect(getOpenItems({ siteAddress: ' ' })).toMatchObject([{ target: { kind: 'details' } }]);
});

test('a room without a size targets that room', () => {
  expect(getOpenItems({ rooms: [buildRoom('Lounge', { widthMm: null })] })).toMatchObject([
    { detail: 'Lounge has no size yet', target: { kind: 'room', roomId: 'Lounge' } },
  ]);
});

test('a capacity override replaces the size of a room', () => {
  expect(getOpenItems({ rooms: [buildRoom('Lounge', { widthMm: null, overrideW: 3500 })] })).toEqual([]);
});

test('an unserved room targets a new system', () => {
  expect(getOpenItems({ rooms: [buildRoom('Lounge'), buildRoom('Study')] })).toMatchObject([
    { detail: 'Study has no unit yet', target: { kind: 'system', systemId: null } },
  ]);
});

test('an unserved room targets a unit that has no room, when there is one', () => {
  const systems = [buildSystem('single', [buildUnit('Lounge', { roomIds: [] })])];
  const target = { kind: 'system', systemId: 'system', unitId: 'unit-Lounge' };
  expect(getOpenItems({ systems })).toMatchObject([
    { key: 'served', target },
    { key: 'routes', detail: 'Single-split: unit 1 has no room', target },
  ]);
});

test('a unit without a route targets that unit', () => {
  const systems = [buildSystem('single', [buildUnit('Lounge', { routeLengthMm: null })])];
  expect(getOpenItems({ systems })).toMatchObject([{ target: { unitId: 'unit-Lounge' } }]);
});

test.each([
  [{ mainLengthMm: null, jointSpacingsMm: [3000] }, 'VRF has no main length yet'],
  [{ mainLengthMm: 9000, jointSpacingsMm: [null] }, 'VRF has no length from joint 1 to 2'],
])('a VRF system needs every trunk length: %j', (trunk, detail) => {
  const names = ['A', 'B', 'C'];
  const systems = [
    buildSystem(
      'vrf',
      names.map((name) => buildUnit(name)),
      trunk,
    ),
  ];
  expect(getOpenItems({ rooms: names.map((name) => buildRoom(name)), systems })).toMatchObject([{ detail }]);
});

test('a blank outdoor position is open', () => {
  expect(getOpenItems({ systems: [{ ...system, outdoorPosition: '' }] })).toMatchObject([{ key: 'outdoor' }]);
});

test.each([
  [{ supply: '' }, 'Single-split has no supply yet'],
  [{ cableMm: null }, 'Single-split has no cable run yet'],
])('electrics need a supply and a cable run: %j', (changes, detail) => {
  const systems = [{ ...system, electrics: { ...system.electrics, ...changes } }];
  expect(getOpenItems({ systems })).toMatchObject([{ detail, target: { kind: 'electrics' } }]);
});
