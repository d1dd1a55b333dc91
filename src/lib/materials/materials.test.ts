import { layerIndex, pieceIndex } from '@/lib/database/schema';
import { LIBRARY_PAGE_SIZE } from '@/lib/library/offset-page';
import { createTestDatabase } from '@tests/support/test-database';
import { BLANK_MATERIAL, createTestMaterial } from '@tests/support/test-library';
import { createTestMedia } from '@tests/support/test-media';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

import { listBrands, listMaterials } from './list-materials';
import { getMaterial, saveMaterial } from './materials';

const NO_FILTER = { search: '', type: null };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listProducts(filter) {
  const page = await listMaterials(database, { ...NO_FILTER, ...filter });
  return page.items.map((material) => material.product);
}

describe('saveMaterial', () => {
  it('refuses an entirely empty material', async () => {
    await expect(saveMaterial(database, 'id', BLANK_MATERIAL)).rejects.toThrow('no field values');
  });

  it.each([{ brand: 'Amaco' }, { type: 'wax' }, { maxCone: '6' }, { notes: 'Green' }])(
    'saves a material with only %j',
    async (fields) => {
      await saveMaterial(database, 'id', { ...BLANK_MATERIAL, ...fields });

      expect(await getMaterial(database, 'id')).toMatchObject(fields);
    },
  );

  it('keeps createdAt and advances updatedAt on an edit', async () => {
    const material = await createTestMaterial(database);

    await saveMaterial(database, material.id, { ...BLANK_MATERIAL, product: 'Jade' });

    const { createdAt, updatedAt } = await getMaterial(database, material.id);
    expect(createdAt).toBe(material.createdAt);
    expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(material.updatedAt));
  });

  it('updates the card, filter and search keys of a renamed clay', async () => {
    const clay = await createTestMaterial(database, { product: 'Buff', type: 'clay' });
    await createTestPiece(database, { clayBodyId: clay.id });

    await saveMaterial(database, clay.id, { ...BLANK_MATERIAL, product: 'Toast' });

    expect(await database.runQuery((executor) => executor.select().from(pieceIndex))).toMatchObject(
      [{ clayName: 'Toast', clayKey: 'toast', searchText: expect.stringContaining('toast') }],
    );
  });

  it('updates the filter key of a renamed glaze', async () => {
    const glaze = await createTestMaterial(database);
    const piece = await createTestPiece(database);
    await createTestLayer(database, piece.id, { materialId: glaze.id });

    await saveMaterial(database, glaze.id, { ...BLANK_MATERIAL, product: 'Jade' });

    expect(await database.runQuery((executor) => executor.select().from(layerIndex))).toMatchObject(
      [{ materialName: 'Jade', materialKey: 'jade' }],
    );
  });
});

describe('listMaterials', () => {
  it('sorts by name, ignoring case and accents', async () => {
    for (const product of ['Zinc', 'émail', 'ash']) await createTestMaterial(database, { product });

    expect(await listProducts()).toEqual(['ash', 'émail', 'Zinc']);
  });

  it.each(['RUTILE', 'blue amaco', 'creme', 'cone 6', '100%'])(
    'finds a material by %j',
    async (search) => {
      await createTestMaterial(database, { product: 'Clear 1000' });
      await createTestMaterial(database, {
        brand: 'Amaco',
        product: 'Blue Rutile',
        minCone: '5',
        maxCone: '6',
        notes: '100% crème',
      });

      expect(await listProducts({ search })).toEqual(['Blue Rutile']);
    },
  );

  it('filters by type', async () => {
    await createTestMaterial(database, { product: 'Buff', type: 'clay' });
    await createTestMaterial(database, { product: 'Clear', type: 'glaze' });

    expect(await listProducts({ type: 'clay' })).toEqual(['Buff']);
  });

  it('returns the newest photo', async () => {
    const { id } = await createTestMaterial(database);
    await createTestMedia({ database }, id, { ownerType: 'material' });
    const { fileName } = await createTestMedia({ database }, id, { ownerType: 'material' });

    expect((await listMaterials(database, NO_FILTER)).items).toMatchObject([
      { photoFileName: fileName },
    ]);
  });

  it('pages through materials with equal names without a gap or a repeat', async () => {
    const expectedIds = [];
    while (expectedIds.length <= LIBRARY_PAGE_SIZE)
      expectedIds.push((await createTestMaterial(database)).id);

    const firstPage = await listMaterials(database, NO_FILTER);
    const lastPage = await listMaterials(database, NO_FILTER, firstPage.nextCursor);

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('listBrands', () => {
  it('returns one spelling of each brand', async () => {
    for (const brand of ['Amaco', 'AMACO', null]) await createTestMaterial(database, { brand });

    expect(await listBrands(database)).toEqual([expect.stringMatching(/^amaco$/i)]);
  });
});
