import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/components/ui/theme';
import type { Recipe } from '@/lib/database/schema';
import { getRecipeName } from '@/lib/domain/display-names';
import { showToast } from '@/lib/feedback/toast';
import { parseWeight } from '@/lib/measurements/parse-measurement';
import { calculateBatch, formatBatchWeight } from '@/lib/recipes/calculate-batch';
import { partitionLines } from '@/lib/recipes/recipe-fields';
import {
  getWeighedKey,
  useBatchProgress,
  type BatchProgress,
} from '@/lib/recipes/use-batch-progress';

import { BatchChecklist, type ChecklistItem } from './batch-checklist';

const PRESET_WEIGHTS_G = [100, 500, 1000, 5000, 10_000];

interface BatchCalculatorProps {
  recipe: Recipe;
  storedProgress: BatchProgress;
}

export function BatchCalculator({ recipe, storedProgress }: BatchCalculatorProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [{ weightText, weighedKeys }, updateProgress] = useBatchProgress(recipe.id, storedProgress);
  const weight = parseWeight(weightText, 'g');
  const batchWeightG = weight.ok ? weight.value : null;
  const lines = batchWeightG === null ? [] : calculateBatch(recipe.lines, batchWeightG);
  const items = lines.map((line, index): ChecklistItem => {
    const key = getWeighedKey(line, index);
    return { ...line, key, isWeighed: weighedKeys.includes(key) };
  });
  const { baseLines, additiveLines } = partitionLines(items);

  function toggleItem({ key, isWeighed }: ChecklistItem): void {
    const otherKeys = items
      .filter((item) => item.isWeighed && item.key !== key)
      .map((item) => item.key);
    updateProgress({ weighedKeys: isWeighed ? otherKeys : [...otherKeys, key] });
  }

  function clearChecklist(): void {
    updateProgress({ weighedKeys: [] });
    showToast({
      message: 'Checklist cleared',
      action: { label: 'Undo', onPress: () => updateProgress({ weighedKeys }) },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Mix a Batch" />}
      footer={items.length > 0 && <BatchFooter items={items} onClear={clearChecklist} />}
    >
      <ScreenScrollView keyboardDismissMode="on-drag">
        <Text role="heading" variant="title" numberOfLines={2}>
          {getRecipeName(recipe)}
        </Text>
        <View style={styles.weight}>
          <TextField
            label="Batch weight"
            suffix="g"
            inputMode="decimal"
            selectTextOnFocus
            value={weightText}
            error={weight.ok ? null : weight.error}
            onChangeText={(text) => updateProgress({ weightText: text })}
          />
          <ChipRow>
            {PRESET_WEIGHTS_G.map((presetG) => (
              <Chip
                key={presetG}
                role="radio"
                label={formatBatchWeight(presetG)}
                isSelected={presetG === batchWeightG}
                onPress={() => updateProgress({ weightText: String(presetG) })}
              />
            ))}
          </ChipRow>
        </View>
        <BatchChecklist title="Base" items={baseLines} onToggle={toggleItem} />
        <BatchChecklist title="Additives, on top" items={additiveLines} onToggle={toggleItem} />
        {items.length === 0 && (
          <Banner
            tone="neutral"
            icon="scale-outline"
            message={
              batchWeightG === null
                ? 'Enter the dry weight of the base to see what to weigh.'
                : 'This recipe has no base to scale. Edit it and add its base ingredients.'
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function BatchFooter({
  items,
  onClear,
}: {
  items: ChecklistItem[];
  onClear: () => void;
}): ReactNode {
  const weighedCount = items.filter((item) => item.isWeighed).length;
  const totalG = items.reduce((sum, item) => sum + item.weightG, 0);
  const isComplete = weighedCount === items.length;
  return (
    <>
      <ProgressBar label="Weighed" fraction={weighedCount / items.length} />
      <View style={styles.footerRow}>
        <View style={styles.summary}>
          <Text variant="bodyStrong" color={isComplete ? 'success' : 'text'}>
            {isComplete ? 'All weighed' : `${weighedCount} of ${items.length} weighed`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatBatchWeight(totalG)} dry in all
          </Text>
        </View>
        <Button variant="text" label="Start over" disabled={weighedCount === 0} onPress={onClear} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  weight: { gap: spacing.xs },
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
});
