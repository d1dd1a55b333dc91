import { storeSignIn } from '@/lib/accounts/account-storage';

/** Adds a member to the fake server and makes it the active account. Call it before `renderApp`. */
export async function signInTestMember(app, fields = {}) {
  const member = app.feedServer.addMember(fields);
  await storeSignIn(app, member);
  return member;
}
