import { getPipeSizeKey } from '../pipes/pipeSizes';
import { normalizeBrand } from '../text';
import { priceKeyDefinitions } from './labels';
import type { MaterialLink, MaterialTarget, PriceItem, PriceLinks, PriceSource } from './types';

export function getTargetKey({ materialKey, pipeSize }: MaterialTarget): string {
  return pipeSize ? `${materialKey}:${getPipeSizeKey(pipeSize)}` : materialKey;
}

/** A coil or drum that is sold whole must be divided by its length to price a metre. */
export function needsPackLength(target: MaterialTarget, item: PriceItem): boolean {
  return priceKeyDefinitions[target.materialKey].unit === 'm' && item.unit !== 'm';
}

/** A maker of pumps or cable is not a brand that is quoted, so its rows serve every variant. */
export function getLinkBrandKey({ brand = '' }: PriceItem, equipmentBrands: string[]): string | undefined {
  return equipmentBrands.map(normalizeBrand).find((brandKey) => brandKey === normalizeBrand(brand));
}

/** A link replaces the one for the same target and brand. */
export function addMaterialLinks(links: PriceLinks, addedLinks: MaterialLink[]): PriceLinks {
  const isReplaced = (link: MaterialLink): boolean =>
    addedLinks.some(
      (added) => getTargetKey(added) === getTargetKey(link) && added.brandKey === link.brandKey,
    );
  return { ...links, materials: [...links.materials.filter((link) => !isReplaced(link)), ...addedLinks] };
}

/** Removes the target's links in every brand. */
export function removeMaterialLinks(links: PriceLinks, target: MaterialTarget): PriceLinks {
  return {
    ...links,
    materials: links.materials.filter((link) => getTargetKey(link) !== getTargetKey(target)),
  };
}

export function listMaterialSources(links: PriceLinks, target: MaterialTarget): PriceSource[] {
  return links.materials
    .filter((link) => getTargetKey(link) === getTargetKey(target))
    .map(({ source }) => source);
}

export function linkMaterial(
  links: PriceLinks,
  { materialKey, pipeSize }: MaterialTarget,
  source: PriceSource,
  brandKey?: string,
): PriceLinks {
  return addMaterialLinks(links, [{ materialKey, pipeSize, source, brandKey }]);
}
