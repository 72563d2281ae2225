import type { Services } from '../../src/services/services';
import type { DemoDataName } from './demoDataNames';
import { demoVisits, longCompanyName, longVisits } from './demoVisits';
import { createSeeder, type DemoFiles } from './seeder';

/** Multiplies prices by 100. */
const LARGE_MARKUP_MILLI_PERCENT = 9_900_000;

export async function loadDemoData(
  name: DemoDataName,
  services: Services,
  demoFiles: DemoFiles,
): Promise<void> {
  const seeder = await createSeeder(services, demoFiles);
  await seeder.addCompany(
    name === 'long' ? { name: longCompanyName, defaultMarkupMilliPercent: LARGE_MARKUP_MILLI_PERCENT } : {},
  );
  if (name === 'company') return;
  await seeder.importPriceList();
  if (name === 'prices') return;
  for (const seed of name === 'long' ? longVisits : demoVisits) await seeder.addVisit(seed);
}
