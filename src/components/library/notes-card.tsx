import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';

export function NotesCard({ title, notes }: { title: string; notes: string | null }): ReactNode {
  if (notes === null) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <Text selectable>{notes}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
