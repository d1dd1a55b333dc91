import { readAccountList, writeAccountList } from '@/lib/accounts/account-storage';

/** Stores `account` as the active account, as an earlier run of the app would have left it. */
export async function storeSignIn({ tokenStore }, { account, token }) {
  const { accounts } = await readAccountList();
  await tokenStore.writeToken(account.id, token);
  await writeAccountList({ accounts: [...accounts, account], currentAccount: account });
}

/** Adds a member to the fake server and makes it the active account. Call it before `renderApp`. */
export async function signInTestMember(app, fields = {}) {
  const member = app.feedServer.addMember(fields);
  await storeSignIn(app, member);
  return member;
}
