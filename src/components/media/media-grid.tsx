import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/components/ui/theme';
import type { Media } from '@/lib/database/schema';
import { formatMediaLabel } from '@/lib/media/format-media';
import { openMediaViewer } from '@/lib/media/media-routes';

import { MediaTile } from './media-tile';

interface MediaGridProps {
  items: Media[];
  /** The id of the photo that has the Cover badge. */
  coverMediaId?: string | null;
  onLongPressPhoto?: (photo: Media) => void;
}

/** Three columns of thumbnails. A press opens the viewer on all the media of the item's owner. */
export function MediaGrid({ items, coverMediaId, onLongPressPhoto }: MediaGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <View key={item.id} style={styles.cell}>
          <MediaTile
            media={item}
            label={formatMediaLabel(item, index, items.length)}
            size="100%"
            isCover={item.id === coverMediaId}
            onPress={() => openMediaViewer(item)}
            onLongPress={
              onLongPressPhoto && item.kind === 'photo' ? () => onLongPressPhoto(item) : undefined
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
