import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing, type ColorName } from '@/components/ui/theme';

interface OutcomeHeadingProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

/** States how an export or an import ended, and announces it to screen readers. */
export function OutcomeHeading({ icon, color, title, message }: OutcomeHeadingProps): ReactNode {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.heading}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color={color} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  iconCircle: {
    width: 80,
    height: 80,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
