import { NavigationContext } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and pressed and disabled states. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  const navigation = use(NavigationContext);

  function handlePress(event: GestureResponderEvent): void {
    // A screen still receives touches while it is being left, so a double tap would navigate twice.
    if (navigation && !navigation.isFocused()) return;
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
