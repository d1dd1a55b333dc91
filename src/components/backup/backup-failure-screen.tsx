import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { BackupError } from '@/lib/backup/backup-error';
import {
  describeFailure,
  DIRECTION_TITLES,
  type BackupDirection,
} from '@/lib/backup/text/describe-failure';

import { OutcomeHeading } from './outcome-heading';

const RETRY_LABELS: Record<BackupDirection, string> = {
  export: 'Try again',
  import: 'Choose a file',
};

interface BackupFailureScreenProps {
  direction: BackupDirection;
  error: Error;
  onRetry: () => void;
}

export function BackupFailureScreen({
  direction,
  error,
  onRetry,
}: BackupFailureScreenProps): ReactNode {
  const isCanceled = error instanceof BackupError && error.code === 'canceled';
  return (
    <Screen
      header={<ScreenHeader title={DIRECTION_TITLES[direction]} />}
      footer={<Button label={RETRY_LABELS[direction]} onPress={onRetry} />}
    >
      <ScreenScrollView contentContainerStyle={{ justifyContent: 'center' }}>
        <OutcomeHeading
          icon={isCanceled ? 'stop-circle-outline' : 'alert-circle-outline'}
          color={isCanceled ? 'textSecondary' : 'error'}
          {...describeFailure(error, direction)}
        />
        <Banner icon="shield-checkmark-outline" message="Nothing in your notebook has changed." />
      </ScreenScrollView>
    </Screen>
  );
}
