import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import { logError } from '@/lib/errors/log-error';
import type { DatePickerProps } from '@/lib/services/native-views';

export function IosDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={dayjs(value).toDate()}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

/** Uses the imperative API, because the component resets the dialog's selection on every render. */
export function AndroidDatePicker({ value, onChange, onDismiss }: DatePickerProps): ReactNode {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dayjs(value).toDate(),
      onValueChange: (_event, date) => handleChange(toCalendarDate(date)),
      onDismiss: () => handleDismiss(),
    });
  }, [value]);

  useEffect(() => dismissAndroidDialog, []);

  return null;
}

function dismissAndroidDialog(): void {
  DateTimePickerAndroid.dismiss('date').catch((error) => logError('dismissAndroidDialog', error));
}
