import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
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
  // FlashList keeps the visible card in place when posts arrive above it. A new key starts at the top.
  const [listKey, setListKey] = useState(0);
  const queuedCount = useQueuedPosts().length;
  const previousQueuedCountRef = useRef(queuedCount);

  useScrollToTop(listRef);

  useEffect(() => {
    if (queuedCount > previousQueuedCountRef.current) listRef.current?.scrollToTop();
    previousQueuedCountRef.current = queuedCount;
  }, [queuedCount]);

  async function showNewestPosts(): Promise<boolean> {
    const isRefreshed = await feed.refresh();
    if (isRefreshed) setListKey((key) => key + 1);
    return isRefreshed;
  }

  return (
    <Screen header={<TabHeader title="Feed" actions={<HeaderActions />} />}>
      <PostList
        key={listKey}
        ref={listRef}
        list={{ ...feed, refresh: showNewestPosts }}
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
        <NewPostsButton
          isLoading={feed.query.isRefetching}
          onPress={() => void showNewestPosts()}
        />
      )}
    </Screen>
  );
}

function HeaderActions(): ReactNode {
  return (
    <View style={styles.actions}>
      <IconButton icon="search" label="Search posts" onPress={() => router.push('/posts/search')} />
      <IconButton
        icon="bookmark-outline"
        label="Saved posts"
        onPress={() => router.push('/posts/saved')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
