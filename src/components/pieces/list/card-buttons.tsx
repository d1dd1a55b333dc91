import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { getPieceTitle } from '@/lib/domain/display-names';
import { getNextStage, STAGE_LABELS } from '@/lib/domain/stages';
import { canAdvance } from '@/lib/pieces/advance-pieces';
import type { PieceCardData } from '@/lib/pieces/list/piece-cards';
import { useAdvancePieces } from '@/lib/pieces/use-advance-pieces';

export function AdvanceButton({ card }: { card: PieceCardData }): ReactNode {
  const { startAdvance, isDisabled } = useAdvancePieces();
  // After the last Advance it stays while disabled, so that a double tap does not open the piece.
  if (!canAdvance(card) && !isDisabled) return null;
  const nextStage = getNextStage(card.stage) ?? card.stage;
  return (
    <IconButton
      icon="arrow-forward"
      label={`Advance ${getPieceTitle(card)} to ${STAGE_LABELS[nextStage]}`}
      variant="tonal"
      size={22}
      disabled={isDisabled}
      onPress={() => startAdvance([card.id])}
    />
  );
}

export function BatchButton({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={`Select batch of ${title}`} onPress={onPress} style={styles.batchButton}>
      <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2} isCentered>
        Select batch
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  batchButton: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
