import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Byline } from '@/components/feed/byline';
import { usePhotoSources } from '@/components/feed/post-photos';
import { PostContent } from '@/components/feed/post-preview';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { createStylesHook, spacing } from '@/components/ui/theme';
import type { Comment, ModerationItem, Post } from '@/lib/api/api-types';
import { openPostComments } from '@/lib/feed/feed-navigation';
import { getPostTitle } from '@/lib/feed/post-text';
import { useTimeAgo } from '@/lib/feed/time-ago';
import { formatCount, joinDetails } from '@/lib/text/format-text';

interface ReportedItemCardProps {
  item: ModerationItem;
  actions: ReactNode;
}

export function ReportedItemCard({ item, actions }: ReportedItemCardProps): ReactNode {
  const styles = useStyles();
  const timeAgo = useTimeAgo(item.reportedAt);
  const photos = usePhotoSources(item.post.photos);
  return (
    <Card testID="reported-item" style={styles.card}>
      <View style={styles.reports}>
        <Text role="heading" variant="captionStrong" color="warning">
          {joinDetails([item.comment ? 'Reported comment' : 'Reported post', timeAgo])}
        </Text>
        {item.reasons.map(({ reason, count }) => (
          <View key={reason} style={styles.reason}>
            <Icon name="flag" size={16} color="warning" />
            <Text variant="bodyStrong" style={styles.reasonText}>
              {reason}
            </Text>
            <Text variant="label" color="warning">
              {formatCount(count, 'report')}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.content}>
        {item.comment ? (
          <ReportedComment comment={item.comment} post={item.post} />
        ) : (
          <PostContent {...item.post} photos={photos} />
        )}
        {actions}
      </View>
    </Card>
  );
}

function ReportedComment({ comment, post }: { comment: Comment; post: Post }): ReactNode {
  const styles = useStyles();
  const timeAgo = useTimeAgo(comment.createdAt);
  return (
    <View>
      <Byline author={comment.author} details={joinDetails(['Comment', timeAgo])} />
      <Text style={styles.commentBody}>{comment.body}</Text>
      <ListGroup>
        <ListRow
          title={getPostTitle(post)}
          subtitle={`Post by ${post.author.displayName}`}
          onPress={() => openPostComments(post.id)}
        />
      </ListGroup>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0 },
  reports: { gap: spacing.xs, padding: spacing.md, backgroundColor: colors.warningContainer },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reasonText: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  commentBody: { marginBottom: spacing.md },
}));
