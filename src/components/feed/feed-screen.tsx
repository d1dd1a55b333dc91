import type { FlashListRef } from '@shopify/flash-list';
import { router, useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueuedPosts } from '@/components/post-queue/queued-posts';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { spacing } from '@/components/ui/theme';
import { useIsOnline } from '@/lib/accounts/use-connectivity';
import { useQueuedPosts } from '@/lib/accounts/use-queued-posts';
import type { Post } from '@/lib/api/api-types';
import { useFeed } from '@/lib/feed/use-feed';

import { NewPostsButton } from './new-posts-button';
import { PostList } from './post-list';

export function FeedScreen(): ReactNode {
  const feed = useFeed();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Post>>(null);
  const isFocused = useIsFocused();
  const queuedCount = useQueuedPosts().length;
  const previousQueuedCountRef = useRef(queuedCount);

  useScrollToTop(listRef);

  // A post that was just shared is queued at the top, so the user should land there.
  useEffect(() => {
    if (!isFocused) return;
    if (queuedCount > previousQueuedCountRef.current) {
      listRef.current?.scrollToTop({ animated: false });
    }
    previousQueuedCountRef.current = queuedCount;
  }, [queuedCount, isFocused]);

  function showNewPosts(): void {
    listRef.current?.scrollToTop({ animated: false });
    void feed.refreshList();
  }

  return (
    <Screen header={<TabHeader title="Feed" actions={<HeaderActions />} />}>
      <PostList
        ref={listRef}
        list={feed}
        header={<QueuedPosts />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No posts yet"
            message="Be the first. Open a piece in your notebook and choose Share to Feed."
          >
            <Button label="Go to Notebook" onPress={() => router.navigate('/')} />
          </EmptyState>
        }
      />
      {feed.hasNewPosts && isOnline && !feed.query.isRefetchError && (
        <NewPostsButton isLoading={feed.query.isRefetching} onPress={showNewPosts} />
      )}
    </Screen>
  );
}

function HeaderActions(): ReactNode {
  return (
    <View style={styles.actions}>
      <IconButton
        icon="search"
        label="Search posts"
        onPress={() => router.navigate('/posts/search')}
      />
      <IconButton
        icon="bookmark-outline"
        label="Saved posts"
        onPress={() => router.navigate('/posts/saved')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
