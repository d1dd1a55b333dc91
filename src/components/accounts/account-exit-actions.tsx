import type { ReactNode } from 'react';

import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { ListGroup, ListRow } from '@/components/ui/list';
import type { Session } from '@/lib/accounts/session';
import { useDeleteAccount } from '@/lib/accounts/use-account-actions';

import { useSignOut } from './use-account-switching';

/** Sign out and Delete account, which a suspended account can also use. */
export function AccountExitActions({ session }: { session: Session }): ReactNode {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount(session);

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete this account?',
      message:
        `This removes ${session.account.email} from the community for good, with its posts (sent or not), shared photos, comments, likes and saved posts.` +
        '\n\nYour notebook and its photos stay on this phone.',
      confirmLabel: 'Delete for good',
      onConfirm: () => deleteAccount.mutate(),
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        trailing={null}
        disabled={deleteAccount.isPending}
        onPress={() => signOut(session.account)}
      />
      <ListRow
        icon="trash-outline"
        title={deleteAccount.isPending ? 'Deleting account…' : 'Delete account'}
        trailing={null}
        isDestructive
        disabled={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
