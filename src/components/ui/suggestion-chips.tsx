import type { ReactNode } from 'react';

import { normalizeText } from '@/lib/text/normalize-text';

import { Chip, ChipRow } from './chip';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  /** The text of the field. The suggestion that matches it is selected. */
  value: string;
  onSelect: (suggestion: string) => void;
}

/** Values under a text field, so that a tap replaces typing. */
export function SuggestionChips({ suggestions, value, onSelect }: SuggestionChipsProps): ReactNode {
  if (suggestions.length === 0) return null;
  const valueKey = normalizeText(value);
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          role="radio"
          label={suggestion}
          isSelected={normalizeText(suggestion) === valueKey}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
