import fs from 'node:fs';

import dayjs from 'dayjs';
import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { RESERVED_BYTES } from '@/lib/backup/guarded-write';
import { getMediaPath } from '@/lib/media/media-paths';
import { buildFullRecords, buildPiece } from '@tests/support/backup-records';
import { pressButton } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import { listTemporaryFiles, rejectOnAbort, writeRecords } from '@tests/support/test-backup';

jest.mock('@/lib/errors/log-error');
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

let app;

beforeEach(async () => {
  useKeepAwake.mockClear();
  app = await createTestApp();
});

describe('Backup', () => {
  beforeEach(async () => {
    await writeRecords(app, buildFullRecords());
    await renderApp(app, '/backup');
  });

  it('shows the age and contents of the last export after a restart', async () => {
    await pressButton(/^Export to file/);
    await screen.findByText('Backup saved');

    await restartApp(app, '/backup');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(screen.getByText(/^2 pieces · 2 photos · 1 video · \d+ KB$/)).toBeOnTheScreen();
  });

  it('says that a cloud backup was shared', async () => {
    await pressButton(/^Back up to personal cloud/);
    await pressButton('Done');

    expect(app.shareArchive).toHaveBeenCalledTimes(1);
    expect(await screen.findByText('Checked and shared')).toBeOnTheScreen();
  });

  it('deletes the shared archive at the next launch', async () => {
    await pressButton(/^Back up to personal cloud/);
    await screen.findByText('Backup shared');

    await restartApp(app, '/backup');
    await screen.findByText('Checked and shared');

    expect(listTemporaryFiles(app)).toEqual([]);
  });

  it('records no export if the user picks no directory', async () => {
    app.pickExportDirectory.mockResolvedValue(null);

    await pressButton(/^Export to file/);

    expect(await screen.findByText('None yet')).toBeOnTheScreen();
  });

  it('names the pieces whose photos are missing', async () => {
    await app.fileStore.deleteFile(getMediaPath('photo-1.jpg'));

    await pressButton(/^Export to file/);

    expect(await screen.findByText('Mug #1')).toBeOnTheScreen();
  });

  it('says how much space an export needs', async () => {
    jest.spyOn(app.fileStore, 'getFreeBytes').mockResolvedValue(RESERVED_BYTES - 5_000_000);

    await pressButton(/^Export to file/);

    expect(await screen.findByText(/This export needs 6 MB more/)).toBeOnTheScreen();
  });

  describe('during an export', () => {
    beforeEach(async () => {
      app.archiver.createArchive = (_sourcePaths, _archivePath, signal) => rejectOnAbort(signal);
      await pressButton(/^Export to file/);
      await screen.findByRole('progressbar', { name: 'Packing photos and videos' });
    });

    it('keeps the display on', () => {
      expect(useKeepAwake).toHaveBeenCalled();
    });

    it('saves nothing after Cancel', async () => {
      await pressButton('Cancel');

      expect(await screen.findByText('Canceled')).toBeOnTheScreen();
      expect(fs.readdirSync(app.exportDirectory)).toEqual([]);
    });

    it('asks before Back stops it', async () => {
      await pressButton('Back');

      expect(await screen.findByText('Stop this export?')).toBeOnTheScreen();
    });
  });
});

describe('the backup reminder', () => {
  const REMINDER_TEXT = /isn’t in a backup/;

  beforeEach(async () => {
    const createdAt = dayjs().subtract(31, 'day').toISOString();
    await writeRecords(app, { pieces: [buildPiece({ createdAt, updatedAt: createdAt })] });
    await renderApp(app);
    await screen.findByText(REMINDER_TEXT);
  });

  it('stays dismissed after a restart', async () => {
    await pressButton('Dismiss');

    await restartApp(app);
    await screen.findByRole('button', { name: /^Mug, / });
    await advanceTime(1000);

    expect(screen.queryByText(REMINDER_TEXT)).not.toBeOnTheScreen();
  });

  it('disappears after an export', async () => {
    await pressButton('Back up');
    await pressButton(/^Export to file/);
    await pressButton('Done');
    await pressButton('Back');
    await screen.findByRole('button', { name: /^Mug, / });

    expect(screen.queryByText(REMINDER_TEXT)).not.toBeOnTheScreen();
  });
});
