import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { showActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { Chip } from '@/components/ui/chip';
import { formatCalendarDate } from '@/lib/dates/calendar-date';
import { PIECE_STATUS_LABELS, STAGE_LABELS, STAGES, type Stage } from '@/lib/domain/stages';
import type { PieceDetail } from '@/lib/pieces/detail/piece-detail';
import { useSetPieceStage } from '@/lib/pieces/use-piece-actions';
import { joinDetails } from '@/lib/text/format-text';

import { StageDot } from './stage-dot';
import { useAbandonAction } from './use-abandon-action';

/** Shows the stage and status, and opens the menu that moves the piece to any stage. */
export function StageMenuChip({ detail: { piece, stages } }: { detail: PieceDetail }): ReactNode {
  const setStage = useSetPieceStage(piece.id);
  const abandonAction = useAbandonAction(piece);
  const label = joinDetails([STAGE_LABELS[piece.stage], PIECE_STATUS_LABELS[piece.status]]);

  function buildStageAction(stage: Stage, index: number): MenuAction {
    const { date } = stages[stage];
    return {
      label: STAGE_LABELS[stage],
      description: date ? formatCalendarDate(date) : undefined,
      leading: (
        <View style={styles.menuIcon}>
          <StageDot stage={stage} isReached={index <= STAGES.indexOf(piece.stage)} size={14} />
        </View>
      ),
      isSelected: stage === piece.stage,
      onPress: () => setStage(stage),
    };
  }

  function openMenu(): void {
    showActionMenu({
      title: 'Move to stage',
      actions: [...STAGES.map(buildStageAction), abandonAction],
    });
  }

  return (
    <View style={styles.container}>
      <Chip
        label={label}
        aria-label={`Stage: ${label}`}
        trailingIcon="chevron-down"
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
  menuIcon: { width: 24, alignItems: 'center' },
});
