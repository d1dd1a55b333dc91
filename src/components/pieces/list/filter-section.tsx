import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { FilterOption } from '@/lib/pieces/list/filter-options';

const COLLAPSED_OPTION_COUNT = 12;

interface FilterSectionProps {
  title: string;
  options: readonly FilterOption[];
  selectedValues: readonly string[];
  onToggle: (value: string) => void;
}

export function FilterSection({
  title,
  options,
  selectedValues,
  onToggle,
}: FilterSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    ({ value }, index) =>
      isExpanded || index < COLLAPSED_OPTION_COUNT || selectedValues.includes(value),
  );
  const hiddenCount = options.length - visibleOptions.length;
  // A selected name that no piece uses any more still filters, so it must be removable.
  const unusedOptions = selectedValues
    .filter((value) => !options.some((option) => option.value === value))
    .map((value) => ({ value, label: value }));

  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {options.length === 0 && (
        <Text variant="caption" color="textSecondary">
          None recorded on your pieces yet.
        </Text>
      )}
      <ChipGroup>
        {[...visibleOptions, ...unusedOptions].map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={`Show ${hiddenCount} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
