import type { PhotoTarget } from '../domain/media/photos';
import type { Database } from './database';
import { readValue, writeValue } from './keyValueRepository';
import { deviceState } from './schema/settings';

const KEY = 'photoTarget';

/** Where the result of the open camera or library picker belongs, or `null` if none is open. */
export function loadPhotoTarget(database: Database): Promise<PhotoTarget | null> {
  return database.read((queries) => readValue<PhotoTarget>(queries, deviceState, KEY));
}

export function savePhotoTarget(database: Database, target: PhotoTarget | null): Promise<void> {
  return database.write((queries) => writeValue(queries, deviceState, KEY, target));
}
