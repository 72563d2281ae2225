import { dequal } from 'dequal';

import { formatCount, formatPercent, getCurrencySymbol } from '../../format';
import { listLinkedSkus } from '../applyLinks';
import { getPriceCoverage, listGaps } from '../coverage';
import { getEquipmentRange } from '../equipmentRange';
import { isAutomaticItem } from '../itemRoles';
import { priceCategoryLabels } from '../labels';
import { ROWS_PER_STEP, type Task } from '../task';
import {
  priceCategories,
  type EquipmentRange,
  type MarkupRules,
  type ParsedPriceList,
  type PriceItem,
  type PriceLinks,
  type PriceListContent,
} from '../types';
import type { ReadRowsResult } from './readRows';

export interface ItemChange {
  item: PriceItem;
  /** Set for a changed item. */
  previousCostMinor?: number;
}

export type ChangeKind = 'added' | 'changed' | 'removed';

/** What the installer sees before a list replaces the current one. */
export interface ImportReview {
  list: ParsedPriceList;
  range: EquipmentRange;
  changes: Record<ChangeKind, ItemChange[]>;
  /** What a quote would still lack. */
  gaps: string[];
  /** Linking materials or setting labour would close some of `gaps`. */
  needsLinks: boolean;
  /** Valid content that the installer may not have intended. */
  warnings: string[];
}

export interface ReviewContext {
  currentList: PriceListContent | null;
  links: PriceLinks;
  currency: string;
}

const MAX_LISTED_COUNT = 3;
/** More automatic rows than this for one quote suggests that a column was misunderstood. */
const USUAL_AUTOMATIC_ROW_COUNT = 40;

/** "A, B, C and 4 more". */
export function formatFirstValues(values: (string | number)[]): string {
  const restCount = values.length - MAX_LISTED_COUNT;
  return values.slice(0, MAX_LISTED_COUNT).join(', ') + (restCount > 0 ? ` and ${restCount} more` : '');
}

/** "10 items, 1 error (row 11)". */
export function formatImportSummary({ items, errors }: ParsedPriceList): string {
  const counts = `${formatCount(items.length, 'item')}, ${formatCount(errors.length, 'error')}`;
  if (errors.length === 0) return counts;
  return `${counts} (${errors.length === 1 ? 'row' : 'rows'} ${formatFirstValues(errors.map(({ row }) => row))})`;
}

function* compareItems(
  currentItems: PriceItem[],
  items: PriceItem[],
): Task<Record<ChangeKind, ItemChange[]>> {
  const unmatchedItems = new Map(currentItems.map((item) => [item.sku, item]));
  const added: ItemChange[] = [];
  const changed: ItemChange[] = [];
  for (const [index, item] of items.entries()) {
    if (index % ROWS_PER_STEP === ROWS_PER_STEP - 1) yield index / items.length;
    const currentItem = unmatchedItems.get(item.sku);
    unmatchedItems.delete(item.sku);
    if (!currentItem) added.push({ item });
    else if (!dequal(currentItem, item)) changed.push({ item, previousCostMinor: currentItem.costMinor });
  }
  return { added, changed, removed: [...unmatchedItems.values()].map((item) => ({ item })) };
}

function listRuleChanges(currentRules: MarkupRules, rules: MarkupRules): string[] {
  const formatRule = (milliPercent?: number): string =>
    milliPercent === undefined ? 'your default' : formatPercent(milliPercent);
  return priceCategories
    .filter((category) => currentRules[category] !== rules[category])
    .map(
      (category) =>
        `${priceCategoryLabels[category]} mark-up changes from ${formatRule(currentRules[category])} to ${formatRule(rules[category])}`,
    );
}

function listWarnings(list: ReadRowsResult, { currentList, links, currency }: ReviewContext): string[] {
  const { items } = list;
  const skus = new Set(items.map(({ sku }) => sku));
  const symbol = getCurrencySymbol(currency);
  const foreignMarks = list.currencyMarks.filter((mark) => mark !== currency && !mark.endsWith(symbol));
  const freeSkus = items.filter(({ costMinor }) => costMinor === 0).map(({ sku }) => sku);
  const unpairedSkus = items
    .filter(({ pairedSku }) => pairedSku && !skus.has(pairedSku))
    .map(({ sku }) => sku);
  const lostSkus = [...new Set(listLinkedSkus(links))].filter((sku) => !skus.has(sku));
  const automaticCount = items.filter(isAutomaticItem).length;
  return [
    foreignMarks.length > 0 &&
      `Prices marked ${formatFirstValues(foreignMarks)} will be used as ${currency}, without conversion`,
    freeSkus.length > 0 && `Priced at nothing: ${formatFirstValues(freeSkus)}`,
    unpairedSkus.length > 0 &&
      `Paired with an outdoor unit that isn’t in the file: ${formatFirstValues(unpairedSkus)}`,
    lostSkus.length > 0 && `Linked by you, but not in the file: ${formatFirstValues(lostSkus)}`,
    automaticCount > USUAL_AUTOMATIC_ROW_COUNT &&
      `${formatCount(automaticCount, 'row')} have a unit type or quantity basis, so they add themselves to quotes`,
    ...(currentList ? listRuleChanges(currentList.markupRules, list.markupRules) : []),
  ].filter((warning) => warning !== false);
}

function listEquipmentGaps(range: EquipmentRange): string[] {
  if (range.brands.length === 0) return ['No equipment, so there is no brand to quote'];
  const hasOutdoorUnit = range.unitTypes.some((unitType) => unitType.includes('outdoor'));
  return hasOutdoorUnit ? [] : ['No outdoor units, and no indoor unit that is priced as a set'];
}

export function* reviewImport(list: ReadRowsResult, context: ReviewContext): Task<ImportReview> {
  const { items, markupRules, errors } = list;
  const range = getEquipmentRange(items);
  const priceGaps = listGaps(getPriceCoverage(items, context.links, range));
  return {
    list: { items, markupRules, errors },
    range,
    changes: yield* compareItems(context.currentList?.items ?? [], items),
    gaps: [...listEquipmentGaps(range), ...priceGaps],
    needsLinks: priceGaps.length > 0,
    warnings: listWarnings(list, context),
  };
}
