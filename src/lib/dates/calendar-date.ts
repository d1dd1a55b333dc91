import dayjs from 'dayjs';

/** A local date as `YYYY-MM-DD`. It has no time zone, so it never shifts. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function toCalendarDate(date: Date): CalendarDate {
  return dayjs(date).format(CALENDAR_DATE_FORMAT);
}

export function getToday(): CalendarDate {
  return dayjs().format(CALENDAR_DATE_FORMAT);
}

export function getDateDaysAgo(dayCount: number): CalendarDate {
  return dayjs().subtract(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns the number of calendar days from `date` to today; negative if `date` is in the future. */
export function countDaysSince(date: CalendarDate): number {
  // Rounding covers time zones in which daylight saving time starts at midnight.
  return Math.round(dayjs(getToday()).diff(date, 'day', true));
}

/** Returns "2 Jan", with the year if it is not the current one. */
export function formatShortDate(date: CalendarDate): string {
  return dayjs(date).format(dayjs().isSame(date, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Today", "Yesterday" or the short date. */
export function formatCalendarDate(date: CalendarDate): string {
  if (date === getToday()) return 'Today';
  if (date === getDateDaysAgo(1)) return 'Yesterday';
  return formatShortDate(date);
}
