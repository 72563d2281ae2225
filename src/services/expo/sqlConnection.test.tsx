import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from './sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('finalizes a statement that fails', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: jest.fn(),
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ prepareAsync: async () => statement });
  const connection = await openSqlConnection();

  await expect(connection.query('INSERT INTO visits VALUES (?)', ['1'])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
