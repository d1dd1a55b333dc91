import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SuggestionChips } from '@/components/ui/suggestion-chips';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/components/ui/theme';
import { useFormSuggestions } from '@/lib/pieces/use-piece-editor';

import type { PieceEditorControl } from './piece-editor-control';

/** The piece's form, such as "Mug", typed or chosen from recent and common forms. */
export function PotFormField({ control }: { control: PieceEditorControl }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'form' });
  const { ref, value, onChange } = field;
  const suggestions = useFormSuggestions();
  return (
    <View style={styles.container}>
      <TextField
        ref={ref}
        label="Form"
        placeholder="Type a form, or pick one below"
        enterKeyHint="done"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
      <SuggestionChips suggestions={suggestions} value={value} onSelect={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
