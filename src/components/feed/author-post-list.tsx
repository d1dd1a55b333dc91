import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useFilteredPosts } from '@/lib/feed/use-posts';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { PostList } from './post-list';

export function AuthorPostList({ authorId }: { authorId: string }): ReactNode {
  const list = useFilteredPosts({ authorId });
  return (
    <PostList
      list={list}
      emptyState={
        <EmptyState
          icon="images-outline"
          title="No posts to show"
          message="Pieces that this potter shares appear here."
        >
          <Button variant="tonal" label="Go back" onPress={navigateBack} />
        </EmptyState>
      }
    />
  );
}
