import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PotSilhouette } from '@/components/illustrations/pot-silhouette';
import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { getPieceTitle } from '@/lib/domain/display-names';
import { openMediaViewer } from '@/lib/media/media-routes';
import type { PieceDetail } from '@/lib/pieces/detail/piece-detail';
import { joinDetails } from '@/lib/text/format-text';

import { StageMenuChip } from './stage-menu-chip';

/** The narrowest window in which the longest stage chip fits beside the cover. */
const MIN_WIDE_LAYOUT_WIDTH = 360;
const WIDE_COVER_SIZE = 96;
const NARROW_COVER_SIZE = 56;

export function PieceHeader({ detail }: { detail: PieceDetail }): ReactNode {
  const { piece, cover, batch } = detail;
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH * fontScale;
  const coverSize = isWide ? WIDE_COVER_SIZE : NARROW_COVER_SIZE;
  const details = joinDetails([
    piece.form,
    detail.clayName,
    batch && `${batch.position} of ${batch.pieceCount}`,
  ]);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {cover ? (
          <Touchable aria-label="View cover photo" onPress={() => openMediaViewer(cover)}>
            <MediaThumbnail media={cover} size={coverSize} />
          </Touchable>
        ) : (
          <PotSilhouette form={piece.form} stage={piece.stage} size={coverSize} />
        )}
        <View style={styles.column}>
          <View style={styles.text}>
            <Text role="heading" variant="title" numberOfLines={2}>
              {getPieceTitle(piece)}
            </Text>
            {details !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {details}
              </Text>
            )}
          </View>
          {isWide && <StageMenuChip detail={detail} />}
        </View>
      </View>
      {!isWide && <StageMenuChip detail={detail} />}
    </View>
  );
}

// Only the controls take touches, so that a drag elsewhere scrolls the page under the header.
const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  text: { pointerEvents: 'none' },
});
