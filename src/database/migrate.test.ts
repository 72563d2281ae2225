import { openSqlJsConnection } from '../../dev/testing/sqlJsConnection';
import { migrate, NewerDatabaseError } from './migrate';

const firstMigration = [
  'CREATE TABLE parent (id TEXT PRIMARY KEY)',
  'CREATE TABLE child (parent_id TEXT REFERENCES parent (id) ON DELETE CASCADE)',
  "INSERT INTO parent VALUES ('a'); INSERT INTO child VALUES ('a')",
];

async function openVersionOne() {
  const connection = await openSqlJsConnection();
  await migrate(connection, [firstMigration]);
  return connection;
}

it('applies only the pending migrations', async () => {
  const connection = await openVersionOne();
  await migrate(connection, [firstMigration, ["ALTER TABLE parent ADD name TEXT DEFAULT 'x'"]]);
  expect(await connection.query('SELECT * FROM parent', [])).toEqual([['a', 'x']]);
});

it('keeps child rows when a migration rebuilds their parent table', async () => {
  const connection = await openVersionOne();
  await connection.execute('PRAGMA foreign_keys = ON');
  const rebuild = [
    'CREATE TABLE next (id TEXT PRIMARY KEY)',
    'INSERT INTO next SELECT * FROM parent',
    'DROP TABLE parent',
    'ALTER TABLE next RENAME TO parent',
  ];
  await migrate(connection, [firstMigration, rebuild]);
  expect(await connection.query('SELECT * FROM child', [])).toEqual([['a']]);
});

it('leaves the database unchanged when a migration fails', async () => {
  const connection = await openVersionOne();
  const bytesBefore = connection.exportBytes();
  await expect(migrate(connection, [firstMigration, ['DELETE FROM child', 'NOT SQL']])).rejects.toThrow(
    'syntax error',
  );
  expect(connection.exportBytes()).toEqual(bytesBefore);
});

it('refuses a database from a newer release without writing to it', async () => {
  const connection = await openVersionOne();
  const bytesBefore = connection.exportBytes();
  await expect(migrate(connection, [])).rejects.toThrow(NewerDatabaseError);
  expect(connection.exportBytes()).toEqual(bytesBefore);
});
