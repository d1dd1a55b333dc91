import { randomUUID } from 'node:crypto';

import { getMediaPath } from '@/lib/media/media-paths';
import { deletePieces } from '@/lib/pieces/delete-pieces';
import { createBackupNotebook, exportRecords, importArchive } from '@tests/support/test-backup';
import { createTestMedia, listMediaFileNames } from '@tests/support/test-media';
import { createTestMediaServices } from '@tests/support/test-media-services';
import { createTestPiece } from '@tests/support/test-records';

import { QueueStorage } from './queue-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('QueueStorage', () => {
  it.each([
    ['the deletion of its piece', (notebook, piece) => deletePieces(notebook, [piece.id])],
    [
      'a Replace import',
      async (notebook) => importArchive(notebook, await exportRecords({}), 'replace'),
    ],
  ])('keeps a post and its photo after %s', async (_event, removePiece) => {
    const notebook = await createBackupNotebook();
    const { database, fileStore } = notebook;
    const piece = await createTestPiece(database);
    const photo = await createTestMedia(notebook, piece.id);
    const services = { fileStore, generateId: randomUUID, ...createTestMediaServices(fileStore) };
    const storage = new QueueStorage(services, randomUUID());
    const post = await storage.preparePost({
      content: { pieceTitle: 'Test mug', stage: 'formed', caption: '', process: null },
      photos: [{ sourceId: photo.id, uri: fileStore.resolveUri(getMediaPath(photo.fileName)) }],
    });
    await storage.writePosts([post]);

    await removePiece(notebook, piece);

    expect(await listMediaFileNames(fileStore)).toEqual([]);
    expect(await storage.readPosts()).toEqual([post]);
    expect(await storage.hasPhoto(post.photos[0])).toBe(true);
  });
});
