import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { Media } from '@/lib/database/schema';
import { formatCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import { STAGE_LABELS } from '@/lib/domain/stages';
import { MEDIA_KIND_LABELS } from '@/lib/media/format-media';

import { CoverButton } from './cover-button';

const MIN_CAPTION_WIDTH = 88;

interface MediaActionsProps {
  media: Media;
  onDelete: () => void;
}

/** The stage and date of `media`, with Set as cover and Delete. */
export function MediaActions({ media, onDelete }: MediaActionsProps): ReactNode {
  const { kind, stage, ownerType, createdAt } = media;
  const { fontScale } = useWindowDimensions();

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: `Delete this ${kind}?`,
      message: `It will be removed from this ${ownerType}. This can’t be undone.`,
      confirmLabel: 'Delete',
      onConfirm: onDelete,
    });
  }

  return (
    <View style={styles.row}>
      <View style={[styles.caption, { flexBasis: MIN_CAPTION_WIDTH * fontScale }]}>
        <Text variant="label">{stage ? STAGE_LABELS[stage] : MEDIA_KIND_LABELS[kind]}</Text>
        <Text variant="caption" color="textSecondary">
          {formatCalendarDate(toCalendarDate(new Date(createdAt)))}
        </Text>
      </View>
      <View style={styles.buttons}>
        {ownerType === 'piece' && kind === 'photo' && <CoverButton photo={media} />}
        <IconButton
          variant="neutral"
          icon="trash-outline"
          label={`Delete ${kind}`}
          color="error"
          size={22}
          onPress={confirmDeletion}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
  },
  buttons: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flexGrow: 1 },
});
