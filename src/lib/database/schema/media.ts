import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { STAGES } from '@/lib/domain/stages';

import { timestampColumns } from './timestamp-columns';

export const MEDIA_OWNER_TYPES = ['piece', 'material', 'recipe', 'inspiration'] as const;
export type MediaOwnerType = (typeof MEDIA_OWNER_TYPES)[number];

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const media = sqliteTable(
  'media',
  {
    id: text().primaryKey(),
    ownerType: text({ enum: MEDIA_OWNER_TYPES }).notNull(),
    ownerId: text().notNull(),
    stage: text({ enum: STAGES }),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    fileName: text().notNull().unique(),
    sizeBytes: integer().notNull(),
    widthPx: integer(),
    heightPx: integer(),
    durationS: real(),
    ...timestampColumns,
  },
  (table) => [index('media_by_owner').on(table.ownerId, table.kind, table.createdAt, table.id)],
);
export type Media = typeof media.$inferSelect;

/** Files that cleanup deletes unless a media row names them. */
export const pendingFileDeletions = sqliteTable('pending_file_deletions', {
  fileName: text().primaryKey(),
});
