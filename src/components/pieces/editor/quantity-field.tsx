import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field, useInputStyles } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SuggestionChips } from '@/components/ui/suggestion-chips';
import { TextInput } from '@/components/ui/text-input';
import { spacing, typography } from '@/components/ui/theme';
import { MAX_BATCH_SIZE } from '@/lib/pieces/create-pieces';
import { parseQuantity } from '@/lib/pieces/piece-editor-schema';

import type { PieceEditorControl } from './piece-editor-control';

const COMMON_QUANTITIES = ['2', '4', '6', '8', '12', '24'];

export function QuantityField({ control }: { control: PieceEditorControl }): ReactNode {
  const inputStyles = useInputStyles();
  const { field, fieldState } = useController({ control, name: 'quantity' });
  const { ref, value, onChange } = field;
  const quantity = parseQuantity(value) ?? 0;
  return (
    <View style={styles.container}>
      <Field label="Quantity" error={fieldState.error?.message}>
        <View
          style={[inputStyles.outline, styles.stepper, fieldState.invalid && inputStyles.invalid]}
        >
          <IconButton
            icon="remove"
            label="Decrease quantity"
            variant="text"
            disabled={quantity <= 1}
            onPress={() => onChange(String(quantity - 1))}
          />
          <TextInput
            ref={ref}
            aria-label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
          <IconButton
            icon="add"
            label="Increase quantity"
            variant="text"
            disabled={quantity >= MAX_BATCH_SIZE}
            onPress={() => onChange(String(quantity + 1))}
          />
        </View>
      </Field>
      <SuggestionChips suggestions={COMMON_QUANTITIES} value={value} onSelect={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { textAlign: 'center', fontFamily: typography.bodyStrong.fontFamily },
});
