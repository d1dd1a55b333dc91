import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';

interface UnavailableMediaProps {
  title: string;
  message: string;
}

/** Fills a gallery page whose file cannot be displayed. */
export function UnavailableMedia({ title, message }: UnavailableMediaProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name="image-outline" size={40} color="textSecondary" />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
