import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/list';

export function PrivacySummary(): ReactNode {
  return (
    <ListGroup title="Your privacy">
      <ListRow
        icon="phone-portrait-outline"
        title="What stays on this phone"
        subtitle="Your pieces, notes, reflections, recipes, photos and videos. They’re copied only by an export that you make, or by your phone’s own backup."
      />
      <ListRow
        icon="paper-plane-outline"
        title="What is sent"
        subtitle="Nothing until you sign in. Then your email, name and picture, what you search for and do in the Feed, and exactly what a post’s preview shows."
      />
      <ListRow
        icon="eye-off-outline"
        title="No tracking"
        subtitle="There are no ads or analytics. Photos lose their location before they’re shared."
      />
    </ListGroup>
  );
}
