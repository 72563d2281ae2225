import fc from 'fast-check';
import {
  buildPhoto,
  buildRoom,
  buildSystem,
  buildUnit,
  buildVisit,
  createSequentialIds,
} from '../../../dev/fixtures/surveyRecords';
import {
  addSystem,
  changeSystemType,
  createSystem,
  removeSystem,
  repeatJointSpacings,
  restoreSystem,
} from './systems';
import { systemTypes } from './types';

const names = ['A', 'B', 'C'];
const rooms = names.map((name) => buildRoom(name));

function changeTypes(visit, types) {
  const createId = createSequentialIds();
  return types.reduce((current, type) => changeSystemType(current, 'system', type, createId), visit);
}

function getRoomIds(system) {
  return system.indoorUnits.map((unit) => unit.roomIds);
}

describe('createSystem', () => {
  test.each([
    [0, 'single'],
    [1, 'single'],
    [2, 'multi'],
    [5, 'multi'],
    [6, 'vrf'],
  ])('suggests for %d unserved rooms the type %s', (roomCount, expected) => {
    const survey = {
      rooms: Array.from({ length: roomCount }, (_, index) => buildRoom(`${index}`)),
      systems: [],
    };
    expect(createSystem('system', survey, createSequentialIds()).type).toBe(expected);
  });

  test('has a unit for each unserved room only', () => {
    const survey = { rooms, systems: [buildSystem('single', [buildUnit('B')])] };
    expect(getRoomIds(createSystem('new', survey, createSequentialIds()))).toEqual([['A'], ['C']]);
  });
});

describe('changeSystemType', () => {
  const emptyVisit = buildVisit({ rooms });
  const unmeasuredVisit = addSystem(emptyVisit, createSystem('system', emptyVisit, createSequentialIds()));
  const measuredVisit = buildVisit({
    rooms,
    systems: [
      buildSystem(
        'vrf',
        names.map((name) => buildUnit(name)),
        { mainLengthMm: 9000, jointSpacingsMm: [2000] },
      ),
    ],
  });

  test('to ducted merges unmeasured units into one', () => {
    expect(changeTypes(unmeasuredVisit, ['ducted']).systems).toMatchObject([
      { indoorUnits: [{ unitType: 'ducted', roomIds: names }] },
    ]);
  });

  test('from ducted gives each room its own unit', () => {
    const [system] = changeTypes(unmeasuredVisit, ['ducted', 'multi']).systems;
    expect(getRoomIds(system)).toEqual([['A'], ['B'], ['C']]);
  });

  test('to single-split moves each further measured unit to its own system', () => {
    expect(changeTypes(measuredVisit, ['single']).systems.map(getRoomIds)).toEqual([
      [['A']],
      [['B']],
      [['C']],
    ]);
  });

  test('from VRF to multi-split and back keeps the trunk', () => {
    expect(changeTypes(measuredVisit, ['multi', 'vrf'])).toEqual(measuredVisit);
  });

  test('keeps every measured route through any sequence of types', () => {
    const typeSequences = fc.array(fc.constantFrom(...systemTypes), { maxLength: 6 });
    fc.assert(
      fc.property(typeSequences, (types) => {
        const units = changeTypes(measuredVisit, types).systems.flatMap((system) => system.indoorUnits);
        expect(units.filter((unit) => unit.routeLengthMm === 5000)).toHaveLength(3);
      }),
      { seed: 1 },
    );
  });
});

describe('removeSystem', () => {
  const visit = buildVisit({
    rooms,
    systems: [buildSystem('single', [buildUnit('A')])],
    photos: [buildPhoto({ systemId: 'system' })],
  });

  test('clears the tag of a photo', () => {
    expect(removeSystem(visit, 'system')).toMatchObject({ systems: [], photos: [{ systemId: null }] });
  });

  test('is reversed by restoreSystem', () => {
    expect(restoreSystem(removeSystem(visit, 'system'), visit, 'system')).toEqual(visit);
  });
});

test('repeatJointSpacings fills blanks from the spacing before, and overwrites nothing', () => {
  const system = { ...buildSystem('vrf', []), jointSpacingsMm: [null, 3000, null, 5000, null] };
  expect(repeatJointSpacings(system).jointSpacingsMm).toEqual([null, 3000, 3000, 5000, 5000]);
});
