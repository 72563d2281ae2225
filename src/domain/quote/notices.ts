import { formatPipeSize } from '../format';
import { getPrechargedMm } from '../matching/matchedPipework';
import { findPairedUnit } from '../matching/selectUnits';
import type { SystemMatch } from '../matching/types';
import type { MaterialLine } from '../materials/types';
import { allowsSeveralUnits } from '../survey/systems';
import { isPipeResized, type MatchedPipeSizes } from './materialLines';
import type { PriceCatalog } from './priceCatalog';

export function listSystemNotices(match: SystemMatch, catalog: PriceCatalog): string[] {
  const { plan, indoorMatches, outdoorItem } = match;
  const notices: string[] = [];
  if (getPrechargedMm(match) === null) {
    notices.push(`${plan.name}: extra pipework is not checked, because no pre-charged length is known.`);
  }
  const indoorItem = indoorMatches[0]?.item;
  if (indoorItem?.pairedSku && !indoorItem.includesOutdoor && !allowsSeveralUnits(plan.system.type)) {
    const pairedItem = findPairedUnit(catalog.equipment, plan.system.type, indoorItem);
    if (outdoorItem && outdoorItem !== pairedItem) {
      const absence = pairedItem ? '' : ', which is not in the price list';
      notices.push(
        `${indoorItem.sku} pairs with ${indoorItem.pairedSku}${absence}. Check that ${outdoorItem.sku} works with it.`,
      );
    }
  }
  return notices;
}

export function listPipeSizeNotices(
  schedule: readonly MaterialLine[],
  matchedSizes: MatchedPipeSizes,
): string[] {
  return schedule.flatMap((line) => {
    const matchedSize = matchedSizes.get(line.sourceKey);
    return matchedSize && isPipeResized(line, matchedSize)
      ? [`${line.description}: this brand takes ${formatPipeSize(matchedSize)} instead.`]
      : [];
  });
}
