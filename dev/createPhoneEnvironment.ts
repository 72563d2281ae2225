import KeyValueStore from 'expo-sqlite/kv-store';

import { createExpoServices } from '../src/services/expo/createExpoServices';
import { createPersistentBilling, type DevEnvironment } from './environment';
import { createDatabaseActivity } from './standIns/databaseActivity';
import { createOutboxStore } from './standIns/outbox';
import { createSettingsStore } from './standIns/settings';

/** The real services, with the fake store. */
export function createPhoneEnvironment(): DevEnvironment {
  const storage = {
    getItem: (key: string) => KeyValueStore.getItemSync(key),
    setItem: (key: string, value: string) => KeyValueStore.setItemSync(key, value),
  };
  const billing = createPersistentBilling(storage, { getTime: Date.now });
  const services = createExpoServices(billing);
  return {
    services,
    billing,
    hasStandIns: false,
    settings: createSettingsStore(),
    outbox: createOutboxStore(),
    databaseActivity: createDatabaseActivity(),
    readAssetBytes: (uri) => services.files.readBytes(uri),
  };
}
