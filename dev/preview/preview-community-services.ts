import type { CommunityServices } from '@/lib/services/community-services';
import type { FileStore } from '@/lib/services/file-store';

export function createPreviewCommunityServices(fileStore: FileStore): CommunityServices {
  return {};
}
