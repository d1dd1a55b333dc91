import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PotSilhouette } from '@/components/illustrations/pot-silhouette';
import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { radii, stageColors } from '@/components/ui/theme';
import { formatCalendarDate } from '@/lib/dates/calendar-date';
import { getPieceTitle } from '@/lib/domain/display-names';
import { PIECE_STATUS_LABELS, STAGE_LABELS } from '@/lib/domain/stages';
import { describeFiring, describeLayering } from '@/lib/results/describe-result';
import type { PieceResult } from '@/lib/results/list-results';
import { joinDetails } from '@/lib/text/format-text';

import { CardDetail, LibraryCard } from './library-card';

const PHOTO_SIZE = 104;

export function ResultCard({ result }: { result: PieceResult }): ReactNode {
  const { id, pieceNumber, form, stage, status, stageDate, coverFileName, layers } = result;
  const progressText = joinDetails([
    status === 'abandoned' ? PIECE_STATUS_LABELS.abandoned : STAGE_LABELS[stage],
    stageDate && formatCalendarDate(stageDate),
    result.title !== null && `#${pieceNumber}`,
  ]);
  const thumbnail = coverFileName ? (
    <MediaThumbnail media={{ fileName: coverFileName, kind: 'photo' }} size={PHOTO_SIZE} />
  ) : (
    <PotSilhouette form={form} stage={stage} size={PHOTO_SIZE} />
  );
  return (
    <LibraryCard href={`/pieces/${id}`} title={getPieceTitle(result)} thumbnail={thumbnail}>
      <CardDetail isStrong text={describeFiring(result)} numberOfLines={3} />
      <CardDetail text={describeLayering(layers).join('\n')} />
      <View style={styles.progress}>
        <View style={[styles.stageDot, { backgroundColor: stageColors[stage] }]} />
        <View style={styles.progressText}>
          <CardDetail text={progressText} />
        </View>
      </View>
    </LibraryCard>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  progressText: { flex: 1 },
  stageDot: { width: 8, height: 8, borderRadius: radii.pill },
});
