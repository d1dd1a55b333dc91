import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/lib/database/database';
import { createNodeFileStore } from '@dev/fakes/node-file-store';
import { openSqlJsConnection } from '@dev/fakes/sql-js-connection';

import { createTemporaryDirectory } from './temporary-directory';

export async function createTestDatabase() {
  return openDatabase(await openSqlJsConnection());
}

/** Returns an empty database with the services that repository functions take. */
export async function createTestNotebook() {
  return {
    database: await createTestDatabase(),
    fileStore: createNodeFileStore(createTemporaryDirectory()),
    generateId: () => randomUUID(),
  };
}
