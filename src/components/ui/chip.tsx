import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** If set, the role is 'checkbox'. Pass `role="radio"` for a single choice. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill in a full-size touch target. Without `onPress` it is static text. */
export function Chip({ label, isSelected, icon, trailingIcon, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );
  if (!props.onPress) return <View style={styles.staticTarget}>{pill}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.touchTarget}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Chips on one scrolling line. It extends through its parent's 16-point side padding. */
export function ChipRow({ children, ref }: ChipRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  staticTarget: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedPill: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
