import type { ReactNode } from 'react';

import { WareboardIllustration } from '@/components/illustrations/wareboard-illustration';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function ImportStartScreen({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title="Import" />}
      footer={<Button label="Choose a file" onPress={onChooseFile} />}
    >
      <EmptyState
        illustration={<WareboardIllustration />}
        title="Bring your notebook back"
        message="Choose a Wareboard backup on this phone or in your cloud drive. You’ll see what it holds before anything changes."
      />
    </Screen>
  );
}
