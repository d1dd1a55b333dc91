import type { CommunityServices } from '@/lib/services/community-services';

export function createNativeCommunityServices(): CommunityServices {
  return {};
}
