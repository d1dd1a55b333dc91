import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, OVERLAY_ANIMATION_MS, Scrim } from './overlay';
import { Text } from './text';
import { createStylesHook, radii, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A centered panel that is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Scrim onPress={onClose} />
        <Animated.View
          entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
          style={[styles.panel, { marginVertical: insets.top + spacing.sm }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    width: '88%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { padding: spacing.xl, gap: spacing.md },
}));
