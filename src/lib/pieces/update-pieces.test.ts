import { deleteFolder } from '@/lib/folders/folder-repository';
import { createTestDatabase } from '@tests/support/test-database';
import { getStoredPiece, listCardTitles, listStoredPieces } from '@tests/support/test-pieces';
import { createTestFolder, createTestPiece } from '@tests/support/test-records';

import { filePieces, restoreFolderAssignments, updatePiece } from './update-pieces';

describe('updatePiece', () => {
  it('makes the new title searchable', async () => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database, { title: 'Salt jar' });

    await updatePiece(database, piece.id, { title: 'Honey pot' });

    expect(await listCardTitles(database, { searchQuery: 'honey' })).toEqual(['Honey pot']);
  });

  it('does not change updatedAt when no field changes', async () => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database, { title: 'Salt jar' });

    await updatePiece(database, piece.id, { title: 'Salt jar', form: null });

    expect(await getStoredPiece(database, piece.id)).toEqual(piece);
  });
});

describe('filePieces', () => {
  it('lists the piece under its new folder', async () => {
    const database = await createTestDatabase();
    const folder = await createTestFolder(database);
    const piece = await createTestPiece(database);
    await createTestPiece(database);

    await filePieces(database, [piece.id], folder.id);

    expect(await listCardTitles(database, { folderId: folder.id })).toEqual(['Piece #1']);
  });

  it('does not write a piece that is already in the folder', async () => {
    const database = await createTestDatabase();
    const folder = await createTestFolder(database);
    const piece = await createTestPiece(database, { folderId: folder.id });

    await filePieces(database, [piece.id], folder.id);

    expect(await getStoredPiece(database, piece.id)).toEqual(piece);
  });
});

describe('restoreFolderAssignments', () => {
  it('returns each piece to its own previous folder', async () => {
    const database = await createTestDatabase();
    const previousFolder = await createTestFolder(database);
    const newFolder = await createTestFolder(database, { name: 'Market' });
    const filedPiece = await createTestPiece(database, { folderId: previousFolder.id });
    const unfiledPiece = await createTestPiece(database);
    const assignments = await filePieces(database, [filedPiece.id, unfiledPiece.id], newFolder.id);

    await restoreFolderAssignments(database, assignments);

    expect(await listStoredPieces(database)).toMatchObject([
      { folderId: previousFolder.id },
      { folderId: null },
    ]);
  });

  it('unfiles a piece whose previous folder was deleted', async () => {
    const database = await createTestDatabase();
    const previousFolder = await createTestFolder(database);
    const newFolder = await createTestFolder(database, { name: 'Market' });
    const piece = await createTestPiece(database, { folderId: previousFolder.id });
    const assignments = await filePieces(database, [piece.id], newFolder.id);
    await deleteFolder(database, previousFolder.id);

    await restoreFolderAssignments(database, assignments);

    expect(await getStoredPiece(database, piece.id)).toMatchObject({ folderId: null });
  });
});
