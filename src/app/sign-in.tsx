import { useState, type ReactNode } from 'react';

import { CodeStep } from '@/components/accounts/code-step';
import { EmailStep } from '@/components/accounts/email-step';
import { useSwitchAccount } from '@/components/accounts/use-account-switching';
import { useAccountState } from '@/lib/accounts/account-context';
import { getExpiredAccount } from '@/lib/accounts/account-status';
import type { Account } from '@/lib/api/api-types';
import { navigateBack } from '@/lib/navigation/navigate-back';

export default function SignInRoute(): ReactNode {
  const expiredAccount = getExpiredAccount(useAccountState());
  const switchAccount = useSwitchAccount();
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(address: string): void {
    setEmail(address);
    setIsCodeSent(true);
  }

  function handleVerified(account: Account): void {
    navigateBack();
    switchAccount(account);
  }

  if (!isCodeSent) return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
  return (
    <CodeStep
      email={email}
      onVerified={handleVerified}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  );
}
