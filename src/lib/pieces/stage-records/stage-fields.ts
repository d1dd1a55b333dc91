import type { Timestamps } from '@/lib/database/timestamps';
import type { Stage } from '@/lib/domain/stages';
import type { StageRecords } from '@/lib/piece-index/piece-records';

/** The values that the user enters at each stage. */
export type FieldsByStage = {
  [Key in Stage]: Omit<NonNullable<StageRecords[Key]>, 'pieceId' | keyof Timestamps>;
};

/** The fields of a stage that has no record. */
export const EMPTY_STAGE_FIELDS: FieldsByStage = {
  formed: {
    date: null,
    notes: null,
    method: null,
    heightMm: null,
    widthMm: null,
    wetWeightG: null,
  },
  trimmed: { date: null, notes: null, heightMm: null, widthMm: null, weightG: null },
  bisque: { date: null, notes: null, cone: null },
  glazed: { date: null, notes: null, cone: null, atmosphere: null },
  finished: { date: null, notes: null, heightMm: null, widthMm: null, weightG: null },
};

export function pickStageFields<Key extends Stage>(
  stage: Key,
  record: StageRecords[Stage],
): FieldsByStage[Key] {
  if (!record) return EMPTY_STAGE_FIELDS[stage];
  const { pieceId, createdAt, updatedAt, ...fields } = record;
  return { ...EMPTY_STAGE_FIELDS[stage], ...fields };
}
