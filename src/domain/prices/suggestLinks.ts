import { parseDecimal } from '../numbers';
import type { PipeSize } from '../survey/types';
import { getStatedPipeSize } from './equipmentRange';
import { countEighths, expandFractions, parsePipeDiameter } from './import/pipeDiameter';
import { getLinkBrandKey, getTargetKey, needsPackLength } from './links';
import { ROWS_PER_STEP, type Task } from './task';
import type { MaterialLink, MaterialTarget, PriceItem, PriceKey } from './types';

export interface LinkSuggestion {
  item: PriceItem;
  link: MaterialLink;
}

export interface LinkSuggestions {
  /** By `getTargetKey`. */
  materials: Map<string, LinkSuggestion>;
  /** The first row of each distinct hourly cost. */
  labourRates: PriceItem[];
}

/** Only the start of a description names the product. */
const MAX_DESCRIPTION_LENGTH = 160;
const MAX_RATE_COUNT = 6;

/** Parts that mention a material without being it. */
const fittingPattern =
  /\b(clips?|ties?|tape|glands?|caps?|cutter|bender|spares?|cleaner|saddles?|coupl\w+|adapt\w+)\b/;

/** The first pattern that matches decides, so specific products come before general words. */
const patternsByKey: [PriceKey, RegExp][] = [
  ['extra_pipe', /\b(extra|additional) pipe/],
  ['trunking_bend', /(trunking|slim ?duct|capping).*(bend|elbow|corner)|(bend|elbow).*trunking/],
  ['trunking', /^(?!.*\b(joint|cover|end|tee|inlet|outlet)\b).*(trunking|slim ?duct|capping)/],
  ['branch_joint', /branch (joint|kit|pipe)|refnet|\by[- ]?(joint|branch)/],
  ['condensate_pump', /(condensate|drain|mini).*pump|pump.*condensate/],
  ['drain_hose', /(drain|condensate).*(hose|pipe|tub(e|ing))/],
  ['isolator', /isolator|disconnect switch/],
  ['interconnect_cable', /interconnect|\b(4|four)[- ]?core|(comms?|control|signal) cable/],
  ['power_cable', /(power|mains|supply) cable|\b(3|three)[- ]?core|twin (and|&) earth/],
  ['plenum', /plenum/],
  ['vent', /\b(vents?|grilles?|diffusers?)\b/],
  ['duct', /\bduct(ing)?\b/],
  ['mounting_kit', /(mounting|fixing|install(ation)?) kit|back ?plate/],
  ['outdoor_bracket', /bracket/],
  ['pipe_pair', /pipe|copper|tube|line ?set|coil|\bpair\b/],
];

/** The two diameters in `Twin coil 1/4" x 3/8"` or `6.35/9.52 mm`. */
function findPipeSize(description: string): PipeSize | undefined {
  const diameterTexts = expandFractions(description).match(
    /(\b1[ -])?\b[1357]\/[248](?!\d)|\b\d\d?[.,]\d\d?(?!\d| ?m\b)/g,
  );
  const diameters = (diameterTexts ?? [])
    .filter((text) => text.includes('/') || parseFloat(text) >= 6)
    .map(parsePipeDiameter)
    .filter((diameter) => diameter !== undefined);
  const [liquid, gas, third] = [...new Set(diameters)].sort(
    (left, right) => (countEighths(left) ?? 0) - (countEighths(right) ?? 0),
  );
  return liquid && gas && !third ? { liquid, gas } : undefined;
}

/** The length in "30 m coil", in millimetres. */
export function findPackLength(item: PriceItem): number | undefined {
  const description = item.description.slice(0, MAX_DESCRIPTION_LENGTH);
  const metres = /(\d+(?:[.,]\d+)?) ?(?:m|mtrs?|met(?:re|er)s?)\b(?![²2])/i.exec(description)?.[1];
  return (metres && parseDecimal(metres, 3)) || undefined;
}

function findTarget(item: PriceItem): MaterialTarget | undefined {
  const description = item.description.slice(0, MAX_DESCRIPTION_LENGTH).toLowerCase();
  if (!item.materialKey && fittingPattern.test(description)) return undefined;
  const materialKey = item.materialKey ?? patternsByKey.find(([, pattern]) => pattern.test(description))?.[0];
  if (materialKey !== 'pipe_pair') return materialKey && { materialKey };
  const pipeSize = getStatedPipeSize(item) ?? findPipeSize(description);
  return pipeSize && { materialKey, pipeSize };
}

function suggestLink(item: PriceItem): MaterialLink | undefined {
  const target = findTarget(item);
  if (!target) return undefined;
  if (!needsPackLength(target, item)) return { ...target, source: { kind: 'item', sku: item.sku } };
  const isPricedPerMetre = /(\bper |\/ ?)(m|mtr|met(re|er))\b/i.test(item.description);
  const packLengthMm = isPricedPerMetre ? 1000 : findPackLength(item);
  // Without a length, the price of one metre would be a guess.
  return packLengthMm ? { ...target, source: { kind: 'item', sku: item.sku, packLengthMm } } : undefined;
}

function isHourlyRate(item: PriceItem): boolean {
  return (
    item.unit === 'hour' ||
    /\blabou?r\b.*\b(hour(ly)?|hr)\b|hourly rate/i.test(item.description.slice(0, MAX_DESCRIPTION_LENGTH))
  );
}

/** Guesses from descriptions, for the installer to confirm. The first row that fits a target is suggested. */
export function* suggestLinks(items: readonly PriceItem[], equipmentBrands: string[]): Task<LinkSuggestions> {
  const suggestions: LinkSuggestions = { materials: new Map(), labourRates: [] };
  for (const [index, item] of items.entries()) {
    if (index % ROWS_PER_STEP === ROWS_PER_STEP - 1) yield index / items.length;
    if (item.category === 'equipment') continue;
    if (isHourlyRate(item)) {
      const isNewRate = suggestions.labourRates.every(({ costMinor }) => costMinor !== item.costMinor);
      if (isNewRate && suggestions.labourRates.length < MAX_RATE_COUNT) suggestions.labourRates.push(item);
      continue;
    }
    const link = suggestLink(item);
    if (link && !suggestions.materials.has(getTargetKey(link))) {
      const brandKey = getLinkBrandKey(item, equipmentBrands);
      suggestions.materials.set(getTargetKey(link), { item, link: { ...link, brandKey } });
    }
  }
  return suggestions;
}
