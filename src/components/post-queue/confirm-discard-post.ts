import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import type { Session } from '@/lib/accounts/session';
import { showToast } from '@/lib/feedback/toast';

const MAY_BE_POSTED_MESSAGE =
  'It may already be posted. If it appears in the Feed, you can delete it there.';

export function confirmDiscardPost({ postQueue, showError }: Session, postId: string): void {
  const hasWarned = postQueue.mayHavePublished(postId);
  confirmDestructiveAction({
    title: 'Discard this post?',
    message: hasWarned
      ? `This post was sent, but no answer came back. ${MAY_BE_POSTED_MESSAGE}`
      : 'It hasn’t been posted. The piece and its photos stay in your notebook.',
    confirmLabel: 'Discard post',
    cancelLabel: 'Keep it',
    onConfirm: () => {
      // The queue keeps sending while the dialog is open.
      if (!hasWarned && postQueue.mayHavePublished(postId)) {
        showToast({ message: MAY_BE_POSTED_MESSAGE });
      }
      postQueue.discardPost(postId).catch(showError);
    },
  });
}
