import type { FileStore } from '@/lib/services/file-store';
import type { MediaServices } from '@/lib/services/media-services';

export function createPreviewMediaServices(fileStore: FileStore): MediaServices {
  return {};
}
