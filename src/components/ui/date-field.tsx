import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  formatCalendarDate,
  getDateDaysAgo,
  getToday,
  type CalendarDate,
} from '@/lib/dates/calendar-date';
import type { DatePickerProps } from '@/lib/services/native-views';
import { useServices } from '@/lib/services/services-context';

import { showActionMenu } from './action-menu';
import { Button } from './button';
import { Field, type FieldProps } from './field';
import { FieldButton } from './field-button';
import { Sheet } from './sheet';
import { spacing } from './theme';

/** In a narrower window, a date with its year and the icon do not fit a half-width field. */
const MIN_WIDTH_FOR_ICON = 340;

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** If set, the menu offers to clear the date. */
  onClear?: () => void;
}

export function DateField({ value, onChange, onClear, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ModalDatePicker = Platform.OS === 'android' ? DatePicker : DatePickerSheet;

  function selectDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    if (date !== value) onChange(date);
  }

  function openMenu(): void {
    showActionMenu({
      title: fieldProps.label,
      actions: [
        { label: 'Today', icon: 'today-outline', onPress: () => selectDate(getToday()) },
        { label: 'Yesterday', icon: 'time-outline', onPress: () => selectDate(getDateDaysAgo(1)) },
        { label: 'Choose a date', icon: 'calendar-outline', onPress: () => setIsPickerOpen(true) },
        value !== null &&
          onClear && { label: 'Clear date', icon: 'close-circle-outline', onPress: onClear },
      ],
    });
  }

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        valueText={value && formatCalendarDate(value)}
        placeholder="Not set"
        icon={width < MIN_WIDTH_FOR_ICON ? undefined : 'calendar-outline'}
        isInvalid={!!fieldProps.error}
        onPress={openMenu}
      />
      {isPickerOpen && (
        <ModalDatePicker
          value={value ?? getToday()}
          onChange={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

/** The inline picker also reports a change of month or year, so a button confirms the date. */
function DatePickerSheet({ value, onChange, onDismiss }: DatePickerProps): ReactNode {
  const { DatePicker } = useServices();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet title="Choose a date" onClose={onDismiss}>
      <View style={styles.picker}>
        <DatePicker value={selectedDate} onChange={setSelectedDate} onDismiss={onDismiss} />
      </View>
      <Button label="Set date" onPress={() => onChange(selectedDate)} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  button: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
