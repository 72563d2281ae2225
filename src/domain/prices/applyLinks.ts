import { unitTypeLabels } from '../labels';
import { unitTypes } from './equipmentRange';
import { isCalculatedItem } from './itemRoles';
import { formatTarget, priceKeyDefinitions } from './labels';
import { getLinkBrandKey } from './links';
import { convertToCountedUnit } from './supplierPack';
import type { MaterialLink, PriceBookItem, PriceItem, PriceLinks, PriceSource } from './types';

type SourcePrice = Pick<PriceItem, 'costMinor' | 'markupMilliPercent' | 'brand'> & { item?: PriceItem };
type SourceResolver = (source: PriceSource) => SourcePrice | undefined;

export function listLinkedSkus(links: PriceLinks): string[] {
  const sources = [...links.materials.map((link) => link.source), links.labourRate];
  return sources.flatMap((source) => (source?.kind === 'item' ? [source.sku] : []));
}

/** The resolver returns `undefined` for a SKU that the list no longer has. */
function createSourceResolver(linkedItems: PriceItem[], equipmentBrands: string[]): SourceResolver {
  return (source) => {
    if (source.kind === 'typed') return { costMinor: source.priceMinor, markupMilliPercent: 0 };
    const item = linkedItems.find(({ sku }) => sku === source.sku);
    if (!item) return undefined;
    const { costMinor, markupMilliPercent } = item;
    return {
      item,
      costMinor,
      markupMilliPercent,
      brand: getLinkBrandKey(item, equipmentBrands) && item.brand,
    };
  };
}

function createMaterialItem(link: MaterialLink, { item, ...price }: SourcePrice): PriceBookItem {
  const { materialKey, pipeSize, source } = link;
  const { category, unit } = priceKeyDefinitions[materialKey];
  const packLengthMm = source.kind === 'item' ? source.packLengthMm : undefined;
  return {
    ...price,
    ...(item && convertToCountedUnit(materialKey, item, packLengthMm)),
    hasInternalSku: !item,
    sku: item?.sku ?? ['own', materialKey, pipeSize?.liquid, pipeSize?.gas].filter(Boolean).join('-'),
    category: item && item.category !== 'equipment' ? item.category : category,
    description: item?.description ?? formatTarget(link),
    unit,
    materialKey,
    liquidPipe: pipeSize?.liquid,
    gasPipe: pipeSize?.gas,
    refrigerantMgPerM: item?.refrigerantMgPerM,
    isLinked: true,
  };
}

function createLabourItems(
  links: PriceLinks,
  { costMinor, markupMilliPercent }: SourcePrice,
): PriceBookItem[] {
  return unitTypes
    .filter((unitType) => links.labourHoursMilli[unitType] !== undefined)
    .map((unitType) => ({
      sku: `own-labour-${unitType}`,
      hasInternalSku: true,
      category: 'labour',
      description: `${unitTypeLabels[unitType]} installation`,
      unit: 'hour',
      costMinor,
      markupMilliPercent,
      unitType,
      quantityMilli: links.labourHoursMilli[unitType],
    }));
}

/** The rows that a calculation can select, of every brand, with `links` expressed as ordinary rows. */
export function applyLinks(
  items: readonly PriceItem[],
  links: PriceLinks,
  equipmentBrands: string[],
): PriceBookItem[] {
  const linkedSkus = new Set(listLinkedSkus(links));
  const resolveSource = createSourceResolver(
    items.filter((item) => linkedSkus.has(item.sku)),
    equipmentBrands,
  );
  const materialItems = links.materials.flatMap((link) => {
    const price = resolveSource(link.source);
    return price ? [createMaterialItem(link, price)] : [];
  });
  const labourRate = links.labourRate && resolveSource(links.labourRate);
  const labourItems = labourRate ? createLabourItems(links, labourRate) : [];
  const isReplacedLabour = (item: PriceItem): boolean =>
    item.category === 'labour' && labourItems.some(({ unitType }) => unitType === item.unitType);
  return [
    ...items.filter((item) => isCalculatedItem(item) && !isReplacedLabour(item)),
    ...materialItems,
    ...labourItems,
  ];
}
