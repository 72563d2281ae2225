import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../src/services/services';
import type { DevControls } from './controls';
import { loadBundledDemoFiles } from './demo/bundledDemoFiles';
import { loadDemoData } from './demo/loadDemoData';
import type { DevEnvironment } from './environment';
import { defaultFakeBillingSettings } from './standIns/fakeBilling';
import { defaultStandInSettings } from './standIns/settings';

export type AppLifecycleStore = StoreApi<{ isRunning: boolean; startCount: number }>;

export function createAppLifecycleStore(): AppLifecycleStore {
  return createStore(() => ({ isRunning: false, startCount: 0 }));
}

/** On a phone the database files are in the documents directory too. */
async function listStoredPaths({ files }: Services): Promise<string[]> {
  return (await files.listFiles('')).filter((path) => !path.startsWith('SQLite/'));
}

/** An open database cannot be deleted, so its tables are dropped instead. */
async function dropTables(services: Services): Promise<void> {
  const connection = await services.openDatabase();
  const rows = await connection.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  const statements = rows.map(([name]) => `DROP TABLE "${name}";`).join('');
  await connection.execute(`PRAGMA foreign_keys = OFF; ${statements} PRAGMA user_version = 0`);
}

export function createDevControls(environment: DevEnvironment, lifecycle: AppLifecycleStore): DevControls {
  const { services, billing, settings, outbox, databaseActivity } = environment;

  /** The app's last writes must end before another set of stores uses the connection. */
  async function stopApp(): Promise<void> {
    lifecycle.setState({ isRunning: false });
    await databaseActivity.waitUntilIdle();
  }

  return {
    startApp: () => lifecycle.setState(({ startCount }) => ({ isRunning: true, startCount: startCount + 1 })),
    async loadDemoData(name) {
      await stopApp();
      await loadDemoData(name, services, await loadBundledDemoFiles(environment.readAssetBytes));
    },
    async wipe() {
      await stopApp();
      settings.setState(defaultStandInSettings);
      outbox.setState(outbox.getInitialState());
      billing.configure(defaultFakeBillingSettings);
      await dropTables(services);
      for (const path of await listStoredPaths(services)) await services.files.remove(path);
    },
    configure: (changes) => settings.setState(changes),
    configureBilling: (changes) => billing.configure(changes),
    advanceDays: (dayCount) =>
      settings.setState(({ clockOffsetMs }) => ({
        clockOffsetMs: clockOffsetMs + dayCount * millisecondsInDay,
      })),
    waitForDatabase: () => databaseActivity.waitUntilIdle(),
    getOutbox: () => outbox.getState(),
    async readFiles() {
      const { files } = services;
      const contents: Record<string, Uint8Array> = {};
      for (const path of await listStoredPaths(services))
        contents[path] = await files.readBytes(files.getUri(path));
      return contents;
    },
  };
}
