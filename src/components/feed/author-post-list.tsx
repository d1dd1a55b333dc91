import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useSession } from '@/lib/accounts/session-context';
import { useFilteredPosts } from '@/lib/feed/use-posts';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { PostList } from './post-list';

export function AuthorPostList({ authorId }: { authorId: string }): ReactNode {
  const list = useFilteredPosts({ authorId });
  const isOwnList = useSession().account.id === authorId;
  return <PostList list={list} emptyState={isOwnList ? <NoOwnPosts /> : <NoAuthorPosts />} />;
}

function NoOwnPosts(): ReactNode {
  return (
    <EmptyState
      icon="images-outline"
      title="Nothing shared yet"
      message="Open a piece in your notebook and choose Share to Feed."
    >
      <Button label="Go to Notebook" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

function NoAuthorPosts(): ReactNode {
  return (
    <EmptyState
      icon="images-outline"
      title="No posts to show"
      message="Pieces that this potter shares appear here."
    >
      <Button variant="tonal" label="Go back" onPress={navigateBack} />
    </EmptyState>
  );
}
