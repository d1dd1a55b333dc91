import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useAccountState } from '@/lib/accounts/account-context';
import { getAccountStatus, getActiveAccount } from '@/lib/accounts/account-status';

import { Avatar } from './avatar';
import { SignedOutCard } from './signed-out-card';

// In the title font, a longer name can break inside a word on a narrow screen.
const MAX_TITLE_NAME_LENGTH = 16;

/** The top of the Account tab: who is signed in, and the next step for them. */
export function AccountSummary(): ReactNode {
  const state = useAccountState();
  const status = getAccountStatus(state);
  const account = getActiveAccount(state);
  if (!account) return status === 'loading' ? null : <SignedOutCard />;
  const isNameLong = account.displayName.length > MAX_TITLE_NAME_LENGTH;

  return (
    <Card style={styles.card}>
      <View style={styles.profile}>
        <Avatar profile={account} size={64} />
        <View style={styles.text}>
          <Text role="heading" variant={isNameLong ? 'heading' : 'title'}>
            {account.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {account.email}
          </Text>
        </View>
      </View>
      {status === 'suspended' && (
        <Banner
          tone="warning"
          message="A moderator suspended this account. Your notebook isn’t affected. If it’s a mistake, write to us from About."
        />
      )}
      {status === 'new_member' && (
        <Button label="Finish your profile" onPress={() => router.navigate('/account/welcome')} />
      )}
      {status === 'member' && (
        <Button
          variant="tonal"
          label="Edit profile"
          onPress={() => router.navigate('/account/profile')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
