import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LAYER_TYPES } from '@/lib/domain/material-types';
import { PIECE_STATUSES, STAGES } from '@/lib/domain/stages';
import { APPLICATION_METHODS } from '@/lib/domain/techniques';

import { materials, recipes } from './library';
import { media } from './media';
import { timestampColumns } from './timestamp-columns';

export const folders = sqliteTable('folders', {
  id: text().primaryKey(),
  name: text().notNull(),
  ...timestampColumns,
});
export type Folder = typeof folders.$inferSelect;

export const pieces = sqliteTable(
  'pieces',
  {
    id: text().primaryKey(),
    // Not unique: a merge must not change a number that is marked on a pot.
    pieceNumber: integer().notNull(),
    batchId: text(),
    title: text(),
    form: text(),
    folderId: text().references(() => folders.id, { onDelete: 'set null' }),
    // `clayBodyId` takes precedence over `clayBodyText`.
    clayBodyId: text().references(() => materials.id, { onDelete: 'set null' }),
    clayBodyText: text(),
    stage: text({ enum: STAGES }).notNull(),
    status: text({ enum: PIECE_STATUSES }).notNull(),
    // The chosen cover. If it is null, the newest photo is the cover.
    coverMediaId: text().references(() => media.id, { onDelete: 'set null' }),
    ...timestampColumns,
  },
  (table) => [
    index('pieces_by_creation').on(table.createdAt, table.pieceNumber, table.id),
    index('pieces_by_number').on(table.pieceNumber),
    index('pieces_by_stage').on(table.stage, table.status),
    index('pieces_by_batch').on(table.batchId, table.pieceNumber),
    index('pieces_by_folder').on(table.folderId),
    index('pieces_by_clay_body').on(table.clayBodyId),
    index('pieces_by_cover').on(table.coverMediaId),
  ],
);
export type Piece = typeof pieces.$inferSelect;

export const decorationLayers = sqliteTable(
  'decoration_layers',
  {
    id: text().primaryKey(),
    pieceId: text()
      .notNull()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    // The lowest order touches the clay.
    order: integer().notNull(),
    // The material is the first of these three that is set.
    materialId: text().references(() => materials.id, { onDelete: 'set null' }),
    recipeId: text().references(() => recipes.id, { onDelete: 'set null' }),
    materialText: text(),
    type: text({ enum: LAYER_TYPES }),
    method: text({ enum: APPLICATION_METHODS }),
    coats: integer(),
    location: text(),
    notes: text(),
    ...timestampColumns,
  },
  (table) => [
    index('decoration_layers_by_piece').on(table.pieceId, table.order, table.id),
    index('decoration_layers_by_material').on(table.materialId),
    index('decoration_layers_by_recipe').on(table.recipeId),
  ],
);
export type DecorationLayer = typeof decorationLayers.$inferSelect;

export const reflections = sqliteTable(
  'reflections',
  {
    id: text().primaryKey(),
    pieceId: text()
      .notNull()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    worked: text(),
    improve: text(),
    date: text().notNull(),
    ...timestampColumns,
  },
  (table) => [index('reflections_by_piece').on(table.pieceId, table.date)],
);
export type Reflection = typeof reflections.$inferSelect;
