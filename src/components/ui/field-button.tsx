import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/lib/text/format-text';

import { useInputStyles } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { spacing } from './theme';
import { Touchable } from './touchable';

interface FieldButtonProps {
  label: string;
  valueText: string | null;
  /** Smaller text after `valueText`. */
  detail?: string;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** An input outline that opens a picker. Its accessible name is "label: valueText · detail". */
export function FieldButton({
  label,
  valueText,
  detail,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: FieldButtonProps): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${joinDetails([valueText ?? placeholder, detail])}`}
      onPress={onPress}
      style={[
        inputStyles.outline,
        inputStyles.row,
        styles.button,
        isInvalid && inputStyles.invalid,
      ]}
    >
      <Text
        color={valueText === null ? 'textSecondary' : 'text'}
        numberOfLines={2}
        style={styles.value}
      >
        {valueText ?? placeholder}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingRight: spacing.sm },
  value: { flex: 1, paddingVertical: spacing.xs },
});
