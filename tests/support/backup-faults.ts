import { deleteTemporaryFiles } from '@/lib/backup/backup-task';
import { openDatabase } from '@/lib/database/database';
import { deletePendingFiles } from '@/lib/media/pending-file-deletions';
import { createNodeArchiver } from '@dev/fakes/backup/node-archiver';
import { createNodeFileStore } from '@dev/fakes/node-file-store';
import { openSqlJsConnection } from '@dev/fakes/sql-js-connection';

import { createTemporaryDirectory } from './temporary-directory';
import { importArchive, writeRecords } from './test-backup';

const PHASES_BY_STEP = {
  open: 'validate',
  extract: 'extract',
  compare: 'validate',
  move: 'move files',
  commit: 'commit',
};

/** Returns `service` with `beforeCall` awaited before each of its functions. */
function interceptCalls(service, beforeCall) {
  const entries = Object.entries(service).map(([name, call]) => [
    name,
    async (...parameters) => {
      await beforeCall(parameters);
      return call(...parameters);
    },
  ]);
  return Object.fromEntries(entries);
}

/**
 * Replaces a notebook of `localRecords` with `archivePath`, then restarts it. The database, file or
 * archiver call at `faultIndex` rejects if `fault` is 'failure', and never returns if it is 'kill'.
 * Returns the restarted notebook, the import's outcome, and the phase of each call.
 */
export async function importWithFault({ localRecords, archivePath, fault, faultIndex }) {
  const connection = await openSqlJsConnection();
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  const archiver = createNodeArchiver(fileStore);
  const callPhases = [];
  let phase = null;
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve));

  async function injectFault([firstParameter]) {
    if (phase === null) return;
    const isFaultyCall = callPhases.length === faultIndex;
    callPhases.push(phase);
    if (phase === 'commit' && firstParameter === 'COMMIT') phase = 'clean up';
    if (!isFaultyCall) return;
    if (fault === 'failure') throw new Error(`call ${faultIndex} failed`);
    await new Promise(() => reportKill('killed'));
  }

  const task = {
    database: await openDatabase(interceptCalls(connection, injectFault)),
    fileStore: { ...interceptCalls(fileStore, injectFault), resolveUri: fileStore.resolveUri },
    archiver: { ...interceptCalls(archiver, injectFault), getOutputPath: archiver.getOutputPath },
    signal: new AbortController().signal,
    onProgress: (step) => (phase = PHASES_BY_STEP[step]),
  };
  await writeRecords(task, localRecords);
  const settled = importArchive(task, archivePath, 'replace').then(
    () => 'resolved',
    () => 'rejected',
  );
  const outcome = await Promise.race([settled, killed]);
  return { notebook: await restartNotebook(connection, fileStore), outcome, callPhases };
}

async function restartNotebook(connection, fileStore) {
  // SQLite discards an open transaction when its process dies. The savepoint opens one if none is.
  await connection.executeScript('SAVEPOINT restart; ROLLBACK');
  const notebook = { database: await openDatabase(connection), fileStore };
  await deletePendingFiles(notebook);
  await deleteTemporaryFiles(notebook);
  return notebook;
}

/** Makes `notebook[service][functionName]` reject and leave no free space. */
export function fillDiskDuring(notebook, service, functionName) {
  jest.spyOn(notebook[service], functionName).mockImplementation(async () => {
    jest.spyOn(notebook.fileStore, 'getFreeBytes').mockResolvedValue(0);
    throw new Error('ENOSPC');
  });
}
