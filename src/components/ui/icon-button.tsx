import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './button';
import { Icon, type IconName } from './icon';
import { MIN_TOUCH_SIZE, radii, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
