import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Post } from '@/lib/api/api-types';
import { getPostTitle } from '@/lib/feed/post-text';

interface PostTextBlockProps {
  post: Pick<Post, 'pieceTitle' | 'caption'>;
  isTruncated?: boolean;
}

export function PostTextBlock({ post, isTruncated = false }: PostTextBlockProps): ReactNode {
  return (
    <View style={styles.block}>
      <Text variant="heading" numberOfLines={isTruncated ? 2 : undefined}>
        {getPostTitle(post)}
      </Text>
      {post.caption !== '' && (
        <Text numberOfLines={isTruncated ? 3 : undefined} selectable={!isTruncated}>
          {post.caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
});
