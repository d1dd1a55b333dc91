import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useSavedPosts } from '@/lib/feed/use-posts';

import { PostList } from './post-list';

export function SavedPostList(): ReactNode {
  const list = useSavedPosts();
  return (
    <PostList
      list={list}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No saved posts yet"
          message="Tap the bookmark on a post to keep it here and in Inspiration."
        >
          <Button label="Browse the Feed" onPress={() => router.dismissTo('/feed')} />
        </EmptyState>
      }
    />
  );
}
