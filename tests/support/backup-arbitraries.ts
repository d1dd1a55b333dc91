import fc from 'fast-check';

import { CONES } from '@/lib/domain/cones';
import { LAYER_TYPES, MATERIAL_TYPES } from '@/lib/domain/material-types';
import { PIECE_STATUSES, STAGES } from '@/lib/domain/stages';
import { APPLICATION_METHODS, ATMOSPHERES, FORMING_METHODS } from '@/lib/domain/techniques';

import { buildMedia, EARLIER } from './backup-records';

const pickOrNull = (values) => fc.constantFrom(null, ...values);

const string = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.constantFrom('line\r\nbreak', '"a", \'b\' \\', '=1+1', 'null', '\u2028'),
);
const text = fc.option(string, { freq: 2 });
const cone = pickOrNull(CONES);
const amount = fc.double({ min: 1, max: 2000, noNaN: true });
const measurement = fc.option(amount, { freq: 2 });
const size = { heightMm: measurement, widthMm: measurement };
const stageFields = { date: pickOrNull(['2024-02-29', '2026-12-31']), notes: text };
const recipeLine = fc.record(
  { ingredient: string, amount, unit: fc.constantFrom('g', 'pct'), isAdditive: fc.boolean() },
  { noNullPrototype: true },
);

/** Ids come from small pools, so that two generated notebooks share some records. */
function generateIds(prefix) {
  return fc.subarray([1, 2, 3].map((index) => `${prefix}-${index}`));
}

/** Generates notebooks with valid references. Each `updatedAt` is one of `updateTimes`. */
export function generateNotebookRecords(updateTimes) {
  const timestamps = {
    createdAt: fc.constant(EARLIER),
    updatedAt: fc.constantFrom(...updateTimes),
  };
  const generateRows = (keys, fields, keyName = 'id') =>
    fc.tuple(
      ...keys.map((key) => fc.record({ [keyName]: fc.constant(key), ...fields, ...timestamps })),
    );

  return fc
    .tuple(...['folder', 'material', 'recipe', 'idea', 'piece', 'child'].map(generateIds))
    .chain(([folderIds, materialIds, recipeIds, inspirationIds, pieceIds, candidateChildIds]) => {
      const childIds = pieceIds.length > 0 ? candidateChildIds : [];
      const pieceId = fc.nat().map((index) => pieceIds[index % pieceIds.length]);
      const media = [
        ...buildOwnerMedia('piece', pieceIds),
        ...buildOwnerMedia('material', materialIds.slice(0, 1)),
        ...buildOwnerMedia('recipe', recipeIds.slice(0, 1)),
        ...buildOwnerMedia('inspiration', inspirationIds.slice(0, 1)),
      ];
      const generateStageRows = (fields) =>
        fc
          .subarray(pieceIds)
          .chain((keys) => generateRows(keys, { ...stageFields, ...fields }, 'pieceId'));
      const libraryFields = { minCone: cone, maxCone: cone, notes: text };

      return fc.record({
        folders: generateRows(folderIds, { name: string }),
        materials: generateRows(materialIds, {
          ...libraryFields,
          brand: text,
          product: text,
          type: pickOrNull(MATERIAL_TYPES),
        }),
        recipes: generateRows(recipeIds, {
          ...libraryFields,
          name: text,
          lines: fc.array(recipeLine),
        }),
        inspirations: generateRows(inspirationIds, {
          text,
          tags: fc.subarray(['slip', 'Émail']),
          savedPostId: text,
        }),
        media: fc.constant(media),
        pieces: generateRows(pieceIds, {
          pieceNumber: fc.integer({ min: 1, max: 9 }),
          batchId: pickOrNull(['batch-1']),
          title: text,
          form: text,
          folderId: pickOrNull(folderIds),
          clayBodyId: pickOrNull(materialIds),
          clayBodyText: text,
          stage: fc.constantFrom(...STAGES),
          status: fc.constantFrom(...PIECE_STATUSES),
          coverMediaId: pickOrNull(media.map((row) => row.id)),
        }),
        formedData: generateStageRows({
          ...size,
          method: pickOrNull(FORMING_METHODS),
          wetWeightG: measurement,
        }),
        trimmedData: generateStageRows({ ...size, weightG: measurement }),
        bisqueData: generateStageRows({ cone }),
        glazeFiringData: generateStageRows({ cone, atmosphere: pickOrNull(ATMOSPHERES) }),
        finishedData: generateStageRows({ ...size, weightG: measurement }),
        decorationLayers: generateRows(childIds, {
          pieceId,
          order: fc.nat(5),
          materialId: pickOrNull(materialIds),
          recipeId: pickOrNull(recipeIds),
          materialText: text,
          type: pickOrNull(LAYER_TYPES),
          method: pickOrNull(APPLICATION_METHODS),
          coats: pickOrNull([1, 20]),
          location: text,
          notes: text,
        }),
        reflections: generateRows(childIds, {
          pieceId,
          worked: text,
          improve: text,
          date: fc.constant('2026-01-01'),
        }),
      });
    });
}

function buildOwnerMedia(ownerType, ownerIds) {
  return ownerIds.map((ownerId) => buildMedia({ id: `photo-${ownerId}`, ownerType, ownerId }));
}
