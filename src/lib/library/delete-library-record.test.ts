import { decorationLayers, libraryIndex, pieces } from '@/lib/database/schema';
import { saveMaterial } from '@/lib/materials/materials';
import { createTestNotebook } from '@tests/support/test-database';
import {
  BLANK_MATERIAL,
  createTestInspiration,
  createTestMaterial,
  createTestRecipe,
} from '@tests/support/test-library';
import { createTestMedia, listMediaFileNames } from '@tests/support/test-media';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

import { deleteLibraryRecord } from './delete-library-record';
import { describeDeletion } from './describe-deletion';

let notebook;
let database;

beforeEach(async () => {
  notebook = await createTestNotebook();
  database = notebook.database;
});

function readRows(table) {
  return database.runQuery((executor) => executor.select().from(table));
}

describe('deleteLibraryRecord', () => {
  it('leaves a layer with the current name of its material, and changes nothing else', async () => {
    const material = await createTestMaterial(database);
    const piece = await createTestPiece(database);
    const layer = await createTestLayer(database, piece.id, { materialId: material.id, coats: 2 });
    await saveMaterial(database, material.id, { ...BLANK_MATERIAL, product: 'Jade' });

    await deleteLibraryRecord(notebook, 'material', material.id);

    expect(await readRows(decorationLayers)).toEqual([
      { ...layer, materialId: null, materialText: 'Jade' },
    ]);
  });

  it('leaves a layer with the name of its recipe', async () => {
    const recipe = await createTestRecipe(database, { name: 'Leach' });
    const piece = await createTestPiece(database);
    const layer = await createTestLayer(database, piece.id, { recipeId: recipe.id });

    await deleteLibraryRecord(notebook, 'recipe', recipe.id);

    expect(await readRows(decorationLayers)).toEqual([
      { ...layer, recipeId: null, materialText: 'Leach' },
    ]);
  });

  it('leaves a piece with the name of its clay', async () => {
    const clay = await createTestMaterial(database, { product: 'Buff', type: 'clay' });
    const piece = await createTestPiece(database, { clayBodyId: clay.id });

    await deleteLibraryRecord(notebook, 'material', clay.id);

    expect(await readRows(pieces)).toEqual([{ ...piece, clayBodyId: null, clayBodyText: 'Buff' }]);
  });

  it.each([
    ['material', createTestMaterial],
    ['recipe', createTestRecipe],
    ['inspiration', createTestInspiration],
  ])('leaves no file or index row of a %s', async (kind, createRecord) => {
    const { id } = await createRecord(database);
    await createTestMedia(notebook, id, { ownerType: kind });

    await deleteLibraryRecord(notebook, kind, id);

    expect(await listMediaFileNames(notebook.fileStore)).toEqual([]);
    expect(await readRows(libraryIndex)).toEqual([]);
  });
});

describe('describeDeletion', () => {
  it('counts each piece once, and names the media', async () => {
    const { id } = await createTestRecipe(database);
    const [first, second] = [await createTestPiece(database), await createTestPiece(database)];
    for (const piece of [first, first, second])
      await createTestLayer(database, piece.id, { recipeId: id });
    await createTestMedia(notebook, id, { ownerType: 'recipe' });
    await createTestMedia(notebook, id, { ownerType: 'recipe', kind: 'video' });

    expect(await describeDeletion(database, 'recipe', id)).toBe(
      '2 pieces use it and will keep its name as text. Its 1 photo and 1 video will be deleted too. This can’t be undone.',
    );
  });
});
