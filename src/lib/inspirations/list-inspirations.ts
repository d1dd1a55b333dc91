import { and, countDistinct, desc, eq, getTableColumns, inArray } from 'drizzle-orm';

import { containsEveryWord } from '@/lib/database/conditions';
import type { Database } from '@/lib/database/database';
import { inspirations, libraryIndex, tagIndex, type Inspiration } from '@/lib/database/schema';
import { isIndexRowOf, selectNewestPhoto } from '@/lib/library/library-sql';
import { readOffsetPage, type OffsetPage } from '@/lib/library/offset-page';

export interface InspirationFilter {
  search: string;
  tagKey: string | null;
}

export interface InspirationListItem extends Inspiration {
  photoFileName: string | null;
}

export interface TagCount {
  tag: string;
  tagKey: string;
  count: number;
}

/** Returns a page of the inspirations that have `tagKey` and every word of `search`, newest first. */
export function listInspirations(
  database: Database,
  { search, tagKey }: InspirationFilter,
  cursor: number | null = null,
): Promise<OffsetPage<InspirationListItem>> {
  return database.runQuery((executor) => {
    const taggedIds = executor.select({ id: tagIndex.inspirationId }).from(tagIndex);
    const hasTag =
      tagKey === null
        ? undefined
        : inArray(inspirations.id, taggedIds.where(eq(tagIndex.tagKey, tagKey)));
    const query = executor
      .select({
        ...getTableColumns(inspirations),
        photoFileName: selectNewestPhoto(inspirations.id),
      })
      .from(inspirations)
      // A cross join fixes the join order, so that SQLite stops after one page.
      .crossJoin(libraryIndex)
      .where(
        and(
          isIndexRowOf('inspiration'),
          hasTag,
          containsEveryWord(libraryIndex.searchText, search),
        ),
      )
      .orderBy(desc(inspirations.createdAt), desc(inspirations.id));
    return readOffsetPage(query, cursor);
  });
}

/** Returns each tag once, starting with the most used. */
export function countInspirationsByTag(database: Database): Promise<TagCount[]> {
  const count = countDistinct(tagIndex.inspirationId);
  return database.runQuery((executor) =>
    executor
      .select({ tag: tagIndex.tag, tagKey: tagIndex.tagKey, count })
      .from(tagIndex)
      .groupBy(tagIndex.tagKey)
      .orderBy(desc(count), tagIndex.tagKey),
  );
}
