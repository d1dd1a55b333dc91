import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/components/ui/theme';

interface RecipeTextFormProps {
  onSubmit: (text: string) => void;
}

/** Takes a recipe through the system's Paste menu, which needs no clipboard permission. */
export function PasteSheet({
  onSubmit,
  onClose,
}: RecipeTextFormProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Paste a recipe" onClose={onClose}>
      <RecipeTextForm onSubmit={onSubmit} />
    </Sheet>
  );
}

function RecipeTextForm({ onSubmit }: RecipeTextFormProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <View style={styles.form}>
      <TextField
        label="Recipe text"
        placeholder="Copy a recipe, then touch and hold here and choose Paste."
        autoCorrect={false}
        multiline
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Button
        label="Use this recipe"
        disabled={text.trim() === ''}
        onPress={() => onSubmit(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg },
  // Long text scrolls inside the input, so that the button stays above the keyboard.
  input: { maxHeight: 140 },
});
