import { createTestDatabase } from '@tests/support/test-database';
import { getStoredPiece } from '@tests/support/test-pieces';
import { createTestFolder, createTestPiece } from '@tests/support/test-records';

import { deleteFolder, listFolders } from './folder-repository';

describe('listFolders', () => {
  it('orders names alphabetically, and numbers by value', async () => {
    const database = await createTestDatabase();
    for (const name of ['Week 10', 'Week 2', 'raku']) await createTestFolder(database, { name });

    const folders = await listFolders(database);

    expect(folders.map((folder) => folder.name)).toEqual(['raku', 'Week 2', 'Week 10']);
  });

  it('counts the pieces in each folder', async () => {
    const database = await createTestDatabase();
    await createTestFolder(database, { name: 'Empty' });
    const folder = await createTestFolder(database, { name: 'Market' });
    await createTestPiece(database, { folderId: folder.id });

    expect(await listFolders(database)).toMatchObject([{ pieceCount: 0 }, { pieceCount: 1 }]);
  });
});

describe('deleteFolder', () => {
  it('unfiles its pieces without changing their updatedAt', async () => {
    const database = await createTestDatabase();
    const folder = await createTestFolder(database);
    const piece = await createTestPiece(database, { folderId: folder.id });

    await deleteFolder(database, folder.id);

    expect(await getStoredPiece(database, piece.id)).toEqual({ ...piece, folderId: null });
  });
});
