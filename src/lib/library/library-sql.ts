import { and, eq, isNull, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import {
  LIBRARY_TABLES,
  libraryIndex,
  materials,
  media,
  type LibraryKind,
} from '@/lib/database/schema';

/** Where a piece names a material: as its clay body, or in a decoration layer. */
export type MaterialRole = 'clay' | 'layer';

/** The join condition between `libraryIndex` and the table of `kind`. */
export function isIndexRowOf(kind: LibraryKind): SQL | undefined {
  return and(eq(libraryIndex.recordId, LIBRARY_TABLES[kind].id), eq(libraryIndex.kind, kind));
}

/** Matches the records that suit `role`, in a query that left-joins `materials` to `libraryIndex`. */
export function matchesRole(role: MaterialRole): SQL | undefined {
  return role === 'clay'
    ? and(eq(libraryIndex.kind, 'material'), or(isNull(materials.type), eq(materials.type, 'clay')))
    : and(
        ne(libraryIndex.kind, 'inspiration'),
        or(isNull(materials.type), ne(materials.type, 'clay')),
      );
}

/** The file name of the newest photo of `ownerId`, in a query that has a join. */
export function selectNewestPhoto(ownerId: SQLWrapper): SQL<string | null> {
  return sql`(
    select ${media.fileName} from ${media}
    where ${media.ownerId} = ${ownerId} and ${media.kind} = 'photo'
    order by ${media.createdAt} desc, ${media.id} desc limit 1
  )`;
}
