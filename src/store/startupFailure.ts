import { NewerDatabaseError } from '../database/migrate';

export function isNewerDatabaseError(error: unknown): boolean {
  return error instanceof NewerDatabaseError;
}
