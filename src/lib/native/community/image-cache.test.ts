import { Image } from 'expo-image';

import { clearImageCache } from './image-cache';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

it.each(['clearDiskCache', 'clearMemoryCache'])('calls Image.%s', async (method) => {
  await clearImageCache();

  expect(Image[method]).toHaveBeenCalled();
});
