import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing, useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';

// The event for the user's own post precedes the response that adds it to the Feed.
const APPEARANCE_DELAY_MS = 300;

interface NewPostsButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Floats over the top of its parent, so that its appearance moves nothing. */
export function NewPostsButton({ isLoading, onPress }: NewPostsButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={styles.container}>
      <Touchable
        aria-label="New posts"
        aria-busy={isLoading}
        onPress={onPress}
        style={styles.button}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name="arrow-up" size={20} color="onPrimary" />
        )}
        <Text variant="bodyStrong" color="onPrimary">
          New posts
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
}));
