import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { countFilterValues } from '@/lib/pieces/list/piece-criteria';

import type { FiltersFormProps } from './filters-form';
import { FiltersSheet } from './filters-sheet';

export function FiltersButton({ criteria, onApply }: FiltersFormProps): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueCount = countFilterValues(criteria.filters);
  const isActive = valueCount > 0;
  return (
    <>
      <Touchable
        aria-label={isActive ? `Filters, ${valueCount} selected` : 'Filters'}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, isActive && styles.activeButton]}
      >
        <View style={[styles.badge, isActive && styles.activeBadge]}>
          {isActive ? (
            <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
              {valueCount}
            </Text>
          ) : (
            <Icon name="options-outline" size={18} />
          )}
        </View>
        <Text
          variant="bodyStrong"
          color={isActive ? 'primary' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          Filters
        </Text>
      </Touchable>
      {isSheetOpen && (
        <FiltersSheet criteria={criteria} onApply={onApply} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  activeButton: { backgroundColor: colors.primaryContainer },
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activeBadge: { backgroundColor: colors.primary },
}));
