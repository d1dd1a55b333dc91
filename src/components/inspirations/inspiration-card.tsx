import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { formatCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import type { InspirationListItem } from '@/lib/inspirations/list-inspirations';
import { joinDetails } from '@/lib/text/format-text';

export function InspirationCard({ inspiration }: { inspiration: InspirationListItem }): ReactNode {
  const { id, text, tags, savedPostId, photoFileName, createdAt } = inspiration;
  const dateText = formatCalendarDate(toCalendarDate(new Date(createdAt)));
  return (
    <Touchable
      aria-label={text === null ? ['Idea', ...tags, dateText].join(', ') : undefined}
      onPress={() => router.navigate(`/inspirations/${id}`)}
      style={styles.touchTarget}
    >
      <Card style={styles.card}>
        {photoFileName !== null && (
          <MediaThumbnail
            media={{ fileName: photoFileName, kind: 'photo' }}
            size="100%"
            style={styles.photo}
          />
        )}
        <View style={styles.text}>
          {text !== null && <Text numberOfLines={photoFileName ? 3 : 7}>{text}</Text>}
          {tags.length > 0 && (
            <Text variant="captionStrong" color="primary" numberOfLines={2}>
              {joinDetails(tags)}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {joinDetails([dateText, savedPostId && 'From the Feed'])}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { marginBottom: spacing.md },
  card: { padding: 0 },
  photo: { borderRadius: 0 },
  text: { gap: spacing.xs, padding: spacing.md },
});
