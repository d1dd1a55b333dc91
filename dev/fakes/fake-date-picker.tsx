import type { ReactNode } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/ui/text-field';
import type { DatePickerProps } from '@/lib/services/native-views';

/** Replaces the system calendar with a text input. */
export function FakeDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return (
    <TextField
      label="Date (YYYY-MM-DD)"
      defaultValue={value}
      onChangeText={(text) => {
        if (z.iso.date().safeParse(text).success) onChange(text);
      }}
    />
  );
}
