import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostActionBar } from '@/components/feed/post-action-bar';
import { PostHeader } from '@/components/feed/post-header';
import { PostPhotos } from '@/components/feed/post-photos';
import { PostTextBlock } from '@/components/feed/post-text-block';
import { ProcessSection } from '@/components/feed/process-section';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/components/ui/theme';
import type { Post } from '@/lib/api/api-types';
import { openPostSearch } from '@/lib/feed/feed-navigation';
import { useAddPostToIdeas } from '@/lib/feed/use-add-post-to-ideas';
import { navigateBack } from '@/lib/navigation/navigate-back';

interface PostBodyProps {
  post: Post;
  onCommentsPress: () => void;
}

/** Everything in Post Detail above the first comment. */
export function PostBody({ post, onCommentsPress }: PostBodyProps): ReactNode {
  const navigation = useNavigation();
  const addPostToIdeas = useAddPostToIdeas();

  function closeScreen(): void {
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <View style={styles.body}>
      <View>
        <PostHeader post={post} onRemoved={closeScreen} />
        <PostPhotos post={post} />
        <PostActionBar post={post} onCommentsPress={onCommentsPress} />
        <PostTextBlock post={post} />
      </View>
      <ProcessSection process={post.process} onSearch={openPostSearch} />
      <Button
        variant="tonal"
        icon="bulb-outline"
        label="Add to my ideas"
        onPress={() => addPostToIdeas(post)}
        style={styles.ideaButton}
      />
      <SectionHeader title="Comments" />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, paddingBottom: spacing.sm },
  ideaButton: { marginBottom: spacing.sm },
});
