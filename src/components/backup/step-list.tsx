import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing, useColors } from '@/components/ui/theme';
import type { BackupStep } from '@/lib/backup/backup-task';
import type { BackupProgress } from '@/lib/backup/use-backup-task';

const STEP_LABELS: Record<BackupStep, string> = {
  read: 'Gathering your notes',
  pack: 'Packing photos and videos',
  verify: 'Checking every file is there',
  save: 'Saving to your folder',
  share: 'Opening the share sheet',
  open: 'Opening the file',
  extract: 'Checking photos and videos',
  compare: 'Comparing with this phone',
  move: 'Adding photos and videos',
  commit: 'Updating your notebook',
};

/** The approximate relative duration of each step. A step that copies the media takes the longest. */
const STEP_WEIGHTS: Partial<Record<BackupStep, number>> = { pack: 8, save: 3, open: 3, extract: 8 };

function sumWeights(steps: BackupStep[]): number {
  return steps.reduce((sum, step) => sum + (STEP_WEIGHTS[step] ?? 1), 0);
}

interface StepListProps {
  steps: BackupStep[];
  progress: BackupProgress;
}

export function StepList({ steps, progress }: StepListProps): ReactNode {
  const colors = useColors();
  const currentIndex = steps.indexOf(progress.step);
  const completedWeight =
    sumWeights(steps.slice(0, currentIndex)) +
    (sumWeights([progress.step]) * progress.percent) / 100;

  return (
    <Card style={styles.card}>
      <ProgressBar
        label={STEP_LABELS[progress.step]}
        fraction={completedWeight / sumWeights(steps)}
      />
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View aria-hidden style={styles.marker}>
            {index < currentIndex && <Icon name="checkmark-circle" color="success" />}
            {index === currentIndex && <ActivityIndicator color={colors.primary} />}
            {index > currentIndex && <Icon name="ellipse-outline" color="inputBorder" />}
          </View>
          <Text
            variant={index === currentIndex ? 'bodyStrong' : 'body'}
            color={index === currentIndex ? 'text' : 'textSecondary'}
            style={styles.label}
          >
            {STEP_LABELS[step]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
