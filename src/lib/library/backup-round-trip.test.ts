import { randomUUID } from 'node:crypto';

import { listInspirations } from '@/lib/inspirations/list-inspirations';
import { ensureLibraryRecord } from '@/lib/library-index/ensure-library-record';
import { createTestTile } from '@/lib/pieces/test-tiles/create-test-tile';
import { listResults } from '@/lib/results/list-results';
import {
  createBackupNotebook,
  exportNotebook,
  importArchive,
  snapshotNotebook,
} from '@tests/support/test-backup';
import {
  buildAdditive,
  buildBaseLine,
  createTestInspiration,
  createTestMaterial,
  createTestRecipe,
} from '@tests/support/test-library';
import { createTestMedia } from '@tests/support/test-media';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

import { deleteLibraryRecord } from './delete-library-record';

/** Adds each kind of library record, with media and pieces that use it. */
async function fillLibrary(notebook) {
  const { database } = notebook;
  const details = { minCone: '06', maxCone: '5½', notes: 'Crème\n“thick”' };
  const clay = await createTestMaterial(database, { ...details, brand: 'Laguna', type: 'clay' });
  const deletedGlaze = await createTestMaterial(database, { product: 'Shino' });
  const lines = [buildBaseLine('Frit 3134', 1.125, 'g'), buildAdditive('Rutile', 4)];
  const recipe = await createTestRecipe(database, { ...details, lines });
  const inspiration = await createTestInspiration(database, { tags: ['Émail'], savedPostId: '7' });
  const draftId = randomUUID();
  await database.runTransaction((transaction) =>
    ensureLibraryRecord(transaction, 'material', draftId),
  );

  await createTestMedia(notebook, draftId, { ownerType: 'material' });
  await createTestMedia(notebook, recipe.id, { ownerType: 'recipe', kind: 'video' });
  await createTestMedia(notebook, inspiration.id, { ownerType: 'inspiration' });

  const piece = await createTestPiece(database, { clayBodyId: clay.id });
  await createTestLayer(database, piece.id, { materialId: deletedGlaze.id });
  await deleteLibraryRecord(notebook, 'material', deletedGlaze.id);
  const tileId = await createTestTile({ database, generateId: randomUUID }, recipe.id);
  return { recipe, inspiration, tileId };
}

describe.each(['replace', 'merge'])('the library after an import with %s', (mode) => {
  let source;
  let target;
  let records;

  beforeAll(async () => {
    source = await createBackupNotebook();
    target = await createBackupNotebook();
    records = await fillLibrary(source);
    await importArchive(target, await exportNotebook(source), mode);
  });

  it('has the same rows and files', async () => {
    expect(await snapshotNotebook(target)).toEqual(await snapshotNotebook(source));
  });

  it('shows a test tile in the Results of its recipe', async () => {
    const page = await listResults(target.database, { kind: 'recipe', id: records.recipe.id });

    expect(page.items).toMatchObject([{ id: records.tileId }]);
  });

  it('finds an inspiration by its tag and text', async () => {
    const page = await listInspirations(target.database, { search: 'facet', tagKey: 'email' });

    expect(page.items).toMatchObject([records.inspiration]);
  });
});
