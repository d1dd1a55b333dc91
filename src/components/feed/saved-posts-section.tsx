import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SessionGate } from '@/components/accounts/session-gate';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Post } from '@/lib/api/api-types';
import { openPost } from '@/lib/feed/feed-navigation';
import { getPostTitle } from '@/lib/feed/post-text';
import { useSavedPosts } from '@/lib/feed/use-posts';

import { usePhotoSources } from './post-photos';
import { RemotePhoto } from './remote-photo';

const MAX_TILE_COUNT = 10;
const TILE_SIZE = 104;

/** The active account's latest saved posts in one row. Renders nothing if there are none. */
export function SavedPostsSection(): ReactNode {
  return (
    <SessionGate fallback={null}>
      <SavedPostRow />
    </SessionGate>
  );
}

function SavedPostRow(): ReactNode {
  const styles = useStyles();
  const posts = useSavedPosts().query.data;
  if (!posts?.length) return null;
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Saved from the Feed"
        action={{ label: 'See all', onPress: () => router.navigate('/posts/saved') }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {posts.slice(0, MAX_TILE_COUNT).map((post) => (
          <SavedPostTile key={post.id} post={post} />
        ))}
      </ScrollView>
    </View>
  );
}

function SavedPostTile({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  const [firstPhoto] = usePhotoSources(post.photos);
  return (
    <Touchable role="link" onPress={() => openPost(post.id)} style={styles.tile}>
      <View style={styles.photo}>
        {firstPhoto && <RemotePhoto source={firstPhoto.thumbnailSource} contentFit="cover" />}
      </View>
      <Text variant="label" numberOfLines={1}>
        {getPostTitle(post)}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {post.author.displayName}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { paddingBottom: spacing.lg },
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tile: { width: TILE_SIZE },
  photo: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginBottom: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
}));
