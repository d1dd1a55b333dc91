import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { formatBatchWeight, type BatchLine } from '@/lib/recipes/calculate-batch';

export interface ChecklistItem extends BatchLine {
  key: string;
  isWeighed: boolean;
}

interface BatchChecklistProps {
  title: string;
  items: ChecklistItem[];
  onToggle: (item: ChecklistItem) => void;
}

export function BatchChecklist({ title, items, onToggle }: BatchChecklistProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <ListGroup title={title}>
      {items.map((item) => (
        <ChecklistRow key={item.key} item={item} onPress={() => onToggle(item)} />
      ))}
    </ListGroup>
  );
}

function ChecklistRow({ item, onPress }: { item: ChecklistItem; onPress: () => void }): ReactNode {
  const { ingredient, weightG, isWeighed } = item;
  const weightText = formatBatchWeight(weightG);
  const color = isWeighed ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isWeighed}
      aria-label={`${ingredient}, ${weightText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isWeighed ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isWeighed ? 'success' : 'inputBorder'}
      />
      <Text color={color} style={[styles.ingredient, isWeighed && styles.weighed]}>
        {ingredient}
      </Text>
      <Text variant="heading" color={color} style={styles.weight}>
        {weightText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  ingredient: { flex: 1 },
  weighed: { textDecorationLine: 'line-through' },
  weight: { fontVariant: ['tabular-nums'] },
});
