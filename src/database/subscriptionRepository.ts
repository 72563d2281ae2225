import type { StoreSubscription, Trial } from '../domain/subscription/types';
import type { Database } from './database';
import { readValue, writeValue } from './keyValueRepository';
import { deviceState } from './schema/settings';

export function loadTrial(database: Database): Promise<Trial | null> {
  return database.read((queries) => readValue<Trial>(queries, deviceState, 'trial'));
}

export function saveTrial(database: Database, trial: Trial): Promise<void> {
  return database.write((queries) => writeValue(queries, deviceState, 'trial', trial));
}

export function loadSubscription(database: Database): Promise<StoreSubscription | null> {
  return database.read((queries) => readValue<StoreSubscription>(queries, deviceState, 'subscription'));
}

export function saveSubscription(database: Database, subscription: StoreSubscription): Promise<void> {
  return database.write((queries) => writeValue(queries, deviceState, 'subscription', subscription));
}
