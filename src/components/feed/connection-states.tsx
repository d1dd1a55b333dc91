import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/query-states';
import { spacing } from '@/components/ui/theme';
import { useIsOnline } from '@/lib/accounts/use-connectivity';
import { getApiErrorMessage } from '@/lib/api/api-error';

interface LoadErrorProps {
  error: Error;
  onRetry: () => void;
}

/** Fills its parent after a request failed and nothing is cached. */
export function LoadErrorState({ error, onRetry }: LoadErrorProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={isOnline ? 'This didn’t load' : 'You’re offline'}
      message={
        isOnline
          ? getApiErrorMessage(error)
          : 'The community needs a connection. Your notebook works without one.'
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

interface ConnectionBannerProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Says that the content below it is cached, while offline or after a failed refresh. */
export function ConnectionBanner({ hasRefreshFailed, onRetry }: ConnectionBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) return null;
  const message = isOnline
    ? 'The community can’t be reached right now.'
    : 'You’re offline. This may be out of date.';
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={message}
        action={isOnline ? { label: 'Retry', onPress: onRetry } : undefined}
      />
    </View>
  );
}

/** The end of a paged list: a spinner or a retry button for its next page. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult<unknown> }): ReactNode {
  if (query.isFetchingNextPage) return <LoadingState />;
  if (!query.hasNextPage) return null;
  const fetchNextPage = (): void => void query.fetchNextPage();
  return (
    <View style={styles.nextPage}>
      {query.isFetchNextPageError ? (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message="The rest didn’t load."
          action={{ label: 'Try again', onPress: fetchNextPage }}
        />
      ) : (
        <Button variant="text" label="Show more" onPress={fetchNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  nextPage: { paddingTop: spacing.md },
});
