import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/components/ui/theme';

export const ILLUSTRATION_TILE_SIZE = 76;

const TILE_TRANSFORMS = [
  [{ rotate: '-8deg' }, { translateY: 8 }],
  [{ translateY: -4 }],
  [{ rotate: '8deg' }, { translateY: 8 }],
];

/** Three pictures in a fan, for empty states. */
export function LibraryIllustration({ children }: { children: ReactNode[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {TILE_TRANSFORMS.map((transform, index) => (
        <View key={index} style={[styles.frame, { transform }]}>
          {children[index]}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.sm },
  frame: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
