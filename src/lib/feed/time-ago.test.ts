import { formatTimeAgo } from './time-ago';

const NOW_MS = new Date('2020-03-20T12:00:00').getTime();

it.each([
  ['2020-03-20T12:05:00', 'just now'],
  ['2020-03-20T11:59:30', 'just now'],
  ['2020-03-20T11:55:00', '5 minutes ago'],
  ['2020-03-20T10:00:00', '2 hours ago'],
  ['2020-03-17T12:00:00', '3 days ago'],
  ['2020-03-02T12:00:00', '2 Mar 2020'],
])('formatTimeAgo formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, NOW_MS)).toBe(expectedText);
});
