import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useAccountState } from '@/lib/accounts/account-context';
import { getActiveAccount } from '@/lib/accounts/account-status';

import { Avatar, DEFAULT_AVATAR_SIZE } from './avatar';
import { useSwitchAccount } from './use-account-switching';

/** The accounts that are signed in on this device. */
export function DeviceAccounts(): ReactNode {
  const state = useAccountState();
  const { accounts } = state;
  const activeAccount = getActiveAccount(state);
  const switchAccount = useSwitchAccount();
  if (accounts.length === 0) return null;

  return (
    <ListGroup title="Accounts">
      {accounts.map((account) => {
        const isActive = account.id === activeAccount?.id;
        return (
          <ListRow
            key={account.id}
            aria-label={`Switch to ${account.displayName}`}
            leading={<Avatar profile={account} />}
            title={account.displayName}
            subtitle={account.email}
            trailing={
              <Text
                variant={isActive ? 'label' : 'bodyStrong'}
                color={isActive ? 'success' : 'primary'}
              >
                {isActive ? 'Active' : 'Switch'}
              </Text>
            }
            onPress={isActive ? undefined : () => switchAccount(account)}
          />
        );
      })}
      <ListRow
        leading={
          <View style={styles.addIcon}>
            <Icon name="add" color="primary" />
          </View>
        }
        title="Add another account"
        onPress={() => router.navigate('/sign-in')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  addIcon: { width: DEFAULT_AVATAR_SIZE, alignItems: 'center' },
});
