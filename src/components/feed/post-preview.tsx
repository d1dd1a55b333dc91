import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { spacing } from '@/components/ui/theme';
import type { Post } from '@/lib/api/api-types';
import { STAGE_LABELS } from '@/lib/domain/stages';

import { Byline } from './byline';
import { PhotoCarousel, type CarouselPhoto } from './photo-carousel';
import { PostTextBlock } from './post-text-block';
import { ProcessSection } from './process-section';

interface PostPreviewProps extends Pick<
  Post,
  'author' | 'stage' | 'pieceTitle' | 'caption' | 'process'
> {
  photos: CarouselPhoto[];
}

/** Everything that a post makes public, uncropped and untruncated, with no actions. */
export function PostContent({ photos, ...post }: PostPreviewProps): ReactNode {
  return (
    <View>
      <Byline author={post.author} details={STAGE_LABELS[post.stage]} />
      <View style={styles.content}>
        {photos.length > 0 && <PhotoCarousel photos={photos} contentFit="contain" />}
        <PostTextBlock post={post} />
        <ProcessSection process={post.process} />
      </View>
    </View>
  );
}

export function PostPreview(props: PostPreviewProps): ReactNode {
  return (
    <Card style={styles.card}>
      <PostContent {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: 0 },
  content: { gap: spacing.md },
});
