import { readCaseFile } from '../../dev/fixtures/quoteCases';
import { createTestServices } from '../../dev/testing/createTestServices';
import { startSeeder } from '../../dev/testing/seedApp';
import { createExtraMaterial, saveExtraMaterial } from '../domain/materials/materialEdits';
import { linkMaterial } from '../domain/prices/links';
import { findLine } from '../domain/quote/lineEdits';

async function startQuote() {
  const seeder = await startSeeder(createTestServices());
  const visitId = await seeder.addVisit({ example: 'single-split', brands: ['Norvane', 'Kaldera'] });
  const { quotes, prices, visits, company } = seeder.stores;
  const getVariants = () => visits.getState().getVisit(visitId).variants;
  return { seeder, visitId, quotes, prices, visits, company, getVariants, variantId: getVariants()[0]!.id };
}

test('a brand that is already quoted gets no second variant', async () => {
  const { quotes, visitId, getVariants } = await startQuote();

  await quotes.addVariants(visitId, [' NORVANE ', 'Tessair']);

  expect(getVariants().map((variant) => variant.brand)).toEqual(['Norvane', 'Kaldera', 'Tessair']);
});

test('a new link needs a preview when the settings have changed too', async () => {
  const { quotes, prices, company, visitId, variantId, getVariants } = await startQuote();
  const variants = getVariants();
  const { linksRevision } = prices.getState().summary!;
  await company.getState().updateCompany({ defaultMarkupMilliPercent: 50_000 });
  await prices
    .getState()
    .updateLinks((links) =>
      linkMaterial(links, { materialKey: 'isolator' }, { kind: 'typed', priceMinor: 1 }),
    );

  expect(await quotes.applyNewLinks(visitId, variantId, linksRevision)).toBe('needs_preview');
  expect(getVariants()).toBe(variants);
});

test('a price update reprices an extra material from the price list in that variant only', async () => {
  const { seeder, quotes, prices, visits, visitId, variantId, getVariants } = await startQuote();
  const [item] = await prices.getState().findItems(['PL-1']);
  const extra = createExtraMaterial(
    'plenum',
    { description: 'Spare plenum', unit: 'each', quantityMilli: 1000, costMinor: 0 },
    item,
  );
  await visits.getState().editVisit(visitId, (visit) => saveExtraMaterial(visit, extra));
  await seeder.importPriceList(
    Buffer.from(readCaseFile('prices.csv').toString().replace('each,86.00', 'each,100.00')),
  );

  await quotes.updatePrices(visitId, variantId, await quotes.loadCurrentPrices(visitId, 'Norvane'));

  expect(getVariants().map((variant) => findLine(variant, 'extra:plenum')?.totalMinor)).toEqual([
    14_000, 12_040,
  ]);
});
