import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';

import { TEMPORARY_DIRECTORY } from '@/lib/backup/backup-task';
import { exportToDirectory } from '@/lib/backup/export/export-backup';
import { BACKUP_TABLES } from '@/lib/backup/format/notebook-records';
import { commitImport } from '@/lib/backup/import/commit-import';
import { prepareImport } from '@/lib/backup/import/prepare-import';
import { insertRows } from '@/lib/database/insert-rows';
import { reindexLibrary } from '@/lib/library-index/reindex-library';
import { getMediaPath, MEDIA_DIRECTORY } from '@/lib/media/media-paths';
import { reindexAllPieces } from '@/lib/piece-index/reindex-pieces';
import { createNodeBackupTask } from '@dev/fakes/backup/node-backup-task';
import { createPickedDirectory, createPickedFile } from '@dev/fakes/backup/node-pickers';

import { createTemporaryDirectory } from './temporary-directory';

/** Returns a notebook that holds `records`. It is also a `BackupTask`. */
export async function createBackupNotebook(records = {}) {
  const notebook = await createNodeBackupTask(createTemporaryDirectory());
  await writeRecords(notebook, records);
  return notebook;
}

/** Inserts `records` and writes the file of each media record. */
export async function writeRecords({ database, fileStore }, records) {
  await database.runTransaction(async (transaction) => {
    for (const [name, table] of Object.entries(BACKUP_TABLES)) {
      await insertRows(transaction, table, records[name] ?? []);
    }
    await reindexLibrary(transaction);
    await reindexAllPieces(transaction);
  });
  await fileStore.createDirectory(MEDIA_DIRECTORY);
  for (const row of records.media ?? []) {
    const filePath = fileURLToPath(fileStore.resolveUri(getMediaPath(row.fileName)));
    fs.writeFileSync(filePath, generateMediaBytes(row));
  }
}

/** Returns pseudorandom bytes that depend only on the record's id and size. */
export function generateMediaBytes({ id, sizeBytes }) {
  return createHash('shake128', { outputLength: sizeBytes }).update(id).digest();
}

/** Returns every row of every table, derived ones included, and every byte of every media file. */
export async function snapshotNotebook({ database, fileStore }) {
  const snapshot = { tables: {}, files: {} };
  await database.runQuery(async (executor) => {
    const tables = await executor.values(sql`select name from sqlite_master where type = 'table'`);
    for (const [name] of tables) {
      const rows = await executor.values(sql`select * from ${sql.identifier(name)}`);
      snapshot.tables[name] = rows.map((row) => JSON.stringify(row)).sort();
    }
  });
  for (const { name } of await fileStore.listFiles(MEDIA_DIRECTORY)) {
    snapshot.files[name] = (await fileStore.readBytes(getMediaPath(name))).toString('base64');
  }
  return snapshot;
}

export function listTemporaryFiles({ fileStore }) {
  const directory = fileURLToPath(fileStore.resolveUri(TEMPORARY_DIRECTORY));
  return fs.existsSync(directory) ? fs.readdirSync(directory, { recursive: true }) : [];
}

/** Returns the path of the saved archive. */
export async function exportNotebook(notebook) {
  const directory = createTemporaryDirectory();
  const pickedDirectory = createPickedDirectory(notebook.fileStore, directory);
  const { name } = await exportToDirectory(notebook, pickedDirectory);
  return path.join(directory, name);
}

/** Returns the path of an archive of `records`, as another phone would export it. */
export async function exportRecords(records) {
  return exportNotebook(await createBackupNotebook(records));
}

export async function previewArchive(notebook, archivePath) {
  return (await prepareImport(notebook, createPickedFile(archivePath))).preview;
}

export async function importArchive(notebook, archivePath, mode = 'replace') {
  const { backup } = await prepareImport(notebook, createPickedFile(archivePath));
  return commitImport(notebook, backup, mode);
}

/** Returns the path of a new file that contains `content`. */
export function writeTemporaryFile(content, name = 'backup.zip') {
  const filePath = path.join(createTemporaryDirectory(), name);
  fs.writeFileSync(filePath, content);
  return filePath;
}

/** A fake archiver call that runs until it is canceled. */
export function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('ERR_CANCELLED')));
  });
}
