import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type CalendarDate } from '@/lib/dates/calendar-date';

/** Returns today's date, and renders again when the app returns to the foreground on a later day. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToAppState, getToday);
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
