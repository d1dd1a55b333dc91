import { useMemo, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinDetails } from '@/lib/text/format-text';

import { showActionMenu } from './action-menu';
import { Field, type FieldProps } from './field';
import { FieldButton } from './field-button';
import { Icon } from './icon';
import type { Option } from './options';
import { Text } from './text';
import { createStylesHook, radii, spacing, useColors } from './theme';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** The text for null, in the field and as the first option. */
  emptyLabel?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  emptyLabel = 'Not set',
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dropdownRef = useRef<IDropdownRef>(null);
  const selectedOption = options.find((option) => option.value === value);
  const items = useMemo(
    () => [{ value: null, label: emptyLabel, detail: undefined }, ...options],
    [options, emptyLabel],
  );
  type Item = (typeof items)[number];

  function selectItem(item: Item): void {
    if (item.value !== value) onChange(item.value);
  }

  async function openList(): Promise<void> {
    Keyboard.dismiss();
    const isVoiceOverOn =
      Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    if (!isVoiceOverOn) return dropdownRef.current?.open();
    // Dropdown's list is inside one accessibility element, so VoiceOver cannot reach its items.
    showActionMenu({
      title: fieldProps.label,
      actions: items.map((item) => ({
        label: joinDetails([item.label, item.detail]),
        isSelected: item.value === value,
        onPress: () => selectItem(item),
      })),
    });
  }

  return (
    <Field {...fieldProps}>
      <View>
        {/* Dropdown's own trigger has no role or value for screen readers. FieldButton covers it. */}
        <Dropdown
          ref={dropdownRef}
          // 'modal' is ignored on a phone with a low pixel density, which Dropdown treats as a tablet.
          mode="auto"
          dropdownPosition="bottom"
          data={items}
          labelField="label"
          valueField="value"
          value={value}
          onChange={selectItem}
          style={styles.hiddenTrigger}
          selectedTextProps={{ 'aria-hidden': true }}
          backgroundColor={colors.scrim}
          activeColor={colors.primaryContainer}
          containerStyle={[styles.list, { maxHeight: window.height * 0.7 }]}
          flatListProps={{
            accessibilityLabel: fieldProps.label,
            contentContainerStyle: { paddingBottom: insets.bottom + spacing.lg },
            initialNumToRender: items.length,
            // Not sticky: Dropdown scrolls the selected item to the top, where it would be covered.
            ListHeaderComponent: (
              <Text role="heading" variant="title" style={styles.listTitle}>
                {fieldProps.label}
              </Text>
            ),
          }}
          renderItem={(item: Item) => (
            <View
              accessible
              role="radio"
              aria-label={joinDetails([item.label, item.detail])}
              aria-checked={item.value === value}
              style={styles.item}
            >
              <Text color={item.value === null ? 'textSecondary' : 'text'} style={styles.itemLabel}>
                {item.label}
              </Text>
              {item.value === value && <Icon name="checkmark" size={20} color="primary" />}
              {!!item.detail && <Text color="textSecondary">{item.detail}</Text>}
            </View>
          )}
        />
        <FieldButton
          label={fieldProps.label}
          valueText={selectedOption?.label ?? null}
          detail={selectedOption?.detail}
          placeholder={emptyLabel}
          icon="chevron-down"
          isInvalid={!!fieldProps.error}
          onPress={() => void openList()}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  hiddenTrigger: { position: 'absolute', inset: 0, opacity: 0 },
  list: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: '100%',
    borderWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  listTitle: { padding: spacing.lg, backgroundColor: colors.surface },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  itemLabel: { flex: 1 },
}));
