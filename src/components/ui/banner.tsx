import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, radii, spacing, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const MAX_INLINE_ACTION_FONT_SCALE = 1.3;

type BannerTone = 'info' | 'warning' | 'error' | 'neutral';

const TONES: Record<BannerTone, { content: ColorName; fill: ColorName; icon: IconName }> = {
  info: { content: 'primary', fill: 'primaryContainer', icon: 'information-circle-outline' },
  warning: { content: 'warning', fill: 'warningContainer', icon: 'warning-outline' },
  error: { content: 'error', fill: 'errorContainer', icon: 'alert-circle-outline' },
  neutral: { content: 'textSecondary', fill: 'surfaceVariant', icon: 'information-circle-outline' },
};

interface BannerProps {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  message,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { content, fill, icon: defaultIcon } = TONES[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  return (
    <View style={[styles.banner, styles.row, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={content} />
      <View style={[styles.content, fontScale <= MAX_INLINE_ACTION_FONT_SCALE && styles.row]}>
        <Text
          role={isAlert ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          color={content}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={isAlert ? content : 'primary'}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          size={20}
          color={content}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dismissButton: { marginHorizontal: -spacing.md },
});
