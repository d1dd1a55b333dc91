import { logError } from '@/lib/errors/log-error';

import type { SqliteConnection } from './sqlite-connection';

/** Commits the statements that `callback` runs on `connection`, or rolls all of them back. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  callback: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK fails. `error` is the cause.
    await connection.executeScript('ROLLBACK').catch((cause) => logError('ROLLBACK', cause));
    throw error;
  }
}
