import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/list';
import { useSession } from '@/lib/accounts/session-context';
import { openAuthorPosts } from '@/lib/feed/feed-navigation';

export function CommunityLinks(): ReactNode {
  const { account } = useSession();
  return (
    <ListGroup title="Community">
      <ListRow icon="images-outline" title="Your posts" onPress={() => openAuthorPosts(account)} />
      <ListRow
        icon="ban-outline"
        title="Blocked accounts"
        onPress={() => router.navigate('/account/blocked')}
      />
      {account.isModerator && (
        <ListRow
          icon="flag-outline"
          title="Moderation"
          subtitle="Review reported posts and comments"
          onPress={() => router.navigate('/moderation')}
        />
      )}
    </ListGroup>
  );
}
