import { planSystems, type SystemPlan } from '../capacity/systemPlans';
import { formatKilowatts } from '../format';
import { findCapacityIndex, listCandidates } from '../matching/equipmentIndex';
import { listMatchedPipeRuns } from '../matching/matchedPipework';
import { matchSystem } from '../matching/matchSystem';
import type { EquipmentItem } from '../matching/types';
import { listUnitSlots, type UnitSlot } from '../matching/unitSlots';
import { omitKey } from '../collections';
import type { Survey } from '../survey/types';
import { normalizeSearchText } from '../text';
import { calculateVariant, prepareQuoteBasis, reportSystem, type QuotedSurvey } from './calculateVariant';
import { swapUnit } from './lineEdits';
import type { PriceCatalog } from './priceCatalog';
import { calculateSellingPrice } from './priceLines';
import type { QuoteVariant, SystemReport, VariantEdits } from './types';

/** How many rows too small for the job are still listed, nearest first. */
const UNDERSIZED_ROW_COUNT = 2;

export interface SwapOptions {
  /** The slot as it is matched now. */
  slot: UnitSlot;
  /** The slot as it would be matched without a swap. */
  automaticSlot: UnitSlot;
  plan: SystemPlan;
  /** The current row, the automatic match, rows that do the job from the smallest, then undersized rows. */
  items: EquipmentItem[];
}

export interface SwapCandidate {
  item: EquipmentItem;
  unitPriceMinor: number;
  /** Against the current row's list price. `null` when there is no current row. */
  differenceMinor: number | null;
  /** `load` covers the calculated load, though not the required capacity. */
  coverage: 'required' | 'load' | 'none' | 'unknown';
  isAutomatic: boolean;
  /** The system's checks with this row in place. */
  report: SystemReport;
}

function findSlot(
  plan: SystemPlan,
  catalog: PriceCatalog,
  swaps: VariantEdits['swaps'],
  sourceKey: string,
): UnitSlot | undefined {
  return listUnitSlots(matchSystem(plan, catalog.equipment, swaps)).find(
    (slot) => slot.match.sourceKey === sourceKey,
  );
}

function orderItems(catalog: PriceCatalog, slot: UnitSlot, automaticSlot: UnitSlot): EquipmentItem[] {
  const candidates = listCandidates(catalog.equipment, slot.systemType, slot.unitType);
  const adequateIndex = findCapacityIndex(candidates, slot.minimumW ?? 0);
  const undersizedItems = candidates.slice(0, adequateIndex).slice(-UNDERSIZED_ROW_COUNT).reverse();
  const leadingItems = [slot.match.item, automaticSlot.match.item].filter((item) => item !== null);
  return [...new Set([...leadingItems, ...candidates.slice(adequateIndex), ...undersizedItems])];
}

/** `null` when the survey no longer has the unit with `sourceKey`. */
export function getSwapOptions(
  survey: Survey,
  variant: QuoteVariant,
  catalog: PriceCatalog,
  sourceKey: string,
): SwapOptions | null {
  const { swaps } = variant.edits;
  for (const plan of planSystems(survey)) {
    const slot = findSlot(plan, catalog, swaps, sourceKey);
    const automaticSlot = slot && findSlot(plan, catalog, omitKey(swaps, sourceKey), sourceKey);
    if (slot && automaticSlot)
      return { slot, automaticSlot, plan, items: orderItems(catalog, slot, automaticSlot) };
  }
  return null;
}

export function searchItems(items: EquipmentItem[], query: string): EquipmentItem[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return items;
  return items.filter(({ sku, description, series = '' }) =>
    normalizeSearchText(`${sku} ${description} ${series}`).includes(searchText),
  );
}

/** "7.5 kW required, 5.59 kW load". */
export function describeNeed({ name, requiredW, minimumW }: UnitSlot): string {
  if (requiredW === null || minimumW === null) return name;
  const load = minimumW < requiredW ? `, ${formatKilowatts(minimumW)} load` : '';
  return `${formatKilowatts(requiredW)} required${load}`;
}

function getCoverage(
  { capacityW }: EquipmentItem,
  { requiredW, minimumW }: UnitSlot,
): SwapCandidate['coverage'] {
  if (requiredW === null || minimumW === null) return 'unknown';
  if (capacityW >= requiredW) return 'required';
  return capacityW >= minimumW ? 'load' : 'none';
}

function getListPrice(item: EquipmentItem, { book }: PriceCatalog): number {
  return calculateSellingPrice(item, book.markupRules, book.settings.defaultMarkupMilliPercent)
    .unitPriceMinor;
}

export function evaluateCandidate(
  { slot, automaticSlot, plan }: SwapOptions,
  item: EquipmentItem,
  variant: QuoteVariant,
  catalog: PriceCatalog,
): SwapCandidate {
  const match = matchSystem(plan, catalog.equipment, {
    ...variant.edits.swaps,
    [slot.match.sourceKey]: item.sku,
  });
  const unitPriceMinor = getListPrice(item, catalog);
  return {
    item,
    unitPriceMinor,
    differenceMinor: slot.match.item && unitPriceMinor - getListPrice(slot.match.item, catalog),
    coverage: getCoverage(item, slot),
    isAutomatic: item === automaticSlot.match.item,
    report: reportSystem(match, listMatchedPipeRuns(match), catalog),
  };
}

/** Choosing the automatic match clears the swap, so that the unit follows the survey again. */
export function chooseCandidate(
  variant: QuoteVariant,
  { slot }: SwapOptions,
  candidate: SwapCandidate,
): QuoteVariant {
  return swapUnit(variant, slot.match.sourceKey, candidate.isAutomatic ? null : candidate.item.sku);
}

/** The variant's total after a swap, which can also change the outdoor unit, the pipe and extra pipework. */
export function calculateTotalMinor(
  survey: QuotedSurvey,
  variant: QuoteVariant,
  catalog: PriceCatalog,
): number {
  return calculateVariant(prepareQuoteBasis(survey), variant, catalog).totals.totalMinor;
}
