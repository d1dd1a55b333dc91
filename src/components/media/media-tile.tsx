import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { darkColors, IsDarkContext, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Media } from '@/lib/database/schema';
import { formatDuration } from '@/lib/media/format-media';

import { MediaThumbnail } from './media-thumbnail';

interface MediaTileProps {
  media: Media;
  label: string;
  size: DimensionValue;
  isCover?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A thumbnail button, with badges for the cover and for a video's duration. */
export function MediaTile({ media, label, size, isCover, ...handlers }: MediaTileProps): ReactNode {
  return (
    <Touchable aria-label={isCover ? `${label}, cover` : label} {...handlers}>
      <MediaThumbnail media={media} size={size} />
      {isCover && <Badge icon="star" text="Cover" style={{ top: spacing.xs }} />}
      {media.kind === 'video' && (
        <Badge
          icon="play"
          text={media.durationS === null ? 'Video' : formatDuration(media.durationS)}
          style={{ bottom: spacing.xs }}
        />
      )}
    </Touchable>
  );
}

interface BadgeProps {
  icon: IconName;
  text: string;
  style: ViewStyle;
}

function Badge({ icon, text, style }: BadgeProps): ReactNode {
  return (
    <IsDarkContext value>
      <View style={[styles.badge, style]}>
        <Icon name={icon} size={11} />
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </View>
    </IsDarkContext>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: darkColors.scrim,
  },
});
