import { and, eq, or, type SQL } from 'drizzle-orm';

import { containsEveryWord } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { libraryIndex, materials, recipes } from '@/lib/database/schema';
import type { ConeRange } from '@/lib/domain/cone-range';
import { getMaterialName, getRecipeName } from '@/lib/domain/display-names';
import type { MaterialType } from '@/lib/domain/material-types';
import { normalizeText } from '@/lib/text/normalize-text';

import { isIndexRowOf, selectNewestPhoto, matchesRole, type MaterialRole } from './library-sql';
import { readOffsetPage, type OffsetPage } from './offset-page';

/** Identifies a record that a piece can use. */
export interface LibraryReference {
  kind: 'material' | 'recipe';
  id: string;
}

/** A material or a recipe, as the pickers show it. */
export interface LibraryChoice extends LibraryReference, ConeRange {
  name: string;
  brand: string | null;
  type: MaterialType | null;
  photoFileName: string | null;
}

/** Returns a page of the records that suit `role` and contain every word of `search`, by name. */
export function listChoices(
  database: Database,
  { role, search }: { role: MaterialRole; search: string },
  cursor: number | null = null,
): Promise<OffsetPage<LibraryChoice>> {
  const condition = and(matchesRole(role), containsEveryWord(libraryIndex.searchText, search));
  return database.runQuery((executor) => readChoices(executor, condition, cursor));
}

export async function findChoiceById(
  executor: Executor,
  id: string,
): Promise<LibraryChoice | null> {
  const { items } = await readChoices(executor, eq(libraryIndex.recordId, id));
  return items[0] ?? null;
}

/** Returns the records that the typed `name` refers to, with or without their brand. */
export async function findChoicesByName(
  executor: Executor,
  role: MaterialRole,
  name: string,
): Promise<LibraryChoice[]> {
  const key = normalizeText(name);
  const hasName = or(eq(libraryIndex.nameKey, key), eq(libraryIndex.brandedNameKey, key));
  return (await readChoices(executor, and(hasName, matchesRole(role)))).items;
}

export async function readChoices(
  executor: Executor,
  condition: SQL | undefined,
  cursor: number | null = null,
): Promise<OffsetPage<LibraryChoice>> {
  const query = executor
    .select({
      id: libraryIndex.recordId,
      kind: libraryIndex.kind,
      brand: materials.brand,
      product: materials.product,
      type: materials.type,
      materialMinCone: materials.minCone,
      materialMaxCone: materials.maxCone,
      name: recipes.name,
      recipeMinCone: recipes.minCone,
      recipeMaxCone: recipes.maxCone,
      photoFileName: selectNewestPhoto(libraryIndex.recordId),
    })
    .from(libraryIndex)
    .leftJoin(materials, isIndexRowOf('material'))
    .leftJoin(recipes, isIndexRowOf('recipe'))
    .where(condition)
    .orderBy(libraryIndex.nameKey, libraryIndex.recordId);
  const page = await readOffsetPage(query, cursor);

  const items = page.items.map((row): LibraryChoice => ({
    id: row.id,
    kind: row.kind === 'recipe' ? 'recipe' : 'material',
    name: row.kind === 'recipe' ? getRecipeName(row) : getMaterialName(row),
    brand: row.brand,
    type: row.type,
    minCone: row.materialMinCone ?? row.recipeMinCone,
    maxCone: row.materialMaxCone ?? row.recipeMaxCone,
    photoFileName: row.photoFileName,
  }));
  return { ...page, items };
}
