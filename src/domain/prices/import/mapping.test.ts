import { runTask } from '../task';
import { listUnknownCategories, listUnknownUnitTypes } from './columnSamples';
import { assignColumn, listMissingFields, recognizeColumns, type ColumnMapping } from './mapping';
import { readRows } from './readRows';
import { readTable } from './readTable';

const readLines = (...lines: string[]) => runTask(readTable(Buffer.from(lines.join('\n'))));

const table = readLines(
  'Northern Cooling Supplies',
  'Artikel;Gruppe;Leistung;Netto',
  'W1;Wandgerät;12000;410,00',
  'C1;Cassette;18000;720,00',
  'P1;Cassette;;95,00',
);
const columnIndexes = { sku: 0, unitType: 1, capacityW: 2, costMinor: 3 };
const mapping: ColumnMapping = {
  ...recognizeColumns(table.headers),
  columnIndexes,
  fixedCategory: 'by_capacity',
  fixedBrand: 'Acme',
  capacityUnit: 'BTU/h',
  unitTypeTerms: [['Wandgerät', 'wall']],
};

describe('a file with foreign headings', () => {
  it('has its header found below the title', () => {
    expect(table.headers).toEqual(['Artikel', 'Gruppe', 'Leistung', 'Netto']);
  });

  it('lacks the required fields until it is mapped', () => {
    expect(listMissingFields(recognizeColumns(table.headers))).toEqual(['sku', 'category', 'costMinor']);
    expect(listMissingFields(mapping)).toEqual([]);
  });

  it('is read with fixed values, terms and the chosen capacity unit', () => {
    expect(runTask(readRows(table, mapping)).items[0]).toMatchObject({
      category: 'equipment',
      brand: 'Acme',
      unitType: 'wall',
      capacityW: 3517,
      costMinor: 41_000,
    });
  });

  it('gives a material neither the fixed brand nor its product group’s unit type', () => {
    expect(runTask(readRows(table, mapping)).items[2]).toEqual({
      sku: 'P1',
      category: 'material',
      description: 'P1',
      unit: 'each',
      costMinor: 9500,
    });
  });

  it('marks indoor units as sets on request', () => {
    const { items } = runTask(readRows(table, { ...mapping, isPricedAsSets: true }));
    expect(items.map((item) => item.includesOutdoor)).toEqual([true, true, undefined]);
  });

  it('drops the fixed brand once a brand column is chosen', () => {
    expect(assignColumn(mapping, table.headers, 'brand', 1).fixedBrand).toBe('');
  });

  it('lists the terms that need a meaning', () => {
    expect(listUnknownUnitTypes(table, mapping)).toEqual(['Wandgerät']);
    expect(listUnknownCategories(table, { ...mapping, columnIndexes: { category: 1 } })).toEqual([
      'Wandgerät',
    ]);
  });
});

describe('recognizeColumns', () => {
  it('maps the field names of a price item', () => {
    const headers =
      'id,templateId,category,sku,description,unit,costPrice,markupPct,brand,unitType,capacityKw,maxIndoorUnits,precharged_m';
    expect(Object.keys(recognizeColumns(headers.split(',')).columnIndexes)).toHaveLength(11);
  });

  it.each([
    ['Capacity (W)', 'W'],
    ['Capacity BTU/h', 'BTU/h'],
    ['Capacity', 'kW'],
  ])('takes the capacity unit from the heading %s', (header, expectedUnit) => {
    expect(recognizeColumns([header]).capacityUnit).toBe(expectedUnit);
  });
});

it('keeps the first row of a file without a header', () => {
  expect(readLines('P1,Pipe,12.50', 'P2,Clip,0.40')).toMatchObject({
    headers: ['', '', ''],
    rows: { length: 2 },
  });
});

it('reads an ambiguous number with the decimal mark that the installer chose', () => {
  const ambiguous = readLines('sku;category;price', 'P1;material;29,990');
  const { items } = runTask(readRows(ambiguous, recognizeColumns(ambiguous.headers), '.'));
  expect(items[0]?.costMinor).toBe(2_999_000);
});

it('splits unknown headings at semicolons when the values hold more commas', () => {
  expect(
    readLines('Ref;Text;Netto', 'A1;Rohr, weiß, 2,5 m;12,50', 'A2;Rohr, grau, 1,5 m;9,50').delimiter,
  ).toBe(';');
});
