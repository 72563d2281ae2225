import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

function defineKeyValueTable<Name extends string>(name: Name) {
  return sqliteTable(name, {
    key: text('key').primaryKey(),
    /** JSON. */
    value: text('value').notNull(),
  });
}

/** The installer's settings. They are part of a backup. */
export const settings = defineKeyValueTable('settings');

/** State of this installation, such as the trial's start. A restore does not replace it. */
export const deviceState = defineKeyValueTable('device_state');

/** Input that is not in a record yet. The key of a visit's draft starts with `<visitId>/`. */
export const drafts = defineKeyValueTable('drafts');

/** Directories that may hold files which no record references. They are swept at the next start. */
export const unsweptDirectories = sqliteTable('unswept_directories', { path: text('path').primaryKey() });
