import { randomUUID } from 'node:crypto';

import { act, renderRouter, screen } from 'expo-router/testing-library';

import { closeActionMenu } from '@/components/ui/action-menu';
import { closeChoiceDialog } from '@/components/ui/choice-dialog';
import { openDatabase } from '@/lib/database/database';
import { dismissToast } from '@/lib/feedback/toast';
import { ServicesContext } from '@/lib/services/services-context';
import { SETTINGS_STORAGE_KEY } from '@/lib/settings/settings';
import { writeStoredValue } from '@/lib/settings/stored-value';
import { FakeDatePicker } from '@dev/fakes/fake-date-picker';
import { FakePager } from '@dev/fakes/fake-pager';
import { createNodeFileStore } from '@dev/fakes/node-file-store';
import { openSqlJsConnection } from '@dev/fakes/sql-js-connection';

import { createTemporaryDirectory } from './temporary-directory';
import { createTestBackupServices } from './test-backup-services';
import { createTestCommunityServices } from './test-community-services';
import { createTestMediaServices } from './test-media-services';

const TEST_SETTINGS = {
  hasCompletedOnboarding: true,
  lengthUnit: 'cm',
  weightUnit: 'g',
  temperatureUnit: 'celsius',
};

/** Returns fake services, and their `database` for arranging and asserting. */
export async function createTestApp({ settings = {} } = {}) {
  await writeStoredValue(SETTINGS_STORAGE_KEY, { ...TEST_SETTINGS, ...settings });
  const connection = await openSqlJsConnection();
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  return {
    connection,
    database: await openDatabase(connection),
    openNotebookConnection: async () => connection,
    fileStore,
    generateId: () => randomUUID(),
    shareText: jest.fn().mockResolvedValue(undefined),
    Pager: FakePager,
    DatePicker: FakeDatePicker,
    ...createTestMediaServices(fileStore),
    ...createTestBackupServices(fileStore),
    ...createTestCommunityServices(fileStore),
  };
}

/** Launches the real routes at `initialUrl` with the services of `app`. */
export async function renderApp(app, initialUrl = '/') {
  dismissToast();
  closeActionMenu();
  closeChoiceDialog();
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={app}>{children}</ServicesContext>,
  });
  await advanceTime(0);
}

/** Discards the React tree and its caches, then launches again on the same stored data. */
export async function restartApp(app, initialUrl = '/') {
  screen.unmount();
  await renderApp(app, initialUrl);
}

/** Advances the fake timers and runs the updates that they cause. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
