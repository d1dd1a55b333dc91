import { stageColors } from '@/components/ui/theme';
import {
  folders,
  inspirations,
  materials,
  media,
  recipes,
  type Media,
} from '@/lib/database/schema';
import { createTimestamps } from '@/lib/database/timestamps';
import { getPotShapeName } from '@/lib/domain/pot-shape-name';
import type { Stage } from '@/lib/domain/stages';
import { reindexLibrary } from '@/lib/library-index/reindex-library';
import { getMediaPath } from '@/lib/media/media-paths';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { reindexAllPieces } from '@/lib/piece-index/reindex-pieces';

import { getStageTimestamps, insertSamplePiece, type SampleContext } from './insert-sample-piece';
import type { PotAppearance } from './pot-svg';
import { POT_PHOTO_SIZE_PX, renderPotPhoto } from './render-pot-photo';
import { SAMPLE_INSPIRATIONS, SAMPLE_MATERIALS, SAMPLE_RECIPES } from './sample-library';
import { SAMPLE_FOLDERS, SAMPLE_PIECES, type SamplePiece } from './sample-pieces';

type LoadContext = SampleContext & Pick<Notebook, 'fileStore'>;

/** Adds the sample pieces, library and drawn photos to the notebook. It needs a browser. */
export function loadSampleNotebook({
  database,
  fileStore,
  generateId,
}: Pick<Notebook, 'database' | 'fileStore' | 'generateId'>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const context: LoadContext = { transaction, fileStore, generateId, idsByName: new Map() };
    await insertLibrary(context);
    await insertPieces(context);
    await reindexLibrary(transaction);
    await reindexAllPieces(transaction);
  });
}

async function insertLibrary(context: LoadContext): Promise<void> {
  const { transaction, generateId, idsByName } = context;
  const timestamps = createTimestamps();
  function assignId(name: string): string {
    const id = generateId();
    idsByName.set(name, id);
    return id;
  }

  for (const name of SAMPLE_FOLDERS) {
    await transaction.insert(folders).values({ id: assignId(name), name, ...timestamps });
  }
  for (const { color, rimColor, ...material } of SAMPLE_MATERIALS) {
    const id = assignId(material.product);
    await transaction.insert(materials).values({ ...material, ...timestamps, id });
    await insertPhoto(
      context,
      { ownerType: 'material', ownerId: id },
      { shape: 'tile', color, rimColor },
    );
  }
  for (const { color, rimColor, ...recipe } of SAMPLE_RECIPES) {
    const id = assignId(recipe.name);
    await transaction.insert(recipes).values({ ...recipe, ...timestamps, id });
    await insertPhoto(
      context,
      { ownerType: 'recipe', ownerId: id },
      { shape: 'tile', color, rimColor },
    );
  }
  for (const { photo, ...inspiration } of SAMPLE_INSPIRATIONS) {
    const id = generateId();
    await transaction.insert(inspirations).values({ ...inspiration, ...timestamps, id });
    if (photo) await insertPhoto(context, { ownerType: 'inspiration', ownerId: id }, photo);
  }
}

async function insertPieces(context: LoadContext): Promise<void> {
  let pieceNumber = 0;
  for (const sample of SAMPLE_PIECES) {
    const batchId = sample.quantity ? context.generateId() : null;
    for (let index = 0; index < (sample.quantity ?? 1); index += 1) {
      pieceNumber += 1;
      const id = context.generateId();
      await insertSamplePiece(context, sample, { id, pieceNumber, batchId });
      for (const stage of sample.photoStages ?? []) {
        const fields = {
          ownerType: 'piece',
          ownerId: id,
          stage,
          ...getStageTimestamps(sample, stage),
        } as const;
        await insertPhoto(context, fields, getAppearance(sample, stage));
      }
    }
  }
}

function getAppearance(sample: SamplePiece, stage: Stage): PotAppearance {
  const shape = getPotShapeName(sample.form);
  const outerLayer = sample.layers?.at(-1);
  const glaze =
    SAMPLE_MATERIALS.find(({ product }) => product === outerLayer) ??
    SAMPLE_RECIPES.find(({ name }) => name === outerLayer);
  return stage === 'finished' && glaze
    ? { shape, color: glaze.color, rimColor: glaze.rimColor }
    : { shape, color: stageColors[stage] };
}

async function insertPhoto(
  { transaction, fileStore, generateId }: LoadContext,
  fields: Pick<Media, 'ownerType' | 'ownerId'> & Partial<Media>,
  appearance: PotAppearance,
): Promise<void> {
  const id = generateId();
  const fileName = `${id}.jpg`;
  await fileStore.copyFile(await renderPotPhoto(appearance), getMediaPath(fileName));
  await transaction.insert(media).values({
    ...createTimestamps(),
    ...fields,
    id,
    fileName,
    kind: 'photo',
    sizeBytes: (await fileStore.getFileSize(getMediaPath(fileName))) ?? 0,
    widthPx: POT_PHOTO_SIZE_PX,
    heightPx: POT_PHOTO_SIZE_PX,
  });
}
