import { runInTransaction } from './run-in-transaction';
import type { SqliteConnection } from './sqlite-connection';

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user_version ${version} exceeds the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/**
 * Applies the `migrations` that `user_version` does not count yet, each in one transaction with its
 * version number. Foreign keys are off meanwhile, because a table rebuild would cascade its deletes.
 */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[],
): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  await connection.executeScript('PRAGMA foreign_keys = OFF');
  for (const [offset, script] of migrations.slice(version).entries()) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${version + offset + 1}`);
    });
  }
  await connection.executeScript('PRAGMA foreign_keys = ON');
}
