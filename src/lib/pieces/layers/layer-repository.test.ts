import { UserError } from '@/lib/errors/user-error';
import { getMaterial } from '@/lib/materials/materials';
import { createTestNotebook } from '@tests/support/test-database';
import { createTestMaterial } from '@tests/support/test-library';
import { createTestLayers, getLayerNames } from '@tests/support/test-piece-detail';
import { createTestPiece } from '@tests/support/test-records';

import { addLayer, deleteLayer, getLayer, moveLayer, updateLayer } from './layer-repository';

let notebook, database, piece, layers;
beforeEach(async () => {
  notebook = await createTestNotebook();
  database = notebook.database;
  piece = await createTestPiece(database);
  layers = await createTestLayers(database, piece.id, ['Slip', 'Wax', 'Clear']);
});

describe('addLayer', () => {
  it('adds the layer last, even after a deletion left a gap in the order', async () => {
    await deleteLayer(database, layers[0].id);

    await addLayer(notebook, piece.id, { materialText: 'Luster' });

    expect(await getLayerNames(database, piece.id)).toEqual(['Wax', 'Clear', 'Luster']);
  });

  it('does not write a material that has a type', async () => {
    const material = await createTestMaterial(database, { product: 'White', type: 'glaze' });

    await addLayer(notebook, piece.id, { materialId: material.id, type: 'slip' });

    expect(await getMaterial(database, material.id)).toEqual(material);
  });

  it('does not set the type of a material that a piece uses as its clay body', async () => {
    const material = await createTestMaterial(database, { product: 'Porcelain', type: null });
    await createTestPiece(database, { clayBodyText: 'porcelain' });

    await addLayer(notebook, piece.id, { materialId: material.id, type: 'slip' });

    expect(await getMaterial(database, material.id)).toMatchObject({ type: null });
  });
});

describe('updateLayer', () => {
  it('takes the name of a picked material and keeps the order', async () => {
    const material = await createTestMaterial(database, { product: 'Celadon' });

    await updateLayer(database, layers[1].id, { materialId: material.id, materialText: null });

    expect(await getLayerNames(database, piece.id)).toEqual(['Slip', 'Celadon', 'Clear']);
  });

  it('copies the type of the layer to a material that has none', async () => {
    const material = await createTestMaterial(database, { product: 'White', type: null });

    await updateLayer(database, layers[0].id, {
      materialId: material.id,
      materialText: null,
      type: 'slip',
    });

    expect(await getMaterial(database, material.id)).toMatchObject({ type: 'slip' });
  });

  it('refuses a layer that does not exist', async () => {
    await expect(updateLayer(database, 'missing', { coats: 2 })).rejects.toThrow(UserError);
  });
});

describe('moveLayer', () => {
  it.each([
    [0, 2, ['Wax', 'Clear', 'Slip']],
    [2, 0, ['Clear', 'Slip', 'Wax']],
    [1, 2, ['Slip', 'Clear', 'Wax']],
  ])('moves index %d to index %d', async (index, targetIndex, expectedNames) => {
    await moveLayer(database, piece.id, layers[index].id, targetIndex);

    expect(await getLayerNames(database, piece.id)).toEqual(expectedNames);
  });

  it('does not write a layer that keeps its order', async () => {
    await moveLayer(database, piece.id, layers[1].id, 2);

    expect(await getLayer(database, layers[0].id)).toMatchObject(layers[0]);
  });
});
