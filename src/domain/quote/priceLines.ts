import { applyPercent, HUNDRED_PERCENT } from '../numbers';
import type { MarkupRules, PriceBook, PriceBookItem, PriceCategory, PriceItem } from '../prices/types';
import { calculateLineTotal } from './totals';
import type { Markup, QuoteLine, QuoteLineKind } from './types';

type LineSource = Pick<QuoteLine, 'sourceKey' | 'unit' | 'quantityMilli' | 'workings'> &
  Partial<Pick<QuoteLine, 'equipment' | 'location'>>;

type CostedRow = Pick<PriceItem, 'category' | 'costMinor' | 'markupMilliPercent'>;
type PriceRow = CostedRow &
  Pick<QuoteLine, 'sku' | 'description'> &
  Pick<PriceBookItem, 'pack' | 'hasInternalSku'>;

export const lineKindsByCategory: Record<PriceCategory, QuoteLineKind> = {
  equipment: 'equipment',
  material: 'material',
  labour: 'labour',
  accessory: 'accessory',
  consumable: 'accessory',
};

function resolveMarkup(
  { category, markupMilliPercent }: CostedRow,
  rules: MarkupRules,
  defaultMilliPercent: number,
): Markup {
  if (markupMilliPercent !== undefined) return { milliPercent: markupMilliPercent, source: 'item' };
  const ruleMilliPercent = rules[category];
  if (ruleMilliPercent !== undefined) return { milliPercent: ruleMilliPercent, source: category };
  return { milliPercent: defaultMilliPercent, source: 'default' };
}

/** The row's own mark-up wins over its category's rule, which wins over the default. */
export function calculateSellingPrice(
  row: CostedRow,
  rules: MarkupRules,
  defaultMilliPercent: number,
): { markup: Markup; unitPriceMinor: number } {
  const markup = resolveMarkup(row, rules, defaultMilliPercent);
  return { markup, unitPriceMinor: applyPercent(row.costMinor, HUNDRED_PERCENT + markup.milliPercent) };
}

/** A line at cost plus mark-up. */
export function createPricedLine(
  source: LineSource,
  row: PriceRow,
  book: PriceBook,
  kind = lineKindsByCategory[row.category],
): QuoteLine {
  const { markup, unitPriceMinor } = calculateSellingPrice(
    row,
    book.markupRules,
    book.settings.defaultMarkupMilliPercent,
  );
  return {
    sourceKey: source.sourceKey,
    kind,
    sku: row.hasInternalSku ? null : row.sku,
    description: row.description,
    unit: source.unit,
    quantityMilli: source.quantityMilli,
    unitPriceMinor,
    totalMinor: calculateLineTotal({ quantityMilli: source.quantityMilli, unitPriceMinor }),
    unitCostMinor: row.costMinor,
    pricing: 'priced',
    equipment: source.equipment ?? null,
    location: source.location ?? '',
    // An `undefined` field would not survive storage, and the result would then compare as changed.
    ...(row.pack && { pack: row.pack }),
    markup,
    workings: source.workings,
    priceTarget: null,
    calculated: null,
  };
}

/** A line that has no price row. It costs nothing and fails a check until the installer resolves it. */
export function createUnpricedLine(
  source: LineSource & Pick<QuoteLine, 'kind' | 'description' | 'priceTarget'>,
): QuoteLine {
  return {
    sku: null,
    unitPriceMinor: 0,
    totalMinor: 0,
    unitCostMinor: null,
    pricing: source.equipment ? 'unmatched' : 'unpriced',
    equipment: null,
    location: '',
    markup: null,
    calculated: null,
    ...source,
  };
}
