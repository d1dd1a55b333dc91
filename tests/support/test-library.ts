// Each function saves one record with defaults for the omitted `fields`, and returns it.
import { randomUUID } from 'node:crypto';

import { getInspiration, saveInspiration } from '@/lib/inspirations/inspirations';
import { getMaterial, saveMaterial } from '@/lib/materials/materials';

export const BLANK_MATERIAL = {
  brand: null,
  product: null,
  type: null,
  minCone: null,
  maxCone: null,
  notes: null,
};
export const BLANK_INSPIRATION = { text: null, tags: [], savedPostId: null };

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
