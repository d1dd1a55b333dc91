import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, radii, spacing, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'destructive' | 'text' | 'plain';

export const BUTTON_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  neutral: { content: 'text', fill: 'surfaceVariant' },
  destructive: { content: 'error', fill: 'errorContainer' },
  text: { content: 'primary' },
  plain: { content: 'text' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <Text variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
  },
  filled: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
});
