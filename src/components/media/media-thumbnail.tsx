import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon } from '@/components/ui/icon';
import { createStylesHook, radii } from '@/components/ui/theme';
import type { MediaFile } from '@/lib/media/thumbnails';
import { useThumbnailUri } from '@/lib/media/use-media';

interface MediaThumbnailProps {
  media: MediaFile;
  /** The side of the square, in points or as a percentage of the parent's width. */
  size: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A square thumbnail, or a placeholder if the file is missing. The control around it has the label. */
export function MediaThumbnail({ media, size, style }: MediaThumbnailProps): ReactNode {
  const styles = useStyles();
  const uri = useThumbnailUri(media);
  return (
    <View testID={`thumbnail-${media.fileName}`} style={[styles.frame, { width: size }, style]}>
      {uri === null ? (
        <View testID="missing-media">
          <Icon
            name={media.kind === 'photo' ? 'image-outline' : 'videocam-outline'}
            color="textSecondary"
          />
        </View>
      ) : (
        <Image
          source={uri}
          recyclingKey={media.fileName}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
