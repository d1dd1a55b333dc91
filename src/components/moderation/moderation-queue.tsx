import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { CardList } from '@/components/feed/card-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAccountManager } from '@/lib/accounts/account-context';
import { showToast } from '@/lib/feedback/toast';
import { useModerationQueue } from '@/lib/moderation/use-moderation-queue';

import { ReportedItemCard } from './reported-item-card';
import { ResolutionButtons } from './resolution-buttons';

export function ModerationQueue(): ReactNode {
  const accountManager = useAccountManager();
  const { isForbidden, pendingResolution, resolveItem, ...list } = useModerationQueue();

  useEffect(() => {
    if (!isForbidden) return;
    void accountManager.refreshAccount();
    router.dismissTo('/account');
    showToast({ message: 'Moderation is only for moderators.', isError: true });
  }, [accountManager, isForbidden]);

  if (isForbidden) return null;
  return (
    <CardList
      list={list}
      renderItem={({ item }) => (
        <ReportedItemCard
          item={item}
          actions={
            <ResolutionButtons
              item={item}
              pendingResolution={pendingResolution}
              onResolve={resolveItem}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing to review"
          message="Posts and comments that members report appear here, oldest first."
        >
          <Button
            variant="tonal"
            label="Check again"
            isLoading={list.query.isRefetching}
            onPress={() => void list.refreshList()}
          />
        </EmptyState>
      }
    />
  );
}
