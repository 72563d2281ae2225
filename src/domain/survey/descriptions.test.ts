import { buildRoom, buildSystem } from '../../../dev/fixtures/surveyRecords';
import { describeJob, getSystemName } from './descriptions';

const rooms = ['Lounge', 'Bedroom', 'Study'].map((name) => buildRoom(name));
const multi = buildSystem('multi', []);
const singles = ['first', 'second'].map((id) => buildSystem('single', [], { id }));

test.each([
  [{ rooms: [], systems: [] }, 'No rooms yet'],
  [{ rooms, systems: [] }, '3 rooms'],
  [{ rooms, systems: [multi] }, 'Multi-split, 3 rooms'],
  [{ rooms, systems: singles }, '2 systems, 3 rooms'],
])('describeJob, case %#', (survey, expected) => {
  expect(describeJob(survey)).toBe(expected);
});

test('only systems that share a type are numbered', () => {
  const systems = [multi, ...singles];
  expect(systems.map((system) => getSystemName(system, systems))).toEqual([
    'Multi-split',
    'Single-split 1',
    'Single-split 2',
  ]);
});
