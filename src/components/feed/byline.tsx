import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/accounts/avatar';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import type { Profile } from '@/lib/api/api-types';

interface BylineProps {
  author: Profile;
  details: string;
}

export function Byline({ author, details }: BylineProps): ReactNode {
  return (
    <View style={styles.byline}>
      <Avatar profile={author} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
