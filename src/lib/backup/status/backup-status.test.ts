import dayjs from 'dayjs';

import { createTestDatabase } from '@tests/support/test-database';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

import { isReminderDue } from './backup-status';

const getTimeDaysAgo = (dayCount) => dayjs().subtract(dayCount, 'day').toISOString();
const buildExportStatus = (dayCount) => ({ lastExport: { exportedAt: getTimeDaysAgo(dayCount) } });

function buildTimestamps(createdDaysAgo, updatedDaysAgo = createdDaysAgo) {
  return { createdAt: getTimeDaysAgo(createdDaysAgo), updatedAt: getTimeDaysAgo(updatedDaysAgo) };
}

describe('isReminderDue', () => {
  it('is false for an empty notebook', async () => {
    expect(await isReminderDue(await createTestDatabase(), {})).toBe(false);
  });

  it.each([
    [false, 'a 29-day-old piece that was never exported', buildTimestamps(29), {}],
    [true, 'a 31-day-old piece that was never exported', buildTimestamps(31), {}],
    [true, 'an unexported old piece that was edited today', buildTimestamps(31, 0), {}],
    [false, 'no change since an old export', buildTimestamps(100), buildExportStatus(90)],
    [false, 'a recent edit after an old export', buildTimestamps(100, 5), buildExportStatus(90)],
    [true, 'an old edit after the export', buildTimestamps(100, 31), buildExportStatus(90)],
    [
      false,
      'records restored from a backup',
      buildTimestamps(100),
      { restoredAt: getTimeDaysAgo(40) },
    ],
    [
      false,
      'a dismissal 29 days ago',
      buildTimestamps(100),
      { reminderDismissedAt: getTimeDaysAgo(29) },
    ],
    [
      true,
      'a dismissal 31 days ago',
      buildTimestamps(100),
      { reminderDismissedAt: getTimeDaysAgo(31) },
    ],
  ])('is %s for %s', async (expected, _description, timestamps, status) => {
    const database = await createTestDatabase();
    await createTestPiece(database, timestamps);

    expect(await isReminderDue(database, status)).toBe(expected);
  });

  it('counts a change to a stage record', async () => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database, buildTimestamps(100));
    await createTestStageRecord(database, piece.id, 'formed', buildTimestamps(31));

    expect(await isReminderDue(database, buildExportStatus(90))).toBe(true);
  });
});
