import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Post } from '@/lib/api/api-types';
import { STAGE_LABELS } from '@/lib/domain/stages';
import { openAuthorPosts } from '@/lib/feed/feed-navigation';
import { useTimeAgo } from '@/lib/feed/time-ago';
import { joinDetails } from '@/lib/text/format-text';

import { Byline } from './byline';
import { usePostMenu } from './use-post-menu';

interface PostHeaderProps {
  post: Post;
  /** Called after the user deletes the post or blocks its author. */
  onRemoved?: () => void;
}

export function PostHeader({ post, onRemoved }: PostHeaderProps): ReactNode {
  const showPostMenu = usePostMenu(post, onRemoved);
  const details = joinDetails([STAGE_LABELS[post.stage], useTimeAgo(post.createdAt)]);
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="link"
          accessibilityHint="Shows this potter’s posts"
          onPress={() => openAuthorPosts(post.author)}
          style={styles.author}
        >
          <Byline author={post.author} details={details} />
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label="Post options"
          size={22}
          onPress={showPostMenu}
          style={styles.menuButton}
        />
      </View>
      {post.hidden && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            icon="eye-off-outline"
            message="Hidden after review. Only you can see this post."
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1 },
  menuButton: { marginRight: -spacing.md },
  notice: { marginBottom: spacing.md },
});
