import { showActionMenu, type MenuAction } from '@/components/ui/action-menu';
import type { Session } from '@/lib/accounts/session';
import type { Profile } from '@/lib/api/api-types';
import { blockAuthor, unblockAuthor } from '@/lib/feed/post-actions';
import { REPORT_REASONS } from '@/lib/moderation/report-reasons';

/** Returns the menu action that asks for a reason and passes it to `sendReport`. */
export function buildReportAction(
  session: Session,
  noun: 'post' | 'comment',
  sendReport: (reason: string) => Promise<void>,
): MenuAction {
  async function submitReport(reason: string): Promise<void> {
    await sendReport(reason);
    session.showToast({ message: 'Report sent. A moderator will take a look.' });
  }

  return {
    label: `Report ${noun}`,
    icon: 'flag-outline',
    onPress: () =>
      showActionMenu({
        title: `Why report this ${noun}?`,
        actions: REPORT_REASONS.map((reason) => ({
          label: reason,
          onPress: () => void submitReport(reason).catch(session.showError),
        })),
      }),
  };
}

export function buildBlockAction(
  session: Session,
  author: Profile,
  onBlocked?: () => void,
): MenuAction {
  async function submitBlock(): Promise<void> {
    await blockAuthor(session, author.id);
    onBlocked?.();
    session.showToast({
      message: `${author.displayName} is blocked`,
      action: {
        label: 'Undo',
        onPress: () => void unblockAuthor(session, author.id).catch(session.showError),
      },
    });
  }

  return {
    label: `Block ${author.displayName}`,
    description: 'You won’t see each other’s posts or comments',
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => void submitBlock().catch(session.showError),
  };
}
