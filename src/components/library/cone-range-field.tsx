import type { ReactNode } from 'react';

import { ConeField } from '@/components/ui/cone-field';
import { FieldRow } from '@/components/ui/field';
import type { ConeRange } from '@/lib/domain/cone-range';

interface ConeRangeFieldProps {
  value: ConeRange;
  onChange: (value: ConeRange) => void;
  error?: string;
}

/** Choosing the lowest cone first also sets the highest, since many glazes have a single cone. */
export function ConeRangeField({ value, onChange, error }: ConeRangeFieldProps): ReactNode {
  const isBlank = value.minCone === null && value.maxCone === null;
  return (
    <FieldRow>
      <ConeField
        label="Lowest cone"
        error={error}
        value={value.minCone}
        onChange={(minCone) => onChange({ minCone, maxCone: isBlank ? minCone : value.maxCone })}
      />
      <ConeField
        label="Highest cone"
        value={value.maxCone}
        onChange={(maxCone) => onChange({ ...value, maxCone })}
      />
    </FieldRow>
  );
}
