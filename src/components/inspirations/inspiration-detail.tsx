import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordActions } from '@/components/library/record-actions';
import { MediaStrip } from '@/components/media/media-strip';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { Inspiration } from '@/lib/database/schema';
import { formatShortDate, toCalendarDate } from '@/lib/dates/calendar-date';
import { useOwnerMedia } from '@/lib/media/use-media';

import { FeaturedPhoto } from './featured-photo';

/** A text of up to this length is set as a title. */
const MAX_SHORT_TEXT_LENGTH = 140;

export function InspirationDetail({ inspiration }: { inspiration: Inspiration }): ReactNode {
  const { id, text, tags, savedPostId, createdAt } = inspiration;
  const newestPhoto = useOwnerMedia(id).data?.at(-1);
  return (
    <Screen
      header={<ScreenHeader title="Idea" actions={<RecordActions kind="inspiration" id={id} />} />}
    >
      <ScreenScrollView>
        {newestPhoto && <FeaturedPhoto photo={newestPhoto} />}
        {text !== null && (
          <Text
            selectable
            variant={
              text.length <= MAX_SHORT_TEXT_LENGTH && !text.includes('\n') ? 'title' : 'body'
            }
          >
            {text}
          </Text>
        )}
        {tags.length > 0 && (
          <ChipGroup>
            {tags.map((tag) => (
              <Chip key={tag} icon="pricetag-outline" label={tag} />
            ))}
          </ChipGroup>
        )}
        {savedPostId !== null && (
          <ListGroup>
            <ListRow
              icon="people-outline"
              title="View the original post"
              subtitle="This idea came from the Feed"
              onPress={() => router.navigate(`/posts/${savedPostId}`)}
            />
          </ListGroup>
        )}
        <MediaStrip owner={{ type: 'inspiration', id }} isPhotosOnly />
        <Text variant="caption" color="textSecondary">
          Added {formatShortDate(toCalendarDate(new Date(createdAt)))}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
