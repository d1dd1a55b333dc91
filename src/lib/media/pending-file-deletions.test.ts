import { setImmediate } from 'node:timers/promises';

import { createTestNotebook } from '@tests/support/test-database';
import { createTestMedia, listMediaFileNames } from '@tests/support/test-media';

import { deleteOwnerMedia } from './delete-media';
import { getMediaPath } from './media-paths';
import {
  deletePendingFiles,
  scheduleFileDeletions,
  writeMediaFiles,
} from './pending-file-deletions';

let notebook;
const writeFile = (fileName) => notebook.fileStore.writeText(getMediaPath(fileName), 'photo');
const scheduleDeletions = (fileNames) =>
  notebook.database.runTransaction((transaction) => scheduleFileDeletions(transaction, fileNames));

/** Writes `fileName` in `writeMediaFiles`, then waits. Returns the function that commits its row. */
function startWrite(fileName) {
  return new Promise((resolveStarted) => {
    const write = writeMediaFiles(notebook, [fileName], async () => {
      await writeFile(fileName);
      await new Promise((resume) =>
        resolveStarted(() => {
          resume();
          return write;
        }),
      );
      await createTestMedia({ database: notebook.database }, 'piece', { fileName });
    });
  });
}

/** Returns the same stored data without the locks of the previous process. */
function restartNotebook() {
  return { ...notebook, database: { ...notebook.database } };
}

beforeEach(async () => {
  notebook = await createTestNotebook();
});
afterEach(() => jest.restoreAllMocks());

describe('deletePendingFiles', () => {
  it('keeps an unlisted file that has no row', async () => {
    await writeFile('unlisted.jpg');

    await deletePendingFiles(notebook);

    expect(await listMediaFileNames(notebook.fileStore)).toEqual(['unlisted.jpg']);
  });

  it('keeps a listed file that a row names', async () => {
    const { fileName } = await createTestMedia(notebook, 'piece');
    await scheduleDeletions([fileName]);

    await deletePendingFiles(notebook);

    expect(await listMediaFileNames(notebook.fileStore)).toEqual([fileName]);
  });

  it('keeps a file whose row is about to be committed', async () => {
    const commitRow = await startWrite('new.jpg');

    const cleanup = deletePendingFiles(notebook);
    await setImmediate();
    await commitRow();
    await cleanup;

    expect(await listMediaFileNames(notebook.fileStore)).toEqual(['new.jpg']);
  });

  it('deletes the file of an add that crashed before its commit', async () => {
    await startWrite('new.jpg');

    await deletePendingFiles(restartNotebook());

    expect(await listMediaFileNames(notebook.fileStore)).toEqual([]);
  });

  it('deletes the file of a deletion that crashed after its commit', async () => {
    await createTestMedia(notebook, 'piece');
    await notebook.database.runTransaction((transaction) =>
      deleteOwnerMedia(transaction, ['piece']),
    );

    await deletePendingFiles(restartNotebook());

    expect(await listMediaFileNames(notebook.fileStore)).toEqual([]);
  });

  describe('when one file cannot be deleted', () => {
    beforeEach(async () => {
      await Promise.all(['a.jpg', 'b.jpg'].map(writeFile));
      await scheduleDeletions(['a.jpg', 'b.jpg']);
      jest.spyOn(console, 'warn').mockImplementation();
      jest.spyOn(notebook.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));
    });

    it('deletes the other files', async () => {
      await deletePendingFiles(notebook);

      expect(await listMediaFileNames(notebook.fileStore)).toEqual(['a.jpg']);
    });

    it('retries it on the next call', async () => {
      await deletePendingFiles(notebook);
      await deletePendingFiles(notebook);

      expect(await listMediaFileNames(notebook.fileStore)).toEqual([]);
    });
  });
});
