import type { QueuedPost } from './queued-post';

interface SendConditions {
  isSending: boolean;
  isOnline: boolean;
}

/** Returns the line that tells the author what is happening to `post`. */
export function describeQueuedPost(
  { photos, failure }: QueuedPost,
  { isSending, isOnline }: SendConditions,
): string {
  if (isSending) {
    const photoIndex = photos.findIndex((photo) => photo.remoteKey === null);
    return photoIndex === -1 ? 'Posting…' : `Uploading photo ${photoIndex + 1} of ${photos.length}`;
  }
  if (failure?.kind === 'permanent') return `Not posted. ${failure.userMessage}`;
  if (!isOnline) return 'Queued. It will post when you’re back online.';
  if (failure?.kind === 'throttled') {
    const time = new Date(failure.retryAt).toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
    });
    return `Queued. The community asked for a pause, so it will post after ${time}.`;
  }
  if (failure) return 'Queued. It didn’t go through yet, so it will be tried again shortly.';
  return 'Queued';
}
