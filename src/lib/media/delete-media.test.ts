import { createTestMedia, listMediaFileNames } from '@tests/support/test-media';
import { createMediaNotebook } from '@tests/support/test-media-notebook';

import { deleteMedia, deleteOwnerMedia } from './delete-media';
import { listOwnerMedia } from './list-media';
import { THUMBNAIL_DIRECTORY } from './media-paths';
import { deletePendingFiles } from './pending-file-deletions';
import { getThumbnailUri } from './thumbnails';

let notebook, photo;

beforeEach(async () => {
  ({ notebook } = await createMediaNotebook());
  photo = await createTestMedia(notebook, 'piece');
});

describe('deleteMedia', () => {
  it('deletes only the row and the file of mediaId', async () => {
    const otherPhoto = await createTestMedia(notebook, 'piece');

    await deleteMedia(notebook, photo.id);

    expect(await listOwnerMedia(notebook.database, 'piece')).toEqual([otherPhoto]);
    expect(await listMediaFileNames(notebook.fileStore)).toEqual([otherPhoto.fileName]);
  });

  it('deletes the thumbnail', async () => {
    await getThumbnailUri(notebook, photo);

    await deleteMedia(notebook, photo.id);

    expect(await notebook.fileStore.listFiles(THUMBNAIL_DIRECTORY)).toEqual([]);
  });
});

describe('deleteOwnerMedia', () => {
  it('keeps the media of other owners', async () => {
    await createTestMedia(notebook, 'other');

    await notebook.database.runTransaction((transaction) =>
      deleteOwnerMedia(transaction, ['other']),
    );
    await deletePendingFiles(notebook);

    expect(await listMediaFileNames(notebook.fileStore)).toEqual([photo.fileName]);
  });

  it('keeps the files if the transaction rolls back', async () => {
    const deletion = notebook.database.runTransaction(async (transaction) => {
      await deleteOwnerMedia(transaction, ['piece']);
      throw new Error('SQLITE_FULL');
    });

    await expect(deletion).rejects.toThrow('SQLITE_FULL');
    await deletePendingFiles(notebook);

    expect(await listMediaFileNames(notebook.fileStore)).toEqual([photo.fileName]);
  });
});
