import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing, type ColorName } from '@/components/ui/theme';

interface StatusLineProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

export function StatusLine({ icon, color, label }: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
