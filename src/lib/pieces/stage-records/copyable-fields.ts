import type { Executor } from '@/lib/database/database';
import type { Piece } from '@/lib/database/schema';
import type { Stage } from '@/lib/domain/stages';
import { writePieceFields } from '@/lib/pieces/update-pieces';

import type { FieldsByStage } from './stage-fields';
import { readStageFields, writeStageFields } from './stage-record-repository';

/** Any subset of the fields that the stage tabs show. `clayBody` is stored on the piece. */
export type CopyableFields = Partial<
  FieldsByStage['formed'] &
    FieldsByStage['trimmed'] &
    FieldsByStage['bisque'] &
    FieldsByStage['glazed'] &
    FieldsByStage['finished'] & { clayBody: Pick<Piece, 'clayBodyId' | 'clayBodyText'> | null }
>;
export type CopyableFieldName = keyof CopyableFields;

/** The name of each field inside a sentence. */
export const COPYABLE_FIELD_LABELS: Record<CopyableFieldName, string> = {
  method: 'method',
  date: 'date',
  heightMm: 'height',
  widthMm: 'width',
  wetWeightG: 'wet weight',
  weightG: 'weight',
  clayBody: 'clay body',
  cone: 'cone',
  atmosphere: 'atmosphere',
  notes: 'notes',
};

export const COPYABLE_FIELD_NAMES = Object.keys(COPYABLE_FIELD_LABELS) as CopyableFieldName[];

const NO_CLAY_BODY = { clayBodyId: null, clayBodyText: null };

export async function readCopyableFields(
  executor: Executor,
  { id, clayBodyId, clayBodyText }: Piece,
  stage: Stage,
): Promise<CopyableFields> {
  const stageFields = await readStageFields(executor, id, stage);
  if (stage !== 'formed') return stageFields;
  const hasClayBody = clayBodyId !== null || clayBodyText !== null;
  return { ...stageFields, clayBody: hasClayBody ? { clayBodyId, clayBodyText } : null };
}

/** Writes only the fields that are present. It does not reindex. */
export async function writeCopyableFields(
  transaction: Executor,
  pieceId: string,
  stage: Stage,
  { clayBody, ...stageFields }: CopyableFields,
): Promise<void> {
  if (hasFields(stageFields)) await writeStageFields(transaction, pieceId, stage, stageFields);
  if (clayBody !== undefined) {
    await writePieceFields(transaction, [pieceId], clayBody ?? NO_CLAY_BODY);
  }
}

export function hasFields(fields: CopyableFields): boolean {
  return Object.keys(fields).length > 0;
}
