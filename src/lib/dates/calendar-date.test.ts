import { countDaysSince, formatCalendarDate, getToday } from './calendar-date';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59) }));
afterEach(() => jest.useRealTimers());

describe('getToday', () => {
  it('returns the local date one minute before midnight', () => {
    expect(getToday()).toBe('2027-01-08');
  });
});

describe('countDaysSince', () => {
  it.each([
    ['2027-01-08', 0],
    ['2026-12-31', 8],
    ['2027-01-09', -1],
  ])('counts from %s as %d', (date, expected) => {
    expect(countDaysSince(date)).toBe(expected);
  });
});

describe('formatCalendarDate', () => {
  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-02', '2 Jan'],
    ['2026-12-30', '30 Dec 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatCalendarDate(date)).toBe(expected);
  });
});
