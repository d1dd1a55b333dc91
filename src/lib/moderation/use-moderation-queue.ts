import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/lib/accounts/session-context';
import { hasErrorCode } from '@/lib/api/api-error';
import type { ModerationItem } from '@/lib/api/api-types';
import { buildPagedQuery } from '@/lib/feed/paged-queries';
import { usePagedList, type PagedList } from '@/lib/feed/use-paged-list';

import {
  MODERATION_QUEUE_KEY,
  resolveReportedItem,
  type Resolution,
} from './resolve-reported-item';

const SUCCESS_MESSAGES: Record<Resolution['action'], string> = {
  hide: 'Hidden from the community',
  dismiss: 'Reports dismissed',
  suspend: 'Author suspended',
};

interface ModerationQueue extends PagedList<ModerationItem> {
  /** True once the server has refused a request because the account is not a moderator. */
  isForbidden: boolean;
  pendingResolution: Resolution | null;
  resolveItem: (resolution: Resolution) => void;
}

export function useModerationQueue(): ModerationQueue {
  const session = useSession();
  const { api, queryClient } = session;
  const list = usePagedList({
    ...buildPagedQuery(MODERATION_QUEUE_KEY, (cursor) => api.listReportedItems({ cursor })),
    gcTime: 0,
  });
  const mutation = useMutation(
    {
      mutationFn: (resolution: Resolution) => resolveReportedItem(session, resolution),
      onSuccess: (_result, { action }) => session.showToast({ message: SUCCESS_MESSAGES[action] }),
      onError: session.showError,
      // Its author or another moderator may have removed an item.
      onSettled: () => void queryClient.invalidateQueries({ queryKey: MODERATION_QUEUE_KEY }),
    },
    queryClient,
  );
  return {
    ...list,
    isForbidden: [list.query.error, mutation.error].some((error) =>
      hasErrorCode(error, 'forbidden'),
    ),
    pendingResolution: mutation.isPending ? mutation.variables : null,
    resolveItem: mutation.mutate,
  };
}
