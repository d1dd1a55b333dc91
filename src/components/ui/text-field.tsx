import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, useInputStyles, type FieldProps } from './field';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit shown after the text, such as "cm". */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View
        style={[
          inputStyles.outline,
          inputStyles.row,
          isFocused && inputStyles.focused,
          !!error && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          style={[props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {!!suffix && (
          <Text aria-hidden variant="caption" color="textSecondary">
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
