import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/lib/api/api-error';
import { useToastStore } from '@/lib/feedback/toast';
import {
  addDeviceAccount,
  createTestAccountServices,
  createTestDraft,
  listQueuedPhotos,
  listServerPosts,
} from '@tests/support/test-accounts';

import { AccountManager } from './account-manager';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

let services, network, manager, mara, theo;

const getState = () => manager.store.getState();
const flushBackgroundWork = () => jest.advanceTimersByTimeAsync(1500);

async function restartManager() {
  await manager?.close();
  manager = new AccountManager(services);
  await manager.open();
}

async function queuePostOffline() {
  network.setOnline(false);
  await getState().session.postQueue.addPost(await createTestDraft(services));
}

function fetchFeed() {
  const { api, queryClient } = getState().session;
  return queryClient.prefetchInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['feed'],
    queryFn: () => api.listPosts(),
    initialPageParam: null,
  });
}

function startSlowRequestWithRevokedToken() {
  services.feedServer.revokeSessions(mara.account.id);
  network.latencyMs = 1000;
  void manager.refreshAccount();
  network.latencyMs = 0;
}

async function signInAgain({ account }) {
  const api = services.createFeedApi(null);
  await api.requestCode(account.email);
  await manager.addAccount(
    await api.verifyCode(account.email, services.feedServer.readCode(account.email)),
  );
  await manager.activateAccount(account.id);
  await flushBackgroundWork();
}

async function listStorageKeys({ account }) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(account.id));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  services = createTestAccountServices();
  network = services.feedServer.network;
  theo = await addDeviceAccount(services, 'Theo');
  mara = await addDeviceAccount(services, 'Mara');
  await restartManager();
});
afterEach(() => manager.close());

describe('open', () => {
  it('restores the active account offline', async () => {
    await manager.activateAccount(theo.account.id);
    network.setOnline(false);

    await restartManager();

    expect(getState().session.account).toEqual(theo.account);
  });

  it('signs out an account whose token is unreadable', async () => {
    await services.tokenStore.deleteToken(mara.account.id);

    await restartManager();

    expect(getState()).toMatchObject({ session: null, accounts: [theo.account] });
  });
});

describe('addAccount', () => {
  it('keeps the token out of AsyncStorage', async () => {
    await signInAgain(mara);

    const token = await services.tokenStore.readToken(mara.account.id);
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(token);
  });
});

describe.each([
  ['activateAccount', () => manager.activateAccount(theo.account.id)],
  ['signOut', () => manager.signOut(mara.account.id)],
])('%s', (_method, changeAccount) => {
  it('deletes the cache and the queue of the previous account', async () => {
    await fetchFeed();
    await queuePostOffline();

    await changeAccount();
    await flushBackgroundWork();

    expect(await listStorageKeys(mara)).toEqual([]);
    expect(await listQueuedPhotos(services, mara)).toEqual([]);
  });

  it('deletes the downloaded photos', async () => {
    await changeAccount();

    expect(services.clearImageCache).toHaveBeenCalled();
  });

  it('never publishes a post whose upload was in flight', async () => {
    const finishUpload = network.holdNextResponse('uploadMedia');
    await getState().session.postQueue.addPost(await createTestDraft(services));
    await flushBackgroundWork();

    await changeAccount();
    finishUpload();
    await flushBackgroundWork();

    expect(network.countCalls('createPost')).toBe(0);
    expect(await listStorageKeys(mara)).toEqual([]);
  });
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    await manager.signOut(mara.account.id);

    await expect(mara.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('deletes only the token of that account, also offline', async () => {
    network.setOnline(false);

    await manager.signOut(mara.account.id);

    expect(await services.tokenStore.readToken(mara.account.id)).toBeNull();
    expect(await services.tokenStore.readToken(theo.account.id)).toBe(theo.token);
  });
});

describe('a late result for the previous account', () => {
  it("does not enter the active account's cache", async () => {
    const releaseResponse = network.holdNextResponse('listPosts');
    void fetchFeed();

    await manager.activateAccount(theo.account.id);
    releaseResponse();
    await flushBackgroundWork();

    expect(getState().session.queryClient.getQueryData(['feed'])).toBeUndefined();
  });

  it('does not replace the active profile', async () => {
    await manager.activateAccount(theo.account.id);

    await manager.saveAccount({ ...mara.account, displayName: 'Mara Lind' });

    expect(getState()).toMatchObject({
      currentAccount: theo.account,
      session: { account: theo.account },
    });
  });

  it('signs out only that account on a 401', async () => {
    startSlowRequestWithRevokedToken();

    await manager.activateAccount(theo.account.id);
    await flushBackgroundWork();

    expect(getState()).toMatchObject({
      accounts: [theo.account],
      session: { account: theo.account },
    });
  });

  it("keeps the active account's downloaded photos on a 401", async () => {
    startSlowRequestWithRevokedToken();
    await manager.activateAccount(theo.account.id);
    services.clearImageCache.mockClear();

    await flushBackgroundWork();

    expect(services.clearImageCache).not.toHaveBeenCalled();
  });

  it('shows no toast', async () => {
    const { showError } = getState().session;
    await manager.activateAccount(theo.account.id);

    showError(new ApiError('internal_error', 'server failure'));

    expect(useToastStore.getState().toast).toBeNull();
  });
});

describe('a 401 for the active account', () => {
  beforeEach(async () => {
    await queuePostOffline();
    services.feedServer.revokeSessions(mara.account.id);
    network.setOnline(true);
    await flushBackgroundWork();
  });

  it('signs it out without activating another account', () => {
    expect(getState()).toMatchObject({ session: null, accounts: [theo.account] });
  });

  it('deletes its downloaded photos', () => {
    expect(services.clearImageCache).toHaveBeenCalled();
  });

  it('keeps its posts across a restart and sends them when it signs in again', async () => {
    await restartManager();

    await signInAgain(mara);

    expect(await listServerPosts(theo)).toMatchObject([{ author: { id: mara.account.id } }]);
  });

  it('deletes its posts unsent when another account is activated', async () => {
    await manager.activateAccount(theo.account.id);
    await flushBackgroundWork();

    expect(await listServerPosts(theo)).toEqual([]);
    expect(await listStorageKeys(mara)).toEqual([]);
  });
});

describe('a 401 for a replaced token', () => {
  it('leaves the new session signed in', async () => {
    startSlowRequestWithRevokedToken();

    await signInAgain(mara);
    await flushBackgroundWork();

    expect(getState().session.account).toEqual(mara.account);
  });
});
