import { getLinkBrandKey, linkMaterial } from './links';
import { buildPriceBook, getPriceBookId } from './priceBook';
import { emptyPriceLinks, type PriceItem, type PriceLinks, type PriceSource } from './types';

const list = { id: 'list', version: 1, linksRevision: 0, brands: ['Acme', 'Borea'], markupRules: {} };
const settings = {
  currency: 'GBP',
  taxName: 'VAT',
  taxRateMilliPercent: 20_000,
  depositMilliPercent: 30_000,
  defaultMarkupMilliPercent: 25_000,
};

function createItem(sku: string, fields: Partial<PriceItem> = {}): PriceItem {
  return { sku, category: 'material', description: sku, unit: 'each', costMinor: 6000, ...fields };
}

function listBookItems(items: PriceItem[], links: Partial<PriceLinks> = {}) {
  return buildPriceBook({ list, items, links: { ...emptyPriceLinks, ...links }, settings, brand: ' ACME ' })
    .items;
}

const linkDrainHose = (source: PriceSource): Partial<PriceLinks> => ({
  materials: [{ materialKey: 'drain_hose', source }],
});

describe('buildPriceBook', () => {
  it('holds only the rows that can price the brand', () => {
    const items = [
      createItem('own-brand', { category: 'equipment', brand: 'Acme' }),
      createItem('other-brand', { category: 'equipment', brand: 'Borea' }),
      createItem('keyed', { materialKey: 'vent' }),
      createItem('automatic', { quantityBasis: 'visit' }),
      createItem('plain'),
    ];
    expect(listBookItems(items).map((item) => item.sku)).toEqual(['own-brand', 'keyed', 'automatic']);
  });

  it('prices a metre of a linked coil', () => {
    const links = linkDrainHose({ kind: 'item', sku: 'coil', packLengthMm: 30_000 });
    expect(listBookItems([createItem('coil')], links)).toMatchObject([
      { sku: 'coil', materialKey: 'drain_hose', unit: 'm', costMinor: 200, isLinked: true },
    ]);
  });

  it('ignores the pack length once the row is sold by the metre', () => {
    const links = linkDrainHose({ kind: 'item', sku: 'hose', packLengthMm: 30_000 });
    expect(listBookItems([createItem('hose', { unit: 'm' })], links)).toMatchObject([{ costMinor: 6000 }]);
  });

  it('prices a length of trunking from a row that is sold by the metre', () => {
    const links: Partial<PriceLinks> = {
      materials: [{ materialKey: 'trunking', source: { kind: 'item', sku: 'T1' } }],
    };
    expect(listBookItems([createItem('T1', { unit: 'm' })], links)).toMatchObject([
      { unit: 'each', costMinor: 12_000 },
    ]);
  });

  it('keeps a link for each brand of one material', () => {
    const items = [createItem('A1', { brand: 'Acme' }), createItem('B1', { brand: 'Borea' })];
    const links = items.reduce(
      (current, item) =>
        linkMaterial(
          current,
          { materialKey: 'branch_joint' },
          { kind: 'item', sku: item.sku },
          getLinkBrandKey(item, list.brands),
        ),
      emptyPriceLinks,
    );
    expect(listBookItems(items, links)).toMatchObject([{ sku: 'A1' }]);
  });

  it('replaces a link to one maker’s pump with a link to another’s', () => {
    const items = [createItem('P1', { brand: 'Pumps Ltd' }), createItem('P2', { brand: 'Flow Ltd' })];
    const links = items.reduce(
      (current, item) =>
        linkMaterial(
          current,
          { materialKey: 'condensate_pump' },
          { kind: 'item', sku: item.sku },
          getLinkBrandKey(item, list.brands),
        ),
      emptyPriceLinks,
    );
    expect(listBookItems(items, links)).toMatchObject([{ sku: 'P2' }]);
  });

  it('adds no mark-up to a typed price', () => {
    expect(listBookItems([], linkDrainHose({ kind: 'typed', priceMinor: 150 }))).toMatchObject([
      { costMinor: 150, markupMilliPercent: 0 },
    ]);
  });

  it('leaves a material unpriced when its linked SKU is gone', () => {
    expect(listBookItems([], linkDrainHose({ kind: 'item', sku: 'gone' }))).toEqual([]);
  });

  it.each([
    ['Borea', 0],
    ['Hose Makers Ltd', 1],
  ])('uses a linked row made by %s %i times', (brand, expectedCount) => {
    const links = linkDrainHose({ kind: 'item', sku: 'hose' });
    expect(listBookItems([createItem('hose', { brand })], links)).toHaveLength(expectedCount);
  });

  it('replaces the list’s labour only for unit types with the installer’s hours', () => {
    const items = [
      createItem('wall', { category: 'labour', unitType: 'wall' }),
      createItem('floor', { category: 'labour', unitType: 'floor' }),
    ];
    const links = {
      labourRate: { kind: 'typed', priceMinor: 5000 },
      labourHoursMilli: { wall: 3500 },
    } as const;
    expect(listBookItems(items, links)).toMatchObject([
      { sku: 'floor' },
      { unitType: 'wall', unit: 'hour', costMinor: 5000, quantityMilli: 3500 },
    ]);
  });
});

describe('getPriceBookId', () => {
  const id = getPriceBookId(list, settings, 'Acme');

  it('ignores the brand’s spelling and settings that affect no price', () => {
    const company = { ...settings, name: 'Frost & Co' };
    expect(getPriceBookId(list, company, ' acme')).toBe(id);
  });

  it.each([
    ['import', { ...list, id: 'next' }, settings],
    ['links revision', { ...list, linksRevision: 1 }, settings],
    ['default mark-up', list, { ...settings, defaultMarkupMilliPercent: 0 }],
  ])('changes with the %s', (_, changedList, changedSettings) => {
    expect(getPriceBookId(changedList, changedSettings, 'Acme')).not.toBe(id);
  });
});
