import { createTestDatabase } from '@tests/support/test-database';
import {
  createTestInspiration,
  createTestMaterial,
  createTestRecipe,
} from '@tests/support/test-library';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

import { getSuggestions } from './suggestions';

describe('getSuggestions', () => {
  let database;

  beforeEach(async () => {
    database = await createTestDatabase();
    await createTestMaterial(database, { product: 'Buff', type: 'clay' });
    await createTestMaterial(database, { brand: 'Amaco', product: 'Celadon', type: 'glaze' });
    await createTestRecipe(database, { name: 'Tenmoku' });
    await createTestInspiration(database);
  });

  async function getNames(role, text = '') {
    return (await getSuggestions(database, role, text)).items.map((item) => item.name);
  }

  it('offers only clays for a clay body', async () => {
    expect(await getNames('clay')).toEqual(['Buff']);
  });

  it('offers a material with no type for a clay body', async () => {
    await createTestMaterial(database, { product: 'Reclaim', type: null });

    expect(await getNames('clay')).toEqual(['Buff', 'Reclaim']);
  });

  it('does not offer a material with no type for a clay body if a layer uses it', async () => {
    const material = await createTestMaterial(database, { product: 'Shino', type: null });
    const piece = await createTestPiece(database);
    await createTestLayer(database, piece.id, { materialId: material.id });

    expect(await getNames('clay')).toEqual(['Buff']);
  });

  it('offers other materials and recipes for a layer', async () => {
    expect(await getNames('layer')).toEqual(['Celadon', 'Tenmoku']);
  });

  it('offers a recently used record first and once, even if its name was typed', async () => {
    const piece = await createTestPiece(database);
    await createTestLayer(database, piece.id, { materialText: 'tenmoku' });

    expect(await getNames('layer')).toEqual(['Tenmoku', 'Celadon']);
  });

  it('offers a typed name that is not in the library', async () => {
    await createTestPiece(database, { clayBodyText: 'Reclaim' });

    expect(await getNames('clay')).toEqual(['Reclaim', 'Buff']);
  });

  it('completes a brand', async () => {
    expect(await getNames('layer', 'ama')).toEqual(['Celadon']);
  });

  it.each([
    ['Cela', true],
    ['CELADON', false],
    ['amaco  celadon', false],
    ['', false],
  ])('for %j sets isNewName to %s', async (text, expected) => {
    expect((await getSuggestions(database, 'layer', text)).isNewName).toBe(expected);
  });
});
