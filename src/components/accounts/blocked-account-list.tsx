import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list';
import { LoadingState } from '@/components/ui/query-states';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useBlockedAccounts, useUnblockAccount } from '@/lib/accounts/use-blocked-accounts';
import { getApiErrorMessage } from '@/lib/api/api-error';
import type { Profile } from '@/lib/api/api-types';

import { Avatar } from './avatar';

export function BlockedAccountList(): ReactNode {
  const {
    data: profiles,
    error,
    refetch,
    hasNextPage,
    isFetching,
    fetchNextPage,
  } = useBlockedAccounts();

  if (!profiles && !error) return <LoadingState />;
  if (!profiles) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This didn’t load"
        message={getApiErrorMessage(error)}
      >
        <Button label="Try again" onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (profiles.length === 0) {
    return (
      <EmptyState
        icon="ban-outline"
        title="No one is blocked"
        message="You can block someone from the menu on their post or comment. You then won’t see each other in the community."
      />
    );
  }
  return (
    <FlashList
      data={profiles}
      keyExtractor={(profile) => profile.id}
      renderItem={({ item }) => <BlockedAccountRow key={item.id} profile={item} />}
      onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
      ListHeaderComponent={
        <Text color="textSecondary" style={styles.explanation}>
          You and these potters don’t see each other’s posts or comments.
        </Text>
      }
    />
  );
}

function BlockedAccountRow({ profile }: { profile: Profile }): ReactNode {
  const unblockAccount = useUnblockAccount(profile);
  return (
    <ListRow
      leading={<Avatar profile={profile} size={44} />}
      title={profile.displayName}
      trailing={
        <Button
          variant="text"
          label="Unblock"
          aria-label={`Unblock ${profile.displayName}`}
          isLoading={unblockAccount.isPending}
          onPress={() => unblockAccount.mutate()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
