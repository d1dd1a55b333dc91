import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { JpegFile } from '@/lib/services/media-services';

import { encodeJpeg } from './encode-jpeg';

const LOAD_TIMEOUT_MS = 10_000;

export async function extractVideoFrame(uri: string, maxEdgePx: number): Promise<JpegFile> {
  const player = createVideoPlayer(uri);
  let frame: VideoThumbnail | undefined;
  try {
    // On iOS, `generateThumbnailsAsync` returns [] until the status is 'readyToPlay'.
    await waitUntilReady(player);
    [frame] = await player.generateThumbnailsAsync([0]);
    if (!frame) throw new Error(`generateThumbnailsAsync returned no frame for uri ${uri}`);
    return await encodeJpeg(frame, maxEdgePx);
  } finally {
    frame?.release();
    player.release();
  }
}

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => settlePromise('timeout'), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    handleStatus(player.status);

    function handleStatus(status: VideoPlayer['status']): void {
      if (status === 'readyToPlay' || status === 'error') settlePromise(status);
    }

    function settlePromise(status: 'readyToPlay' | 'error' | 'timeout'): void {
      clearTimeout(timeout);
      subscription.remove();
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`video did not load: status is ${status}`));
    }
  });
}
