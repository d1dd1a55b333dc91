import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SuggestionChips } from '@/components/ui/suggestion-chips';
import { Text } from '@/components/ui/text';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { findCompletions } from '@/lib/library/name-lists';
import { RECIPE_UNIT_SYMBOLS } from '@/lib/recipes/recipe-fields';
import type { LineListName, RecipeForm } from '@/lib/recipes/recipe-form';
import { useRecentIngredients } from '@/lib/recipes/use-recipes';

const AMOUNT_WIDTH = 64;
/** With larger text, the name takes a line of its own. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

interface LineRowProps {
  form: RecipeForm;
  listName: LineListName;
  index: number;
  onRemove: () => void;
}

/** One ingredient with its amount. Earlier ingredients are suggested while its name has the focus. */
export function LineRow({ form, listName, index, onRemove }: LineRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { control } = form;
  const path = `${listName}.${index}` as const;
  const [baseUnit, ingredient = '', lineUnit] = useWatch({
    control,
    name: ['baseUnit', `${path}.ingredient`, `${path}.unit`],
  });
  const errors = useFormState({ control, name: path }).errors[listName]?.[index];
  const errorMessage = errors?.ingredient?.message ?? errors?.amount?.message;
  const [isNameFocused, setIsNameFocused] = useState(false);
  const ingredients = useRecentIngredients();

  const isAdditive = listName === 'additiveLines';
  const label = `${isAdditive ? 'Additive' : 'Ingredient'} ${index + 1}`;
  const unit = isAdditive ? lineUnit : baseUnit;
  const canSwitchUnit = isAdditive && (baseUnit === 'g' || unit === 'g');

  function selectIngredient(suggestion: string): void {
    form.setValue(`${path}.ingredient`, suggestion, { shouldDirty: true });
    form.setFocus(`${path}.amount`);
  }

  return (
    <View>
      <View style={styles.row}>
        <LineInput
          form={form}
          name={`${path}.ingredient`}
          aria-label={label}
          placeholder={isAdditive ? 'Additive' : 'Ingredient'}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(`${path}.amount`)}
          onFocus={() => setIsNameFocused(true)}
          onBlur={() => setIsNameFocused(false)}
          style={fontScale > MAX_SINGLE_LINE_FONT_SCALE && styles.fullWidthName}
        />
        <View style={[styles.amountBox, !!errors?.amount && styles.invalidAmountBox]}>
          <LineInput
            form={form}
            name={`${path}.amount`}
            aria-label={`${label} amount`}
            placeholder="0"
            inputMode="decimal"
            style={[styles.amount, { width: AMOUNT_WIDTH * fontScale }]}
          />
          {canSwitchUnit ? (
            <Touchable
              aria-label={`${label} unit: ${unit === 'g' ? 'grams' : 'percent'}`}
              onPress={() =>
                form.setValue(`${path}.unit`, unit === 'g' ? 'pct' : 'g', { shouldDirty: true })
              }
              style={styles.unitButton}
            >
              <Text variant="label" color="primary">
                {RECIPE_UNIT_SYMBOLS[unit]}
              </Text>
              <Icon name="swap-vertical" size={14} color="primary" />
            </Touchable>
          ) : (
            <Text variant="caption" color="textSecondary" style={styles.unit}>
              {RECIPE_UNIT_SYMBOLS[unit]}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
        />
      </View>
      <View style={styles.details}>
        {!!errorMessage && (
          <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color="error"
            style={styles.message}
          >
            {errorMessage}
          </Text>
        )}
        {unit === 'g' && baseUnit === 'pct' && (
          <Text variant="caption" color="warning" style={styles.message}>
            The base is in percent, so each gram here is weighed out as 1%.
          </Text>
        )}
        {isNameFocused && (
          <SuggestionChips
            suggestions={findCompletions(ingredients, ingredient)}
            value={ingredient}
            onSelect={selectIngredient}
          />
        )}
      </View>
    </View>
  );
}

interface LineInputProps extends TextInputProps {
  form: RecipeForm;
  name: `${LineListName}.${number}.${'ingredient' | 'amount'}`;
}

function LineInput({ form, name, ...props }: LineInputProps): ReactNode {
  const { ref, value, onChange } = useController({ control: form.control, name }).field;
  return (
    <TextInput ref={ref} value={value} onChangeText={onChange} autoCorrect={false} {...props} />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: 6,
  },
  fullWidthName: { minWidth: '100%', paddingRight: spacing.lg },
  amountBox: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  invalidAmountBox: { boxShadow: `0 0 0 2px ${colors.error}` },
  amount: { flex: undefined, textAlign: 'right' },
  unit: { minWidth: 28, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  unitButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  details: { paddingHorizontal: spacing.lg },
  message: { paddingBottom: spacing.sm },
}));
