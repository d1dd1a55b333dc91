import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { showChoiceDialog } from '@/components/ui/choice-dialog';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { ImportEffects } from '@/lib/backup/import/import-effects';
import {
  hasLocalOnlyData,
  type ImportMode,
  type ImportPreview,
} from '@/lib/backup/import/prepare-import';
import {
  describeMerge,
  describeReplace,
  describeReplaceLoss,
} from '@/lib/backup/text/describe-import';
import { formatContentsLine, formatExportDate } from '@/lib/backup/text/format-contents';
import { STAGE_LABELS } from '@/lib/domain/stages';
import { formatCount } from '@/lib/text/format-text';

import { ImportModeOption } from './import-mode-option';
import { MissingMediaNotice } from './missing-media-notice';
import { NameList } from './name-list';
import { StatusLine } from './status-line';

const CONFIRM_LABELS: Record<ImportMode, string> = {
  merge: 'Merge into my notebook',
  replace: 'Replace my notebook',
};

interface ImportPreviewScreenProps {
  preview: ImportPreview;
  onConfirm: (mode: ImportMode) => void;
}

export function ImportPreviewScreen({ preview, onConfirm }: ImportPreviewScreenProps): ReactNode {
  const [mode, setMode] = useState<ImportMode>('merge');
  const isDestructive = mode === 'replace' && hasLocalOnlyData(preview);

  function requestImport(): void {
    if (!isDestructive) return onConfirm(mode);
    showChoiceDialog({
      title: 'Replace your notebook?',
      message: describeReplaceLoss(preview),
      choices: [
        { label: 'Export first', onPress: () => router.push('/backup/export') },
        { label: 'Replace', variant: 'destructive', onPress: () => onConfirm('replace') },
      ],
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Import" />}
      footer={
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={CONFIRM_LABELS[mode]}
          onPress={requestImport}
        />
      }
    >
      <ScreenScrollView>
        <BackupHeading preview={preview} />
        <View role="radiogroup" aria-label="How to import" style={styles.options}>
          <ImportModeOption
            title="Merge"
            description={describeMerge(preview)}
            isSelected={mode === 'merge'}
            onSelect={() => setMode('merge')}
          />
          <ImportModeOption
            title="Replace"
            description={describeReplace(preview)}
            isSelected={mode === 'replace'}
            onSelect={() => setMode('replace')}
          />
        </View>
        <AffectedPieces effects={preview.effects[mode]} />
        <MissingMediaNotice {...preview.missingMedia} />
        <Text variant="caption" color="textSecondary">
          Nothing changes until you confirm.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

function BackupHeading({ preview }: { preview: ImportPreview }): ReactNode {
  const { exportedAt, contents, missingMedia } = preview;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        Backup from {formatExportDate(exportedAt)}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.contents}>
        {formatContentsLine(contents, ['photo', 'video', 'material', 'recipe'])}
      </Text>
      {missingMedia.fileCount === 0 ? (
        <StatusLine icon="checkmark-circle" color="success" label="Every file is intact" />
      ) : (
        <StatusLine
          icon="warning"
          color="warning"
          label={`Intact, but made without ${formatCount(missingMedia.fileCount, 'file')}`}
        />
      )}
    </View>
  );
}

function AffectedPieces({ effects }: { effects: ImportEffects }): ReactNode {
  return (
    <>
      <NameList
        title="Would be removed"
        items={effects.removedPieceTitles.map((name) => ({ name }))}
      />
      <NameList
        title="Would move back a stage"
        items={effects.stageRegressions.map(({ title, fromStage, toStage }) => ({
          name: title,
          detail: `From ${STAGE_LABELS[fromStage]} to ${STAGE_LABELS[toStage]}`,
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  contents: { marginBottom: spacing.xs },
  options: { gap: spacing.md, marginTop: spacing.xs },
});
