import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Post } from '@/lib/api/api-types';
import { openPost, openPostComments, openPostSearch } from '@/lib/feed/feed-navigation';
import { listProcessTags } from '@/lib/feed/post-text';

import { PostActionBar } from './post-action-bar';
import { PostHeader } from './post-header';
import { PostPhotos } from './post-photos';
import { PostTextBlock } from './post-text-block';

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  return (
    <Card testID="post-card" style={styles.card}>
      <PostHeader post={post} />
      <PostPhotos post={post} />
      <PostActionBar post={post} onCommentsPress={() => openPostComments(post.id)} />
      <Touchable
        role="link"
        accessibilityHint="Opens the post"
        onPress={() => openPost(post.id)}
        style={styles.text}
      >
        <PostTextBlock post={post} isTruncated />
      </Touchable>
      <ChipGroup>
        {listProcessTags(post.process).map((tag, index) => (
          <Chip
            key={index}
            label={tag}
            accessibilityHint="Finds more posts like this"
            onPress={() => openPostSearch(tag)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingTop: 0, paddingBottom: spacing.sm },
  text: { paddingBottom: spacing.xs },
});
