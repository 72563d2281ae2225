import { groupBy } from '../collections';
import { unitTypeLabels } from '../labels';
import { indoorUnitTypes, type UnitType } from '../survey/types';
import { normalizeBrand } from '../text';
import { applyLinks } from './applyLinks';
import { getStatedPipeSize, unitTypes } from './equipmentRange';
import { priceKeys } from './import/vocabulary';
import { formatTarget } from './labels';
import { getTargetKey, listMaterialSources, needsPackLength } from './links';
import type { LinkSuggestion, LinkSuggestions } from './suggestLinks';
import type {
  EquipmentRange,
  LinkTarget,
  MaterialTarget,
  PriceBookItem,
  PriceItem,
  PriceKey,
  PriceLinks,
} from './types';

interface Coverage {
  /** The rows that can price the target, linked rows first. */
  items: PriceBookItem[];
  /** Every brand has a row. */
  isCovered: boolean;
}

export interface MaterialCoverage extends Coverage {
  target: MaterialTarget;
}

export interface LabourCoverage extends Coverage {
  unitType: UnitType;
  /** A quote is incomplete without labour for an indoor unit, but not for an outdoor unit. */
  isRequired: boolean;
}

export interface PriceCoverage {
  materials: MaterialCoverage[];
  labour: LabourCoverage[];
}

/** Materials that only jobs with this type of unit use. */
const unitTypesByKey: Partial<Record<PriceKey, UnitType>> = {
  branch_joint: 'vrf_outdoor',
  duct: 'ducted',
  vent: 'ducted',
  plenum: 'ducted',
};

function listMaterialTargets(range: EquipmentRange, addedTargets: MaterialTarget[]): MaterialTarget[] {
  const neededTargets = priceKeys.flatMap((materialKey): MaterialTarget[] => {
    if (materialKey === 'pipe_pair') return range.pipeSizes.map((pipeSize) => ({ materialKey, pipeSize }));
    const unitType = unitTypesByKey[materialKey];
    return !unitType || range.unitTypes.includes(unitType) ? [{ materialKey }] : [];
  });
  const targets = new Map<string, MaterialTarget>();
  for (const { materialKey, pipeSize } of [...neededTargets, ...addedTargets]) {
    targets.set(getTargetKey({ materialKey, pipeSize }), { materialKey, pipeSize });
  }
  return [...targets.values()].sort(
    (left, right) => priceKeys.indexOf(left.materialKey) - priceKeys.indexOf(right.materialKey),
  );
}

/** A keyed coil or drum prices nothing until a link gives its length. */
function getItemTargetKey(item: PriceItem): string | undefined {
  const { materialKey } = item;
  const pipeSize = materialKey === 'pipe_pair' ? getStatedPipeSize(item) : undefined;
  if (!materialKey || needsPackLength({ materialKey }, item)) return undefined;
  return getTargetKey({ materialKey, pipeSize });
}

function measureCoverage(candidates: PriceBookItem[], brands: string[]): Coverage {
  const brandKeys = new Set(brands.map(normalizeBrand));
  const items = candidates
    .filter(({ brand }) => brand === undefined || brandKeys.has(normalizeBrand(brand)))
    .sort(
      (left, right) =>
        Number(right.isLinked ?? false) - Number(left.isLinked ?? false) || left.costMinor - right.costMinor,
    );
  const itemBrandKeys = new Set(items.map(({ brand }) => brand && normalizeBrand(brand)));
  return {
    items,
    isCovered: itemBrandKeys.has(undefined) || (items.length > 0 && itemBrandKeys.size === brandKeys.size),
  };
}

/**
 * What prices each material and each unit type's labour, for jobs that use the list's equipment.
 * `requestedTarget` is included even if that equipment does not need it.
 */
export function getPriceCoverage(
  items: readonly PriceItem[],
  links: PriceLinks,
  range: EquipmentRange,
  requestedTarget?: LinkTarget,
): PriceCoverage {
  const bookItems = applyLinks(items, links, range.brands);
  const itemsByTarget = groupBy(bookItems, getItemTargetKey);
  const requestedMaterials = requestedTarget && 'materialKey' in requestedTarget ? [requestedTarget] : [];
  const requestedUnitType =
    requestedTarget && 'unitType' in requestedTarget ? requestedTarget.unitType : null;
  const labourItems = bookItems.filter((item) => item.category === 'labour');
  return {
    materials: listMaterialTargets(range, [...links.materials, ...requestedMaterials]).map((target) => ({
      target,
      ...measureCoverage(itemsByTarget.get(getTargetKey(target)) ?? [], range.brands),
    })),
    labour: unitTypes
      .filter(
        (type) =>
          range.unitTypes.includes(type) || type === requestedUnitType || type in links.labourHoursMilli,
      )
      .map((unitType) => ({
        unitType,
        isRequired: indoorUnitTypes.some((type) => type === unitType),
        ...measureCoverage(
          labourItems.filter((item) => item.unitType === unitType),
          range.brands,
        ),
      })),
  };
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** What a quote would lack, one sentence each: "No labour for cassettes". */
export function listGaps({ materials, labour }: PriceCoverage): string[] {
  const describeScope = ({ items }: Coverage): string => (items.length > 0 ? ' in some brands' : '');
  return [
    ...labour
      .filter((entry) => entry.isRequired && !entry.isCovered)
      .map(
        (entry) =>
          `No labour for ${lowerFirstLetter(unitTypeLabels[entry.unitType])}s${describeScope(entry)}`,
      ),
    ...materials
      .filter((entry) => !entry.isCovered)
      .map((entry) => `No price for ${lowerFirstLetter(formatTarget(entry.target))}${describeScope(entry)}`),
  ];
}

export function countCoverage({ materials, labour }: PriceCoverage): {
  coveredCount: number;
  requiredCount: number;
} {
  const required = [...materials, ...labour.filter((entry) => entry.isRequired)];
  return { coveredCount: required.filter((entry) => entry.isCovered).length, requiredCount: required.length };
}

interface MaterialGroups {
  /** For materials that have neither a row nor a link. */
  suggested: LinkSuggestion[];
  unpriced: MaterialCoverage[];
  priced: MaterialCoverage[];
}

export function groupByPriceStatus(
  { materials }: PriceCoverage,
  links: PriceLinks,
  suggestions: LinkSuggestions,
): MaterialGroups {
  const groups: MaterialGroups = { suggested: [], unpriced: [], priced: [] };
  for (const material of materials) {
    const isUntouched =
      material.items.length === 0 && listMaterialSources(links, material.target).length === 0;
    const suggestion = suggestions.materials.get(getTargetKey(material.target));
    if (isUntouched && suggestion) groups.suggested.push(suggestion);
    else groups[material.isCovered ? 'priced' : 'unpriced'].push(material);
  }
  return groups;
}
