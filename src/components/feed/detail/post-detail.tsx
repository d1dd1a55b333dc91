import { FlashList } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConnectionBanner, NextPageStatus } from '@/components/feed/connection-states';
import { useRefreshControl } from '@/components/feed/use-refresh-control';
import { Banner } from '@/components/ui/banner';
import { LoadingState } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { Post } from '@/lib/api/api-types';
import type { CommentForm } from '@/lib/feed/use-comment-form';
import { useComments, type CommentThread } from '@/lib/feed/use-comments';

import { CommentComposer } from './comment-composer';
import { CommentRow } from './comment-row';
import { PostBody } from './post-body';
import { useCommentScroll } from './use-comment-scroll';

interface PostDetailProps {
  post: Post;
  commentForm: CommentForm;
  startsAtComments: boolean;
}

export function PostDetail({ post, commentForm, startsAtComments }: PostDetailProps): ReactNode {
  const thread = useComments(post.id);
  const inputRef = useRef<TextInput>(null);
  const refreshControl = useRefreshControl(thread.refreshList);
  // The keyboard covers the list without resizing it.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { listRef, scrollToLastComment } = useCommentScroll(
    startsAtComments && thread.query.isFetched,
  );

  async function sendComment(body: string): Promise<void> {
    await thread.sendComment(body);
    scrollToLastComment();
  }

  return (
    <Screen
      header={<ScreenHeader title="Post" />}
      footer={<CommentComposer form={commentForm} inputRef={inputRef} onSend={sendComment} />}
    >
      <ConnectionBanner
        hasRefreshFailed={thread.query.isRefetchError}
        onRetry={() => void thread.refreshList()}
      />
      <FlashList
        ref={listRef}
        testID="comment-list"
        data={thread.comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} onDelete={thread.deleteComment} />}
        ListHeaderComponent={
          <PostBody post={post} onCommentsPress={() => inputRef.current?.focus()} />
        }
        ListFooterComponent={
          <View style={{ paddingBottom: keyboardHeight + spacing.lg }}>
            <ThreadStatus thread={thread} />
          </View>
        }
        onEndReached={thread.loadNextPage}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function ThreadStatus({ thread: { query, comments } }: { thread: CommentThread }): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isLoadingError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message="The comments didn’t load."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  if (comments.length === 0 && !query.hasNextPage) {
    return <Text color="textSecondary">No comments yet. Ask a question or say what you like.</Text>;
  }
  return <NextPageStatus query={query} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
