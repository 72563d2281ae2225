import { getPipeSizeKey } from '../pipes/pipeSizes';
import { priceKeyDefinitions } from './labels';
import type { MaterialLink, MaterialTarget, PriceItem, PriceLinks, PriceSource } from './types';

export function getTargetKey({ materialKey, pipeSize }: MaterialTarget): string {
  return pipeSize ? `${materialKey}:${getPipeSizeKey(pipeSize)}` : materialKey;
}

/** A coil or drum that is sold whole must be divided by its length to price a metre. */
export function needsPackLength(target: MaterialTarget, item: PriceItem): boolean {
  return priceKeyDefinitions[target.materialKey].unit === 'm' && item.unit !== 'm';
}

export function addMaterialLinks(links: PriceLinks, addedLinks: MaterialLink[]): PriceLinks {
  const addedKeys = addedLinks.map(getTargetKey);
  const keptLinks = links.materials.filter((link) => !addedKeys.includes(getTargetKey(link)));
  return { ...links, materials: [...keptLinks, ...addedLinks] };
}

export function removeMaterialLink(links: PriceLinks, target: MaterialTarget): PriceLinks {
  return {
    ...links,
    materials: links.materials.filter((link) => getTargetKey(link) !== getTargetKey(target)),
  };
}

export function findMaterialLink(links: PriceLinks, target: MaterialTarget): MaterialLink | undefined {
  return links.materials.find((link) => getTargetKey(link) === getTargetKey(target));
}

export function linkMaterial(
  links: PriceLinks,
  { materialKey, pipeSize }: MaterialTarget,
  source: PriceSource,
): PriceLinks {
  return addMaterialLinks(links, [{ materialKey, pipeSize, source }]);
}
