import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useIsOnline } from '@/lib/accounts/use-connectivity';
import type { MediaSource } from '@/lib/api/feed-api';

const FIRST_RETRY_DELAY_MS = 1000;

interface RemotePhotoProps {
  source: MediaSource;
  /** Visible until `source` has downloaded. */
  thumbnailSource?: MediaSource;
  contentFit: ImageContentFit;
}

/** Fills its parent. After a failed download it shows a placeholder and retries with backoff. */
export function RemotePhoto({ source, thumbnailSource, contentFit }: RemotePhotoProps): ReactNode {
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    function retryDownload(): void {
      setRetryCount(retryCount + 1);
      setHasFailed(false);
    }
    const timeout = setTimeout(retryDownload, FIRST_RETRY_DELAY_MS * 2 ** retryCount);
    return () => clearTimeout(timeout);
  }, [hasFailed, isOnline, retryCount]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {hasFailed && <Icon name="image-outline" size={40} color="textSecondary" />}
      {thumbnailSource && (
        <Image
          testID="remote-thumbnail"
          source={thumbnailSource}
          contentFit={contentFit}
          priority="high"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasFailed && (
        <Image
          testID="remote-photo"
          source={source}
          contentFit={contentFit}
          transition={150}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
