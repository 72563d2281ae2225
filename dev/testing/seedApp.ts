import type { DemoDataName } from '../demo/demoDataNames';
import { loadDemoData } from '../demo/loadDemoData';
import { createSeeder, type DemoFiles, type Seeder } from '../demo/seeder';
import { readCaseFile } from '../fixtures/quoteCases';
import type { TestServices } from './createTestServices';
import { createImageBytes } from './testImages';

const testDemoFiles: DemoFiles = {
  priceList: new Uint8Array(readCaseFile('prices.csv')),
  logo: createImageBytes({ width: 400, height: 400, label: 'logo' }),
  roomPhoto: createImageBytes({ label: 'room' }),
  outsideWallPhoto: createImageBytes({ label: 'outside wall' }),
};

/** Starts the app's stores without its screens. Calling it again with the same services is a restart. */
export function startSeeder(services: TestServices): Promise<Seeder> {
  return createSeeder(services, testDemoFiles);
}

export function seedDemoData(services: TestServices, name: DemoDataName): Promise<void> {
  return loadDemoData(name, services, testDemoFiles);
}
