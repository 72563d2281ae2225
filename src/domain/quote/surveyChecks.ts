import { calculateRoomCapacity } from '../capacity/roomCapacity';
import type { SystemPlan, UnitPlan } from '../capacity/systemPlans';
import { getRunName, listPipeRuns } from '../pipes/pipeRuns';
import type { SurveyTarget } from '../survey/completeness';
import type { CheckCode, FailedCheck } from './types';

export function createCheck(
  severity: FailedCheck['severity'],
  code: CheckCode,
  message: string,
  { sourceKey = null, surveyTarget = null }: Partial<Pick<FailedCheck, 'sourceKey' | 'surveyTarget'>> = {},
): FailedCheck {
  return { code, severity, message, sourceKey, surveyTarget };
}

function createGapError(message: string, surveyTarget: SurveyTarget): FailedCheck {
  return createCheck('error', 'survey_incomplete', message, { surveyTarget });
}

function createBlankWarning(name: string, quantityNames: string[], surveyTarget: SurveyTarget): FailedCheck {
  const message = `${name}: nothing entered for ${quantityNames.join(', ')}, so none is included.`;
  return createCheck('warning', 'quantity_not_measured', message, { surveyTarget });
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

function checkUnit(plan: UnitPlan, unitNumber: number, { system, name }: SystemPlan): FailedCheck[] {
  const surveyTarget: SurveyTarget = { kind: 'system', systemId: system.id, unitId: plan.unit.id };
  if (plan.rooms.length === 0) {
    return [
      createCheck('error', 'unit_without_room', `${name}: unit ${unitNumber} has no room.`, { surveyTarget }),
    ];
  }
  const unsizedRoom =
    plan.requiredW === null && plan.rooms.find((room) => calculateRoomCapacity(room).effectiveW === null);
  if (unsizedRoom) {
    const message = `${unsizedRoom.name} has no size yet, so no unit can be chosen.`;
    return [createGapError(message, { kind: 'room', roomId: unsizedRoom.id })];
  }
  const blankQuantities = listBlankQuantities(plan);
  return blankQuantities.length > 0 ? [createBlankWarning(plan.name, blankQuantities, surveyTarget)] : [];
}

function checkSystem(plan: SystemPlan): FailedCheck[] {
  const { system, name, units } = plan;
  const target = { kind: 'system', systemId: system.id } as const;
  if (units.length === 0) return [createGapError(`${name} has no indoor unit.`, target)];

  const runChecks = listPipeRuns(system, [])
    .filter((run) => run.lengthMm === null)
    .map((run) =>
      createGapError(
        `${getRunName(run, plan)}: the pipe route is not measured.`,
        run.kind === 'route' ? { ...target, unitId: run.indoorUnitId } : target,
      ),
    );
  return [
    ...runChecks,
    ...units.flatMap((unit, index) => checkUnit(unit, index + 1, plan)),
    ...(system.electrics.cableMm === null
      ? [createBlankWarning(name, ['power cable'], { kind: 'electrics' })]
      : []),
  ];
}

/** Gaps in the survey that leave something out of the schedule and of every variant's price. */
export function checkSurvey(plans: readonly SystemPlan[]): FailedCheck[] {
  if (plans.length === 0)
    return [createGapError('The survey has no system yet.', { kind: 'system', systemId: null })];
  return plans.flatMap(checkSystem);
}
