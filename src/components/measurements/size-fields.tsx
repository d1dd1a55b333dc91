import type { ReactNode } from 'react';

import { FieldRow } from '@/components/ui/field';
import type { Size } from '@/lib/measurements/format-measurement';

import { LengthField } from './measurement-fields';

interface SizeFieldsProps {
  size: Size;
  /** Receives the edited dimension only. */
  onSave: (changes: Partial<Size>) => Promise<void>;
}

export function SizeFields({ size, onSave }: SizeFieldsProps): ReactNode {
  return (
    <FieldRow>
      <LengthField
        label="Height"
        value={size.heightMm}
        onSave={(heightMm) => onSave({ heightMm })}
      />
      <LengthField label="Width" value={size.widthMm} onSave={(widthMm) => onSave({ widthMm })} />
    </FieldRow>
  );
}
