import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing, type ColorName } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Reflection } from '@/lib/database/schema';
import { formatCalendarDate } from '@/lib/dates/calendar-date';

interface ReflectionsTabProps {
  pieceId: string;
  reflections: Reflection[];
}

export const ReflectionsTab = memo(function ReflectionsTab({
  pieceId,
  reflections,
}: ReflectionsTabProps): ReactNode {
  return (
    <>
      {reflections.length === 0 && (
        <View style={styles.emptyMessage}>
          <Text role="heading" variant="title" isCentered>
            No reflections yet
          </Text>
          <Text color="textSecondary" isCentered>
            Note what worked and what you’d change, so the next pot starts ahead.
          </Text>
        </View>
      )}
      <Button
        variant="tonal"
        icon="add"
        label="Add reflection"
        onPress={() => router.push(`/pieces/${pieceId}/reflections/new`)}
      />
      {reflections.map((reflection) => (
        <ReflectionCard key={reflection.id} reflection={reflection} />
      ))}
    </>
  );
});

function ReflectionCard({ reflection }: { reflection: Reflection }): ReactNode {
  const { id, pieceId, date, worked, improve } = reflection;
  return (
    <Touchable onPress={() => router.push(`/pieces/${pieceId}/reflections/${id}`)}>
      <Card style={styles.card}>
        <View style={styles.cardHeader}>
          <Text variant="heading">{formatCalendarDate(date)}</Text>
          <Icon name="create-outline" size={20} color="textSecondary" />
        </View>
        {worked !== null && (
          <ReflectionText
            icon="checkmark-circle-outline"
            color="success"
            label="What worked"
            text={worked}
          />
        )}
        {improve !== null && (
          <ReflectionText
            icon="bulb-outline"
            color="warning"
            label="What to improve"
            text={improve}
          />
        )}
      </Card>
    </Touchable>
  );
}

interface ReflectionTextProps {
  icon: IconName;
  color: ColorName;
  label: string;
  text: string;
}

function ReflectionText({ icon, color, label, text }: ReflectionTextProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.sectionLabel}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyMessage: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  card: { gap: spacing.md },
  cardHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  section: { gap: spacing.xs },
  sectionLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
