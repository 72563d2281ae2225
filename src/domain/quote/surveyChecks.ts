import type { SystemPlan, UnitPlan } from '../capacity/systemPlans';
import { getRunName, listPipeRuns } from '../pipes/pipeRuns';
import type { CheckCode, FailedCheck } from './types';

type CheckSubject = Partial<Pick<FailedCheck, 'sourceKey' | 'systemId' | 'indoorUnitId'>>;

export function createCheck(
  severity: FailedCheck['severity'],
  code: CheckCode,
  message: string,
  { sourceKey = null, systemId = null, indoorUnitId = null }: CheckSubject = {},
): FailedCheck {
  return { code, severity, message, sourceKey, systemId, indoorUnitId };
}

function listBlankQuantities({ unit }: UnitPlan): string[] {
  const quantities: [string, number | null][] = [
    ['trunking', unit.trunkingMm],
    ['drain', unit.drainMm],
  ];
  if (unit.unitType === 'ducted') {
    quantities.push(['ducting', unit.ductLengthMm], ['vents', unit.ventCount], ['plenums', unit.plenumCount]);
  }
  return quantities.filter(([, value]) => value === null).map(([name]) => name);
}

function checkUnit(
  plan: UnitPlan,
  unitNumber: number,
  { system, name: systemName }: SystemPlan,
): FailedCheck[] {
  const subject = { systemId: system.id, indoorUnitId: plan.unit.id };
  const checks: FailedCheck[] = [];
  if (plan.rooms.length === 0) {
    checks.push(
      createCheck('error', 'unit_without_room', `${systemName}: unit ${unitNumber} has no room.`, subject),
    );
  } else if (plan.requiredW === null) {
    const message = `${plan.name}: a room has no size yet, so no unit can be chosen.`;
    checks.push(createCheck('error', 'survey_incomplete', message, subject));
  }
  const blankQuantities = listBlankQuantities(plan);
  if (blankQuantities.length > 0) {
    const message = `${plan.name}: nothing entered for ${blankQuantities.join(', ')}, so none is priced.`;
    checks.push(createCheck('warning', 'quantity_not_measured', message, subject));
  }
  return checks;
}

function checkSystem(plan: SystemPlan): FailedCheck[] {
  const { system, name, units } = plan;
  const systemId = system.id;
  if (units.length === 0)
    return [createCheck('error', 'survey_incomplete', `${name} has no indoor unit.`, { systemId })];

  const runChecks = listPipeRuns(system, [])
    .filter((run) => run.lengthMm === null)
    .map((run) =>
      createCheck('error', 'survey_incomplete', `${getRunName(run, plan)}: the pipe route is not measured.`, {
        systemId,
        indoorUnitId: run.kind === 'route' ? run.indoorUnitId : null,
      }),
    );
  const checks = [...runChecks, ...units.flatMap((unit, index) => checkUnit(unit, index + 1, plan))];
  if (system.electrics.cableMm === null) {
    const message = `${name}: no power cable run entered, so none is priced.`;
    checks.push(createCheck('warning', 'cable_not_measured', message, { systemId }));
  }
  return checks;
}

/** Gaps in the survey that leave something out of every variant's price. */
export function checkSurvey(plans: readonly SystemPlan[]): FailedCheck[] {
  if (plans.length === 0) return [createCheck('error', 'survey_incomplete', 'The survey has no system yet.')];
  return plans.flatMap(checkSystem);
}
