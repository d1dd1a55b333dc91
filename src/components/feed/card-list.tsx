import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/ui/query-states';
import { spacing } from '@/components/ui/theme';
import type { PagedList } from '@/lib/feed/use-paged-list';

import { ConnectionBanner, LoadErrorState, NextPageStatus } from './connection-states';
import { useRefreshControl } from './use-refresh-control';
import { useTopAnchor } from './use-top-anchor';

export interface CardListProps<Item> {
  list: PagedList<Item>;
  renderItem: ListRenderItem<Item>;
  /** Shown above the cards, and above the loading, error and empty states. */
  header?: ReactElement;
  emptyState: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A server list with infinite scroll, pull to refresh, and loading, empty and offline states. */
export function CardList<Item extends { id: string }>({
  list: { query, refreshList, loadNextPage },
  renderItem,
  header,
  emptyState,
  ref,
}: CardListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(refreshList);
  const { listKey, trackScroll } = useTopAnchor(query.data?.[0]?.id);
  const retryRefresh = (): void => void refreshList();

  if (!query.data?.length && !query.hasNextPage) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.stateContent}
      >
        <View style={styles.stateHeader}>{header}</View>
        {query.isPending && <LoadingState />}
        {query.isError && <LoadErrorState error={query.error} onRetry={retryRefresh} />}
        {query.isSuccess && emptyState}
      </ScrollView>
    );
  }

  return (
    <>
      <ConnectionBanner hasRefreshFailed={query.isRefetchError} onRetry={retryRefresh} />
      <FlashList
        key={listKey}
        ref={ref}
        testID="card-list"
        data={query.data}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={header}
        ItemSeparatorComponent={CardSeparator}
        ListFooterComponent={<NextPageStatus query={query} />}
        onScroll={trackScroll}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1 },
  stateHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  separator: { height: spacing.md },
});
