import type { ComponentType, ReactElement } from 'react';

import type { CalendarDate } from '@/lib/dates/calendar-date';

export interface PagerProps {
  pageIndex: number;
  /** Called when the user swipes to another page. */
  onPageChange: (pageIndex: number) => void;
  /** One keyed element for each page. */
  children: ReactElement[];
}

/** On Android the picker is a system dialog that opens on mount. Elsewhere it renders inline. */
export interface DatePickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface NativeViews {
  Pager: ComponentType<PagerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
