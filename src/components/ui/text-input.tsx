import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useInputStyles } from './field';
import { MAX_FONT_SCALE, useColors } from './theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no label or outline. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const inputStyles = useInputStyles();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[inputStyles.text, style]}
      {...props}
    />
  );
}
