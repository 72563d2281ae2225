import { buildRoom, buildSystem, buildUnit, buildVisit } from '../../../dev/fixtures/surveyRecords';
import { findNextTarget } from './nextStep';
import { findNextIncompleteUnit } from './units';

const newSystem = { kind: 'system', systemId: null };

test('skips the record that is being edited', () => {
  const visit = buildVisit({ rooms: [buildRoom('Lounge', { widthMm: null })] });
  expect(findNextTarget(visit, { kind: 'room', roomId: 'Lounge' })).toEqual(newSystem);
});

test('leaves a missing address until the survey is done', () => {
  const visit = buildVisit({ siteAddress: '', rooms: [buildRoom('Lounge')] });
  const systems = [buildSystem('single', [buildUnit('Lounge')])];
  expect(findNextTarget(visit)).toEqual(newSystem);
  expect(findNextTarget({ ...visit, systems })).toEqual({ kind: 'details' });
});

test('the next incomplete unit after the last is the first', () => {
  const unmeasured = { routeLengthMm: null };
  const system = buildSystem('multi', [
    buildUnit('A', unmeasured),
    buildUnit('B'),
    buildUnit('C', unmeasured),
  ]);
  expect(findNextIncompleteUnit(system, 'unit-C')?.id).toBe('unit-A');
});
