// Each function returns a plain record with defaults for the omitted `fields`. None writes it.
import { buildRecords } from '@/lib/backup/format/notebook-records';

export const EARLIER = '2026-03-01T10:00:00.000Z';
export const LATER = '2026-03-02T10:00:00.000Z';

const timestamps = { createdAt: EARLIER, updatedAt: EARLIER };

function buildNullFields(...fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, null]));
}

/** Returns a notebook that has `rowsByEntity`, and no rows of the other entities. */
export function buildNotebookRecords(rowsByEntity = {}) {
  return buildRecords((name) => rowsByEntity[name] ?? []);
}

export function buildFolder(fields = {}) {
  return { id: 'folder-1', name: 'Tuesday class', ...timestamps, ...fields };
}

function buildMaterial(fields = {}) {
  const nullFields = buildNullFields('brand', 'type', 'minCone', 'maxCone', 'notes');
  return { id: 'material-1', product: 'Speckled buff', ...nullFields, ...timestamps, ...fields };
}

export function buildRecipe(fields = {}) {
  const nullFields = buildNullFields('minCone', 'maxCone', 'notes');
  return { id: 'recipe-1', name: 'Tenmoku', lines: [], ...nullFields, ...timestamps, ...fields };
}

export function buildPiece(fields = {}) {
  return {
    id: 'piece-1',
    pieceNumber: 1,
    title: 'Mug',
    stage: 'formed',
    status: 'in_progress',
    ...buildNullFields('batchId', 'form', 'folderId', 'clayBodyId', 'clayBodyText', 'coverMediaId'),
    ...timestamps,
    ...fields,
  };
}

export function buildMedia({ id = 'photo-1', ...fields } = {}) {
  return {
    id,
    ownerType: 'piece',
    ownerId: 'piece-1',
    kind: 'photo',
    fileName: `${id}.jpg`,
    sizeBytes: 300,
    ...buildNullFields('stage', 'widthPx', 'heightPx', 'durationS'),
    ...timestamps,
    ...fields,
  };
}

export function buildBisqueRecord(fields = {}) {
  return {
    pieceId: 'piece-1',
    ...buildNullFields('date', 'notes', 'cone'),
    ...timestamps,
    ...fields,
  };
}

export function buildLayer(fields = {}) {
  return {
    id: 'layer-1',
    pieceId: 'piece-1',
    order: 0,
    ...buildNullFields('materialId', 'recipeId', 'materialText'),
    ...buildNullFields('type', 'method', 'coats', 'location', 'notes'),
    ...timestamps,
    ...fields,
  };
}

/** Returns a notebook in which every column of every entity has a value in at least one record. */
export function buildFullRecords() {
  const stage = { pieceId: 'piece-1', date: '2026-02-20', ...timestamps };
  const size = { heightMm: 114.3, widthMm: 82.55000000000001 };
  const cones = { minCone: '5½', maxCone: '6' };
  const lines = [
    { ingredient: 'Silica', amount: 30.5, unit: 'pct', isAdditive: false },
    { ingredient: 'Red iron oxide', amount: 8, unit: 'pct', isAdditive: true },
  ];
  return {
    folders: [buildFolder()],
    materials: [
      buildMaterial({ brand: 'Studio', type: 'clay', notes: 'Grès chamotté', ...cones }),
      buildMaterial({ id: 'material-2', product: 'Floating Blue', type: 'glaze' }),
    ],
    recipes: [buildRecipe({ lines, notes: '天目釉', ...cones })],
    inspirations: [
      { id: 'idea-1', text: 'Wax resist', tags: ['surface'], savedPostId: 'post-1', ...timestamps },
    ],
    media: [
      buildMedia({ stage: 'formed', widthPx: 240, heightPx: 240 }),
      buildMedia({ id: 'photo-2', ownerType: 'material', ownerId: 'material-2', sizeBytes: 500 }),
      buildMedia({ id: 'video-1', kind: 'video', fileName: 'video-1.mp4', durationS: 1.5 }),
    ],
    pieces: [
      buildPiece({
        batchId: 'batch-1',
        form: 'mug',
        folderId: 'folder-1',
        clayBodyId: 'material-1',
        coverMediaId: 'photo-1',
        stage: 'finished',
        status: 'completed',
      }),
      buildPiece({ id: 'piece-2', pieceNumber: 2, title: 'Bowl', clayBodyText: 'Porcelain' }),
    ],
    formedData: [{ ...stage, ...size, method: 'wheel', wetWeightG: 453.59237, notes: 'Soft clay' }],
    trimmedData: [{ ...stage, ...size, weightG: 380, notes: 'Foot ring,\n"undercut"' }],
    bisqueData: [{ ...stage, cone: '06', notes: 'Top shelf' }],
    glazeFiringData: [{ ...stage, cone: '6', atmosphere: 'oxidation', notes: 'Slow cool 🔥' }],
    finishedData: [{ ...stage, ...size, weightG: 310, notes: 'Holds 350 ml' }],
    decorationLayers: [
      buildLayer({ materialId: 'material-2', type: 'glaze', method: 'dipped', coats: 2 }),
      buildLayer({ id: 'layer-2', order: 1, recipeId: 'recipe-1', location: 'Rim', notes: 'Thin' }),
      buildLayer({ id: 'layer-3', order: 2, materialText: 'Wood ash' }),
    ],
    reflections: [{ ...stage, id: 'reflection-1', worked: 'The rim', improve: 'The handle' }],
  };
}
