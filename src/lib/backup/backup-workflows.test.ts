import { randomUUID } from 'node:crypto';

import { deleteFolder } from '@/lib/folders/folder-repository';
import { deleteLibraryRecord } from '@/lib/library/delete-library-record';
import { deleteMedia } from '@/lib/media/delete-media';
import { advancePieces, undoAdvance } from '@/lib/pieces/advance-pieces';
import { createPieces } from '@/lib/pieces/create-pieces';
import { saveStageFields } from '@/lib/pieces/stage-records/stage-record-repository';
import { buildFullRecords, buildPiece } from '@tests/support/backup-records';
import {
  createBackupNotebook,
  exportNotebook,
  importArchive,
  snapshotNotebook,
} from '@tests/support/test-backup';

import { readRecords } from './read-records';

describe('a backup of records that the repositories wrote', () => {
  it('restores a batch after an Advance and an Undo', async () => {
    const source = await createBackupNotebook();
    const { database } = source;
    const pieceIds = await createPieces({ database, generateId: randomUUID }, {}, 3);
    await advancePieces(database, pieceIds);
    await undoAdvance(database, await advancePieces(database, pieceIds));
    const target = await createBackupNotebook();

    await importArchive(target, await exportNotebook(source));

    expect(await snapshotNotebook(target)).toEqual(await snapshotNotebook(source));
  });

  it('keeps notes when merging a later bare Advance from another phone', async () => {
    const local = await createBackupNotebook({ pieces: [buildPiece()] });
    const other = await createBackupNotebook({ pieces: [buildPiece()] });
    await saveStageFields(local.database, 'piece-1', 'trimmed', { notes: 'Thin base' });
    await advancePieces(other.database, ['piece-1']);

    await importArchive(local, await exportNotebook(other), 'merge');

    expect(await local.database.runQuery(readRecords)).toMatchObject({
      pieces: [{ stage: 'trimmed' }],
      trimmedData: [{ notes: 'Thin base', date: expect.any(String) }],
    });
  });

  it.each([
    ['folder', (notebook) => deleteFolder(notebook.database, 'folder-1')],
    ['clay body', (notebook) => deleteLibraryRecord(notebook, 'material', 'material-1')],
    ['glaze', (notebook) => deleteLibraryRecord(notebook, 'material', 'material-2')],
    ['recipe', (notebook) => deleteLibraryRecord(notebook, 'recipe', 'recipe-1')],
    ['cover photo', (notebook) => deleteMedia(notebook, 'photo-1')],
  ])('brings back a deleted %s and its links when merged', async (_noun, deleteRecord) => {
    const notebook = await createBackupNotebook(buildFullRecords());
    const expectedSnapshot = await snapshotNotebook(notebook);
    const archivePath = await exportNotebook(notebook);
    await deleteRecord(notebook);

    await importArchive(notebook, archivePath, 'merge');

    expect(await snapshotNotebook(notebook)).toEqual(expectedSnapshot);
  });
});
