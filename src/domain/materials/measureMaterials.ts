import type { SystemPlan, UnitPlan } from '../capacity/systemPlans';
import { formatMetres } from '../format';
import { MILLI } from '../numbers';
import { countBranchJoints, getRunName, type PipeRun } from '../pipes/pipeRuns';
import type { MaterialKey } from './types';

export const TRUNKING_LENGTH_MM = 2000;
const BEND_INTERVAL_MM = 3000;
const CABLE_ALLOWANCE_MM = 2000;

/** What one unit, run or system adds to a material. A millimetre is a thousandth of the unit `m`. */
export interface Contribution {
  materialKey: MaterialKey;
  quantityMilli: number;
  sourceName: string;
}

/** The run plus 10%, rounded up to whole metres. */
export function calculatePipePurchaseMm(lengthMm: number): number {
  return Math.ceil((lengthMm * 11) / (10 * MILLI)) * MILLI;
}

function measureUnit({ unit, name }: UnitPlan): Contribution[] {
  const contributions: Contribution[] = [];
  function add(materialKey: MaterialKey, quantityMilli: number, sourceName = name): void {
    contributions.push({ materialKey, quantityMilli, sourceName });
  }

  if (unit.trunkingMm) {
    const sourceName = `${name}, ${formatMetres(unit.trunkingMm)}`;
    add('trunking', Math.ceil(unit.trunkingMm / TRUNKING_LENGTH_MM) * MILLI, sourceName);
    add('trunking_bend', Math.floor(unit.trunkingMm / BEND_INTERVAL_MM) * MILLI, sourceName);
  }
  if (unit.routeLengthMm !== null) add('interconnect_cable', unit.routeLengthMm + CABLE_ALLOWANCE_MM);
  add('drain_hose', unit.drainMm ?? 0);
  if (unit.condensate === 'pump') add('condensate_pump', MILLI);
  if (unit.unitType === 'ducted') {
    add('duct', unit.ductLengthMm ?? 0);
    add('vent', (unit.ventCount ?? 0) * MILLI);
    add('plenum', (unit.plenumCount ?? 0) * MILLI);
  }
  add('mounting_kit', MILLI);
  return contributions;
}

/** Every material of a system except its pipe, which has a line per run. */
export function measureSystem(plan: SystemPlan, runs: readonly PipeRun[]): Contribution[] {
  const { system, name: sourceName } = plan;
  const trunkCables = runs
    .filter((run) => run.kind !== 'route')
    .map((run): Contribution => ({
      materialKey: 'interconnect_cable',
      quantityMilli: run.lengthMm ?? 0,
      sourceName: getRunName(run, plan),
    }));
  const contributions: Contribution[] = [
    { materialKey: 'branch_joint', quantityMilli: countBranchJoints(system) * MILLI, sourceName },
    { materialKey: 'power_cable', quantityMilli: system.electrics.cableMm ?? 0, sourceName },
    { materialKey: 'outdoor_bracket', quantityMilli: MILLI, sourceName },
    { materialKey: 'isolator', quantityMilli: system.electrics.hasIsolator ? MILLI : 0, sourceName },
    ...trunkCables,
    ...plan.units.flatMap(measureUnit),
  ];
  return contributions.filter((contribution) => contribution.quantityMilli > 0);
}
