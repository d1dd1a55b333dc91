import { and, count, desc, eq, getTableColumns, max } from 'drizzle-orm';

import { containsEveryWord } from '@/lib/database/conditions';
import type { Database } from '@/lib/database/database';
import { libraryIndex, materials, type Material } from '@/lib/database/schema';
import type { MaterialType } from '@/lib/domain/material-types';
import { isIndexRowOf, selectNewestPhoto } from '@/lib/library/library-sql';
import { removeDuplicateNames } from '@/lib/library/name-lists';
import { readOffsetPage, type OffsetPage } from '@/lib/library/offset-page';

export interface MaterialFilter {
  search: string;
  type: MaterialType | null;
}

export interface MaterialListItem extends Material {
  photoFileName: string | null;
}

export interface MaterialTypeCount {
  type: MaterialType | null;
  count: number;
}

/** Returns a page of the materials of `type` that contain every word of `search`, by name. */
export function listMaterials(
  database: Database,
  { search, type }: MaterialFilter,
  cursor: number | null = null,
): Promise<OffsetPage<MaterialListItem>> {
  return database.runQuery((executor) => {
    const query = executor
      .select({ ...getTableColumns(materials), photoFileName: selectNewestPhoto(materials.id) })
      .from(libraryIndex)
      .innerJoin(materials, isIndexRowOf('material'))
      .where(
        and(
          containsEveryWord(libraryIndex.searchText, search),
          type ? eq(materials.type, type) : undefined,
        ),
      )
      .orderBy(libraryIndex.nameKey, libraryIndex.recordId);
    return readOffsetPage(query, cursor);
  });
}

export function countMaterialsByType(database: Database): Promise<MaterialTypeCount[]> {
  return database.runQuery((executor) =>
    executor
      .select({ type: materials.type, count: count() })
      .from(materials)
      .groupBy(materials.type),
  );
}

/** Returns each brand once, starting with that of the newest material. */
export async function listBrands(database: Database): Promise<string[]> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({ brand: materials.brand })
      .from(materials)
      .groupBy(materials.brand)
      .orderBy(desc(max(materials.createdAt))),
  );
  return removeDuplicateNames(rows.flatMap((row) => row.brand ?? []));
}
