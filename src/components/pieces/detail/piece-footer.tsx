import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { Piece } from '@/lib/database/schema';
import { getNextStage, STAGE_LABELS } from '@/lib/domain/stages';
import { useAdvancePieces } from '@/lib/pieces/use-advance-pieces';
import { useResumePiece } from '@/lib/pieces/use-piece-actions';

/** In a shorter window, the fields need the caption's space. */
const MIN_CAPTION_WINDOW_HEIGHT = 600;

/** The main action: Advance, Resume for an abandoned piece, or Share for a finished one. */
export function PieceFooter({ piece }: { piece: Piece }): ReactNode {
  const { advance, isDisabled } = useAdvancePieces();
  const resumeMutation = useResumePiece(piece.id);
  const nextStage = getNextStage(piece.stage);

  if (piece.status === 'abandoned') {
    return (
      <FooterLayout caption={`Abandoned at ${STAGE_LABELS[piece.stage]}`}>
        <Button variant="tonal" label="Resume this piece" onPress={() => resumeMutation.mutate()} />
      </FooterLayout>
    );
  }
  if (nextStage === null) {
    return (
      <FooterLayout caption="This piece is finished">
        <Button
          variant="tonal"
          icon="people-outline"
          label="Share to Feed"
          // It takes the position of Advance, so it would receive the second tap of a double tap.
          disabled={isDisabled}
          onPress={() => router.push(`/pieces/${piece.id}/share`)}
        />
      </FooterLayout>
    );
  }
  return (
    <FooterLayout caption={`Next: ${STAGE_LABELS[nextStage]}`}>
      <Button
        label="Advance to next stage"
        trailingIcon="arrow-forward"
        disabled={isDisabled}
        onPress={() => advance([piece.id])}
      />
    </FooterLayout>
  );
}

function FooterLayout({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasCaption = !isKeyboardVisible && height >= MIN_CAPTION_WINDOW_HEIGHT * fontScale;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.action}>{children}</View>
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
          {caption}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flex: 1 },
});
