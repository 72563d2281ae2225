import type { Clock } from '../src/services/device';
import type { Services } from '../src/services/services';
import type { DatabaseActivity } from './standIns/databaseActivity';
import { createFakeBilling, type FakeBilling, type FakeBillingSettings } from './standIns/fakeBilling';
import type { OutboxStore } from './standIns/outbox';
import type { SettingsStore } from './standIns/settings';

const BILLING_STORAGE_KEY = 'lineset-billing';

/** What the dev entry runs the app with. */
export interface DevEnvironment {
  services: Services;
  billing: FakeBilling;
  /** False on a phone, where the real services ignore the three fields below. */
  hasStandIns: boolean;
  settings: SettingsStore;
  outbox: OutboxStore;
  databaseActivity: DatabaseActivity;
  /** Reads a bundled asset by the URI that `expo-asset` gives it. */
  readAssetBytes: (uri: string) => Promise<Uint8Array>;
}

/** The fake store, with settings that survive a restart. */
export function createPersistentBilling(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
  clock: Clock,
): FakeBilling {
  return createFakeBilling({
    settings: JSON.parse(storage.getItem(BILLING_STORAGE_KEY) ?? '{}') as Partial<FakeBillingSettings>,
    onChange: (settings) => storage.setItem(BILLING_STORAGE_KEY, JSON.stringify(settings)),
    getTime: () => clock.getTime(),
  });
}
