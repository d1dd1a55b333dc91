import type { MediaServices } from '@/lib/services/media-services';

export function createNativeMediaServices(): MediaServices {
  return {};
}
