import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { DatePickerProps } from '@/lib/services/native-views';

export function NativeDatePicker({ value, onChange, onDismiss }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dayjs(value).toDate()}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}
