import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CONES } from '@/lib/domain/cones';
import { ATMOSPHERES, FORMING_METHODS } from '@/lib/domain/techniques';

import { pieces } from './pieces';
import { timestampColumns } from './timestamp-columns';

/** A stage record exists only after one of its fields is written. */
const stageRecordColumns = {
  pieceId: text()
    .primaryKey()
    .references(() => pieces.id, { onDelete: 'cascade' }),
  date: text(),
  notes: text(),
  ...timestampColumns,
};

export const formedData = sqliteTable('formed_data', {
  ...stageRecordColumns,
  method: text({ enum: FORMING_METHODS }),
  heightMm: real(),
  widthMm: real(),
  wetWeightG: real(),
});
export type FormedData = typeof formedData.$inferSelect;

export const trimmedData = sqliteTable('trimmed_data', {
  ...stageRecordColumns,
  heightMm: real(),
  widthMm: real(),
  weightG: real(),
});
export type TrimmedData = typeof trimmedData.$inferSelect;

export const bisqueData = sqliteTable('bisque_data', {
  ...stageRecordColumns,
  cone: text({ enum: CONES }),
});
export type BisqueData = typeof bisqueData.$inferSelect;

export const glazeFiringData = sqliteTable('glaze_firing_data', {
  ...stageRecordColumns,
  cone: text({ enum: CONES }),
  atmosphere: text({ enum: ATMOSPHERES }),
});
export type GlazeFiringData = typeof glazeFiringData.$inferSelect;

export const finishedData = sqliteTable('finished_data', {
  ...stageRecordColumns,
  heightMm: real(),
  widthMm: real(),
  weightG: real(),
});
export type FinishedData = typeof finishedData.$inferSelect;

export const STAGE_TABLES = {
  formed: formedData,
  trimmed: trimmedData,
  bisque: bisqueData,
  glazed: glazeFiringData,
  finished: finishedData,
};
