import {
  buildCatalog,
  buildEquipment,
  buildMaterial,
  pricingSettings,
} from '../../../dev/fixtures/priceRecords';
import { buildRoom, buildSystem, buildUnit, buildVisit } from '../../../dev/fixtures/surveyRecords';
import { calculateMaterials } from '../materials/calculateMaterials';
import { overrideMaterial, saveExtraMaterial } from '../materials/materialEdits';
import type { PriceBook, PriceBookItem } from '../prices/types';
import type { IndoorUnit } from '../survey/types';
import type { Visit } from '../visit/types';
import { calculateVariant, prepareQuoteBasis } from './calculateVariant';
import { createVariant } from './createVariant';
import { editLine, markNotCharged } from './lineEdits';
import { summarizeChecks } from './summarizeChecks';
import type { QuoteLine, VariantResult } from './types';

const wall = buildEquipment('W20', 'wall', 2000);
const outdoor = buildEquipment('O20', 'outdoor_single', 2000, { prechargedMm: 7500 });
const labour = buildMaterial('LB', undefined, {
  category: 'labour',
  unit: 'hour',
  unitType: 'wall',
  quantityMilli: 4000,
});
const materials = [
  buildMaterial('PP', 'pipe_pair', { liquidPipe: '1/4', gasPipe: '3/8' }),
  ...(
    [
      'interconnect_cable',
      'power_cable',
      'outdoor_bracket',
      'mounting_kit',
      'isolator',
      'extra_pipe',
    ] as const
  ).map((key) => buildMaterial(key, key)),
];
const completeList = [wall, outdoor, labour, ...materials];

function buildSingleSplit(changes: Partial<IndoorUnit> = {}): Visit {
  const unit = buildUnit('Bedroom', { trunkingMm: 0, drainMm: 0, heightDifferenceMm: 0, ...changes });
  return buildVisit({ rooms: [buildRoom('Bedroom')], systems: [buildSystem('single', [unit])] });
}

function calculateResult(
  items: PriceBookItem[],
  visit = buildSingleSplit(),
  book: Partial<PriceBook> = {},
): VariantResult {
  return createVariant('variant', visit, buildCatalog(items, book)).result;
}

function findLine(result: VariantResult, sourceKey: string): QuoteLine | undefined {
  return result.lines.find((line) => line.sourceKey === sourceKey);
}

function listCodes(result: VariantResult): string[] {
  return result.failedChecks.map((check) => check.code);
}

function omitRow(sku: string): PriceBookItem[] {
  return completeList.filter((item) => item.sku !== sku);
}

describe('mark-up', () => {
  const settings = { ...pricingSettings, defaultMarkupMilliPercent: 25_000 };

  test.each([
    ['the default applies without a rule', undefined, undefined, 12_500],
    ['the category rule wins over the default', undefined, 30_000, 13_000],
    ['the row wins over the category rule', 35_000, 30_000, 13_500],
    ['zero on the row means no mark-up', 0, 30_000, 10_000],
    ['zero in the rule means no mark-up', undefined, 0, 10_000],
  ])('%s', (_, markupMilliPercent, rule, expectedMinor) => {
    const result = calculateResult([{ ...wall, markupMilliPercent }], undefined, {
      settings,
      markupRules: { equipment: rule },
    });

    expect(findLine(result, 'indoor:unit-Bedroom')?.unitPriceMinor).toBe(expectedMinor);
  });
});

describe('among rows with the same key', () => {
  const getSku = (...rows: Partial<PriceBookItem>[]) =>
    findLine(calculateResult(rows.map((row) => buildMaterial('A', 'isolator', row))), 'isolator')?.sku;

  test('the installer’s link wins over the brand’s row', () => {
    expect(getSku({ brand: 'Acme' }, { sku: 'LINK', isLinked: true, costMinor: 9999 })).toBe('LINK');
  });

  test('the brand’s row wins over a cheaper one', () => {
    expect(getSku({}, { sku: 'OWN', brand: 'acme', costMinor: 9999 })).toBe('OWN');
  });

  test('the lowest cost wins, then the first SKU', () => {
    expect(getSku({}, { sku: 'C', costMinor: 1 }, { sku: 'B', costMinor: 1 })).toBe('B');
  });

  test('a row of another brand is never used', () => {
    expect(getSku({ brand: 'Other', isLinked: true })).toBeNull();
  });
});

describe('an automatic row', () => {
  const getQuantityMilli = (row: Partial<PriceBookItem>, items = completeList) =>
    calculateResult([...items, buildMaterial('AUTO', undefined, row)]).lines.find(
      (line) => line.sku === 'AUTO',
    )?.quantityMilli;

  test.each(['visit', 'system', 'indoor_unit'] as const)('adds one per %s by default', (quantityBasis) => {
    expect(getQuantityMilli({ quantityBasis })).toBe(1000);
  });

  test('counts the pipe bought, and rounds a total in each up', () => {
    expect(getQuantityMilli({ quantityBasis: 'pipe_metre', quantityMilli: 700 })).toBe(5000);
  });

  test('keeps the fraction of a total in metres', () => {
    expect(getQuantityMilli({ quantityBasis: 'pipe_metre', quantityMilli: 700, unit: 'm' })).toBe(4200);
  });

  test('follows its unit type when it also has a basis', () => {
    expect(getQuantityMilli({ unitType: 'cassette', quantityBasis: 'visit' })).toBeUndefined();
  });

  test('applies to its own brand only', () => {
    expect(getQuantityMilli({ quantityBasis: 'visit', brand: 'Other' })).toBeUndefined();
  });

  test.each([
    ['unmatched', [wall]],
    ['part of a set', [{ ...wall, includesOutdoor: true }]],
  ])('counts an outdoor unit that is %s', (_, items) => {
    expect(getQuantityMilli({ unitType: 'outdoor_single' }, items)).toBe(1000);
  });
});

describe('extra pipework', () => {
  const longRoute = buildSingleSplit({ routeLengthMm: 12_000 });

  test('charges the runs plus 10% to the nearest metre, less the pre-charged length', () => {
    expect(findLine(calculateResult(completeList, longRoute), 'extra_pipe:system')?.quantityMilli).toBe(5500);
  });

  test('has no line within the pre-charged length', () => {
    expect(findLine(calculateResult(completeList), 'extra_pipe:system')).toBeUndefined();
  });

  test('is reported as not checked without a pre-charged length', () => {
    const result = calculateResult([...omitRow('O20'), { ...outdoor, prechargedMm: undefined }], longRoute);

    expect(result.notices).toEqual([expect.stringContaining('extra pipework is not checked')]);
  });

  test('is an error without a price row', () => {
    expect(listCodes(calculateResult(omitRow('extra_pipe'), longRoute))).toEqual(['unpriced_material']);
  });
});

describe('the schedule', () => {
  test('passes a pipe override to the size that the matched model takes', () => {
    const visit = buildSingleSplit({ overrideW: 3500 });
    const pipeLine = calculateMaterials(visit, visit.materialEdits).find((line) => line.group === 'pipe');
    const model = buildEquipment('W35', 'wall', 3500, { liquidPipe: '1/4', gasPipe: '3/8' });

    const result = calculateResult([...completeList, model], overrideMaterial(visit, pipeLine!, 9000));

    expect(result.lines.find((line) => line.sku === 'PP')?.quantityMilli).toBe(9000);
    expect(result.notices).toContain('Bedroom · 1/4" + 1/2": this brand takes 1/4" + 3/8" instead.');
  });

  test('passes an extra material on at cost plus its category’s mark-up', () => {
    const extra = {
      id: 'guard',
      sku: null,
      description: 'Guard',
      category: 'accessory',
      unit: 'each',
      quantityMilli: 2000,
      costMinor: 5000,
      markupMilliPercent: null,
    } as const;

    const result = calculateResult(completeList, saveExtraMaterial(buildSingleSplit(), extra), {
      markupRules: { accessory: 10_000 },
    });

    expect(findLine(result, 'extra:guard')).toMatchObject({ kind: 'accessory', totalMinor: 11_000 });
  });
});

describe('completeness', () => {
  const visit = buildSingleSplit();

  test('a measured survey with every price is complete', () => {
    expect(calculateResult(completeList)).toMatchObject({ isComplete: true, failedChecks: [] });
  });

  test.each<[string, PriceBookItem[], Visit, string]>([
    ['an unmatched indoor unit', omitRow('W20'), visit, 'no_matching_unit'],
    ['an unmatched outdoor unit', omitRow('O20'), visit, 'no_matching_unit'],
    ['a material without a price', omitRow('isolator'), visit, 'unpriced_material'],
    ['a unit type without labour', omitRow('LB'), visit, 'missing_labour'],
    ['a unit whose room was deleted', completeList, { ...visit, rooms: [] }, 'unit_without_room'],
    ['an unmeasured route', completeList, buildSingleSplit({ routeLengthMm: null }), 'survey_incomplete'],
    [
      'an unsized room',
      completeList,
      { ...visit, rooms: [buildRoom('Bedroom', { widthMm: null })] },
      'survey_incomplete',
    ],
    [
      'a system without units',
      completeList,
      { ...visit, systems: [buildSystem('multi', [])] },
      'survey_incomplete',
    ],
    ['a survey without systems', completeList, { ...visit, systems: [] }, 'survey_incomplete'],
  ])('%s makes the variant incomplete', (_, items, survey, code) => {
    expect(calculateResult(items, survey)).toMatchObject({ isComplete: false, failedChecks: [{ code }] });
  });

  test('an unmeasured VRF main makes the variant incomplete', () => {
    const survey = { ...visit, systems: [{ ...visit.systems[0]!, type: 'vrf' as const }] };

    expect(calculateResult(completeList, survey).failedChecks[0]?.message).toBe(
      'VRF main: the pipe route is not measured.',
    );
  });

  test('a blank drain is a warning', () => {
    const result = calculateResult(completeList, buildSingleSplit({ drainMm: null }));

    expect(result).toMatchObject({ isComplete: true, failedChecks: [{ code: 'quantity_not_measured' }] });
  });

  test('blank pipe limits are summarised as not checked', () => {
    expect(summarizeChecks(calculateResult(completeList))).toMatchObject({
      status: 'unchecked',
      title: '2 limits not checked',
    });
  });
});

describe('a notice', () => {
  test('names a paired SKU that the price list lacks', () => {
    expect(calculateResult([...omitRow('W20'), { ...wall, pairedSku: 'GONE' }]).notices).toEqual([
      'W20 pairs with GONE, which is not in the price list. Check that O20 works with it.',
    ]);
  });

  test('names a room that no unit serves', () => {
    const visit = buildSingleSplit();

    expect(
      calculateResult(completeList, { ...visit, rooms: [...visit.rooms, buildRoom('Study')] }).notices,
    ).toEqual(['Study has no unit, so it is not in the price.']);
  });
});

describe('the unit of a keyed row', () => {
  const coil = buildMaterial('COIL', 'drain_hose', { unit: 'each', costMinor: 1 });
  const drainedVisit = buildSingleSplit({ drainMm: 3000 });

  test('a coil does not price a metre, and the check says why', () => {
    expect(calculateResult([...completeList, coil], drainedVisit)).toMatchObject({
      isComplete: false,
      failedChecks: [
        { code: 'unpriced_material', message: expect.stringContaining('COIL is not priced by the metre') },
      ],
    });
  });

  test('a row in metres wins over a cheaper coil', () => {
    const result = calculateResult([coil, buildMaterial('HOSE', 'drain_hose')], drainedVisit);

    expect(findLine(result, 'drain_hose')?.sku).toBe('HOSE');
  });

  test('trunking in metres is priced per 2 m length', () => {
    const result = calculateResult(
      [buildMaterial('TR', 'trunking', { unit: 'm' })],
      buildSingleSplit({ trunkingMm: 4000 }),
    );

    expect(findLine(result, 'trunking')).toMatchObject({
      unitPriceMinor: 2000,
      totalMinor: 4000,
      pack: { unit: 'm' },
    });
  });
});

describe('a list price of zero', () => {
  const visit = buildSingleSplit();
  const catalog = buildCatalog([...completeList, buildMaterial('FREE', 'isolator', { costMinor: 0 })]);
  const variant = createVariant('variant', visit, catalog);
  const line = findLine(variant.result, 'isolator')!;
  const recalculate = (edited: typeof variant) => calculateVariant(prepareQuoteBasis(visit), edited, catalog);

  test('is a warning', () => {
    expect(variant.result).toMatchObject({ isComplete: true, failedChecks: [{ code: 'zero_price' }] });
  });

  test('is cleared by marking the line as not charged', () => {
    expect(listCodes(recalculate(markNotCharged(variant, line)))).toEqual([]);
  });

  test('is not cleared by changing the quantity', () => {
    expect(listCodes(recalculate(editLine(variant, line, { quantityMilli: 2000 })))).toEqual(['zero_price']);
  });
});
