import { randomUUID } from 'expo-crypto';
import { get, set } from 'idb-keyval';
import type { StoreApi } from 'zustand/vanilla';

import { device } from '../../src/services/expo/device';
import { openSqlConnection } from '../../src/services/expo/sqlConnection';
import { createBundledMapSnapshot } from '../../src/services/map/bundledMapSnapshot';
import { downloadMapArchive } from '../../src/services/map/mapAsset';
import { createPersistentBilling, type DevEnvironment } from '../environment';
import { createCamera } from '../standIns/camera';
import { applyDatabaseSettings } from '../standIns/database';
import { createDatabaseActivity } from '../standIns/databaseActivity';
import { createDevice, createLocator } from '../standIns/device';
import { applyMapSettings } from '../standIns/fakeMapSnapshot';
import { createFileStorage } from '../standIns/fileStorage';
import { createOutboxStore } from '../standIns/outbox';
import { createMailer, createPrinter, createSharer } from '../standIns/output';
import { createSettingsStore } from '../standIns/settings';
import { createBrowserImageProcessor } from './browserImageProcessor';
import { createBrowserFilePicker, createBrowserImageSource } from './browserPickers';
import { browserViews } from './browserViews';
import { openBrowserVolume } from './browserVolume';

/** `localStorage` is synchronous, so a change made just before a reload is not lost. */
function persistInLocalStorage<State>(key: string, store: StoreApi<State>): void {
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<State>);
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}

async function persistInIndexedDb<State>(key: string, store: StoreApi<State>): Promise<void> {
  store.setState((await get<State>(key)) ?? {});
  store.subscribe((state) => void set(key, state));
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

/** Real SQLite and the real map, with stand-ins for everything that needs a phone. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const settings = createSettingsStore();
  const outbox = createOutboxStore();
  persistInLocalStorage('lineset-settings', settings);
  await persistInIndexedDb('lineset-outbox', outbox);

  const files = createFileStorage(await openBrowserVolume(), settings);
  const context = { files, settings, outbox };
  const databaseActivity = createDatabaseActivity();
  const clock = { getTime: () => Date.now() + settings.getState().clockOffsetMs };
  const billing = createPersistentBilling(localStorage, clock);
  const mapSnapshot = createBundledMapSnapshot(async () => fetchBytes(await downloadMapArchive()));

  return {
    billing,
    hasStandIns: true,
    settings,
    outbox,
    databaseActivity,
    readAssetBytes: fetchBytes,
    services: {
      openDatabase: async () =>
        applyDatabaseSettings(databaseActivity.track(await openSqlConnection()), settings),
      createId: randomUUID,
      clock,
      device: createDevice(outbox, (listener) => device.onForegroundChange(listener)),
      files,
      filePicker: createBrowserFilePicker(files),
      camera: createCamera(settings, createBrowserImageSource(files)),
      images: createBrowserImageProcessor(context),
      locator: createLocator(settings),
      printer: createPrinter(context),
      mailer: createMailer(context),
      sharer: createSharer(context),
      mapSnapshot: applyMapSettings(mapSnapshot, settings),
      billing,
      views: browserViews,
    },
  };
}
