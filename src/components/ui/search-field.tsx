import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useInputStyles } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from './theme';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...props }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.row, styles.container, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  clearButton: { marginHorizontal: -spacing.md },
}));
