import type { ReactNode } from 'react';

import { LoadErrorState } from '@/components/feed/connection-states';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { Post } from '@/lib/api/api-types';
import { usePost } from '@/lib/feed/use-posts';
import { navigateBack } from '@/lib/navigation/navigate-back';

interface PostLoaderProps {
  postId: string;
  /** Returns a whole `Screen`. */
  children: (post: Post) => ReactNode;
}

/** Renders the screen of one post, or a screen for its loading, error or unavailable state. */
export function PostLoader({ postId, children }: PostLoaderProps): ReactNode {
  const query = usePost(postId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader title="Post" />}>
      {query.isPending && <LoadingState />}
      {query.isError && <LoadErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icon="eye-off-outline"
          title="This post isn’t available"
          message="It may have been deleted or hidden. Anything you added to your ideas is still in your notebook."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
