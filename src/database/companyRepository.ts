import type { CompanyProfile, Preferences } from '../domain/company/types';
import type { Database } from './database';
import { readValue, writeValue } from './keyValueRepository';
import { settings } from './schema/settings';

export function loadCompany(database: Database): Promise<CompanyProfile | null> {
  return database.read((queries) => readValue<CompanyProfile>(queries, settings, 'company'));
}

export function saveCompany(database: Database, company: CompanyProfile): Promise<void> {
  return database.write((queries) => writeValue(queries, settings, 'company', company));
}

export function loadPreferences(database: Database): Promise<Preferences | null> {
  return database.read((queries) => readValue<Preferences>(queries, settings, 'preferences'));
}

export function savePreferences(database: Database, preferences: Preferences): Promise<void> {
  return database.write((queries) => writeValue(queries, settings, 'preferences', preferences));
}
