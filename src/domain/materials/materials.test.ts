import { buildRoom, buildSystem, buildUnit, buildVisit } from '../../../dev/fixtures/surveyRecords';
import { updateSystem } from '../survey/systems';
import type { IndoorUnit, System, SystemType } from '../survey/types';
import { updateUnit } from '../survey/units';
import type { Visit } from '../visit/types';
import { calculateMaterials } from './calculateMaterials';
import {
  getMovedQuantityMilli,
  keepOrphanedOverride,
  listOrphanedOverrides,
  overrideMaterial,
  resetMaterial,
} from './materialEdits';
import type { MaterialLine } from './types';

const PIPE_KEY = 'pipe:route:unit-A';

function buildSurvey(
  type: SystemType,
  unitChanges: Partial<IndoorUnit>[],
  systemChanges: Partial<System> = {},
): Visit {
  const rooms = unitChanges.map((_, index) => buildRoom('ABCD'.charAt(index)));
  const units = rooms.map((room, index) => buildUnit(room.id, unitChanges[index]));
  return buildVisit({ rooms, systems: [buildSystem(type, units, systemChanges)] });
}

function listLines(visit: Visit): MaterialLine[] {
  return calculateMaterials(visit, visit.materialEdits);
}

function findLine(visit: Visit, sourceKey: string): MaterialLine | undefined {
  return listLines(visit).find((line) => line.sourceKey === sourceKey);
}

function getQuantity(visit: Visit, sourceKey: string): number | undefined {
  const line = findLine(visit, sourceKey);
  return line && line.quantityMilli / 1000;
}

function changeUnit(visit: Visit, changes: Partial<IndoorUnit>): Visit {
  return updateSystem(visit, 'system', (system) => updateUnit(system, 'unit-A', changes));
}

describe('quantities', () => {
  test.each([
    [6000, 7],
    [10_000, 11],
    [12_000, 14],
    [50_000, 55],
  ])('a route of %d mm buys %d m of pipe', (routeLengthMm, metres) => {
    expect(getQuantity(buildSurvey('single', [{ routeLengthMm }]), PIPE_KEY)).toBe(metres);
  });

  test('trunking and bends are rounded for each unit, not for their sum', () => {
    const visit = buildSurvey('multi', [{ trunkingMm: 5000 }, { trunkingMm: 5000 }]);

    expect([getQuantity(visit, 'trunking'), getQuantity(visit, 'trunking_bend')]).toEqual([6, 2]);
  });

  test('interconnect cable follows each route plus 2 m, and the main and spacings once', () => {
    const visit = buildSurvey('vrf', [{}, {}, {}], { mainLengthMm: 10_000, jointSpacingsMm: [3500] });

    expect(getQuantity(visit, 'interconnect_cable')).toBe(3 * (5 + 2) + 10 + 3.5);
  });

  test('only VRF has branch joints, one fewer than its units', () => {
    expect(getQuantity(buildSurvey('vrf', [{}, {}, {}]), 'branch_joint')).toBe(2);
    expect(getQuantity(buildSurvey('multi', [{}, {}, {}]), 'branch_joint')).toBeUndefined();
  });

  test('ducting counts for ducted units only', () => {
    const visit = buildSurvey('multi', [{ unitType: 'ducted', ductLengthMm: 4500 }, { ductLengthMm: 9000 }]);

    expect(getQuantity(visit, 'duct')).toBe(4.5);
  });

  test('a key other than pipe has one line for the whole visit', () => {
    const systems = ['A', 'B'].map((id) => buildSystem('single', [buildUnit(id)], { id }));
    const visit = buildVisit({ rooms: [buildRoom('A'), buildRoom('B')], systems });

    expect(listLines(visit).filter((line) => line.materialKey === 'outdoor_bracket')).toMatchObject([
      { quantityMilli: 2000 },
    ]);
  });

  test('zero quantities are left out', () => {
    const visit = buildSurvey('single', [{ trunkingMm: 2000, drainMm: 0 }]);

    expect(listLines(visit).flatMap((line) => line.materialKey ?? [])).toEqual([
      'pipe_pair',
      'trunking',
      'interconnect_cable',
      'power_cable',
      'outdoor_bracket',
      'mounting_kit',
      'isolator',
    ]);
  });

  test('the units are listed without a brand', () => {
    const lines = listLines(buildSurvey('multi', [{}, { unitType: 'cassette', overrideW: 3500 }]));

    expect(lines.filter((line) => line.group === 'units').map((line) => line.description)).toEqual([
      'Wall unit, 2.0 kW',
      'Cassette, 3.5 kW',
      'Multi-split outdoor unit, 5.5 kW',
    ]);
  });
});

describe('an override', () => {
  const surveyed = buildSurvey('single', [{ drainMm: 3000 }]);
  const overridden = overrideMaterial(surveyed, findLine(surveyed, 'drain_hose')!, 10_000);

  test('replaces the quantity until it is reset', () => {
    expect(getQuantity(overridden, 'drain_hose')).toBe(10);
    expect(getQuantity(resetMaterial(overridden, 'drain_hose'), 'drain_hose')).toBe(3);
  });

  test('of zero keeps its line, so that it can be reset', () => {
    expect(getQuantity(overrideMaterial(surveyed, findLine(surveyed, 'drain_hose')!, 0), 'drain_hose')).toBe(
      0,
    );
  });

  test('reports the old calculated quantity when that moves', () => {
    const visit = changeUnit(overridden, { drainMm: 4000 });

    expect(getMovedQuantityMilli(findLine(visit, 'drain_hose')!, visit.materialEdits)).toBe(3000);
  });

  test('whose source has gone waits for a decision', () => {
    const visit = changeUnit(overridden, { drainMm: 0 });

    expect(listOrphanedOverrides(listLines(visit), visit.materialEdits)).toMatchObject([
      { description: 'Drain hose' },
    ]);
  });

  test('whose source has gone returns to the schedule when it is kept', () => {
    const visit = changeUnit(overridden, { drainMm: 0 });
    const [orphan] = listOrphanedOverrides(listLines(visit), visit.materialEdits);

    expect(getQuantity(keepOrphanedOverride(visit, orphan!), 'drain_hose')).toBe(10);
  });
});
