import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, useInputStyles } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { CODE_LENGTH } from '@/lib/accounts/account-forms';

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** One box for each digit, under a single input, so that autofill and paste fill them all. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label="Code" error={error} hint="It works for 10 minutes. Check spam too.">
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.outline,
                styles.box,
                !!error && inputStyles.invalid,
                isFocused && index === code.length && inputStyles.focused,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
