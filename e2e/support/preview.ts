import type { Browser, BrowserContext, Page } from '@playwright/test';

import { PAUSED_QUERY_PARAMETER } from '../../dev/controls';
import type { DemoDataName } from '../../dev/demo/demoDataNames';

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** A dev server builds its first bundle during the first page load. */
const PAGE_LOAD_TIMEOUT_MS = 170_000;

const demoStorageStates = new Map<DemoDataName, StorageState>();

/** Loads the preview. A paused one waits for `devControls.startApp()`. */
export async function loadPreview(page: Page, { isPaused }: { isPaused: boolean }): Promise<void> {
  await page.goto(isPaused ? `/?${PAUSED_QUERY_PARAMETER}` : '/', { timeout: PAGE_LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => 'devControls' in window);
}

async function createDemoStorageState(browser: Browser, name: DemoDataName): Promise<StorageState> {
  const context = await browser.newContext();
  try {
    const page = await context.newPage();
    await loadPreview(page, { isPaused: true });
    await page.evaluate((value) => window.devControls.loadDemoData(value), name);
    // Closing the page releases SQLite's locks on its files.
    await page.close();
    return await context.storageState({ indexedDB: true, opfs: true });
  } finally {
    await context.close();
  }
}

/** The browser's storage with the demo data loaded. Seeding takes seconds, so each worker does it once. */
export async function getDemoStorageState(browser: Browser, name: DemoDataName): Promise<StorageState> {
  const storageState = demoStorageStates.get(name) ?? (await createDemoStorageState(browser, name));
  demoStorageStates.set(name, storageState);
  return storageState;
}
