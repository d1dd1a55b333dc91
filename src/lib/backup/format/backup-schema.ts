// The schema of data.json. It must accept every value that any release has stored, so it checks
// types and formats, and leaves the limits on typed input to the forms.
import { z } from 'zod';

import { MEDIA_KINDS, MEDIA_OWNER_TYPES, RECIPE_UNITS } from '@/lib/database/schema';
import { CONES } from '@/lib/domain/cones';
import { LAYER_TYPES, MATERIAL_TYPES } from '@/lib/domain/material-types';
import { PIECE_STATUSES, STAGES } from '@/lib/domain/stages';
import { APPLICATION_METHODS, ATMOSPHERES, FORMING_METHODS } from '@/lib/domain/techniques';

import { ENTITY_NAMES, type EntityName, type RecordTypes } from './notebook-records';

export const BACKUP_VERSION = 1;

// Ids and file names become parts of routes and paths, so they contain no separator.
const id = z.string().regex(/^[\w-]{1,100}$/);
const fileName = z.string().regex(/^[\w-]{1,100}\.\w{1,10}$/);

// Timestamps are compared as text, so every spelling becomes that of `toISOString`.
const timestamp = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString());
const timestamps = { createdAt: timestamp, updatedAt: timestamp };

const text = z.string().nullable();
const cone = z.enum(CONES).nullable();
const measurement = z.number().positive().nullable();
const pixelCount = z.int().nonnegative().nullable();
const stageFields = { pieceId: id, date: z.iso.date().nullable(), notes: text, ...timestamps };

const recipeLine = z.object({
  ingredient: z.string(),
  amount: z.number().nonnegative(),
  unit: z.enum(RECIPE_UNITS),
  isAdditive: z.boolean(),
});

export const ENTITY_SCHEMAS = {
  folders: z.array(z.object({ id, name: z.string(), ...timestamps })),
  materials: z.array(
    z.object({
      id,
      brand: text,
      product: text,
      type: z.enum(MATERIAL_TYPES).nullable(),
      minCone: cone,
      maxCone: cone,
      notes: text,
      ...timestamps,
    }),
  ),
  recipes: z.array(
    z.object({
      id,
      name: text,
      minCone: cone,
      maxCone: cone,
      lines: z.array(recipeLine),
      notes: text,
      ...timestamps,
    }),
  ),
  inspirations: z.array(
    z.object({ id, text, tags: z.array(z.string()), savedPostId: text, ...timestamps }),
  ),
  media: z.array(
    z.object({
      id,
      ownerType: z.enum(MEDIA_OWNER_TYPES),
      ownerId: id,
      stage: z.enum(STAGES).nullable(),
      kind: z.enum(MEDIA_KINDS),
      fileName,
      sizeBytes: z.int().nonnegative(),
      widthPx: pixelCount,
      heightPx: pixelCount,
      durationS: z.number().nonnegative().nullable(),
      ...timestamps,
    }),
  ),
  pieces: z.array(
    z.object({
      id,
      pieceNumber: z.int().positive(),
      batchId: id.nullable(),
      title: text,
      form: text,
      folderId: id.nullable(),
      clayBodyId: id.nullable(),
      clayBodyText: text,
      stage: z.enum(STAGES),
      status: z.enum(PIECE_STATUSES),
      coverMediaId: id.nullable(),
      ...timestamps,
    }),
  ),
  formedData: z.array(
    z.object({
      ...stageFields,
      method: z.enum(FORMING_METHODS).nullable(),
      heightMm: measurement,
      widthMm: measurement,
      wetWeightG: measurement,
    }),
  ),
  trimmedData: z.array(
    z.object({ ...stageFields, heightMm: measurement, widthMm: measurement, weightG: measurement }),
  ),
  bisqueData: z.array(z.object({ ...stageFields, cone })),
  glazeFiringData: z.array(
    z.object({ ...stageFields, cone, atmosphere: z.enum(ATMOSPHERES).nullable() }),
  ),
  finishedData: z.array(
    z.object({ ...stageFields, heightMm: measurement, widthMm: measurement, weightG: measurement }),
  ),
  decorationLayers: z.array(
    z.object({
      id,
      pieceId: id,
      order: z.int(),
      materialId: id.nullable(),
      recipeId: id.nullable(),
      materialText: text,
      type: z.enum(LAYER_TYPES).nullable(),
      method: z.enum(APPLICATION_METHODS).nullable(),
      coats: z.int().positive().nullable(),
      location: text,
      notes: text,
      ...timestamps,
    }),
  ),
  reflections: z.array(
    z.object({ id, pieceId: id, worked: text, improve: text, date: z.iso.date(), ...timestamps }),
  ),
} satisfies { [Name in EntityName]: z.ZodType<RecordTypes[Name][]> };

export const backupDataSchema = z.object({
  manifest: z.object({
    version: z.literal(BACKUP_VERSION),
    exportedAt: timestamp,
    counts: z.record(z.enum(ENTITY_NAMES), z.int()),
    /** The media records whose file is not in the archive. */
    missingMediaIds: z.array(id),
  }),
  ...ENTITY_SCHEMAS,
});
export type BackupData = z.infer<typeof backupDataSchema>;
