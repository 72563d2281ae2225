import { z } from 'zod';

import { getDistance } from '../media/geometry';
import type { CanvasSize, Mark } from '../media/types';

export const signatureSize: CanvasSize = { width: 900, height: 500 };

const MIN_INK_LENGTH = 80;

export const signerSchema = z.object({
  signerName: z
    .string()
    .trim()
    .min(1, 'Enter the name of the person signing')
    .max(120, 'Use at most 120 characters'),
});

/** A stray tap is not a signature. */
export function isSignatureDrawn(marks: Mark[]): boolean {
  let inkLength = 0;
  for (const mark of marks) {
    if (mark.kind !== 'stroke') continue;
    for (const [index, point] of mark.points.entries())
      inkLength += getDistance(mark.points[index - 1] ?? point, point);
  }
  return inkLength >= MIN_INK_LENGTH;
}
