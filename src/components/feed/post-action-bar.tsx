import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Post } from '@/lib/api/api-types';
import { usePostLike, usePostSave } from '@/lib/feed/use-post-flags';
import { formatCount } from '@/lib/text/format-text';

interface PostActionBarProps {
  post: Post;
  onCommentsPress: () => void;
}

export function PostActionBar({ post, onCommentsPress }: PostActionBarProps): ReactNode {
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  const { isSaved, toggleSave } = usePostSave(post);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={toggleLike}
        style={styles.countButton}
      >
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={isLiked ? 'error' : 'text'} />
        <Count value={likeCount} />
      </Touchable>
      <Touchable
        aria-label={formatCount(post.commentCount, 'comment')}
        onPress={onCommentsPress}
        style={styles.countButton}
      >
        <Icon name="chatbubble-outline" />
        <Count value={post.commentCount} />
      </Touchable>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Remove from Saved' : 'Save post'}
        color={isSaved ? 'primary' : 'text'}
        onPress={toggleSave}
        style={styles.saveButton}
      />
    </View>
  );
}

function Count({ value }: { value: number }): ReactNode {
  return value > 0 && <Text style={styles.count}>{value.toLocaleString('en-US')}</Text>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  countButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  count: { fontVariant: ['tabular-nums'] },
  saveButton: { marginLeft: 'auto' },
});
