import type { Database, Queries } from './database';
import { readValue, writeValue } from './keyValueRepository';
import { deviceState } from './schema/settings';

const COUNTER_KEY = 'lastQuoteNumber';

export async function readLastQuoteNumber(queries: Queries): Promise<number> {
  return (await readValue<number>(queries, deviceState, COUNTER_KEY)) ?? 0;
}

/** Raises the counter to at least `quoteNumber`. It never falls, so that no number is issued twice. */
export async function raiseLastQuoteNumber(queries: Queries, quoteNumber: number): Promise<void> {
  await writeValue(
    queries,
    deviceState,
    COUNTER_KEY,
    Math.max(quoteNumber, await readLastQuoteNumber(queries)),
  );
}

export function allocateQuoteNumber(database: Database): Promise<number> {
  return database.write(async (queries) => {
    const quoteNumber = (await readLastQuoteNumber(queries)) + 1;
    await writeValue(queries, deviceState, COUNTER_KEY, quoteNumber);
    return quoteNumber;
  });
}
