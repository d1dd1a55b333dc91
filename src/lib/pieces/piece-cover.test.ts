import { UserError } from '@/lib/errors/user-error';
import { deleteMedia } from '@/lib/media/delete-media';
import { createTestNotebook } from '@tests/support/test-database';
import { createTestMedia } from '@tests/support/test-media';
import { listAllCards } from '@tests/support/test-pieces';
import { createTestPiece } from '@tests/support/test-records';

import { setPieceCover } from './piece-cover';

let notebook;
let piece;

beforeEach(async () => {
  notebook = await createTestNotebook();
  piece = await createTestPiece(notebook.database);
});

async function getCoverFileName() {
  const [card] = await listAllCards(notebook.database);
  return card.coverFileName;
}

describe('effectiveCoverId', () => {
  it('defaults to the newest photo', async () => {
    await createTestMedia(notebook, piece.id);
    const newestPhoto = await createTestMedia(notebook, piece.id);

    expect(await getCoverFileName()).toBe(newestPhoto.fileName);
  });

  it('is null for a piece that has only a video', async () => {
    await createTestMedia(notebook, piece.id, { kind: 'video' });

    expect(await getCoverFileName()).toBeNull();
  });

  it('stays on the chosen photo when a newer one is added', async () => {
    const chosenPhoto = await createTestMedia(notebook, piece.id);
    await setPieceCover(notebook.database, piece.id, chosenPhoto.id);

    await createTestMedia(notebook, piece.id);

    expect(await getCoverFileName()).toBe(chosenPhoto.fileName);
  });

  it('returns to the newest photo when the chosen one is deleted', async () => {
    const chosenPhoto = await createTestMedia(notebook, piece.id);
    const newestPhoto = await createTestMedia(notebook, piece.id);
    await setPieceCover(notebook.database, piece.id, chosenPhoto.id);

    await deleteMedia(notebook, chosenPhoto.id);

    expect(await getCoverFileName()).toBe(newestPhoto.fileName);
  });
});

describe('setPieceCover', () => {
  it.each([{ kind: 'video' }, { ownerId: 'other' }])('rejects media with %j', async (fields) => {
    const { id } = await createTestMedia(notebook, piece.id, fields);

    await expect(setPieceCover(notebook.database, piece.id, id)).rejects.toThrow(UserError);
  });
});
