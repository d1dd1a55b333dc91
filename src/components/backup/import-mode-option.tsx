import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing, typography } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { ModeDescription } from '@/lib/backup/text/describe-import';

interface ImportModeOptionProps {
  title: string;
  description: ModeDescription;
  isSelected: boolean;
  onSelect: () => void;
}

export function ImportModeOption({
  title,
  description: { lines, warningLines },
  isSelected,
  onSelect,
}: ImportModeOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, ...lines, ...warningLines].join('. ')}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="label" color="textSecondary" style={styles.line}>
            {line}
          </Text>
        ))}
        {warningLines.map((line) => (
          <Text key={line} variant="label" color="error">
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding offsets the thicker border, so that the text does not reflow.
  selectedOption: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
  text: { flex: 1, gap: 2 },
  line: { fontFamily: typography.body.fontFamily },
}));
