import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import type { Option } from '@/components/ui/options';

export interface FilterChipsProps<Value extends string> {
  options: (Option<Value> & { count: number })[];
  /** Null selects All. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  if (options.length === 0) return null;
  return (
    <ChipRow>
      <Chip role="radio" label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={`${option.label} ${option.count}`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </ChipRow>
  );
}
