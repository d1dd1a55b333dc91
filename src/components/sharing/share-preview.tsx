import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PostPreview } from '@/components/feed/post-preview';
import { Banner } from '@/components/ui/banner';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/components/ui/theme';
import { useSession } from '@/lib/accounts/session-context';
import { getMediaPath } from '@/lib/media/media-paths';
import { useServices } from '@/lib/services/services-context';
import { buildPostContent, type ShareForm } from '@/lib/sharing/post-content';
import { selectPhotos, type ShareablePiece } from '@/lib/sharing/shareable-piece';

interface SharePreviewProps {
  piece: ShareablePiece;
  control: Control<ShareForm, unknown, ShareForm>;
}

export function SharePreview({ piece, control }: SharePreviewProps): ReactNode {
  const { fileStore } = useServices();
  const { account } = useSession();
  const [photoIds, caption, includesProcess] = useWatch({
    control,
    name: ['photoIds', 'caption', 'includesProcess'],
  });
  const photos = selectPhotos(piece, photoIds).map((photo) => ({
    source: { uri: fileStore.resolveUri(getMediaPath(photo.fileName)) },
    width: photo.widthPx,
    height: photo.heightPx,
  }));

  return (
    <View testID="share-preview" style={styles.section}>
      <SectionHeader title="What other potters will see" />
      <PostPreview
        author={account}
        photos={photos}
        {...buildPostContent(piece, { caption, includesProcess })}
      />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message="Your notes, reflections, recipe ingredients and photo locations are never shared."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
