import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './text';
import { createStylesHook, radii, spacing, typography } from './theme';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string | null;
}

/** The label above an input, and its error or hint below. The input has its own `aria-label`. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const MIN_COLUMN_WIDTH = 130;

/** Lays fields out in equal columns, which stack at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

/** The outline and text styles that every input shares. */
export const useInputStyles = createStylesHook((colors) => ({
  outline: {
    minHeight: 50,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  // No lineHeight: it shifts the text of a single-line TextInput on iOS.
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
