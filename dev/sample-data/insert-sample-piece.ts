import dayjs from 'dayjs';

import type { Executor } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import {
  decorationLayers,
  pieces,
  reflections,
  STAGE_TABLES,
  type Piece,
} from '@/lib/database/schema';
import type { Timestamps } from '@/lib/database/timestamps';
import { getDateDaysAgo, type CalendarDate } from '@/lib/dates/calendar-date';
import { getImpliedStatus, STAGES, type Stage } from '@/lib/domain/stages';

import { SAMPLE_RECIPES } from './sample-library';
import { SAMPLE_CLAYS, type SamplePiece } from './sample-pieces';

export interface SampleContext {
  transaction: Executor;
  generateId: () => string;
  /** The ids of the folders, materials and recipes. */
  idsByName: Map<string, string>;
}

const DAYS_AFTER_FORMING: Record<Stage, number> = {
  formed: 0,
  trimmed: 2,
  bisque: 10,
  glazed: 15,
  finished: 19,
};

function getStageDate(sample: SamplePiece, stage: Stage): CalendarDate {
  return getDateDaysAgo(
    sample.daysInStage + DAYS_AFTER_FORMING[sample.stage] - DAYS_AFTER_FORMING[stage],
  );
}

export function getStageTimestamps(sample: SamplePiece, stage: Stage): Timestamps {
  const timestamp = dayjs(getStageDate(sample, stage)).toISOString();
  return { createdAt: timestamp, updatedAt: timestamp };
}

export async function insertSamplePiece(
  context: SampleContext,
  sample: SamplePiece,
  identity: Pick<Piece, 'id' | 'pieceNumber' | 'batchId'>,
): Promise<void> {
  const { transaction, generateId, idsByName } = context;
  await transaction.insert(pieces).values({
    ...identity,
    ...getStageTimestamps(sample, 'formed'),
    title: sample.title,
    form: sample.form,
    folderId: sample.folder && idsByName.get(sample.folder),
    clayBodyId: idsByName.get(sample.clay),
    stage: sample.stage,
    status: sample.isAbandoned ? 'abandoned' : getImpliedStatus(sample.stage),
  });
  await insertStageRecords(transaction, sample, identity.id);
  await insertLayers(context, sample, identity.id);
  if (!sample.reflection) return;
  await transaction.insert(reflections).values({
    ...sample.reflection,
    ...getStageTimestamps(sample, sample.stage),
    id: generateId(),
    pieceId: identity.id,
    date: getStageDate(sample, sample.stage),
  });
}

async function insertStageRecords(
  transaction: Executor,
  sample: SamplePiece,
  pieceId: string,
): Promise<void> {
  const [heightMm, widthMm, wetWeightG] = sample.wetSize;
  const { shrinkage, cone, atmosphere } = SAMPLE_CLAYS[sample.clay];
  const scaleSize = (lengthFactor: number, weightFactor: number): Record<string, number> => ({
    heightMm: Math.round(heightMm * lengthFactor),
    widthMm: Math.round(widthMm * lengthFactor),
    weightG: Math.round(wetWeightG * weightFactor),
  });
  const fieldsByStage = {
    formed: { method: sample.method ?? 'wheel', heightMm, widthMm, wetWeightG },
    trimmed: scaleSize(0.96, 0.78),
    bisque: { cone: '06' },
    glazed: { cone, atmosphere },
    finished: scaleSize(1 - shrinkage, 0.66),
  } as const;

  for (const stage of STAGES.slice(0, STAGES.indexOf(sample.stage) + 1)) {
    await transaction.insert(STAGE_TABLES[stage]).values({
      ...fieldsByStage[stage],
      ...getStageTimestamps(sample, stage),
      pieceId,
      date: getStageDate(sample, stage),
      notes: stage === sample.stage ? sample.notes : null,
    });
  }
}

function insertLayers(
  { transaction, generateId, idsByName }: SampleContext,
  sample: SamplePiece,
  pieceId: string,
): Promise<void> {
  const slipFields = { type: 'slip', method: 'brushed', coats: 3, location: 'Outside' } as const;
  const glazeFields = { type: 'glaze', method: 'dipped', coats: 2, location: 'All over' } as const;
  const rows = (sample.layers ?? []).map((name, order) => {
    const isRecipe = SAMPLE_RECIPES.some((recipe) => recipe.name === name);
    return {
      ...(name === 'White slip' ? slipFields : glazeFields),
      ...getStageTimestamps(sample, 'glazed'),
      id: generateId(),
      pieceId,
      order,
      materialId: isRecipe ? null : idsByName.get(name),
      recipeId: isRecipe ? idsByName.get(name) : null,
    };
  });
  return insertRows(transaction, decorationLayers, rows);
}
