import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createStylesHook, radii, spacing } from './theme';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

/** Fills its parent with a centered message. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={36} color="primary" />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { width: '100%', maxWidth: 330, gap: spacing.sm },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.sm },
}));
