import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';

export const CARD_THUMBNAIL_SIZE = 88;

interface LibraryCardProps {
  href: Href;
  thumbnail: ReactNode;
  title: string;
  /** `CardDetail` lines. */
  children: ReactNode;
}

export function LibraryCard({ href, thumbnail, title, children }: LibraryCardProps): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.touchTarget}>
      <Card style={styles.card}>
        {thumbnail}
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </Card>
    </Touchable>
  );
}

interface CardDetailProps {
  text: string | null;
  isStrong?: boolean;
  numberOfLines?: number;
}

/** A line under a card's title. It renders nothing if `text` is empty. */
export function CardDetail({ text, isStrong, numberOfLines }: CardDetailProps): ReactNode {
  if (!text) return null;
  return (
    <Text
      variant={isStrong ? 'captionStrong' : 'caption'}
      color={isStrong ? 'text' : 'textSecondary'}
      numberOfLines={numberOfLines}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  touchTarget: { marginBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  text: { flex: 1, gap: 2 },
});
