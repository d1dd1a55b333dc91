import { showActionMenu } from '@/components/ui/action-menu';
import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { useSession } from '@/lib/accounts/session-context';
import type { Post } from '@/lib/api/api-types';
import { deletePost } from '@/lib/feed/post-actions';
import { getPostTitle } from '@/lib/feed/post-text';
import { useAddPostToIdeas } from '@/lib/feed/use-add-post-to-ideas';

import { buildBlockAction, buildReportAction } from './safety-actions';

/** Returns the function that opens the menu of `post`. `onRemoved` follows a deletion or a block. */
export function usePostMenu(post: Post, onRemoved?: () => void): () => void {
  const session = useSession();
  const addPostToIdeas = useAddPostToIdeas();
  const isOwnPost = post.author.id === session.account.id;

  async function submitDeletion(): Promise<void> {
    await deletePost(session, post.id);
    onRemoved?.();
    session.showToast({ message: 'Post deleted' });
  }

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete this post?',
      message:
        'Its photos, likes and comments leave the community for good. The piece stays in your notebook.',
      confirmLabel: 'Delete post',
      onConfirm: () => void submitDeletion().catch(session.showError),
    });
  }

  return () =>
    showActionMenu({
      title: getPostTitle(post),
      actions: [
        {
          label: 'Add to my ideas',
          description: 'Keep how it was made in your notebook',
          icon: 'bulb-outline',
          onPress: () => addPostToIdeas(post),
        },
        !isOwnPost &&
          buildReportAction(session, 'post', (reason) => session.api.reportPost(post.id, reason)),
        !isOwnPost && buildBlockAction(session, post.author, onRemoved),
        isOwnPost && {
          label: 'Delete post',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
}
