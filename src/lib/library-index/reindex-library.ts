import { and, eq, type Column, type SQL } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import {
  inspirations,
  LIBRARY_KINDS,
  libraryIndex,
  materials,
  recipes,
  tagIndex,
  type Inspiration,
  type LibraryKind,
  type Material,
  type Recipe,
} from '@/lib/database/schema';
import { formatConeRange } from '@/lib/domain/cone-range';
import { normalizeText } from '@/lib/text/normalize-text';

type IndexRow = typeof libraryIndex.$inferInsert;

/** Rewrites the search, sort and tag keys of every material, recipe and inspiration. */
export async function reindexLibrary(transaction: Executor): Promise<void> {
  for (const kind of LIBRARY_KINDS) await reindexLibraryRecords(transaction, kind);
}

/**
 * Rewrites the keys of the record with `id`, or of every record of `kind` if `id` is omitted. Call it
 * in every transaction that inserts, updates or deletes one.
 */
export async function reindexLibraryRecords(
  transaction: Executor,
  kind: LibraryKind,
  id?: string,
): Promise<void> {
  await transaction
    .delete(libraryIndex)
    .where(and(eq(libraryIndex.kind, kind), matchesId(libraryIndex.recordId, id)));
  await INDEX_WRITERS[kind](transaction, id);
}

const INDEX_WRITERS = {
  material: indexMaterials,
  recipe: indexRecipes,
  inspiration: indexInspirations,
};

async function indexMaterials(transaction: Executor, id?: string): Promise<void> {
  const records = await transaction.select().from(materials).where(matchesId(materials.id, id));
  await insertRows(transaction, libraryIndex, records.map(buildMaterialRow));
}

async function indexRecipes(transaction: Executor, id?: string): Promise<void> {
  const records = await transaction.select().from(recipes).where(matchesId(recipes.id, id));
  await insertRows(transaction, libraryIndex, records.map(buildRecipeRow));
}

async function indexInspirations(transaction: Executor, id?: string): Promise<void> {
  const records = await transaction
    .select()
    .from(inspirations)
    .where(matchesId(inspirations.id, id));
  const tagRows = records.flatMap(({ id: inspirationId, tags }) =>
    tags.map((tag) => ({ inspirationId, tag, tagKey: normalizeText(tag) })),
  );
  await transaction.delete(tagIndex).where(matchesId(tagIndex.inspirationId, id));
  await insertRows(transaction, tagIndex, tagRows);
  await insertRows(transaction, libraryIndex, records.map(buildInspirationRow));
}

/** Returns no condition if `id` is undefined. */
function matchesId(column: Column, id: string | undefined): SQL | undefined {
  return id === undefined ? undefined : eq(column, id);
}

function buildMaterialRow(material: Material): IndexRow {
  const { id, brand, product, type, notes } = material;
  const name = product ?? brand;
  return {
    recordId: id,
    kind: 'material',
    nameKey: name && normalizeText(name),
    brandedNameKey: brand && product && normalizeText(`${brand} ${product}`),
    searchText: buildSearchText([brand, product, type, formatConeRange(material), notes]),
  };
}

function buildRecipeRow(recipe: Recipe): IndexRow {
  const { id, name, lines, notes } = recipe;
  const ingredients = lines.map((line) => line.ingredient);
  return {
    recordId: id,
    kind: 'recipe',
    nameKey: name && normalizeText(name),
    searchText: buildSearchText([name, formatConeRange(recipe), ...ingredients, notes]),
  };
}

function buildInspirationRow({ id, text, tags }: Inspiration): IndexRow {
  const hashtags = tags.map((tag) => `#${tag}`);
  return { recordId: id, kind: 'inspiration', searchText: buildSearchText([text, ...hashtags]) };
}

function buildSearchText(fields: (string | null)[]): string {
  return normalizeText(fields.join(' '));
}
