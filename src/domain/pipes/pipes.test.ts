import { buildSystem, buildUnit } from '../../../dev/fixtures/surveyRecords';
import { listPipeRuns, measureUnitDistancesMm } from './pipeRuns';
import { selectPipeSize } from './pipeSizes';

const units = ['A', 'B', 'C', 'D'].map((roomId) => buildUnit(roomId, { routeLengthMm: 1000 }));
const trunk = { mainLengthMm: 10_000, jointSpacingsMm: [2000, 3000] };
const capacitiesW = [5000, 2200, 2200, 2700];

test.each([
  [2500, '1/4', '3/8'],
  [2501, '1/4', '1/2'],
  [5000, '1/4', '1/2'],
  [5001, '3/8', '5/8'],
  [7100, '3/8', '5/8'],
  [7101, '3/8', '3/4'],
])('%d W takes %s liquid and %s gas', (capacityW, liquid, gas) => {
  expect(selectPipeSize(capacityW)).toEqual({ liquid, gas });
});

test('each VRF run is sized by the units downstream, and 2.2 + 2.2 + 2.7 kW is exactly 7.1 kW', () => {
  const runs = listPipeRuns(buildSystem('vrf', units, trunk), capacitiesW);

  expect(runs.slice(0, 3).map((run) => [run.kind, run.capacityW, run.size?.gas])).toEqual([
    ['main', 12_100, '3/4'],
    ['spacing', 7100, '5/8'],
    ['spacing', 4900, '1/2'],
  ]);
});

test('the last two VRF units share the last joint', () => {
  expect(measureUnitDistancesMm(buildSystem('vrf', units, trunk))).toEqual([11_000, 13_000, 16_000, 16_000]);
});

test('a multi-split has a main only when one is measured, and never a spacing', () => {
  const listKinds = (mainLengthMm: number | null) =>
    listPipeRuns(buildSystem('multi', units, { ...trunk, mainLengthMm }), capacitiesW).map((run) => run.kind);

  expect(listKinds(null)).toEqual(['route', 'route', 'route', 'route']);
  expect(listKinds(4000)).toEqual(['main', 'route', 'route', 'route', 'route']);
});

test('a single-split ignores a main that is left from an earlier type', () => {
  expect(measureUnitDistancesMm(buildSystem('single', units.slice(0, 1), trunk))).toEqual([1000]);
});

test('a run has no size while a unit that it feeds has no capacity', () => {
  const runs = listPipeRuns(buildSystem('vrf', units, trunk), [5000, null, 2200, 2700]);

  expect(runs.slice(0, 3).map((run) => run.size?.gas)).toEqual([undefined, undefined, '1/2']);
});
