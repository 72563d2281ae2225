import { readFileSync } from 'node:fs';

import { createTestServices, type TestServices } from '../../dev/testing/createTestServices';
import { startSeeder } from '../../dev/testing/seedApp';
import { linkMaterial } from '../domain/prices/links';
import { parsePriceList } from '../domain/prices/parsePriceList';
import { getPriceBookId } from '../domain/prices/priceBook';
import { priceCategories } from '../domain/prices/types';

const HEADER = 'sku,category,description,unit,cost_price';
const exampleList = parsePriceList(readFileSync('dev/fixtures/cases/prices.csv'));

function createList(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `P${index},material,Pipe ${index},m,1.50`);
  return parsePriceList(Buffer.from([HEADER, ...rows].join('\n')));
}

async function startPrices(services: TestServices = createTestServices()) {
  const seeder = await startSeeder(services);
  return { services, seeder, stores: seeder.stores, getPrices: seeder.stores.prices.getState };
}

async function startWithExampleList() {
  const app = await startPrices();
  await app.getPrices().replaceList('example.csv', exampleList);
  return app;
}

describe('replacing the list', () => {
  it('numbers each import and keeps its rows in order across a restart', async () => {
    const { services, getPrices } = await startWithExampleList();
    const list = createList(1200);
    await getPrices().replaceList('next.csv', list);

    const restarted = (await startPrices(services)).getPrices();
    expect(restarted.summary).toMatchObject({ version: 2, fileName: 'next.csv', itemCount: 1200 });
    expect((await restarted.loadContent())?.items).toEqual(list.items);
  });

  it('leaves the old list whole when it is interrupted half way', async () => {
    const { services, getPrices } = await startWithExampleList();
    const interrupt = (fraction: number) => {
      if (fraction > 0.5) throw new Error('interrupted');
    };
    await expect(getPrices().replaceList('next.csv', createList(1200), interrupt)).rejects.toThrow(
      'interrupted',
    );

    const restarted = (await startPrices(services)).getPrices();
    expect(restarted.summary?.version).toBe(1);
    expect((await restarted.loadContent())?.items).toEqual(exampleList.items);
  });

  it('is refused once the subscription has expired', async () => {
    const services = createTestServices();
    services.billing.configure({ account: 'expired' });
    const { stores, getPrices } = await startPrices(services);
    await stores.subscription.getState().refresh();
    await expect(getPrices().replaceList('example.csv', exampleList)).rejects.toThrow('Subscribe');
  });
});

describe('searching', () => {
  it.each([
    ['KALDERA multi', ['KD-M41', 'KD-M70']],
    ['nv-panel', ['NV-PANEL']],
    ['%', []],
  ])('finds the rows with every word of %s', async (searchText, expectedSkus) => {
    const { getPrices } = await startWithExampleList();
    const items = await getPrices().searchItems(
      { searchText, categories: priceCategories },
      { offset: 0, limit: 50 },
    );
    expect(items.map((item) => item.sku)).toEqual(expectedSkus);
  });
});

describe('price books', () => {
  it('have the ID that the summary predicts', async () => {
    const { stores, getPrices } = await startWithExampleList();
    const expectedId = getPriceBookId(getPrices().summary!, stores.company.getState().company, 'Norvane');
    expect((await getPrices().getCurrentBook('norvane')).id).toBe(expectedId);
  });

  it('follow a link to the same SKU in a later import', async () => {
    const { getPrices } = await startWithExampleList();
    await getPrices().updateLinks((links) =>
      linkMaterial(links, { materialKey: 'duct' }, { kind: 'item', sku: 'P1' }),
    );
    await getPrices().replaceList('next.csv', createList(3));
    expect((await getPrices().getCurrentBook('Norvane')).items).toMatchObject([
      { sku: 'P1', materialKey: 'duct' },
    ]);
  });

  it('are deleted at start unless a variant references them', async () => {
    const { services, seeder, getPrices } = await startWithExampleList();
    await seeder.addVisit({ example: 'single-split', brands: ['Norvane'] });
    const referencedBook = await getPrices().getCurrentBook('Norvane');
    const unreferencedBook = await getPrices().getCurrentBook('Kaldera');

    const { loadCatalogs } = (await startPrices(services)).stores.catalogs.getState();
    await expect(loadCatalogs([referencedBook.id])).resolves.toBeUndefined();
    await expect(loadCatalogs([unreferencedBook.id])).rejects.toThrow('not found');
  });
});

describe('an import', () => {
  const foreignFile = 'Ref;Netto\nA1;12,50';

  async function pickFile({ services, getPrices }: Awaited<ReturnType<typeof startPrices>>, content: string) {
    const priceImport = getPrices().createImport();
    services.filePicker.queueFile('picked.csv', content);
    await priceImport.getState().pickFile();
    return priceImport;
  }

  async function mapForeignFile(app: Awaited<ReturnType<typeof startPrices>>) {
    const priceImport = await pickFile(app, foreignFile);
    const { step, editMapping } = priceImport.getState();
    if (step.kind !== 'mapping') throw new Error(`Expected the mapping step, got ${step.kind}`);
    const mapping = {
      ...step.source.mapping,
      columnIndexes: { sku: 0, costMinor: 1 },
      fixedCategory: 'material' as const,
    };
    const source = { ...step.source, mapping };
    editMapping(source);
    return { priceImport, source };
  }

  it('skips the mapping step for headings that were mapped before', async () => {
    const app = await startPrices();
    const { priceImport, source } = await mapForeignFile(app);
    await priceImport.getState().submitMapping(source);
    expect((await pickFile(app, foreignFile)).getState().step.kind).toBe('review');
  });

  it('brings back an unfinished mapping', async () => {
    const app = await startPrices();
    const { source } = await mapForeignFile(app);
    expect((await pickFile(app, foreignFile)).getState().step).toMatchObject({
      kind: 'mapping',
      source: { mapping: source.mapping },
    });
  });

  it('keeps the old list and the review when it is stopped while saving', async () => {
    const app = await startWithExampleList();
    const priceImport = await pickFile(app, `${HEADER}\nP1,material,Pipe,m,1`);
    const confirmation = priceImport.getState().confirmImport();
    priceImport.getState().cancelWork();

    expect(await confirmation).toBe(false);
    expect(priceImport.getState()).toMatchObject({ step: { kind: 'review' }, errorMessage: null });
    expect((await app.getPrices().loadContent())?.items).toEqual(exampleList.items);
  });

  it('leaves no copy of the picked file in the cache', async () => {
    const app = await startPrices();
    await pickFile(app, '%PDF-1.7');
    expect(await app.services.files.listTemporaryUris()).toEqual([]);
  });
});
