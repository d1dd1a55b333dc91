import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/accounts/avatar';
import { buildBlockAction, buildReportAction } from '@/components/feed/safety-actions';
import { showActionMenu } from '@/components/ui/action-menu';
import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useSession } from '@/lib/accounts/session-context';
import type { Comment } from '@/lib/api/api-types';
import { openAuthorPosts } from '@/lib/feed/feed-navigation';
import { useTimeAgo } from '@/lib/feed/time-ago';

interface CommentRowProps {
  comment: Comment;
  onDelete: (commentId: string) => Promise<void>;
}

export function CommentRow({ comment, onDelete }: CommentRowProps): ReactNode {
  const session = useSession();
  const timeAgo = useTimeAgo(comment.createdAt);
  const { author } = comment;
  const isOwnComment = author.id === session.account.id;

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete your comment?',
      message: 'It’s removed from this post for everyone.',
      confirmLabel: 'Delete comment',
      onConfirm: () => void onDelete(comment.id).catch(session.showError),
    });
  }

  function openMenu(): void {
    showActionMenu({
      title: isOwnComment ? 'Your comment' : `Comment by ${author.displayName}`,
      actions: isOwnComment
        ? [
            {
              label: 'Delete comment',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]
        : [
            buildReportAction(session, 'comment', (reason) =>
              session.api.reportComment(comment.id, reason),
            ),
            buildBlockAction(session, author),
          ],
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={`Posts by ${author.displayName}`}
        onPress={() => openAuthorPosts(author)}
        style={styles.avatar}
      >
        <Avatar profile={author} />
      </Touchable>
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {timeAgo}
          </Text>
        </View>
        <Text selectable color={comment.hidden ? 'textSecondary' : 'text'}>
          {comment.body}
        </Text>
        {comment.hidden && (
          <Text variant="captionStrong" color="warning">
            Hidden after review. Only you can see this comment.
          </Text>
        )}
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${author.displayName}’s comment`}
        size={18}
        color="textSecondary"
        onPress={openMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.sm },
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, paddingTop: spacing.xs },
  content: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  menuButton: { marginTop: -spacing.md, marginRight: -spacing.md },
});
