import fs from 'node:fs';

import type { BackupTask } from '@/lib/backup/backup-task';
import { openDatabase } from '@/lib/database/database';

import { createNodeFileStore } from '../node-file-store';
import { openSqlJsConnection } from '../sql-js-connection';
import { createNodeArchiver } from './node-archiver';

/** Returns a task on an empty in-memory notebook whose files are under `rootDirectory`. */
export async function createNodeBackupTask(rootDirectory: string): Promise<BackupTask> {
  fs.mkdirSync(rootDirectory, { recursive: true });
  const fileStore = createNodeFileStore(rootDirectory);
  return {
    database: await openDatabase(await openSqlJsConnection()),
    fileStore,
    archiver: createNodeArchiver(fileStore),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
}
