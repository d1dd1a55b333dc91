import path from 'node:path';

import { getMediaPath } from '@/lib/media/media-paths';
import { readZipEntries } from '@tests/support/backup-zipfile';
import { createBackupNotebook, importArchive } from '@tests/support/test-backup';

import { readRecords } from './read-records';

// Every release must import this archive. Never regenerate it.
const FIXTURE_PATH = path.resolve('tests/fixtures/backup-v1.zip');

describe('importing a version 1 backup', () => {
  const entries = readZipEntries(FIXTURE_PATH);
  const data = JSON.parse(entries['data.json']);
  let notebook;

  beforeAll(async () => {
    notebook = await createBackupNotebook();
    await importArchive(notebook, FIXTURE_PATH);
  });

  it.each(Object.keys(data.manifest.counts))('restores every field of %s', async (name) => {
    const records = await notebook.database.runQuery(readRecords);

    expect(records[name]).not.toHaveLength(0);
    expect(records[name]).toMatchObject(data[name]);
  });

  it.each(data.media)('restores every byte of $fileName', async ({ fileName }) => {
    expect(await notebook.fileStore.readBytes(getMediaPath(fileName))).toEqual(entries[fileName]);
  });
});
