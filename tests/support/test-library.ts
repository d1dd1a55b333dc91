// Each create function saves one record with defaults for the omitted `fields`, and returns it.
import { randomUUID } from 'node:crypto';

import { getInspiration, saveInspiration } from '@/lib/inspirations/inspirations';
import { getMaterial, saveMaterial } from '@/lib/materials/materials';
import { getRecipe, saveRecipe } from '@/lib/recipes/recipes';

export const BLANK_MATERIAL = {
  brand: null,
  product: null,
  type: null,
  minCone: null,
  maxCone: null,
  notes: null,
};
export const BLANK_RECIPE = { name: null, minCone: null, maxCone: null, lines: [], notes: null };
export const BLANK_INSPIRATION = { text: null, tags: [], savedPostId: null };

/** A complete base as pasted text, and as the lines that it parses to. */
export const BASE_TEXT = 'Feldspar 50\nSilica 30\nWhiting 20';
export const BASE_LINES = [
  buildBaseLine('Feldspar', 50),
  buildBaseLine('Silica', 30),
  buildBaseLine('Whiting', 20),
];

export async function createTestMaterial(database, fields = {}) {
  const id = randomUUID();
  await saveMaterial(database, id, { ...BLANK_MATERIAL, product: 'Celadon', ...fields });
  return getMaterial(database, id);
}

export async function createTestInspiration(database, fields = {}) {
  const id = randomUUID();
  await saveInspiration(database, id, { ...BLANK_INSPIRATION, text: 'Facet the walls', ...fields });
  return getInspiration(database, id);
}

export async function createTestRecipe(database, fields = {}) {
  const id = randomUUID();
  await saveRecipe(database, id, { ...BLANK_RECIPE, name: 'Leach Clear', ...fields });
  return getRecipe(database, id);
}

export function buildBaseLine(ingredient, amount, unit = 'pct') {
  return { ingredient, amount, unit, isAdditive: false };
}

export function buildAdditive(ingredient, amount, unit = 'pct') {
  return { ingredient, amount, unit, isAdditive: true };
}
