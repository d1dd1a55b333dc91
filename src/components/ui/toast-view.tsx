import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { dismissToast, type Toast } from '@/lib/feedback/toast';

import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { Touchable } from './touchable';

export function ToastView({ message, isError, action }: Toast): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
      {isError && <Icon name="alert-circle" size={20} color="background" />}
      <Text
        role="alert"
        variant="label"
        color="background"
        // An error ends with what to do, so it is never truncated.
        numberOfLines={isError ? undefined : 4}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  message: { flex: 1, marginVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
