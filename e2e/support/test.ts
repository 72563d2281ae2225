import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { projectRoot } from './environment';

export { expect };

export const examplePriceListPath = path.join(projectRoot, 'dev/fixtures/cases/prices.csv');

/** Adds the `app` fixture, which also fails a test when the page throws an uncaught error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, browser }, provideFixture) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => {
      uncaughtErrors.push(error.stack ?? error.message);
      // Otherwise the test would wait out a timeout on a blank page.
      void page.close();
    });
    await provideFixture(new AppDriver(page, browser));
    expect(uncaughtErrors).toEqual([]);
  },
});
