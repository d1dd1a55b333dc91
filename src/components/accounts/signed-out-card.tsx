import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { spacing } from '@/components/ui/theme';
import { useAccountState } from '@/lib/accounts/account-context';
import { getExpiredAccount } from '@/lib/accounts/account-status';
import { useExpiryMessage } from '@/lib/accounts/use-expiry-message';

import { FormIntroduction } from './form-introduction';
import { useSignOut } from './use-account-switching';

export function SignedOutCard(): ReactNode {
  const expiredAccount = getExpiredAccount(useAccountState());
  const expiryMessage = useExpiryMessage();
  const signOut = useSignOut();
  return (
    <Card style={styles.card}>
      <FormIntroduction title={expiredAccount ? 'You’ve been signed out' : 'Join other potters'}>
        {expiryMessage ??
          'An account lets you browse the Feed and share your work. Your notebook doesn’t need one.'}
      </FormIntroduction>
      <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
      {expiredAccount && (
        <Button
          variant="text"
          label="Forget this account"
          onPress={() => signOut(expiredAccount)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
