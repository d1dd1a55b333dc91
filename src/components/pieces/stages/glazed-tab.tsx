import { memo, type ReactNode } from 'react';

import { ConeWarnings } from '@/components/library/cone-warnings';
import { LayersSection } from '@/components/pieces/layers/layers-section';
import { ConeField } from '@/components/ui/cone-field';
import { FieldRow } from '@/components/ui/field';
import { buildOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/select-field';
import { ATMOSPHERE_LABELS, ATMOSPHERES } from '@/lib/domain/techniques';
import type { NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { useStageWriter } from '@/lib/pieces/stage-records/use-stage-records';

import { ConeSuggestions } from './cone-suggestions';
import {
  StageBatchButton,
  StageDateField,
  StageMediaStrip,
  StageNotesField,
  type StageTabProps,
} from './stage-controls';

const ATMOSPHERE_OPTIONS = buildOptions(ATMOSPHERES, ATMOSPHERE_LABELS);

interface GlazedTabProps extends StageTabProps<'glazed'> {
  layers: NamedLayer[];
}

export const GlazedTab = memo(function GlazedTab({
  pieceId,
  isInBatch,
  fields,
  layers,
}: GlazedTabProps): ReactNode {
  const { saveSelection, saveInput } = useStageWriter(pieceId, 'glazed');
  return (
    <>
      <LayersSection pieceId={pieceId} isInBatch={isInBatch} layers={layers} />
      <FieldRow>
        <ConeField
          label="Firing cone"
          value={fields.cone}
          onChange={(cone) => saveSelection({ cone })}
        />
        <SelectField
          label="Atmosphere"
          options={ATMOSPHERE_OPTIONS}
          value={fields.atmosphere}
          onChange={(atmosphere) => saveSelection({ atmosphere })}
        />
      </FieldRow>
      {fields.cone === null && (
        <ConeSuggestions stage="glazed" onSelect={(cone) => saveSelection({ cone })} />
      )}
      <ConeWarnings pieceId={pieceId} />
      <StageMediaStrip pieceId={pieceId} stage="glazed" />
      <StageDateField pieceId={pieceId} stage="glazed" isInBatch={isInBatch} date={fields.date} />
      <StageNotesField
        notes={fields.notes}
        placeholder="Which kiln and shelf, holds, cooling…"
        onSave={saveInput}
      />
      {isInBatch && (
        <StageBatchButton
          pieceId={pieceId}
          stage="glazed"
          label="Apply firing to the rest of this batch"
        />
      )}
    </>
  );
});
