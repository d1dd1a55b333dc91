// Derived tables. `reindexPieces` writes them, and backups omit them.
// `formKey`, `clayKey`, `materialKey` and `searchText` hold results of `normalizeText`.
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PIECE_STATUSES, STAGES } from '@/lib/domain/stages';

import { materials } from './library';
import { decorationLayers, folders, pieces } from './pieces';

/** Holds every value that the Notebook filters or sorts by, so that those queries need no join. */
export const pieceIndex = sqliteTable(
  'piece_index',
  {
    pieceId: text()
      .primaryKey()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    pieceNumber: integer().notNull(),
    stage: text({ enum: STAGES }).notNull(),
    status: text({ enum: PIECE_STATUSES }).notNull(),
    folderId: text().references(() => folders.id, { onDelete: 'set null' }),
    formName: text(),
    formKey: text(),
    clayBodyId: text().references(() => materials.id, { onDelete: 'set null' }),
    clayName: text(),
    clayKey: text(),
    // The result of `measureShrinkage`, for a completed piece only.
    shrinkage: real(),
    // The date of the current stage.
    stageDate: text(),
    creationSortKey: text().notNull(),
    titleSortKey: text().notNull(),
    waitingSortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('piece_index_by_creation').on(table.creationSortKey, table.pieceId),
    index('piece_index_by_title').on(table.titleSortKey, table.pieceId),
    index('piece_index_by_waiting').on(table.waitingSortKey, table.pieceId),
    index('piece_index_by_number').on(table.pieceNumber),
    index('piece_index_by_stage').on(table.stage, table.status),
    index('piece_index_by_folder').on(table.folderId),
    index('piece_index_by_form').on(table.formKey, table.formName, table.creationSortKey),
    index('piece_index_by_clay').on(table.clayKey, table.clayName, table.pieceId),
    index('piece_index_by_shrinkage').on(table.clayKey, table.shrinkage, table.clayBodyId),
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
    index('layer_index_by_piece').on(table.pieceId, table.materialKey),
    index('layer_index_by_material').on(table.materialKey, table.materialName, table.pieceId),
  ],
);
