import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import type { Piece } from '@/lib/database/schema';
import { getNextStage, STAGE_LABELS } from '@/lib/domain/stages';
import { useAdvancePieces } from '@/lib/pieces/use-advance-pieces';
import { useResumePiece } from '@/lib/pieces/use-piece-actions';

/** In a shorter window, the fields need the caption's space. */
const MIN_CAPTION_WINDOW_HEIGHT = 600;

export function PieceFooter({ piece }: { piece: Piece }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTapIgnored = useDoubleTapGuard(piece.status);
  const hasCaption = !isKeyboardVisible && height >= MIN_CAPTION_WINDOW_HEIGHT * fontScale;
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.action, isTapIgnored && styles.inert]}>
          <MainAction piece={piece} />
        </View>
        {/* On iOS, neither the decimal pad nor a multiline input has a key that ends editing. */}
        {isKeyboardVisible && (
          <IconButton
            variant="tonal"
            icon="checkmark"
            label="Done typing"
            onPress={() => Keyboard.dismiss()}
          />
        )}
      </View>
      {hasCaption && (
        <Text variant="caption" color="textSecondary" isCentered>
          {getCaption(piece)}
        </Text>
      )}
    </>
  );
}

/** Advance, Resume for an abandoned piece, or Share for a completed one. */
function MainAction({ piece }: { piece: Piece }): ReactNode {
  const { startAdvance, isDisabled } = useAdvancePieces();
  const resumeMutation = useResumePiece(piece.id);

  switch (piece.status) {
    case 'abandoned':
      return (
        <Button variant="tonal" label="Resume this piece" onPress={() => resumeMutation.mutate()} />
      );
    case 'completed':
      return (
        <Button
          variant="tonal"
          icon="people-outline"
          label="Share to Feed"
          onPress={() => router.push(`/pieces/${piece.id}/share`)}
        />
      );
    case 'in_progress':
      return (
        <Button
          label="Advance to next stage"
          trailingIcon="arrow-forward"
          disabled={isDisabled}
          onPress={() => startAdvance([piece.id])}
        />
      );
  }
}

function getCaption({ stage, status }: Piece): string {
  if (status === 'abandoned') return `Abandoned at ${STAGE_LABELS[stage]}`;
  const nextStage = getNextStage(stage);
  return nextStage ? `Next: ${STAGE_LABELS[nextStage]}` : 'This piece is finished';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
