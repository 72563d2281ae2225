import { z } from 'zod';

import { type FormSchema, createDecimalSchema, formatFieldValue } from '../fieldSchemas';
import { HUNDRED_PERCENT } from '../numbers';
import { emailSchema, phoneSchema } from './contactSchemas';
import type { CompanyProfile } from './types';

const PERCENT_DECIMAL_COUNT = 3;

function createPercentSchema(maxMilliPercent: number): FormSchema<number> {
  return createDecimalSchema({
    decimalCount: PERCENT_DECIMAL_COUNT,
    min: 0,
    max: maxMilliPercent,
    suffix: '%',
  });
}

const colorSchema = z
  .string()
  .trim()
  .regex(/^#?[\da-f]{6}$/i, 'Enter six characters, like #0B1E3F')
  .transform((text) => `#${text.slice(-6).toUpperCase()}`);

export const companySchema = z.object({
  name: z.string().trim(),
  address: z.string().trim(),
  phone: phoneSchema,
  email: emailSchema,
  registrationNumbers: z.string().trim(),
  footerText: z.string().trim(),
  primaryColor: colorSchema,
  taxName: z.string().trim().min(1, 'Enter a name, like VAT'),
  taxRateMilliPercent: createPercentSchema(HUNDRED_PERCENT),
  depositMilliPercent: createPercentSchema(HUNDRED_PERCENT),
  defaultMarkupMilliPercent: createPercentSchema(10 * HUNDRED_PERCENT),
});

export type CompanyFields = z.input<typeof companySchema>;
export type CompanyValues = z.output<typeof companySchema>;

export function toCompanyFields(company: CompanyProfile): CompanyFields {
  const { name, address, phone, email, registrationNumbers, footerText, primaryColor, taxName } = company;
  return {
    name,
    address,
    phone,
    email,
    registrationNumbers,
    footerText,
    primaryColor,
    taxName,
    taxRateMilliPercent: formatFieldValue(company.taxRateMilliPercent, PERCENT_DECIMAL_COUNT),
    depositMilliPercent: formatFieldValue(company.depositMilliPercent, PERCENT_DECIMAL_COUNT),
    defaultMarkupMilliPercent: formatFieldValue(company.defaultMarkupMilliPercent, PERCENT_DECIMAL_COUNT),
  };
}

export const quoteTermsSchema = z.object({
  validityDays: createDecimalSchema({ decimalCount: 0, min: 1, max: 365, suffix: ' days' }),
  termsText: z.string().trim(),
  paymentDetails: z.string().trim(),
  emailText: z.string().trim(),
});

export function toQuoteTermsFields(company: CompanyProfile): z.input<typeof quoteTermsSchema> {
  const { validityDays, termsText, paymentDetails, emailText } = company;
  return { validityDays: formatFieldValue(validityDays, 0), termsText, paymentDetails, emailText };
}
