import type { ReactNode } from 'react';

import type { Piece } from '@/lib/database/schema';

import { LibraryPickerField } from './library-picker-field';

export type ClayBodyValue = Pick<Piece, 'clayBodyId' | 'clayBodyText'>;

interface ClayBodyFieldProps {
  value: ClayBodyValue;
  /** Typed text is reported untrimmed. */
  onChange: (value: ClayBodyValue) => void;
  error?: string | null;
}

export function ClayBodyField({ value, onChange, error }: ClayBodyFieldProps): ReactNode {
  return (
    <LibraryPickerField
      materialRole="clay"
      label="Clay body"
      error={error}
      pickedId={value.clayBodyId}
      typedText={value.clayBodyText ?? ''}
      newMaterialType="clay"
      onPick={({ id }) => onChange({ clayBodyId: id, clayBodyText: null })}
      onType={(text) => onChange({ clayBodyId: null, clayBodyText: text || null })}
    />
  );
}
