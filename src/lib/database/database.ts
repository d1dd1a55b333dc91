import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from './migrate-database';
import migrations from './migrations/bundle.json';
import { runInTransaction } from './run-in-transaction';
import type { SqliteConnection, SqlValue } from './sqlite-connection';

/** Builds and runs statements. It is valid only inside the callback that receives it. */
export type Executor = SqliteRemoteDatabase;

type RunExclusive = <Result>(
  callback: (executor: Executor) => PromiseLike<Result>,
) => Promise<Result>;

/**
 * The notebook database. Callbacks run one at a time, in call order. Calling either function inside
 * a callback deadlocks: pass the `Executor` down instead.
 */
export interface Database {
  runQuery: RunExclusive;
  runTransaction: RunExclusive;
}

/** Configures and migrates `connection`. On failure it closes `connection` and keeps the data. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    await connection.executeScript('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const executor = createExecutor(connection);
  const mutex = new Mutex();
  return {
    runQuery: (callback) => mutex.runExclusive(async () => callback(executor)),
    runTransaction: (callback) =>
      mutex.runExclusive(() => runInTransaction(connection, () => callback(executor))),
  };
}

function createExecutor(connection: SqliteConnection): Executor {
  return drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.executeStatement(statement, parameters);
    // For 'get', Drizzle expects one row or undefined, which its callback type omits.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}
