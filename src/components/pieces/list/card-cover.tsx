import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PotSilhouette } from '@/components/illustrations/pot-silhouette';
import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { Icon } from '@/components/ui/icon';
import { createStylesHook, radii, spacing } from '@/components/ui/theme';
import type { PieceCardData } from '@/lib/pieces/list/piece-cards';

interface CardCoverProps {
  card: PieceCardData;
  size: number;
  /** If it is defined, a check mark shows the selection state. */
  isSelected: boolean | undefined;
}

export function CardCover({ card, size, isSelected }: CardCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={card.status === 'abandoned' && styles.dimmed}>
        {card.coverFileName === null ? (
          <PotSilhouette form={card.form} stage={card.stage} size={size} />
        ) : (
          <MediaThumbnail media={{ fileName: card.coverFileName, kind: 'photo' }} size={size} />
        )}
      </View>
      {isSelected !== undefined && (
        <View style={[styles.checkCircle, isSelected && styles.selectedCheckCircle]}>
          {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dimmed: { opacity: 0.5 },
  checkCircle: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedCheckCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
