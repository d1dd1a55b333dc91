import { desc } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { recipes } from '@/lib/database/schema';
import { removeDuplicateNames } from '@/lib/library/name-lists';

const RECENT_RECIPE_COUNT = 100;

/** Returns the ingredients of the most recently saved recipes, each once. */
export async function listRecentIngredients(database: Database): Promise<string[]> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({ lines: recipes.lines })
      .from(recipes)
      .orderBy(desc(recipes.updatedAt))
      .limit(RECENT_RECIPE_COUNT),
  );
  return removeDuplicateNames(rows.flatMap((row) => row.lines.map((line) => line.ingredient)));
}
