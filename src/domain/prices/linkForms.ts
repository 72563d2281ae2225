import { z } from 'zod';

import {
  type FormSchema,
  createDecimalSchema,
  createOptionalDecimalSchema,
  formatFieldValue,
} from '../fieldSchemas';
import type { UnitType } from '../survey/types';
import { unitTypes } from './equipmentRange';
import type { PriceItem, PriceLinks, PriceSource } from './types';

const priceRange = { decimalCount: 2, min: 0, max: 999_999_999 };

export const typedPriceSchema = createDecimalSchema(priceRange);
export const packLengthSchema = createDecimalSchema({
  decimalCount: 3,
  min: 100,
  max: 1_000_000,
  suffix: ' m',
});

const hoursSchema = createOptionalDecimalSchema({ decimalCount: 3, min: 0, max: 200_000, suffix: ' hours' });

/** `rateSku` is blank when the installer types `typedRate`. The other fields are hours. */
export type LabourFormValues = Record<UnitType | 'rateSku' | 'typedRate', string>;
export type LabourLinks = Pick<PriceLinks, 'labourRate' | 'labourHoursMilli'>;

function mapUnitTypes<Value>(getValue: (unitType: UnitType) => Value): Record<UnitType, Value> {
  return Object.fromEntries(unitTypes.map((unitType) => [unitType, getValue(unitType)])) as Record<
    UnitType,
    Value
  >;
}

export const labourSchema: FormSchema<LabourLinks, LabourFormValues> = z
  .object({
    ...mapUnitTypes(() => hoursSchema),
    rateSku: z.string(),
    typedRate: createOptionalDecimalSchema(priceRange),
  })
  .transform(({ rateSku, typedRate, ...hours }, context): LabourLinks => {
    const labourHoursMilli = Object.fromEntries(
      Object.entries(hours).filter((entry): entry is [string, number] => entry[1] !== null),
    );
    const typedSource: PriceSource | null =
      typedRate === null ? null : { kind: 'typed', priceMinor: typedRate };
    const labourRate: PriceSource | null = rateSku ? { kind: 'item', sku: rateSku } : typedSource;
    if (!labourRate && Object.keys(labourHoursMilli).length > 0) {
      context.addIssue({ code: 'custom', path: ['typedRate'], message: 'Enter the rate for these hours' });
    }
    return { labourRate, labourHoursMilli };
  });

/** The linked row, if the list still has it, and then the suggested rows. */
export function listRateOptions(
  { labourRate }: PriceLinks,
  items: PriceItem[],
  suggestedItems: PriceItem[],
): PriceItem[] {
  const linkedItems = items.filter(({ sku }) => labourRate?.kind === 'item' && labourRate.sku === sku);
  return [...new Set([...linkedItems, ...suggestedItems])];
}

export function getLabourFormValues(
  { labourRate, labourHoursMilli }: PriceLinks,
  rateOptions: PriceItem[],
): LabourFormValues {
  const isTyped = labourRate?.kind === 'typed';
  return {
    ...mapUnitTypes((unitType) => formatFieldValue(labourHoursMilli[unitType] ?? null, 3)),
    rateSku: isTyped ? '' : (rateOptions[0]?.sku ?? ''),
    typedRate: formatFieldValue(isTyped ? labourRate.priceMinor : null, 2),
  };
}
