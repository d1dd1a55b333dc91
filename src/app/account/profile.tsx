import type { ReactNode } from 'react';

import { ProfileEditor } from '@/components/accounts/profile-editor';
import { SessionGate } from '@/components/accounts/session-gate';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function ProfileRoute(): ReactNode {
  return (
    <SessionGate header={<ScreenHeader title="Edit Profile" />}>
      <ProfileEditor />
    </SessionGate>
  );
}
