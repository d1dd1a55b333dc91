import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { WeightField } from '@/components/measurements/measurement-fields';
import { SizeFields } from '@/components/measurements/size-fields';
import { Banner } from '@/components/ui/banner';
import { Field, FieldRow } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { buildOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { FORMING_METHOD_LABELS, FORMING_METHODS } from '@/lib/domain/techniques';
import type { Size } from '@/lib/measurements/format-measurement';
import { useStageWriter } from '@/lib/pieces/stage-records/use-stage-records';
import { useSettings } from '@/lib/settings/use-settings';
import type { ClayReference } from '@/lib/shrinkage/clay-shrinkage';
import { describePrediction } from '@/lib/shrinkage/describe-shrinkage';
import { useClayShrinkage } from '@/lib/shrinkage/use-clay-shrinkage';

import {
  StageBatchButton,
  StageDateField,
  StageMediaStrip,
  StageNotesField,
  type StageTabProps,
} from './stage-controls';

const METHOD_OPTIONS = buildOptions(FORMING_METHODS, FORMING_METHOD_LABELS);

interface FormedTabProps extends StageTabProps<'formed'> {
  clayBodyId: string | null;
  clayName: string | null;
  isInProgress: boolean;
}

export const FormedTab = memo(function FormedTab({
  pieceId,
  isInBatch,
  fields,
  clayBodyId,
  clayName,
  isInProgress,
}: FormedTabProps): ReactNode {
  const { saveSelection, saveInput } = useStageWriter(pieceId, 'formed');
  return (
    <>
      <StageMediaStrip pieceId={pieceId} stage="formed" />
      <FieldRow>
        <SelectField
          label="Method"
          options={METHOD_OPTIONS}
          value={fields.method}
          onChange={(method) => saveSelection({ method })}
        />
        <StageDateField pieceId={pieceId} stage="formed" isInBatch={isInBatch} date={fields.date} />
      </FieldRow>
      <SizeFields size={fields} onSave={saveInput} />
      <WeightField
        label="Wet weight"
        value={fields.wetWeightG}
        onSave={(wetWeightG) => saveInput({ wetWeightG })}
      />
      {isInProgress && clayName !== null && (
        <SizePrediction clay={{ clayBodyId, clayName }} size={fields} />
      )}
      <Field label="Clay body">
        <FieldButton
          label="Clay body"
          valueText={clayName}
          placeholder="Not set"
          icon="chevron-forward"
          onPress={() => router.push(`/pieces/${pieceId}/edit`)}
        />
      </Field>
      <StageNotesField
        notes={fields.notes}
        placeholder="How the clay felt, wall thickness, handles…"
        onSave={saveInput}
      />
      {isInBatch && <StageBatchButton pieceId={pieceId} stage="formed" />}
    </>
  );
});

function SizePrediction({ clay, size }: { clay: ClayReference; size: Size }): ReactNode {
  const { lengthUnit } = useSettings();
  const { data: shrinkage } = useClayShrinkage(clay);
  if (!shrinkage) return null;
  return (
    <Banner
      icon="resize-outline"
      message={describePrediction(clay.clayName, shrinkage, size, lengthUnit)}
    />
  );
}
