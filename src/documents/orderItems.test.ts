import { createTestServices } from '../../dev/testing/createTestServices';
import { startSeeder } from '../../dev/testing/seedApp';
import { readCaseFile } from '../../dev/fixtures/quoteCases';
import { linkMaterial } from '../domain/prices/links';
import type { PriceKey, PriceSource } from '../domain/prices/types';
import { listOrderItems } from './orderItems';

const addedRows = 'COIL,material,Hose coil,each,24.00\nBY-METRE,material,Trunking by the metre,m,4.00\n';

/** The single-split example's order, with `materialKey` linked to `source`, and the line that quotes it. */
async function orderLinkedMaterial(materialKey: PriceKey, source: PriceSource, description: string) {
  const seeder = await startSeeder(createTestServices());
  await seeder.importPriceList(
    Buffer.from(`${Buffer.from(readCaseFile('prices.csv')).toString()}\n${addedRows}`),
  );
  await seeder.stores.prices.getState().updateLinks((links) => linkMaterial(links, { materialKey }, source));
  const visitId = await seeder.addVisit({ example: 'single-split', brands: ['Norvane'] });
  const variant = seeder.stores.visits.getState().getVisit(visitId).variants[0]!;
  return {
    line: variant.result.lines.find((line) => line.description === description)!,
    item: listOrderItems(variant).find((item) => item.description === description),
  };
}

describe('listOrderItems', () => {
  it('orders whole coils of a material that is quoted in metres', async () => {
    const { item } = await orderLinkedMaterial(
      'drain_hose',
      { kind: 'item', sku: 'COIL', packLengthMm: 30_000 },
      'Hose coil',
    );
    expect(item).toMatchObject({ sku: 'COIL', unit: 'each', quantityMilli: 1000 });
  });

  it('orders metres of trunking that is quoted in 2 m lengths', async () => {
    const { line, item } = await orderLinkedMaterial(
      'trunking',
      { kind: 'item', sku: 'BY-METRE' },
      'Trunking by the metre',
    );
    expect(item).toMatchObject({ unit: 'm', quantityMilli: 2 * line.quantityMilli });
  });

  it('gives no SKU for a typed price', async () => {
    const { item } = await orderLinkedMaterial(
      'drain_hose',
      { kind: 'typed', priceMinor: 100 },
      'Drain hose',
    );
    expect(item).toMatchObject({ sku: null, unit: 'm' });
  });
});
