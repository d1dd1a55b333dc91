import type { ModerationItem } from '@/lib/api/api-types';
import type { FeedApi } from '@/lib/api/feed-api';
import { updatePagedItems } from '@/lib/feed/paged-queries';
import type { FeedSession } from '@/lib/feed/refresh-posts';

export const MODERATION_QUEUE_KEY = ['moderation-queue'];

export interface Resolution {
  reportId: string;
  action: 'hide' | 'dismiss' | 'suspend';
}

function sendResolution(api: FeedApi, { reportId, action }: Resolution): Promise<void> {
  switch (action) {
    case 'hide':
      return api.hideReportedItem(reportId);
    case 'dismiss':
      return api.dismissReportedItem(reportId);
    case 'suspend':
      return api.suspendReportedAuthor(reportId);
  }
}

/** Resolves an item and removes it from the queue. Live updates apply the result to the Feed. */
export async function resolveReportedItem(
  { api, queryClient }: FeedSession,
  resolution: Resolution,
): Promise<void> {
  await sendResolution(api, resolution);
  updatePagedItems<ModerationItem>(queryClient, MODERATION_QUEUE_KEY, (item) =>
    item.id === resolution.reportId ? null : item,
  );
}
