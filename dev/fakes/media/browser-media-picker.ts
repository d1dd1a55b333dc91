import type { MediaPicker, MediaSource, PickMediaOptions } from '@/lib/services/media-services';

import { loadVideo } from './browser-media-encoder';

function chooseFiles({ allowsVideos, selectionLimit }: PickMediaOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = allowsVideos ? 'image/*,video/*' : 'image/*';
    input.multiple = selectionLimit > 1;
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function convertFile(file: File): Promise<MediaSource> {
  const uri = URL.createObjectURL(file);
  if (!file.type.startsWith('video/')) return { kind: 'photo', uri };
  const video = await loadVideo(uri).catch(() => null);
  const durationS = video && Number.isFinite(video.duration) ? video.duration : null;
  return { kind: 'video', uri, durationS };
}

export const browserMediaPicker: MediaPicker = {
  pickMedia: async (options) => Promise.all((await chooseFiles(options)).map(convertFile)),
  getPendingMedia: async () => [],
};
