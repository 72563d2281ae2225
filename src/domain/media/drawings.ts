import { z } from 'zod';

import { removeById, updateById } from '../collections';
import type { Visit } from '../visit/types';
import { sketchSize } from './sketch';
import type { Drawing, Mark } from './types';

const DEFAULT_TITLE = 'Site layout';
export const MAX_TITLE_LENGTH = 60;

export const drawingTitleSchema = z.object({
  title: z.string().trim().min(1, 'Enter a title').max(MAX_TITLE_LENGTH),
});

function suggestTitle(drawings: readonly Drawing[]): string {
  const usedTitles = new Set(drawings.map((drawing) => drawing.title));
  let title = DEFAULT_TITLE;
  for (let suffix = 2; usedTitles.has(title); suffix++) title = `${DEFAULT_TITLE} ${suffix}`;
  return title;
}

export function updateDrawing(visit: Visit, drawingId: string, changes: Partial<Drawing>): Visit {
  return {
    ...visit,
    drawings: updateById(visit.drawings, drawingId, (drawing) => ({ ...drawing, ...changes })),
  };
}

/** Creates the drawing if `drawingId` is new. Its flattened image is out of date, and is dropped. */
export function setDrawingMarks(visit: Visit, drawingId: string, marks: Mark[]): Visit {
  const changes = { marks, imagePath: null };
  if (visit.drawings.some(({ id }) => id === drawingId)) return updateDrawing(visit, drawingId, changes);
  const drawing = { id: drawingId, title: suggestTitle(visit.drawings), ...sketchSize, ...changes };
  return { ...visit, drawings: [...visit.drawings, drawing] };
}

export function removeDrawing(visit: Visit, drawingId: string): Visit {
  return { ...visit, drawings: removeById(visit.drawings, drawingId) };
}
