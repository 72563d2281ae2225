import { z } from 'zod';

import type { Mark } from './types';

const point = z.tuple([z.number(), z.number()]);
const mark = z.object({ id: z.string(), color: z.string().regex(/^#[0-9A-F]{6}$/i) });

/** Validates marks that are read from a draft. */
export const marksSchema: z.ZodType<Mark[]> = z.array(
  z.discriminatedUnion('kind', [
    mark.extend({ kind: z.literal('stroke'), points: z.array(point).min(1) }),
    mark.extend({ kind: z.enum(['arrow', 'line', 'rectangle']), start: point, end: point }),
    mark.extend({ kind: z.literal('text'), position: point, text: z.string() }),
    mark.extend({
      kind: z.literal('symbol'),
      position: point,
      symbol: z.enum(['indoor_unit', 'outdoor_unit', 'isolator']),
    }),
  ]),
);
