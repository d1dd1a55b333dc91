import { desc, isNotNull, max } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { pieceIndex } from '@/lib/database/schema';
import { normalizeText } from '@/lib/text/normalize-text';

// prettier-ignore
export const COMMON_FORMS = ['Mug', 'Bowl', 'Cup', 'Plate', 'Vase', 'Jar', 'Planter', 'Teapot', 'Tile'];

const MAX_RECENT_FORMS = 5;

/** Returns the most recently used forms, then the remaining common forms. */
export async function listFormSuggestions(database: Database): Promise<string[]> {
  // With `max`, SQLite takes the other selected columns from the row that has the maximum.
  const lastUse = max(pieceIndex.creationSortKey);
  const recentRows = await database.runQuery((executor) =>
    executor
      .select({ key: pieceIndex.formKey, name: pieceIndex.formName, lastUse })
      .from(pieceIndex)
      .where(isNotNull(pieceIndex.formKey))
      .groupBy(pieceIndex.formKey)
      .orderBy(desc(lastUse))
      .limit(MAX_RECENT_FORMS),
  );
  const recentKeys = recentRows.map((row) => row.key);
  return [
    ...recentRows.flatMap((row) => row.name ?? []),
    ...COMMON_FORMS.filter((form) => !recentKeys.includes(normalizeText(form))),
  ];
}
