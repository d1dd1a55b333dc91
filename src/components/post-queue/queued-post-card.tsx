import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing } from '@/components/ui/theme';
import { useSession } from '@/lib/accounts/session-context';
import { useIsOnline } from '@/lib/accounts/use-connectivity';
import { useUploadProgress } from '@/lib/accounts/use-queued-posts';
import type { QueuedPost } from '@/lib/post-queue/queued-post';
import { describeQueuedPost } from '@/lib/post-queue/queued-post-status';
import { canRetryPost } from '@/lib/post-queue/retry-policy';

import { confirmDiscardPost } from './confirm-discard-post';

export function QueuedPostCard({ post }: { post: QueuedPost }): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const isOnline = useIsOnline();
  const progress = useUploadProgress(post.id);
  const isSending = progress !== null;
  const isRefused = post.failure?.kind === 'permanent';
  const [firstPhoto] = post.photos;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {firstPhoto && (
          <Image
            aria-hidden
            source={{ uri: session.postQueue.storage.getPhotoUri(firstPhoto) }}
            style={styles.photo}
          />
        )}
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {post.content.pieceTitle || 'Your post'}
          </Text>
          <Text aria-live="polite" variant="caption" color={isRefused ? 'error' : 'textSecondary'}>
            {describeQueuedPost(post, { isSending, isOnline })}
          </Text>
          {isSending && <ProgressBar label="Upload progress" fraction={progress} />}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="plain"
          label="Discard"
          onPress={() => confirmDiscardPost(session, post.id)}
        />
        <Button
          variant="text"
          label="Retry"
          disabled={isSending || !isOnline || !canRetryPost(post)}
          onPress={() => void session.postQueue.retryPost(post.id).catch(session.showError)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, marginBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  photo: {
    width: 64,
    height: 64,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
