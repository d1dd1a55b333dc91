// Imports a backup into a temporary notebook with the app's own importer.
// Usage: npm run backup:check -- FILE
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ENTITY_NAMES } from '@/lib/backup/format/notebook-records';
import { commitImport } from '@/lib/backup/import/commit-import';
import { prepareImport } from '@/lib/backup/import/prepare-import';
import { readRecords } from '@/lib/backup/read-records';
import { describeFailure } from '@/lib/backup/text/describe-failure';

import { createNodeBackupTask } from './fakes/backup/node-backup-task';
import { createPickedFile } from './fakes/backup/node-pickers';

async function printImportedCounts(archivePath: string, rootDirectory: string): Promise<void> {
  const task = await createNodeBackupTask(rootDirectory);
  const { backup, preview } = await prepareImport(task, createPickedFile(archivePath));
  await commitImport(task, backup, 'replace');
  const records = await task.database.runTransaction(readRecords);

  const { version, exportedAt } = backup.data.manifest;
  console.log(`Valid backup, version ${version}, exported ${exportedAt}`);
  for (const name of ENTITY_NAMES) console.log(`${name}: ${records[name].length}`);
  console.log(`media files verified: ${backup.mediaFiles.length}`);
  console.log(`media files missing at export: ${preview.missingMedia.fileCount}`);
}

/** Returns the exit code. */
async function checkBackup([file, ...extraArguments]: string[]): Promise<number> {
  if (file === undefined || extraArguments.length > 0) {
    console.error('Usage: npm run backup:check -- FILE');
    return 1;
  }

  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wareboard-check-'));
  try {
    // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
    await printImportedCounts(path.resolve(process.env.INIT_CWD ?? '', file), rootDirectory);
    return 0;
  } catch (error) {
    const { title, message } = describeFailure(error, 'import');
    console.error(`${title}. ${message}`);
    console.error(`Cause: ${error instanceof Error ? error.message : String(error)}`);
    return 1;
  } finally {
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  }
}

void checkBackup(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
