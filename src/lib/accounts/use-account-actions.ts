import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AccountUpdate } from '@/lib/api/api-types';
import type { FeedApi } from '@/lib/api/feed-api';
import { showToast } from '@/lib/feedback/toast';
import type { Services } from '@/lib/services/services';
import { useServices } from '@/lib/services/services-context';

import { useAccountManager } from './account-context';
import type { Session } from './session';

const AVATAR_MAX_EDGE_PX = 512;

export interface ProfileUpdate extends Omit<AccountUpdate, 'avatarKey'> {
  /** A local photo to upload. Null removes the avatar, and undefined keeps it. */
  avatarUri?: string | null;
}

async function uploadAvatar(services: Services, api: FeedApi, sourceUri: string): Promise<string> {
  const { uri } = await services.resizePhoto(sourceUri, AVATAR_MAX_EDGE_PX);
  try {
    return (await api.uploadMedia(uri)).remoteKey;
  } finally {
    await services.fileStore.deleteTemporaryFile(uri);
  }
}

export function useUpdateProfile({
  api,
  queryClient,
  showError,
}: Session): UseMutationResult<void, Error, ProfileUpdate> {
  const services = useServices();
  const accountManager = useAccountManager();
  return useMutation(
    {
      mutationFn: async ({ avatarUri, ...update }: ProfileUpdate) => {
        const avatarKey = avatarUri && (await uploadAvatar(services, api, avatarUri));
        await accountManager.saveAccount(await api.updateAccount({ ...update, avatarKey }));
        // Cached posts and comments embed their author's name and avatar.
        void queryClient.invalidateQueries();
      },
      onError: showError,
    },
    queryClient,
  );
}

export function useDeleteAccount({
  account,
  api,
  queryClient,
  showError,
}: Session): UseMutationResult<void, Error, void> {
  const accountManager = useAccountManager();
  return useMutation(
    {
      mutationFn: async () => {
        await api.deleteAccount();
        await accountManager.signOut(account.id);
      },
      onSuccess: () => showToast({ message: 'Account deleted. Your notebook is still here.' }),
      onError: showError,
    },
    queryClient,
  );
}
