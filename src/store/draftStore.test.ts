import { z } from 'zod';

import { openSqlJsConnection } from '../../dev/testing/sqlJsConnection';
import { openDatabase } from '../database/database';
import { saveDraft } from '../database/draftRepository';
import { createDraftStore } from './draftStore';
import { createWriteStore } from './writeStore';

async function setUpDrafts(json) {
  const database = await openDatabase(await openSqlJsConnection());
  await saveDraft(database, 'form', json);
  return createDraftStore(database, createWriteStore());
}

const schema = z.object({ name: z.string() });

it('returns a draft stored before the restart', async () => {
  expect((await setUpDrafts('{"name":"Pri"}')).getDraft('form', schema)).toEqual({ name: 'Pri' });
});

it.each(['{"name":', '{"name":4}'])('returns null for the unreadable draft %s', async (json) => {
  expect((await setUpDrafts(json)).getDraft('form', schema)).toBeNull();
});
