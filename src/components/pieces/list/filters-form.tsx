import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-states';
import { Text } from '@/components/ui/text';
import { createStylesHook, spacing } from '@/components/ui/theme';
import {
  EMPTY_FILTERS,
  FILTER_GROUP_LABELS,
  FILTER_GROUPS,
  toggleFilterValue,
  type PieceCriteria,
  type PieceFilters,
} from '@/lib/pieces/list/piece-criteria';
import { useFilterOptions, usePieceCount } from '@/lib/pieces/list/use-piece-list';
import { formatCount } from '@/lib/text/format-text';

import { FilterSection } from './filter-section';

export interface FiltersFormProps {
  criteria: PieceCriteria;
  onApply: (filters: PieceFilters) => void;
}

export function FiltersForm({ criteria, onApply }: FiltersFormProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [draft, setDraft] = useState(criteria.filters);
  const optionsQuery = useFilterOptions();
  const { data: matchCount } = usePieceCount({ ...criteria, filters: draft });
  return (
    <>
      <BottomSheetScrollView contentContainerStyle={styles.sections}>
        <QueryView query={optionsQuery}>
          {(options) =>
            FILTER_GROUPS.map((group) => (
              <FilterSection
                key={group}
                title={FILTER_GROUP_LABELS[group]}
                options={options[group]}
                selectedValues={draft[group]}
                onToggle={(value) =>
                  setDraft((filters) => toggleFilterValue(filters, group, value))
                }
              />
            ))
          }
        </QueryView>
      </BottomSheetScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Text aria-live="polite" variant="label" color="textSecondary" isCentered>
          {matchCount === undefined
            ? ' '
            : formatCount(matchCount, 'piece matches', 'pieces match')}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant="neutral"
            label="Clear"
            onPress={() => setDraft(EMPTY_FILTERS)}
            style={styles.clearButton}
          />
          <Button label="Apply" onPress={() => onApply(draft)} style={styles.applyButton} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  sections: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { flexGrow: 1 },
  applyButton: { flexGrow: 3 },
}));
