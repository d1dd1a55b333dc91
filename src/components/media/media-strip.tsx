import type { ReactNode } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing, useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { formatMediaLabel } from '@/lib/media/format-media';
import { openCamera, openMediaViewer } from '@/lib/media/media-routes';
import type { MediaTarget } from '@/lib/media/media-target';
import { useOwnerMedia } from '@/lib/media/use-media';
import { usePermission } from '@/lib/media/use-permission';
import { usePickMedia } from '@/lib/media/use-pick-media';
import { flushPendingEdits } from '@/lib/notebook/pending-edits';

import { MediaTile } from './media-tile';
import { PermissionNotice } from './permission-notice';

const TILE_SIZE = 76;

interface MediaStripProps extends MediaTarget {
  isPhotosOnly?: boolean;
}

/** The Camera and Photos buttons, then the media of `owner` (or of its `stage`), newest first. */
export function MediaStrip({ owner, stage, isPhotosOnly = false }: MediaStripProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const target = { owner, stage };
  const { data: items = [] } = useOwnerMedia(owner.id, stage);
  const pickMedia = usePickMedia(target, !isPhotosOnly);
  const camera = usePermission('camera');

  async function handleCameraPress(): Promise<void> {
    Keyboard.dismiss();
    await flushPendingEdits();
    if (await camera.requestPermission()) openCamera({ target, allowsVideos: !isPhotosOnly });
  }

  const tiles = [...items]
    .reverse()
    .map((item, index) => (
      <MediaTile
        key={item.id}
        media={item}
        label={formatMediaLabel(item, index, items.length)}
        size={TILE_SIZE}
        onPress={() => openMediaViewer(item, { stage, isNewestFirst: true })}
      />
    ));

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        nestedScrollEnabled
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        <AddButton icon="camera-outline" label="Camera" onPress={() => void handleCameraPress()} />
        <AddButton
          icon="images-outline"
          label="Photos"
          disabled={pickMedia.isPending}
          onPress={() => pickMedia.mutate()}
        />
        {pickMedia.isPending && (
          <View style={[styles.tile, styles.pendingTile]}>
            <ActivityIndicator aria-label="Adding photos" color={colors.primary} />
          </View>
        )}
        {tiles}
      </ScrollView>
      {camera.status === 'denied' && (
        <PermissionNotice name="camera" onOpenSettings={camera.openSettings} />
      )}
    </View>
  );
}

interface AddButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function AddButton({ icon, label, ...props }: AddButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.tile} {...props}>
      <Icon name={icon} size={22} color="primary" />
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.md },
  // The row scrolls through the screen's padding, to its edges.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
  pendingTile: { backgroundColor: colors.surfaceVariant },
}));
