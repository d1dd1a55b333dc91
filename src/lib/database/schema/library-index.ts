// Derived tables. `reindexLibraryRecords` writes them, and backups omit them.
// A column whose name ends in "Key" holds the result of `normalizeText`.
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { inspirations, materials, recipes } from './library';

export const LIBRARY_KINDS = ['material', 'recipe', 'inspiration'] as const;
export type LibraryKind = (typeof LIBRARY_KINDS)[number];

export const LIBRARY_TABLES = { material: materials, recipe: recipes, inspiration: inspirations };

/** One row for each material, recipe and inspiration. */
export const libraryIndex = sqliteTable(
  'library_index',
  {
    recordId: text().notNull(),
    kind: text({ enum: LIBRARY_KINDS }).notNull(),
    // Null if the record has no name.
    nameKey: text(),
    // "brand product", for a material that has both.
    brandedNameKey: text(),
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.kind] }),
    index('library_index_by_name').on(table.nameKey, table.recordId, table.kind),
    index('library_index_by_branded_name').on(table.brandedNameKey),
  ],
);

export const tagIndex = sqliteTable(
  'tag_index',
  {
    inspirationId: text()
      .notNull()
      .references(() => inspirations.id, { onDelete: 'cascade' }),
    tag: text().notNull(),
    tagKey: text().notNull(),
  },
  (table) => [
    index('tag_index_by_inspiration').on(table.inspirationId),
    index('tag_index_by_tag').on(table.tagKey, table.inspirationId),
  ],
);
