import { z } from 'zod';

import type { FormSchema } from '../fieldSchemas';
import { emailSchema, phoneSchema } from '../company/contactSchemas';
import type { VisitDetails } from './types';

export const visitDetailsSchema: FormSchema<VisitDetails, VisitDetails> = z.object({
  customerName: z.string().trim().min(1, 'Enter the customer’s name'),
  siteAddress: z.string().trim(),
  customerEmail: emailSchema,
  customerPhone: phoneSchema,
  visitDate: z.string().date(),
  requirements: z.string().trim(),
  location: z
    .object({ latitude: z.number(), longitude: z.number(), accuracyM: z.number().nullable() })
    .nullable(),
});

export function createBlankDetails(visitDate: string): VisitDetails {
  return {
    customerName: '',
    siteAddress: '',
    customerEmail: '',
    customerPhone: '',
    visitDate,
    requirements: '',
    location: null,
  };
}

export function selectDetails(visit: VisitDetails): VisitDetails {
  const { customerName, siteAddress, customerEmail, customerPhone, visitDate, requirements, location } =
    visit;
  return { customerName, siteAddress, customerEmail, customerPhone, visitDate, requirements, location };
}
