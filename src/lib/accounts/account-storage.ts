import { z } from 'zod';

import type { Account } from '@/lib/api/api-types';
import { readStoredValue, writeStoredValue } from '@/lib/settings/stored-value';

const ACCOUNTS_STORAGE_KEY = 'accounts';

const accountListSchema = z.object({
  /** The accounts that are signed in on this device. */
  accounts: z.array(z.custom<Account>()),
  /**
   * The only account that has a query cache and a post queue. If it is not in `accounts`, its token
   * was rejected and its queue waits for it to sign in again.
   */
  currentAccount: z.custom<Account>().nullable(),
});
export type AccountList = z.infer<typeof accountListSchema>;

export async function readAccountList(): Promise<AccountList> {
  const accountList = await readStoredValue(ACCOUNTS_STORAGE_KEY, accountListSchema);
  return accountList ?? { accounts: [], currentAccount: null };
}

export function writeAccountList(accountList: AccountList): Promise<void> {
  return writeStoredValue(ACCOUNTS_STORAGE_KEY, accountList);
}

/** Returns `accounts` with `account` in place of its earlier version, or appended. */
export function upsertAccount(accounts: Account[], account: Account): Account[] {
  return accounts.some(({ id }) => id === account.id)
    ? accounts.map((other) => (other.id === account.id ? account : other))
    : [...accounts, account];
}
