import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ApiError, logUnlessApiError } from '@/lib/api/api-error';
import type { Account, SignInResult } from '@/lib/api/api-types';
import { logError } from '@/lib/errors/log-error';
import { QueueStorage } from '@/lib/post-queue/queue-storage';

import {
  readAccountList,
  upsertAccount,
  writeAccountList,
  type AccountList,
} from './account-storage';
import { deletePersistedQueries } from './query-persistence';
import { openSession, type Session, type SessionServices } from './session';

export interface AccountState extends AccountList {
  /** True during startup and while the active account changes. */
  isLoading: boolean;
  /** The session of `currentAccount`, if that account is signed in. */
  session: Session | null;
}

/** The accounts on this device. Changes run serially, and each names the account that it affects. */
export class AccountManager {
  readonly store = createStore<AccountState>(() => ({
    isLoading: true,
    accounts: [],
    currentAccount: null,
    session: null,
  }));

  private readonly mutex = new Mutex();

  constructor(private readonly services: SessionServices) {}

  /** Restores the stored accounts. It needs no connection. */
  open(): Promise<void> {
    return this.changeSession(async () => {
      const { accounts, currentAccount } = await readAccountList();
      this.store.setState({ accounts, currentAccount });
      const account = accounts.find(({ id }) => id === currentAccount?.id);
      if (!account) return;
      const token = await this.services.tokenStore.readToken(account.id);
      if (token === null) await this.removeAccount(account.id);
      else await this.startSession(account, token);
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeSession());
  }

  /** Adds a verified account to the device without activating it. */
  addAccount({ token, account }: SignInResult): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.services.tokenStore.writeToken(account.id, token);
      await this.saveAccountList({ accounts: upsertAccount(this.state.accounts, account) });
    });
  }

  /** Deletes the Feed cache and the post queue of the previous account, if it is another account. */
  activateAccount(accountId: string): Promise<void> {
    return this.changeSession(async () => {
      const account = this.findAccount(accountId);
      const token = await this.services.tokenStore.readToken(accountId);
      if (!account || token === null) {
        await this.removeAccount(accountId);
        throw new ApiError('unauthorized', `account ${accountId} has no readable token`);
      }
      const previousId = this.state.currentAccount?.id;
      await this.closeSession();
      if (previousId && previousId !== accountId) {
        await this.deleteFeedCache(previousId);
        await this.deletePostQueue(previousId);
      }
      await this.saveAccountList({ currentAccount: account });
      await this.startSession(account, token);
    });
  }

  /** Removes the account, its cache and its queue from the device. It needs no connection. */
  signOut(accountId: string): Promise<void> {
    return this.changeSession(async () => {
      const { session, currentAccount } = this.state;
      await this.removeAccount(accountId);
      await this.deletePostQueue(accountId);
      if (currentAccount?.id !== accountId) return;
      await this.saveAccountList({ currentAccount: null });
      session?.api.logOut().catch((error: unknown) => logUnlessApiError('logOut', error));
    });
  }

  /** Stores a newer version of `account`, unless it has been signed out. */
  saveAccount(account: Account): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.findAccount(account.id)) return;
      const { accounts, currentAccount, session } = this.state;
      await this.saveAccountList({
        accounts: upsertAccount(accounts, account),
        currentAccount: currentAccount?.id === account.id ? account : currentAccount,
      });
      if (session?.account.id === account.id) {
        this.store.setState({ session: { ...session, account } });
      }
    });
  }

  /** Fetches the active account's name and flags. On failure, the stored ones stay in use. */
  async refreshAccount(): Promise<void> {
    const { session } = this.state;
    if (!session) return;
    try {
      const account = await session.api.getAccount();
      // An edit or a switch during the request replaces `session` and makes the response outdated.
      if (this.state.session === session) await this.saveAccount(account);
    } catch (error) {
      logUnlessApiError('refreshAccount', error);
    }
  }

  /** Counts the posts that signing out or activating another account would delete. */
  async countUnsentPosts(): Promise<number> {
    const { currentAccount } = this.state;
    if (!currentAccount) return 0;
    return (await new QueueStorage(this.services, currentAccount.id).readPosts()).length;
  }

  private get state(): AccountState {
    return this.store.getState();
  }

  private findAccount(accountId: string): Account | undefined {
    return this.state.accounts.find(({ id }) => id === accountId);
  }

  private changeSession(applyChange: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.store.setState({ isLoading: true });
      return applyChange().finally(() => this.store.setState({ isLoading: false }));
    });
  }

  private async startSession(account: Account, token: string): Promise<void> {
    const onUnauthorized = (): void => this.handleRejectedToken(account.id, token);
    const session = await openSession(this.services, account, { token, onUnauthorized });
    this.store.setState({ session });
  }

  private async closeSession(): Promise<void> {
    const { session } = this.state;
    this.store.setState({ session: null });
    await session?.close();
  }

  private handleRejectedToken(accountId: string, token: string): void {
    this.mutex
      .runExclusive(async () => {
        // The account may have signed in again since the request started.
        const storedToken = await this.services.tokenStore.readToken(accountId);
        if (storedToken === null || storedToken === token) await this.removeAccount(accountId);
      })
      .catch((error: unknown) => logError('handleRejectedToken', error));
  }

  /** Signs the account out locally, and keeps its post queue. */
  private async removeAccount(accountId: string): Promise<void> {
    if (this.state.session?.account.id === accountId) await this.closeSession();
    await this.saveAccountList({
      accounts: this.state.accounts.filter(({ id }) => id !== accountId),
    });
    await this.services.tokenStore.deleteToken(accountId);
    await this.deleteFeedCache(accountId);
  }

  private async deleteFeedCache(accountId: string): Promise<void> {
    await deletePersistedQueries(accountId);
    if (this.state.currentAccount?.id === accountId) await this.services.clearImageCache();
  }

  private deletePostQueue(accountId: string): Promise<void> {
    return new QueueStorage(this.services, accountId).deleteQueue();
  }

  private async saveAccountList(changes: Partial<AccountList>): Promise<void> {
    const { accounts, currentAccount } = this.state;
    await writeAccountList({ accounts, currentAccount, ...changes });
    this.store.setState(changes);
  }
}
