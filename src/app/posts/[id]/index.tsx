import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostDetail } from '@/components/feed/detail/post-detail';
import { PostLoader } from '@/components/feed/detail/post-loader';
import { FeedGate } from '@/components/feed/feed-gate';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCommentForm } from '@/lib/feed/use-comment-form';

export default function PostDetailRoute(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  // Outside `FeedGate`, a typed comment survives a 401 and a new sign-in.
  const commentForm = useCommentForm();
  return (
    <FeedGate header={<ScreenHeader title="Post" />}>
      <PostLoader postId={id}>
        {(post) => (
          <PostDetail
            post={post}
            commentForm={commentForm}
            startsAtComments={section === 'comments'}
          />
        )}
      </PostLoader>
    </FeedGate>
  );
}
