import type { DemoDataName } from './demo/demoDataNames';
import type { FakeBillingSettings } from './standIns/fakeBilling';
import type { Outbox } from './standIns/outbox';
import type { StandInSettings } from './standIns/settings';

/** With this query parameter the preview waits for `startApp`, so that a test can prepare it first. */
export const PAUSED_QUERY_PARAMETER = 'paused';
/** While `localStorage` has this key, the dev menu's handle is not drawn. */
export const HIDDEN_MENU_STORAGE_KEY = 'lineset-hidden-menu';

/** What the dev menu can do. The browser preview exposes it to Playwright as `window.devControls`. */
export interface DevControls {
  /** Mounts the app, or mounts it again with new stores. */
  startApp(): void;
  /** Stops the app and adds the data. */
  loadDemoData(name: DemoDataName): Promise<void>;
  /** Stops the app and returns everything to the state of a fresh install. */
  wipe(): Promise<void>;
  configure(changes: Partial<StandInSettings>): void;
  configureBilling(changes: Partial<FakeBillingSettings>): void;
  advanceDays(dayCount: number): void;
  /** Resolves once the app's pending database writes have been committed. */
  waitForDatabase(): Promise<void>;
  getOutbox(): Outbox;
  /** Every stored file, by its path in the documents directory. */
  readFiles(): Promise<Record<string, Uint8Array>>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}
