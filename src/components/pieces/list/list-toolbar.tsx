import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupReminder } from '@/components/backup/backup-reminder';
import { showActionMenu } from '@/components/ui/action-menu';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { SORT_ORDER_LABELS, SORT_ORDERS, type SortOrder } from '@/lib/pieces/list/piece-criteria';
import type { PieceSelection } from '@/lib/pieces/list/use-piece-selection';

interface ListToolbarProps {
  sortOrder: SortOrder;
  onSort: (sortOrder: SortOrder) => void;
  selection: PieceSelection;
}

/** The rows above the first card. They scroll with the list. */
export function ListToolbar({ sortOrder, onSort, selection }: ListToolbarProps): ReactNode {
  const selectAction = getSelectAction(selection);

  function showSortMenu(): void {
    showActionMenu({
      title: 'Sort by',
      actions: SORT_ORDERS.map((order) => ({
        label: SORT_ORDER_LABELS[order],
        isSelected: order === sortOrder,
        onPress: () => onSort(order),
      })),
    });
  }

  return (
    <>
      <BackupReminder style={styles.reminder} />
      <View style={styles.toolbar}>
        <Touchable
          aria-label={`Sort by: ${SORT_ORDER_LABELS[sortOrder]}`}
          onPress={showSortMenu}
          style={[styles.button, styles.shrinkable]}
        >
          <Icon name="swap-vertical" size={16} color="textSecondary" />
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.shrinkable}>
            {SORT_ORDER_LABELS[sortOrder]}
          </Text>
        </Touchable>
        <Touchable onPress={selectAction.onPress} style={styles.button}>
          <Text variant="label" color="primary">
            {selectAction.label}
          </Text>
        </Touchable>
      </View>
    </>
  );
}

function getSelectAction({ selectedIds, selectAll, selectNone }: PieceSelection): {
  label: string;
  onPress: () => void;
} {
  if (selectedIds === null) return { label: 'Select', onPress: selectNone };
  if (selectedIds.size === 0) return { label: 'Select all', onPress: selectAll };
  return { label: 'Deselect all', onPress: selectNone };
}

const styles = StyleSheet.create({
  reminder: { marginTop: spacing.sm },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
});
