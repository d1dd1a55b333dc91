import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { STAGE_LABELS } from '@/lib/domain/stages';
import type { PieceDetail } from '@/lib/pieces/detail/piece-detail';
import { buildTimeline, type TimelineEntry } from '@/lib/pieces/detail/timeline';
import { useSettings } from '@/lib/settings/use-settings';

import { StageDot } from './stage-dot';

const DOT_SIZE = 14;

interface PieceTimelineProps {
  detail: PieceDetail;
  onSelectStageIndex: (stageIndex: number) => void;
}

export function PieceTimeline({ detail, onSelectStageIndex }: PieceTimelineProps): ReactNode {
  const styles = useStyles();
  const entries = buildTimeline(detail, useSettings());
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <Touchable key={entry.stage} onPress={() => onSelectStageIndex(index)} style={styles.row}>
          <View style={styles.track}>
            <View style={[styles.upperSegment, index > 0 && styles.line]} />
            <StageDot stage={entry.stage} isReached={entry.isReached} size={DOT_SIZE} />
            <View style={[styles.lowerSegment, index < entries.length - 1 && styles.line]} />
          </View>
          <EntryText entry={entry} />
        </Touchable>
      ))}
    </Card>
  );
}

function EntryText({ entry }: { entry: TimelineEntry }): ReactNode {
  const styles = useStyles();
  const { stage, isReached, dateText, facts, notes } = entry;
  return (
    <View style={styles.text}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" color={isReached ? 'text' : 'textSecondary'}>
          {STAGE_LABELS[stage]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {dateText}
        </Text>
      </View>
      {facts !== '' && (
        <Text variant="label" color="textSecondary">
          {facts}
        </Text>
      )}
      {notes !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {notes}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', gap: spacing.xs },
  upperSegment: { height: spacing.md },
  lowerSegment: { flex: 1 },
  line: { width: 2, backgroundColor: colors.border },
  text: { flex: 1, gap: 2, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
