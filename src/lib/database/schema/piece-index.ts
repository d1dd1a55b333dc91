// Derived tables. `reindexPieces` writes them, and backups omit them.
// A column whose name ends in "Key" holds the result of `normalizeText`.
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { decorationLayers, pieces } from './pieces';

export const pieceIndex = sqliteTable(
  'piece_index',
  {
    pieceId: text()
      .primaryKey()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    titleKey: text().notNull(),
    formKey: text(),
    clayName: text(),
    clayKey: text(),
    // The date of the current stage.
    stageDate: text(),
    searchText: text().notNull(),
  },
  (table) => [
    index('piece_index_by_title').on(table.titleKey, table.pieceId),
    index('piece_index_by_form').on(table.formKey, table.pieceId),
    index('piece_index_by_clay').on(table.clayKey, table.pieceId),
  ],
);

/** One row for each decoration layer that names a material, a recipe or typed text. */
export const layerIndex = sqliteTable(
  'layer_index',
  {
    layerId: text()
      .primaryKey()
      .references(() => decorationLayers.id, { onDelete: 'cascade' }),
    pieceId: text().notNull(),
    materialName: text().notNull(),
    materialKey: text().notNull(),
  },
  (table) => [
    index('layer_index_by_piece').on(table.pieceId),
    index('layer_index_by_material').on(table.materialKey, table.pieceId),
  ],
);
