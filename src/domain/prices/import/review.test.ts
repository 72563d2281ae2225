import { createStarterPriceList } from '../starterPriceList';
import { runTask } from '../task';
import { emptyPriceLinks, type PriceItem } from '../types';
import type { ReadRowsResult } from './readRows';
import { formatImportSummary, reviewImport, type ReviewContext } from './review';

const starter = createStarterPriceList();

function createItem(sku: string, costMinor = 100): PriceItem {
  return { sku, category: 'material', description: sku, unit: 'each', costMinor };
}

function reviewList(list: Partial<ReadRowsResult>, context: Partial<ReviewContext> = {}) {
  return runTask(
    reviewImport(
      { items: [], markupRules: {}, errors: [], currencyMarks: [], ...list },
      { currentList: null, links: emptyPriceLinks, currency: 'GBP', ...context },
    ),
  );
}

it('names the first rows with errors in the summary', () => {
  const errors = [2, 4, 6, 8, 10].map((row) => ({ row, line: row + 1, column: null, message: '' }));
  expect(formatImportSummary({ items: [createItem('A')], markupRules: {}, errors })).toBe(
    '1 item, 5 errors (rows 2, 4, 6 and 2 more)',
  );
});

it('lists what is new, changed and gone', () => {
  const currentList = {
    items: [createItem('same'), createItem('dearer'), createItem('gone')],
    markupRules: {},
  };
  const items = [createItem('same'), createItem('dearer', 120), createItem('new')];
  expect(reviewList({ items }, { currentList }).changes).toMatchObject({
    added: [{ item: { sku: 'new' } }],
    changed: [{ item: { sku: 'dearer', costMinor: 120 }, previousCostMinor: 100 }],
    removed: [{ item: { sku: 'gone' } }],
  });
});

describe('gaps', () => {
  const items = starter.items.filter(
    (item) => item.sku !== 'EXAMPLE-LABOUR-CASSETTE' && item.materialKey !== 'isolator',
  );

  it('names missing labour and materials', () => {
    expect(reviewList({ items }).gaps).toEqual(['No labour for cassettes', 'No price for isolator']);
  });

  it('counts the links from earlier imports', () => {
    const source = { kind: 'typed', priceMinor: 100 } as const;
    const links = {
      materials: [{ materialKey: 'isolator' as const, source }],
      labourRate: source,
      labourHoursMilli: { cassette: 1000 },
    };
    expect(reviewList({ items }, { links }).gaps).toEqual([]);
  });

  it('does not count a keyed coil as a price per metre', () => {
    const itemsWithCoil = starter.items.map((item): PriceItem =>
      item.materialKey === 'drain_hose' ? { ...item, unit: 'each' } : item,
    );
    expect(reviewList({ items: itemsWithCoil }).gaps).toEqual(['No price for drain hose']);
  });

  it('asks for no duct when no unit is ducted', () => {
    const itemsWithoutDucts = starter.items.filter(
      (item) => item.unitType !== 'ducted' && item.materialKey !== 'duct',
    );
    expect(reviewList({ items: itemsWithoutDucts }).gaps).toEqual([]);
  });
});

describe('warnings', () => {
  it('names a currency other than the company’s', () => {
    expect(reviewList({ currencyMarks: ['£', '€'] }).warnings).toEqual([
      'Prices marked € will be used as GBP, without conversion',
    ]);
  });

  it('names items that cost nothing', () => {
    expect(reviewList({ items: [createItem('FREE', 0)] }).warnings).toEqual(['Priced at nothing: FREE']);
  });

  it('names a linked SKU that the file drops', () => {
    const links = { ...emptyPriceLinks, labourRate: { kind: 'item' as const, sku: 'LAB' } };
    expect(reviewList({}, { links }).warnings).toEqual(['Linked by you, but not in the file: LAB']);
  });

  it('names a mark-up rule that the file drops', () => {
    const currentList = { items: [], markupRules: { material: 40_000 } };
    expect(reviewList({}, { currentList }).warnings).toEqual([
      'Material mark-up changes from 40% to your default',
    ]);
  });
});
