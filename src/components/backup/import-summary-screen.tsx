import type { ReactNode } from 'react';

import { openUnfilteredNotebook } from '@/components/pieces/list/notebook-routes';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { ContentCounts } from '@/lib/backup/format/content-counts';
import type { ImportEffects } from '@/lib/backup/import/import-effects';
import type { ImportPreview } from '@/lib/backup/import/prepare-import';
import {
  formatContentsList,
  formatExportDate,
  formatMediaFileCount,
} from '@/lib/backup/text/format-contents';

import { MissingMediaNotice } from './missing-media-notice';
import { OutcomeHeading } from './outcome-heading';

function formatEffect(counts: ContentCounts): string {
  return formatContentsList(counts) || 'Nothing';
}

interface ImportSummaryScreenProps {
  effects: ImportEffects;
  preview: ImportPreview;
}

export function ImportSummaryScreen({ effects, preview }: ImportSummaryScreenProps): ReactNode {
  const { added, updated, removed } = effects;
  const { exportedAt, restoredFileCount, missingMedia } = preview;
  return (
    <Screen
      header={<ScreenHeader title="Import" />}
      footer={<Button label="Open my notebook" onPress={openUnfilteredNotebook} />}
    >
      <ScreenScrollView contentContainerStyle={{ justifyContent: 'center' }}>
        <OutcomeHeading
          icon="checkmark-circle"
          color="success"
          title="Import complete"
          message={`From your backup of ${formatExportDate(exportedAt)}`}
        />
        <ListGroup>
          <ListRow icon="add-circle-outline" title="Added" subtitle={formatEffect(added)} />
          <ListRow icon="sync-circle-outline" title="Updated" subtitle={formatEffect(updated)} />
          <ListRow icon="remove-circle-outline" title="Removed" subtitle={formatEffect(removed)} />
          {restoredFileCount > 0 && (
            <ListRow
              icon="images-outline"
              title="Brought back"
              subtitle={`${formatMediaFileCount(restoredFileCount)} this phone had lost`}
            />
          )}
        </ListGroup>
        <MissingMediaNotice {...missingMedia} />
      </ScreenScrollView>
    </Screen>
  );
}
