import { buildSystem, buildUnit } from '../../../dev/fixtures/surveyRecords';
import {
  addUnit,
  copyPreviousUnit,
  copyUnitToOthers,
  moveUnit,
  removeUnit,
  restoreInstallations,
  restoreUnit,
  updateUnit,
} from './units';

const names = ['A', 'B', 'C', 'D', 'E'];
const system = buildSystem(
  'vrf',
  names.map((name) => buildUnit(name)),
  { jointSpacingsMm: [1000, 2000, 3000] },
);

test('an added unit is unmeasured and adds an unmeasured spacing', () => {
  const result = addUnit(system, 'new', undefined);
  expect(result.indoorUnits[5]).toMatchObject({ id: 'new', routeLengthMm: null });
  expect(result.jointSpacingsMm).toEqual([1000, 2000, 3000, null]);
});

test.each([
  ['A', [2000, 3000]],
  ['B', [2000, 3000]],
  ['C', [1000, 3000]],
  ['D', [1000, 2000]],
  ['E', [1000, 2000]],
])('removing unit %s leaves the spacings %j', (name, expected) => {
  expect(removeUnit(system, `unit-${name}`).jointSpacingsMm).toEqual(expected);
});

test.each(names)('restoreUnit reverses the removal of unit %s', (name) => {
  expect(restoreUnit(removeUnit(system, `unit-${name}`), system, `unit-${name}`)).toEqual(system);
});

test.each([
  ['B', -1, 'BACDE'],
  ['B', 1, 'ACBDE'],
  ['A', -1, 'ABCDE'],
  ['E', 1, 'ABCDE'],
] as const)('moving unit %s by %d gives %s', (name, offset, expected) => {
  const { indoorUnits } = moveUnit(system, `unit-${name}`, offset);
  expect(indoorUnits.flatMap((unit) => unit.roomIds).join('')).toBe(expected);
});

describe('copying measurements', () => {
  const installation = { unitType: 'cassette', routeLengthMm: 3000, condensate: 'pump' } as const;
  const edited = updateUnit(system, 'unit-A', { ...installation, accessNote: 'Ladder', overrideW: 5000 });

  test('reaches every unit and leaves its room, capacity and access note', () => {
    expect(copyUnitToOthers(edited, 'unit-A').indoorUnits.slice(1)).toEqual(
      names.slice(1).map((name) => buildUnit(name, installation)),
    );
  });

  test('can be reversed', () => {
    expect(restoreInstallations(copyUnitToOthers(edited, 'unit-A'), edited, (id) => id !== 'unit-A')).toEqual(
      edited,
    );
  });

  test('keeps the type of a ducted unit that serves several rooms', () => {
    const withDucted = updateUnit(edited, 'unit-B', { unitType: 'ducted', roomIds: ['B', 'F'] });
    expect(copyUnitToOthers(withDucted, 'unit-A').indoorUnits[1].unitType).toBe('ducted');
  });

  test('from the previous unit changes one unit', () => {
    const routesMm = copyPreviousUnit(edited, 'unit-B').indoorUnits.map((unit) => unit.routeLengthMm);
    expect(routesMm).toEqual([3000, 3000, 5000, 5000, 5000]);
  });
});
