// Collects drizzle-kit's SQL files into one JSON file, which Metro can bundle.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/lib/database/migrations';

const scripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.join(''),
);

writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
