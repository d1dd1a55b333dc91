import { useState } from 'react';

import type { FilterChipsProps } from './filter-chips';

/** Holds the selection among `options`. It returns to All if the selected option disappears. */
export function useFilterChips<Value extends string>(
  options: FilterChipsProps<Value>['options'],
): FilterChipsProps<Value> {
  const [selectedValue, setSelectedValue] = useState<Value | null>(null);
  const value = options.find((option) => option.value === selectedValue)?.value ?? null;
  return { options, value, onChange: setSelectedValue };
}
