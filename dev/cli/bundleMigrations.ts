import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync('src/database/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
