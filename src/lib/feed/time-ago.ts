import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useEffect, useState } from 'react';

import { formatShortDate, toCalendarDate } from '@/lib/dates/calendar-date';

dayjs.extend(relativeTime);

const MAX_RELATIVE_DAYS = 7;
const UPDATE_INTERVAL_MS = 60_000;

/** Returns "just now", "2 hours ago" or, after a week, the date. A future time is "just now". */
export function formatTimeAgo(timestamp: string, nowMs: number): string {
  const now = dayjs(nowMs);
  if (now.diff(timestamp, 'minute') < 1) return 'just now';
  if (now.diff(timestamp, 'day') < MAX_RELATIVE_DAYS) return dayjs(timestamp).from(now);
  return formatShortDate(toCalendarDate(new Date(timestamp)));
}

export function useTimeAgo(timestamp: string): string {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return formatTimeAgo(timestamp, nowMs);
}
