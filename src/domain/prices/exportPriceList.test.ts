import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import Papa from 'papaparse';

import { encodeText, encodings } from '../../../dev/testing/encodeText';
import { getPriceCoverage, listGaps } from './coverage';
import { getEquipmentRange } from './equipmentRange';
import { exportPriceList } from './exportPriceList';
import { priceKeys } from './import/vocabulary';
import { parsePriceList } from './parsePriceList';
import { createStarterPriceList } from './starterPriceList';
import { emptyPriceLinks, priceUnits, type PriceItem, type PriceListContent } from './types';

const reimport = (list: PriceListContent) => parsePriceList(Buffer.from(exportPriceList(list)));

describe('exportPriceList', () => {
  const createList = (description: string): PriceListContent => ({
    items: [{ sku: 'P1', category: 'material', description, unit: 'm', costMinor: 100 }],
    markupRules: {},
  });

  it('writes a list that imports unchanged', () => {
    const list = parsePriceList(readFileSync('dev/fixtures/cases/prices.csv'));
    expect(reimport(list)).toEqual(list);
  });

  it.each(['=1+1', '+44 113', '-5 °C kit', '@home', "'=quoted", '=A1\nB'])(
    'keeps %j as text',
    (description) => {
      expect(exportPriceList(createList(description))).toContain(`"'${description}"`);
      expect(reimport(createList(description)).items[0]?.description).toBe(description);
    },
  );
});

describe('the starter list', () => {
  const starter = createStarterPriceList();

  it('imports unchanged', () => {
    expect(reimport(starter)).toEqual({ ...starter, errors: [] });
  });

  it('has every material key', () => {
    expect(starter.items.map((item) => item.materialKey)).toEqual(expect.arrayContaining(priceKeys));
  });

  it('leaves a quote lacking nothing', () => {
    expect(
      listGaps(getPriceCoverage(starter.items, emptyPriceLinks, getEquipmentRange(starter.items))),
    ).toEqual([]);
  });

  it('marks every price as an example', () => {
    expect(starter.items.filter((item) => !item.description.endsWith('(example price)'))).toEqual([]);
  });
});

describe('generated lists', () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(...'abZ09 ,;\t"\n/äé²€¼'), maxLength: 12 })
    .map((text) => `A${text}z`);
  const itemArbitrary: fc.Arbitrary<PriceItem> = fc.record(
    {
      sku: textArbitrary,
      category: fc.constantFrom('material', 'labour', 'accessory', 'consumable'),
      description: textArbitrary,
      unit: fc.constantFrom(...priceUnits),
      costMinor: fc.integer({ min: 0, max: 999_999_999 }),
      markupMilliPercent: fc.integer({ min: 0, max: 300_000 }),
    },
    { requiredKeys: ['sku', 'category', 'description', 'unit', 'costMinor'] },
  );
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    encoding: fc.constantFrom(...encodings),
    locale: fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'en-IN', 'pl-PL'),
    useGrouping: fc.boolean(),
    priceTemplate: fc.constantFrom('#', '£#', '# €', 'EUR #'),
    titleRows: fc.constantFrom([], [['Trade prices, June'], []]),
  });

  it('import unchanged over separators, encodings and number formats', () => {
    const itemsArbitrary = fc.uniqueArray(itemArbitrary, { selector: (item) => item.sku, minLength: 1 });
    const property = fc.property(itemsArbitrary, formatArbitrary, (items, format) => {
      const { locale, useGrouping, encoding } = format;
      const formatNumber = (value: number, minimumFractionDigits: number) =>
        value.toLocaleString(locale, { useGrouping, minimumFractionDigits });
      const rows = items.map((item) => [
        item.sku,
        item.category,
        item.description,
        item.unit,
        format.priceTemplate.replace('#', formatNumber(item.costMinor / 100, 2)),
        item.markupMilliPercent === undefined ? '' : `${formatNumber(item.markupMilliPercent / 1000, 0)}%`,
      ]);
      const header = ['sku', 'category', 'description', 'unit', 'cost_price', 'markup_pct'];
      const text = Papa.unparse([...format.titleRows, header, ...rows], format);
      const bytes = encodeText(text, encoding);

      expect(parsePriceList(bytes)).toEqual({ items, markupRules: {}, errors: [] });
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});
