import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from './chip';
import type { Option } from './options';
import { Text } from './text';

interface ChipSelectFieldProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** An optional single choice. Pressing the selected chip clears it. */
export function ChipSelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipSelectFieldProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
