import { z } from 'zod';

import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  formatFieldValue,
  type DecimalRange,
} from '../fieldSchemas';
import { formatDecimal } from '../format';
import type { ExtraMaterial } from '../materials/types';
import { HUNDRED_PERCENT, MILLI } from '../numbers';
import { priceUnits } from '../prices/types';
import { getLineInput } from './lineEdits';
import type { CustomLine, QuoteLine, QuoteVariant } from './types';

const quantityRange: DecimalRange = { decimalCount: 3, min: 1, max: 99_999 * MILLI };
const moneyRange: DecimalRange = { decimalCount: 2, min: 0, max: 999_999_900 };
const percentRange: DecimalRange = { decimalCount: 3, min: 0, max: HUNDRED_PERCENT, suffix: '%' };

const description = z.string().trim().min(1, 'Enter a description');
const quantityMilli = createDecimalSchema(quantityRange);
const money = z.string().trim().min(1, 'Enter an amount').pipe(createDecimalSchema(moneyRange));
const optionalMoney = createOptionalDecimalSchema(moneyRange);

export const overrideSchema = z.object({ quantityMilli: createDecimalSchema({ ...quantityRange, min: 0 }) });

export const pricedLineSchema = z.object({ description, quantityMilli, unitPriceMinor: money });
/** A line without a price row can be left without a price. */
export const unpricedLineSchema = z.object({ description, quantityMilli, unitPriceMinor: optionalMoney });

/** A decimal pad has no minus key, so the sign of the price is a choice. */
export const customLineSchema = z
  .object({
    description,
    quantityMilli,
    unit: z.enum(priceUnits),
    sign: z.enum(['charge', 'credit']),
    unitPriceMinor: money,
  })
  .transform(({ sign, unitPriceMinor, ...values }) => ({
    ...values,
    unitPriceMinor: sign === 'credit' ? 0 - unitPriceMinor : unitPriceMinor,
  }));

export const extraMaterialSchema = z.object({
  description,
  quantityMilli,
  unit: z.enum(priceUnits),
  costMinor: money,
});

export const termsSchema = z.object({
  discountMilliPercent: createOptionalDecimalSchema(percentRange),
  discountMinor: optionalMoney,
  taxRateMilliPercent: createDecimalSchema(percentRange),
  depositMilliPercent: createDecimalSchema(percentRange),
});

function formatMoneyField(amountMinor: number | null): string {
  return amountMinor === null ? '' : formatDecimal(amountMinor, 2, 2);
}

export function getLineFields(line: QuoteLine): z.input<typeof pricedLineSchema> {
  const input = getLineInput(line);
  return {
    description: input.description,
    quantityMilli: formatFieldValue(input.quantityMilli, 3),
    unitPriceMinor: formatMoneyField(input.unitPriceMinor),
  };
}

export function getCustomLineFields(line: CustomLine | undefined): z.input<typeof customLineSchema> {
  return {
    description: line?.description ?? '',
    quantityMilli: formatFieldValue(line?.quantityMilli ?? MILLI, 3),
    unit: line?.unit ?? 'each',
    sign: line && line.unitPriceMinor < 0 ? 'credit' : 'charge',
    unitPriceMinor: formatMoneyField(line ? Math.abs(line.unitPriceMinor) : null),
  };
}

export function getExtraMaterialFields(extra: Partial<ExtraMaterial>): z.input<typeof extraMaterialSchema> {
  return {
    description: extra.description ?? '',
    quantityMilli: formatFieldValue(extra.quantityMilli ?? MILLI, 3),
    unit: extra.unit ?? 'each',
    costMinor: formatMoneyField(extra.costMinor ?? null),
  };
}

export function getTermsFields({
  discount,
  taxRateMilliPercent,
  depositMilliPercent,
}: QuoteVariant): z.input<typeof termsSchema> {
  return {
    discountMilliPercent: formatFieldValue(discount?.kind === 'percent' ? discount.milliPercent : null, 3),
    discountMinor: formatMoneyField(discount?.kind === 'amount' ? discount.amountMinor : null),
    taxRateMilliPercent: formatFieldValue(taxRateMilliPercent, 3),
    depositMilliPercent: formatFieldValue(depositMilliPercent, 3),
  };
}
