import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { buildOptions } from '@/components/ui/options';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { dismissToast, showToast } from '@/lib/feedback/toast';
import { MAX_RECIPE_LINE_COUNT } from '@/lib/library/limits';
import { formatAmount } from '@/lib/recipes/recipe-fields';
import {
  BLANK_LINE,
  isBlankLine,
  sumFormLines,
  type LineListName,
  type RecipeForm,
} from '@/lib/recipes/recipe-form';

import { LineRow } from './line-row';

const UNIT_OPTIONS = buildOptions(['pct', 'g'], { pct: 'Percent', g: 'Grams' });

/** The base and additive lines of the recipe editor. */
export function LineFields({ form }: { form: RecipeForm }): ReactNode {
  const [baseUnit, baseLines, additiveLines] = useWatch({
    control: form.control,
    name: ['baseUnit', 'baseLines', 'additiveLines'],
  });
  const baseTotal = sumFormLines(baseLines, baseUnit);
  const isFull = baseLines.length + additiveLines.length >= MAX_RECIPE_LINE_COUNT;
  return (
    <>
      <View style={styles.section}>
        <View style={styles.row}>
          <Text role="heading" variant="heading">
            Base
          </Text>
          <SegmentedControl
            label="Base unit"
            options={UNIT_OPTIONS}
            value={baseUnit}
            onChange={(unit) => form.setValue('baseUnit', unit, { shouldDirty: true })}
          />
        </View>
        <LineList form={form} listName="baseLines" addLabel="Add ingredient" isFull={isFull}>
          {baseTotal > 0 && (
            <Text variant="label" color="textSecondary">
              Total {formatAmount(baseTotal, baseUnit)}
            </Text>
          )}
        </LineList>
      </View>
      <View style={styles.section}>
        <View>
          <Text role="heading" variant="heading">
            Additives
          </Text>
          <Text variant="caption" color="textSecondary">
            Colorants and anything else on top of the base.
          </Text>
        </View>
        <LineList form={form} listName="additiveLines" addLabel="Add additive" isFull={isFull} />
      </View>
    </>
  );
}

interface LineListProps {
  form: RecipeForm;
  listName: LineListName;
  addLabel: string;
  isFull: boolean;
  /** Shown beside the Add button. */
  children?: ReactNode;
}

function LineList({ form, listName, addLabel, isFull, children }: LineListProps): ReactNode {
  const { fields, append, insert, remove } = useFieldArray({
    control: form.control,
    name: listName,
  });

  function addLine(): void {
    // An Undo after this could exceed `MAX_RECIPE_LINE_COUNT`.
    dismissToast();
    append(BLANK_LINE, { focusName: `${listName}.${fields.length}.ingredient` });
  }

  function removeLine(index: number): void {
    const line = { ...form.getValues(`${listName}.${index}`) };
    remove(index);
    if (isBlankLine(line)) return;
    showToast({
      message: `Removed ${line.ingredient.trim() || 'the line'}`,
      action: { label: 'Undo', onPress: () => insert(index, line, { shouldFocus: false }) },
    });
  }

  return (
    <ListGroup>
      {fields.map((field, index) => (
        <LineRow
          key={field.id}
          form={form}
          listName={listName}
          index={index}
          onRemove={() => removeLine(index)}
        />
      ))}
      <View style={[styles.row, styles.listFooter]}>
        <Button
          variant="text"
          icon="add"
          label={isFull ? `Up to ${MAX_RECIPE_LINE_COUNT} lines` : addLabel}
          disabled={isFull}
          onPress={addLine}
        />
        {children}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  listFooter: { paddingHorizontal: spacing.md },
});
