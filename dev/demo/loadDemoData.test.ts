import { createTestServices } from '../testing/createTestServices';
import { seedDemoData, startSeeder } from '../testing/seedApp';
import { demoDataNames } from './demoDataNames';

it.each(demoDataNames)('stores a company whose logo exists for "%s"', async (name) => {
  const services = createTestServices();
  await seedDemoData(services, name);

  const { stores } = await startSeeder(services);

  expect(await services.files.exists(stores.company.getState().company.logoPath!)).toBe(true);
});

it('has a visit in every status', async () => {
  const services = createTestServices();
  await seedDemoData(services, 'visits');

  const connection = await services.openDatabase();
  const rows = await connection.query('SELECT DISTINCT status FROM visit_summaries', []);

  expect(rows.flat().sort()).toEqual(['accepted', 'declined', 'draft', 'quoted', 'sent', 'surveyed']);
});
