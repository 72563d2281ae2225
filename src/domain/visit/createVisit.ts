import { emptyMaterialEdits } from '../materials/types';
import type { Visit, VisitDetails } from './types';

export function createVisit(id: string, details: VisitDetails, createdAt: number): Visit {
  return {
    ...details,
    id,
    createdAt,
    updatedAt: createdAt,
    rooms: [],
    systems: [],
    notes: [],
    photos: [],
    drawings: [],
    materialEdits: emptyMaterialEdits,
    variants: [],
    quoteNumber: null,
    includesOptions: false,
    revisions: [],
    documents: [],
    events: [],
  };
}
