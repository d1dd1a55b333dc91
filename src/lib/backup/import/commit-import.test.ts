import { getMediaPath } from '@/lib/media/media-paths';
import { createPickedFile } from '@dev/fakes/backup/node-pickers';
import { buildFullRecords, buildMedia, buildPiece, LATER } from '@tests/support/backup-records';
import {
  createBackupNotebook,
  exportNotebook,
  exportRecords,
  importArchive,
  listTemporaryFiles,
  snapshotNotebook,
  writeRecords,
} from '@tests/support/test-backup';

import { readRecords } from '../read-records';
import { commitImport } from './commit-import';
import { prepareImport } from './prepare-import';

async function snapshotRecords(records) {
  return snapshotNotebook(await createBackupNotebook(records));
}

async function exportWithoutFile(fileName) {
  const source = await createBackupNotebook(buildFullRecords());
  await source.fileStore.deleteFile(getMediaPath(fileName));
  return { source, archivePath: await exportNotebook(source) };
}

describe.each(['merge', 'replace'])('commitImport with %s', (mode) => {
  it.each([
    ['every entity', buildFullRecords()],
    ['no photos', { pieces: [buildPiece()] }],
    ['no records', {}],
  ])('restores every field and byte of a notebook with %s', async (_description, records) => {
    const notebook = await createBackupNotebook();

    await importArchive(notebook, await exportRecords(records), mode);

    expect(await snapshotNotebook(notebook)).toEqual(await snapshotRecords(records));
  });

  it('restores a local file that is missing and one that is truncated', async () => {
    const notebook = await createBackupNotebook(buildFullRecords());
    const archivePath = await exportNotebook(notebook);
    await notebook.fileStore.deleteFile(getMediaPath('photo-1.jpg'));
    await notebook.fileStore.writeText(getMediaPath('photo-2.jpg'), 'truncated');

    await importArchive(notebook, archivePath, mode);

    expect(await snapshotNotebook(notebook)).toEqual(await snapshotRecords(buildFullRecords()));
  });

  it('imports a record that is in missingMediaIds', async () => {
    const { source, archivePath } = await exportWithoutFile('photo-1.jpg');
    const notebook = await createBackupNotebook();

    await importArchive(notebook, archivePath, mode);

    expect(await snapshotNotebook(notebook)).toEqual(await snapshotNotebook(source));
  });

  it('keeps the local file of a record that is in missingMediaIds', async () => {
    const { archivePath } = await exportWithoutFile('photo-1.jpg');
    const notebook = await createBackupNotebook(buildFullRecords());

    await importArchive(notebook, archivePath, mode);

    expect(await snapshotNotebook(notebook)).toEqual(await snapshotRecords(buildFullRecords()));
  });

  it('keeps the children of a piece that it updates', async () => {
    const notebook = await createBackupNotebook(buildFullRecords());
    const incoming = buildFullRecords();
    Object.assign(incoming.pieces[0], { title: 'Renamed', updatedAt: LATER });

    await importArchive(notebook, await exportRecords(incoming), mode);

    expect(await snapshotNotebook(notebook)).toEqual(await snapshotRecords(incoming));
  });

  it('leaves no temporary file', async () => {
    const notebook = await createBackupNotebook();

    await importArchive(notebook, await exportRecords(buildFullRecords()), mode);

    expect(listTemporaryFiles(notebook)).toEqual([]);
  });
});

describe('commitImport', () => {
  const incoming = { pieces: [buildPiece()], media: [buildMedia({ id: 'photo-9' })] };

  it('with replace, removes the records and files that the backup lacks', async () => {
    const notebook = await createBackupNotebook(buildFullRecords());

    await importArchive(notebook, await exportRecords(incoming), 'replace');

    expect(await snapshotNotebook(notebook)).toEqual(await snapshotRecords(incoming));
  });

  it('with merge, removes nothing', async () => {
    const notebook = await createBackupNotebook(buildFullRecords());

    await importArchive(notebook, await exportRecords({}), 'merge');

    expect(await snapshotNotebook(notebook)).toEqual(await snapshotRecords(buildFullRecords()));
  });

  it('returns what it added, updated and removed', async () => {
    const notebook = await createBackupNotebook(buildFullRecords());

    const effects = await importArchive(notebook, await exportRecords(incoming), 'replace');

    expect(effects).toMatchObject({
      added: { piece: 0, photo: 1 },
      updated: { piece: 1, photo: 0 },
      removed: { piece: 1, photo: 2, video: 1, material: 2, layer: 3 },
    });
  });

  it('with merge, keeps a newer record that was written after the preview', async () => {
    const notebook = await createBackupNotebook();
    const { backup } = await prepareImport(
      notebook,
      createPickedFile(await exportRecords(incoming)),
    );
    const newerPiece = buildPiece({ title: 'Renamed', updatedAt: LATER });
    await writeRecords(notebook, { pieces: [newerPiece] });

    await commitImport(notebook, backup, 'merge');

    expect((await notebook.database.runQuery(readRecords)).pieces).toEqual([newerPiece]);
  });
});
