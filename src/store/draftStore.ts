import type { z } from 'zod';

import type { Database } from '../database/database';
import { deleteDraft, loadDrafts, saveDraft } from '../database/draftRepository';
import type { WriteStore } from './writeStore';

/** Input that must survive the app being killed. The key of a visit's draft starts with `<visitId>/`. */
export interface DraftStore {
  /** Returns `null` when there is no draft, or when it is unreadable or does not match `schema`. */
  getDraft: <T>(key: string, schema: z.ZodType<T>) => T | null;
  setDraft: (key: string, value: unknown) => void;
  clearDraft: (key: string) => void;
}

export async function createDraftStore(database: Database, writes: WriteStore): Promise<DraftStore> {
  const jsonByKey = await loadDrafts(database);
  const { save } = writes.getState();

  return {
    getDraft(key, schema) {
      const json = jsonByKey.get(key);
      if (json === undefined) return null;
      try {
        return schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    setDraft(key, value) {
      const json = JSON.stringify(value);
      jsonByKey.set(key, json);
      void save(`draft/${key}`, () => saveDraft(database, key, json));
    },
    clearDraft(key) {
      if (jsonByKey.delete(key)) void save(`draft/${key}`, () => deleteDraft(database, key));
    },
  };
}
