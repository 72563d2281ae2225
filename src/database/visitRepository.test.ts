import { buildRoom, buildSystem, buildUnit, buildVisit } from '../../dev/fixtures/surveyRecords';
import { openSqlJsConnection } from '../../dev/testing/sqlJsConnection';
import { openDatabase } from './database';
import { deleteVisit, loadVisit, saveVisit } from './visitRepository';

const [lounge, bedroom, study] = ['Lounge', 'Bedroom', 'Study'].map((name) => buildRoom(name));
const visit = buildVisit({
  customerName: `Frost & Co'); DROP TABLE visits; --`,
  location: { latitude: 53.8, longitude: -1.55, accuracyM: 8 },
  rooms: [lounge, bedroom, study],
  systems: [buildSystem('single', [buildUnit('Lounge')])],
});

async function setUpSavedVisit() {
  const connection = await openSqlJsConnection();
  const database = await openDatabase(connection);
  await saveVisit(database, visit);
  return { connection, database };
}

it('loads a visit exactly as it was saved', async () => {
  const { database } = await setUpSavedVisit();
  expect(await loadVisit(database, visit.id)).toEqual(visit);
});

it('stores removed and reordered items', async () => {
  const { database } = await setUpSavedVisit();
  await saveVisit(database, { ...visit, rooms: [study, bedroom] }, visit);
  expect((await loadVisit(database, visit.id)).rooms).toEqual([study, bedroom]);
});

it('writes only the items that changed', async () => {
  const { connection, database } = await setUpSavedVisit();
  const query = jest.spyOn(connection, 'query');
  await saveVisit(database, { ...visit, rooms: [lounge, { ...bedroom, name: 'Loft' }, study] }, visit);
  expect(query.mock.calls.filter(([sql]) => /"(rooms|systems)"/.test(sql))).toHaveLength(1);
});

it('rolls the whole save back when one row fails', async () => {
  const { connection, database } = await setUpSavedVisit();
  await connection.execute(
    "CREATE TRIGGER reject BEFORE UPDATE ON rooms BEGIN SELECT RAISE(ABORT, 'rejected'); END",
  );
  await expect(
    saveVisit(database, { ...visit, customerName: 'Other', rooms: [study] }, visit),
  ).rejects.toThrow('rooms');
  expect(await loadVisit(database, visit.id)).toEqual(visit);
});

it('cascades a deletion to the rooms', async () => {
  const { connection, database } = await setUpSavedVisit();
  await deleteVisit(database, visit.id);
  expect(await connection.query('SELECT count(*) FROM rooms', [])).toEqual([[0]]);
});
