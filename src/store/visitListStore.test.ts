import { createTestServices } from '../../dev/testing/createTestServices';
import { startSeeder } from '../../dev/testing/seedApp';
import type { VisitSeed } from '../../dev/demo/seeder';
import { VISIT_PAGE_SIZE } from './visitListStore';

const singleSplit: VisitSeed = { example: 'single-split', brands: ['Norvane'] };

async function startList(seeds: VisitSeed[] = []) {
  const services = createTestServices();
  const seeder = await startSeeder(services);
  for (const seed of seeds) await seeder.addVisit(seed);
  const getList = seeder.stores.visitList.getState;
  await getList().reloadVisits();
  const listNames = () => getList().summaries.map((summary) => summary.customerName);
  return { services, seeder, getList, listNames };
}

function createNamedSeeds(...names: string[]): VisitSeed[] {
  return names.map((customerName) => ({ details: { customerName } }));
}

function createNumberedSeeds(count: number): VisitSeed[] {
  return createNamedSeeds(...Array.from({ length: count }, (_, index) => `Customer ${index}`));
}

describe('order and paging', () => {
  test('lists the latest visit date first, and the last created first within a day', async () => {
    const { listNames } = await startList([
      { details: { customerName: 'Morning' } },
      { details: { customerName: 'Afternoon' } },
      { details: { customerName: 'Last week' }, ageDays: 7 },
    ]);
    expect(listNames()).toEqual(['Afternoon', 'Morning', 'Last week']);
  });

  test('loads one page at first', async () => {
    const { getList } = await startList(createNumberedSeeds(VISIT_PAGE_SIZE + 1));
    expect(getList().summaries).toHaveLength(VISIT_PAGE_SIZE);
  });

  test('lists each visit once when pages are requested concurrently', async () => {
    const { getList, listNames } = await startList(createNumberedSeeds(VISIT_PAGE_SIZE + 5));
    await Promise.all([getList().loadNextPage(), getList().loadNextPage()]);
    expect(listNames()).toHaveLength(VISIT_PAGE_SIZE + 5);
    expect(new Set(listNames()).size).toBe(VISIT_PAGE_SIZE + 5);
  });

  test('keeps the loaded pages on a reload', async () => {
    const { getList } = await startList(createNumberedSeeds(VISIT_PAGE_SIZE + 5));
    await getList().loadNextPage();
    await getList().reloadVisits();
    expect(getList().summaries).toHaveLength(VISIT_PAGE_SIZE + 5);
  });
});

describe('search', () => {
  const seeds: VisitSeed[] = [
    { details: { customerName: 'Émile O’Brien', siteAddress: 'Ilkley', customerPhone: '0113 496 0777' } },
    ...createNamedSeeds('100% Cool', 'Unit_B', 'Unit 1005'),
  ];

  test.each([
    ['emile', ['Émile O’Brien']],
    ["O'BRIEN", ['Émile O’Brien']],
    ['ilkley emile', ['Émile O’Brien']],
    ['01134960777', ['Émile O’Brien']],
    ['100%', ['100% Cool']],
    ['unit_', ['Unit_B']],
    ['\\', []],
  ])('%s finds %j', async (searchText, expectedNames) => {
    const { getList, listNames } = await startList(seeds);
    await getList().updateFilter({ searchText });
    expect(listNames()).toEqual(expectedNames);
  });

  test('ends on the results of the last keystroke', async () => {
    const { getList, listNames } = await startList(seeds);
    await Promise.all(['u', 'unit', 'unit 1005'].map((searchText) => getList().updateFilter({ searchText })));
    expect(listNames()).toEqual(['Unit 1005']);
  });

  test('combines with the status', async () => {
    const { getList, listNames } = await startList([
      ...createNamedSeeds('Ann Bell', 'Tom Hartley'),
      { example: 'single-split', details: { customerName: 'Marcus Bell' } },
    ]);
    await getList().updateFilter({ searchText: 'bell', status: 'draft' });
    expect(listNames()).toEqual(['Ann Bell']);
  });
});

describe('totals', () => {
  test('counts draft and surveyed visits as to quote', async () => {
    const { getList } = await startList([{}, singleSplit, { ...singleSplit, stage: 'offered' }]);
    expect(getList().totals?.toQuoteCount).toBe(2);
  });

  test('sums the sent quotes up to and including their last valid day', async () => {
    const { getList } = await startList(
      [0, 30, 31].map((ageDays) => ({ ...singleSplit, stage: 'sent', ageDays })),
    );
    const quoteTotalMinor = getList().summaries[0]!.minTotalMinor!;
    expect(getList().totals?.awaitingReply).toEqual([{ currency: 'GBP', totalMinor: 2 * quoteTotalMinor }]);
  });

  test('keeps currencies apart', async () => {
    const { seeder, getList } = await startList([{ ...singleSplit, stage: 'accepted' }]);
    await seeder.addCompany({ currency: 'EUR' });
    await seeder.addVisit({ ...singleSplit, stage: 'accepted' });
    await getList().reloadVisits();
    const totalMinor = getList().summaries[0]!.minTotalMinor;
    expect(getList().totals?.wonThisMonth).toEqual([
      { currency: 'EUR', totalMinor },
      { currency: 'GBP', totalMinor },
    ]);
  });

  test('leaves out a quote accepted in an earlier month', async () => {
    const { services, getList } = await startList([{ ...singleSplit, stage: 'accepted' }]);
    services.clock.setTime(new Date(2026, 6, 1).getTime());
    await getList().reloadVisits();
    expect(getList().totals?.wonThisMonth).toEqual([]);
  });
});
