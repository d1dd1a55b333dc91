import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/accounts/avatar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { Profile } from '@/lib/api/api-types';
import { useBlockedAccounts, useUnblockAccount } from '@/lib/feed/use-blocked-accounts';

import { CardList } from './card-list';

export function BlockedAccountList(): ReactNode {
  const list = useBlockedAccounts();
  const explanation = (
    <Text color="textSecondary" style={styles.explanation}>
      You and these potters don’t see each other’s posts or comments.
    </Text>
  );
  return (
    <CardList
      list={list}
      header={list.query.data?.length ? explanation : undefined}
      renderItem={({ item }) => <BlockedAccountRow key={item.id} profile={item} />}
      emptyState={
        <EmptyState
          icon="ban-outline"
          title="No one is blocked"
          message="You can block someone from the menu on their post or comment. You then won’t see each other in the community."
        />
      }
    />
  );
}

function BlockedAccountRow({ profile }: { profile: Profile }): ReactNode {
  const unblockAccount = useUnblockAccount(profile);
  return (
    <ListGroup>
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
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
