import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativeMediaPicker } from './native-media-picker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const OPTIONS = { allowsVideos: true, selectionLimit: 30 };
const CANCELED_RESULT = { canceled: true, assets: null };
const uri = 'file:///cache/picked';

describe('pickMedia', () => {
  it.each([
    [{ type: 'image', duration: null }, { kind: 'photo' }],
    [
      { type: 'video', duration: 61_500 },
      { kind: 'video', durationS: 61.5 },
    ],
    [
      { type: 'video', duration: 0 },
      { kind: 'video', durationS: null },
    ],
  ])('converts %j to %j', async (asset, expected) => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, uri }] });

    expect(await nativeMediaPicker.pickMedia(OPTIONS)).toEqual([{ ...expected, uri }]);
  });

  it('refuses an asset of unknown type, whose URI is the original file', async () => {
    const assets = [{ type: null, uri: 'content://documents/42' }];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    await expect(nativeMediaPicker.pickMedia(OPTIONS)).rejects.toThrow('has type null');
  });

  it('names the connection as a cause of a failed pick', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('download failed'));

    await expect(nativeMediaPicker.pickMedia(OPTIONS)).rejects.toMatchObject({
      userMessage: expect.stringContaining('connection'),
    });
  });

  it('returns [] if the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await nativeMediaPicker.pickMedia(OPTIONS)).toEqual([]);
  });

  it.each([
    [OPTIONS, { mediaTypes: ['images', 'videos'], allowsMultipleSelection: true }],
    [
      { allowsVideos: false, selectionLimit: 1 },
      { mediaTypes: ['images'], allowsMultipleSelection: false },
    ],
  ])('maps the options %j', async (options, expected) => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    await nativeMediaPicker.pickMedia(options);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining(expected));
  });
});

describe('getPendingMedia', () => {
  it.each([
    [null, []],
    [{ canceled: false, assets: [{ type: 'image', uri }] }, [{ kind: 'photo', uri }]],
  ])('converts the result %j', async (result, expected) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await nativeMediaPicker.getPendingMedia()).toEqual(expected);
  });

  it('rejects for an error result', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'unreadable' });

    await expect(nativeMediaPicker.getPendingMedia()).rejects.toThrow('ERR_READ');
  });
});
