import type { Customer } from '../visit/types';
import { getCompleteness, type SurveyTarget } from './completeness';
import type { Survey } from './types';

function isSameRecord(first: SurveyTarget, second: SurveyTarget): boolean {
  if (first.kind === 'room' && second.kind === 'room') return first.roomId === second.roomId;
  if (first.kind === 'system' && second.kind === 'system') return first.systemId === second.systemId;
  return first.kind === second.kind;
}

/** The first record other than `current` that the survey lacks. The visit details come last. */
export function findNextTarget(visit: Customer & Survey, current?: SurveyTarget): SurveyTarget | null {
  const targets = getCompleteness(visit)
    .items.filter((item) => !item.isDone && !(current && isSameRecord(item.target, current)))
    .map((item) => item.target);
  return targets.find((target) => target.kind !== 'details') ?? targets[0] ?? null;
}
