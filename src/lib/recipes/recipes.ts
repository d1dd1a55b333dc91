import { eq, getTableColumns } from 'drizzle-orm';

import { containsEveryWord } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { libraryIndex, recipes, type Recipe } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt } from '@/lib/database/timestamps';
import { assertNotEmpty } from '@/lib/library/assert-not-empty';
import { isIndexRowOf, selectNewestPhoto } from '@/lib/library/library-sql';
import { readOffsetPage, type OffsetPage } from '@/lib/library/offset-page';
import { propagateRename } from '@/lib/library/propagate-rename';
import { readNameKeys } from '@/lib/library/usage';
import { reindexLibraryRecords } from '@/lib/library-index/reindex-library';

import type { RecipeFields } from './recipe-fields';

export interface RecipeListItem extends Recipe {
  photoFileName: string | null;
}

/** Returns a page of the recipes that contain every word of `search`, by name. */
export function listRecipes(
  database: Database,
  search: string,
  cursor: number | null = null,
): Promise<OffsetPage<RecipeListItem>> {
  return database.runQuery((executor) => {
    const query = executor
      .select({ ...getTableColumns(recipes), photoFileName: selectNewestPhoto(recipes.id) })
      .from(libraryIndex)
      .innerJoin(recipes, isIndexRowOf('recipe'))
      .where(containsEveryWord(libraryIndex.searchText, search))
      .orderBy(libraryIndex.nameKey, libraryIndex.recordId);
    return readOffsetPage(query, cursor);
  });
}

export function getRecipe(database: Database, id: string): Promise<Recipe | null> {
  return database.runQuery((executor) => readRecipe(executor, id));
}

/** Creates or updates the recipe with `id`. */
export function saveRecipe(database: Database, id: string, fields: RecipeFields): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertNotEmpty(transaction, id, fields);
    const previous = await readRecipe(transaction, id);
    const previousKeys = await readNameKeys(transaction, id);
    await transaction
      .insert(recipes)
      .values({ id, ...fields, ...createTimestamps() })
      .onConflictDoUpdate({
        target: recipes.id,
        set: { ...fields, updatedAt: getNextUpdatedAt(recipes) },
      });
    await reindexLibraryRecords(transaction, 'recipe', id);
    if (previous && previous.name !== fields.name) {
      await propagateRename(transaction, { kind: 'recipe', id }, previousKeys);
    }
  });
}

export async function readRecipe(executor: Executor, id: string): Promise<Recipe | null> {
  const [recipe] = await executor.select().from(recipes).where(eq(recipes.id, id));
  return recipe ?? null;
}
