import { createVisit } from './createVisit';
import type { Visit, VisitDetails } from './types';

/**
 * A new visit with the survey, notes and material edits of `source`. Photos, drawings, variants and
 * sent quotes belong to the other site and its prices, and are left out. Room and unit IDs are unique
 * within a visit only, so keeping them keeps the overrides that refer to them.
 */
export function duplicateVisit(source: Visit, id: string, details: VisitDetails, createdAt: number): Visit {
  const { rooms, systems, notes, materialEdits } = source;
  return { ...createVisit(id, details, createdAt), rooms, systems, notes, materialEdits };
}
