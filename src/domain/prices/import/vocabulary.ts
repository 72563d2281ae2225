import { materialKeys } from '../../materials/types';
import type { SystemType, UnitType } from '../../survey/types';
import { normalizeSearchText } from '../../text';
import type { PriceCategory, PriceKey, PriceUnit, QuantityBasis } from '../types';

export type TermLookup<Value> = (text: string) => Value | undefined;

/** "Outdoor_Single" and "outdoor single" both become "outdoorsingle". */
export function normalizeTerm(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z0-9]/g, '');
}

/** Each value is found by its own name, its space-separated synonyms, and the plurals of both. */
function createLookup<Value extends string>(synonyms: Record<Value, string>): TermLookup<Value> {
  const values = new Map<string, Value>();
  for (const value of Object.keys(synonyms) as Value[]) {
    const terms = [normalizeTerm(value), ...synonyms[value].split(' ').filter(Boolean)];
    for (const term of terms) values.set(term, value).set(`${term}s`, value);
  }
  return (text) => values.get(normalizeTerm(text));
}

const findUnitTypeTerm = createLookup<UnitType>({
  wall: 'highwall hiwall',
  cassette: 'ceilingcassette compactcassette 4waycassette',
  ducted: 'concealed slimducted',
  floor: 'console floorconsole lowwall',
  outdoor_single: 'outdoor singleoutdoor condenser condensing',
  outdoor_multi: 'multioutdoor multicondenser',
  vrf_outdoor: 'outdoorvrf vrvoutdoor outdoorvrv',
});

/** Ignores words that do not change the type, as in "Wall mounted indoor unit". */
export function findUnitType(text: string): UnitType | undefined {
  return findUnitTypeTerm(text.replace(/\b(mount(ed)?|standing|indoor|splits?|units?|type)\b/gi, ''));
}

const findCategoryTerm = createLookup<PriceCategory | 'markup'>({
  equipment: 'unit indoorunit airconditioner airconditioning',
  material: 'installationmaterial',
  labour: 'labor labourrate laborrate',
  accessory: 'accessories',
  consumable: 'sundry sundries',
  markup: 'markuprule',
});

/** A supplier's product group such as "Wall mounted" is equipment. */
export function findCategory(text: string): PriceCategory | 'markup' | undefined {
  return findCategoryTerm(text) ?? (findUnitType(text) && 'equipment');
}

export const findUnit = createLookup<PriceUnit>({
  each: 'ea pc pce piece item unit no nr 1 set kit pair pack pk box boxes bag roll coil drum reel length tube tin can bottle kg litre',
  m: 'metre meter mtr lm perm permetre permeter',
  hour: 'h hr perhour',
  job: 'perjob lot visit fixed',
});

export const findSystemType = createLookup<SystemType>({
  single: 'singlesplit',
  multi: 'multisplit',
  vrf: 'vrv',
  ducted: '',
});

export const findQuantityBasis = createLookup<QuantityBasis>({
  visit: 'pervisit job perjob',
  system: 'persystem',
  indoor_unit: 'perindoorunit',
  pipe_metre: 'pipemeter perpipemetre',
});

export const findAnswer = createLookup({ yes: 'y true 1 x', no: 'n false 0' });

export const priceKeys: PriceKey[] = [...materialKeys, 'extra_pipe'];

export function findPriceKey(text: string): PriceKey | undefined {
  const term = normalizeTerm(text);
  return priceKeys.find((key) => key.replace('_', '') === term);
}
