import { createTestNotebook } from '@tests/support/test-database';
import { createTestMedia, listMediaFileNames } from '@tests/support/test-media';
import { listStoredPieces } from '@tests/support/test-pieces';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

import { createPieces } from './create-pieces';
import { deletePieces, describeDeletion } from './delete-pieces';
import { listFilterOptions } from './list/filter-options';

describe('deletePieces', () => {
  it('deletes only the given pieces and their media files', async () => {
    const notebook = await createTestNotebook();
    const [deletedId, keptId] = await createPieces(notebook, {}, 2);
    await createTestMedia(notebook, deletedId);
    const keptPhoto = await createTestMedia(notebook, keptId);

    await deletePieces(notebook, [deletedId]);

    expect(await listStoredPieces(notebook.database)).toMatchObject([{ id: keptId }]);
    expect(await listMediaFileNames(notebook.fileStore)).toEqual([keptPhoto.fileName]);
  });

  it('removes the filter options that only the piece used', async () => {
    const notebook = await createTestNotebook();
    const piece = await createTestPiece(notebook.database, { form: 'Mug' });
    await createTestLayer(notebook.database, piece.id, { materialText: 'Shino' });

    await deletePieces(notebook, [piece.id]);

    expect(await listFilterOptions(notebook.database)).toMatchObject({ form: [], material: [] });
  });
});

describe('describeDeletion', () => {
  it('names a single piece', async () => {
    const notebook = await createTestNotebook();
    const pieceIds = await createPieces(notebook, { form: 'Mug' });

    expect(await describeDeletion(notebook.database, pieceIds)).toEqual({
      title: 'Delete Mug #1?',
      message: 'This also deletes its notes and measurements. It can’t be undone.',
    });
  });

  it('names a piece with a long title by its form and number', async () => {
    const notebook = await createTestNotebook();
    const pieceIds = await createPieces(notebook, { title: 'x'.repeat(120), form: 'Mug' });

    const { title } = await describeDeletion(notebook.database, pieceIds);

    expect(title).toBe('Delete Mug #1?');
  });

  it('counts the photos and videos of the given pieces only', async () => {
    const notebook = await createTestNotebook();
    const pieceIds = await createPieces(notebook, {}, 3);
    for (const pieceId of pieceIds) await createTestMedia(notebook, pieceId);
    await createTestMedia(notebook, pieceIds[0], { kind: 'video' });

    expect(await describeDeletion(notebook.database, pieceIds.slice(0, 2))).toEqual({
      title: 'Delete 2 pieces?',
      message: 'This also deletes their notes, 2 photos and 1 video. It can’t be undone.',
    });
  });
});
