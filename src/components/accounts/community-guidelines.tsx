import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/list';

export function CommunityGuidelines(): ReactNode {
  return (
    <ListGroup title="Community guidelines">
      <ListRow
        icon="camera-outline"
        title="Share your own work"
        subtitle="Post pots you made and photos you took. Give credit for recipes and ideas."
      />
      <ListRow
        icon="heart-outline"
        title="Be kind"
        subtitle="Everyone was a beginner once. Offer critique only when it’s asked for."
      />
      <ListRow
        icon="hand-left-outline"
        title="Keep it about clay"
        subtitle="Harassment, hate, sexual or violent content and spam aren’t tolerated."
      />
      <ListRow
        icon="flag-outline"
        title="Report what doesn’t belong"
        subtitle="Moderators can hide it and suspend its author. You can also block anyone."
      />
    </ListGroup>
  );
}
