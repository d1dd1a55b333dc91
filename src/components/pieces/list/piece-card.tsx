import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { getPieceTitle } from '@/lib/domain/display-names';
import { STAGE_LABELS } from '@/lib/domain/stages';
import { canAdvance } from '@/lib/pieces/advance-pieces';
import { formatCardDetails, formatStageAge } from '@/lib/pieces/list/card-text';
import type { PieceCardData } from '@/lib/pieces/list/piece-cards';
import { joinDetails } from '@/lib/text/format-text';

import { AdvanceButton, BatchButton } from './card-buttons';
import { CardCover } from './card-cover';
import { StageBar } from './stage-bar';

const CARD_PADDING = 10;
const COVER_SIZE = 88;
const COMPACT_COVER_SIZE = 64;
const MIN_REGULAR_WIDTH = 350;
const LARGE_FONT_SCALE = 1.3;

interface PieceCardProps {
  card: PieceCardData;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (pieceId: string) => void;
  onSelectBatch?: (batchId: string) => void;
}

/** Its height does not depend on the stage or the status, so Advance never shifts the list. */
export const PieceCard = memo(function PieceCard({
  card,
  isSelected,
  onToggle,
  onSelectBatch,
}: PieceCardProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const coverSize = width / fontScale < MIN_REGULAR_WIDTH ? COMPACT_COVER_SIZE : COVER_SIZE;
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  const isSelecting = isSelected !== undefined;
  // A large title wraps, so its width must not change when the Advance button disappears.
  const hasButtonInset = isSelecting || canAdvance(card) || hasLargeText;
  const { id, batchId, stage } = card;
  const title = getPieceTitle(card);
  const details = formatCardDetails(card);
  const stageAge = formatStageAge(card);

  return (
    <View style={styles.container}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={`${title}, ${details}, ${joinDetails([STAGE_LABELS[stage], stageAge])}`}
        onPress={() => (isSelecting ? onToggle(id) : router.navigate(`/pieces/${id}`))}
        onLongPress={() => onToggle(id)}
        style={[
          styles.card,
          hasButtonInset && styles.buttonInset,
          isSelected && styles.selectedCard,
        ]}
      >
        <CardCover card={card} size={coverSize} isSelected={isSelected} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={hasLargeText ? 2 : 1}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
          <View style={styles.stageBar}>
            {/* The key stops a recycled card from animating between the stages of two pieces. */}
            <StageBar key={id} stage={stage} />
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            <Text variant="captionStrong">{STAGE_LABELS[stage]}</Text>
            {!hasLargeText && stageAge !== null && ` · ${stageAge}`}
          </Text>
          {hasLargeText && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {stageAge ?? 'No date'}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.action}>
        {!isSelecting && <AdvanceButton card={card} />}
        {onSelectBatch && batchId !== null && (
          <BatchButton title={title} onPress={() => onSelectBatch(batchId)} />
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: { marginBottom: spacing.md, justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: CARD_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  buttonInset: { paddingRight: CARD_PADDING + MIN_TOUCH_SIZE + spacing.xs },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
  stageBar: { marginVertical: 6 },
  action: { position: 'absolute', right: CARD_PADDING },
}));
