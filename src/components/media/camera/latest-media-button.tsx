import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { darkColors, MIN_TOUCH_SIZE, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { openMediaViewer } from '@/lib/media/media-routes';
import type { MediaTarget } from '@/lib/media/media-target';
import { useOwnerMedia } from '@/lib/media/use-media';

import { MediaThumbnail } from '../media-thumbnail';

interface LatestMediaButtonProps {
  target: MediaTarget;
  isSaving: boolean;
  disabled: boolean;
}

/** The newest thumbnail of `target` with its media count. A press opens the viewer. */
export function LatestMediaButton({
  target,
  isSaving,
  disabled,
}: LatestMediaButtonProps): ReactNode {
  const { data: items = [] } = useOwnerMedia(target.owner.id, target.stage);
  const latest = items.at(-1);
  return (
    <View style={styles.container}>
      {latest && (
        <Touchable
          aria-label={`Review, ${items.length} saved`}
          disabled={disabled}
          onPress={() => openMediaViewer(latest, { stage: target.stage, isNewestFirst: true })}
        >
          <MediaThumbnail media={latest} size={MIN_TOUCH_SIZE} />
          <View style={styles.badge}>
            <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {items.length}
            </Text>
          </View>
        </Touchable>
      )}
      {isSaving && (
        <ActivityIndicator
          aria-label="Saving"
          color={darkColors.text}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: darkColors.primary,
  },
});
