import { ImageManipulator } from 'expo-image-manipulator';

import { encodeJpeg } from './encode-jpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks the next source image. As in the library, `resize` derives the omitted dimension. */
function mockSourceImage(width, height, saveError = null) {
  let size = { width, height };
  const images = [];
  const context = {
    release: jest.fn(),
    resize: (target) => {
      size = {
        width: target.width ?? (target.height * width) / height,
        height: target.height ?? (target.width * height) / width,
      };
    },
    renderAsync: async () => {
      const renderedSize = size;
      const saveAsync = async ({ format }) => {
        if (saveError) throw saveError;
        return { uri: `file:///cache/output.${format}`, ...renderedSize };
      };
      images.push({ ...renderedSize, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { context, images };
}

beforeEach(() => jest.clearAllMocks());

describe('encodeJpeg', () => {
  it.each([
    [8000, 6000, 4096, 3072],
    [6000, 8000, 3072, 4096],
    [800, 600, 800, 600],
  ])('encodes %d × %d as a JPEG of %d × %d', async (width, height, widthPx, heightPx) => {
    mockSourceImage(width, height);

    const file = await encodeJpeg('file:///photo.heic', 4096);

    expect(file).toEqual({ uri: 'file:///cache/output.jpeg', widthPx, heightPx });
  });

  it('releases every native object when saving fails', async () => {
    const { context, images } = mockSourceImage(8000, 6000, new Error('ENOSPC'));

    await expect(encodeJpeg('file:///photo.heic', 4096)).rejects.toThrow('ENOSPC');

    expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });

  it('releases one image before it decodes the next', async () => {
    const { context } = mockSourceImage(8000, 6000);
    mockSourceImage(8000, 6000);

    await Promise.all([encodeJpeg('file:///a.jpg', 512), encodeJpeg('file:///b.jpg', 512)]);

    expect(context.release.mock.invocationCallOrder[0]).toBeLessThan(
      ImageManipulator.manipulate.mock.invocationCallOrder[1],
    );
  });
});
