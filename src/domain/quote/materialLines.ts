import { groupBy } from '../collections';
import { formatPipeSize, formatQuantity } from '../format';
import { getExtraSourceKey } from '../materials/calculateMaterials';
import type { ExtraMaterial, MaterialKey, MaterialLine } from '../materials/types';
import { sumBy } from '../numbers';
import { getPipeSizeKey } from '../pipes/pipeSizes';
import { formatTarget, priceKeyDefinitions } from '../prices/labels';
import type { PriceBook } from '../prices/types';
import type { PipeSize } from '../survey/types';
import { getMaterialPriceKey, type PriceCatalog } from './priceCatalog';
import { createPricedLine, createUnpricedLine, lineKindsByCategory } from './priceLines';
import type { ExtraPrice, QuoteLine } from './types';

/** The matched models' pipe sizes, by the `sourceKey` of the run's schedule line. */
export type MatchedPipeSizes = ReadonlyMap<string, PipeSize | null>;

interface MaterialNeed {
  materialKey: MaterialKey;
  pipeSize: PipeSize | null;
  quantityMilli: number;
  workings: string[];
}

function priceMaterial(
  { materialKey, pipeSize, quantityMilli, workings }: MaterialNeed,
  catalog: PriceCatalog,
): QuoteLine {
  const { unit, category } = priceKeyDefinitions[materialKey];
  const sourceKey = getMaterialPriceKey(materialKey, pipeSize);
  const source = { sourceKey, unit, quantityMilli, workings };
  const item = catalog.materialItems.get(sourceKey);
  if (item) return createPricedLine(source, item, catalog.book);

  const target = pipeSize ? { materialKey, pipeSize } : { materialKey };
  const isSizeUnknown = materialKey === 'pipe_pair' && !pipeSize;
  return createUnpricedLine({
    ...source,
    kind: lineKindsByCategory[category],
    description: isSizeUnknown ? 'Pipe pair, size not known' : formatTarget(target),
    priceTarget: isSizeUnknown ? null : target,
  });
}

/** Whether the matched model takes another pipe size than the survey's table gave `line`. */
export function isPipeResized(line: MaterialLine, matchedSize: PipeSize | null | undefined): boolean {
  return Boolean(
    line.pipeSize && matchedSize && getPipeSizeKey(line.pipeSize) !== getPipeSizeKey(matchedSize),
  );
}

function explainRun(line: MaterialLine, matchedSize: PipeSize | null): string {
  const quantity = formatQuantity(line.quantityMilli, line.unit);
  const origin = line.isOverridden ? 'changed by you in Materials' : line.detail;
  const resizing =
    matchedSize && isPipeResized(line, matchedSize)
      ? `. This model takes ${formatPipeSize(matchedSize)}`
      : '';
  return `${line.description}: ${quantity} (${origin})${resizing}`;
}

function listPipeNeeds(lines: readonly MaterialLine[], matchedSizes: MatchedPipeSizes): MaterialNeed[] {
  const runs = lines
    .filter((line) => line.materialKey === 'pipe_pair')
    .map((line) => ({ line, size: matchedSizes.get(line.sourceKey) ?? line.pipeSize }));
  const runsBySize = groupBy(runs, ({ size }) => getMaterialPriceKey('pipe_pair', size));
  return [...runsBySize.values()].map((sizeRuns) => ({
    materialKey: 'pipe_pair',
    pipeSize: sizeRuns[0]?.size ?? null,
    quantityMilli: sumBy(sizeRuns, ({ line }) => line.quantityMilli),
    workings: sizeRuns.map(({ line, size }) => explainRun(line, size)),
  }));
}

function listOtherNeeds(lines: readonly MaterialLine[]): MaterialNeed[] {
  return lines.flatMap(({ materialKey, quantityMilli, detail, workings, isOverridden }) => {
    if (materialKey === null || materialKey === 'pipe_pair') return [];
    const explanation = isOverridden ? ['Changed by you in Materials'] : [detail, ...workings];
    return [{ materialKey, pipeSize: null, quantityMilli, workings: explanation }];
  });
}

/** One line per pipe size and one per other material key. */
export function listMaterialQuoteLines(
  schedule: readonly MaterialLine[],
  matchedSizes: MatchedPipeSizes,
  catalog: PriceCatalog,
): QuoteLine[] {
  const lines = schedule.filter((line) => line.quantityMilli > 0);
  return [...listPipeNeeds(lines, matchedSizes), ...listOtherNeeds(lines)].map((need) =>
    priceMaterial(need, catalog),
  );
}

export function priceExtraMaterial(
  extra: ExtraMaterial,
  updatedPrice: ExtraPrice | undefined,
  book: PriceBook,
): QuoteLine {
  const { id, sku, category, description, unit, quantityMilli } = extra;
  const { costMinor, markupMilliPercent } = updatedPrice ?? extra;
  return createPricedLine(
    { sourceKey: getExtraSourceKey(id), unit, quantityMilli, workings: ['Added by you in Materials'] },
    { sku, category, description, costMinor, markupMilliPercent: markupMilliPercent ?? undefined },
    book,
  );
}
