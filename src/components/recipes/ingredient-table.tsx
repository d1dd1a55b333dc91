import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { createStylesHook, spacing } from '@/components/ui/theme';
import type { RecipeLine } from '@/lib/database/schema';
import { formatAmount, partitionLines, sumAmounts } from '@/lib/recipes/recipe-fields';

/** The base lines, their total, then the additives, as a recipe is written in a glaze book. */
export function IngredientTable({ lines }: { lines: RecipeLine[] }): ReactNode {
  const styles = useStyles();
  const { baseLines, additiveLines } = partitionLines(lines);
  const baseUnit = baseLines[0]?.unit;
  return (
    <Card style={styles.card}>
      <LineGroup title="Base" lines={baseLines} />
      {baseUnit && (
        <View accessible style={[styles.row, styles.totalRow]}>
          <Text variant="bodyStrong" style={styles.ingredient}>
            Total
          </Text>
          <Text variant="bodyStrong" style={styles.amount}>
            {formatAmount(sumAmounts(baseLines), baseUnit)}
          </Text>
        </View>
      )}
      {baseUnit && additiveLines.length > 0 && <View style={styles.spacer} />}
      <LineGroup title="Additives" lines={additiveLines} />
    </Card>
  );
}

function LineGroup({ title, lines }: { title: string; lines: RecipeLine[] }): ReactNode {
  const styles = useStyles();
  if (lines.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {lines.map(({ ingredient, amount, unit }, index) => (
        <View key={index} accessible style={styles.row}>
          <Text style={styles.ingredient}>{ingredient}</Text>
          <Text style={styles.amount}>{formatAmount(amount, unit)}</Text>
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  totalRow: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  spacer: { height: spacing.xs },
  ingredient: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
}));
