import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { nativeArchiver } from './native-archiver';

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));
jest.mock('../native-file-store', () => ({
  nativeFileStore: { resolveUri: (path) => `file:///My%20App/${path}` },
}));

const subscription = { remove: jest.fn() };
let controller;

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue(subscription);
  cancel.mockResolvedValue(undefined);
  controller = new AbortController();
});

function createArchive() {
  return nativeArchiver.createArchive(['documents/a.jpg'], 'cache/b.zip', controller.signal);
}

function extractEntries(options) {
  return nativeArchiver.extractEntries('cache/b.zip', 'cache/out', {
    signal: controller.signal,
    ...options,
  });
}

describe('createArchive', () => {
  it('passes percent-decoded paths and no compression', async () => {
    await createArchive();

    expect(zip).toHaveBeenCalledWith(
      ['file:///My App/documents/a.jpg'],
      'file:///My App/cache/b.zip',
      { compressionLevel: 0 },
    );
  });

  it('cancels on abort, and settles with the native call', async () => {
    let rejectZip;
    zip.mockReturnValue(new Promise((_resolve, reject) => (rejectZip = reject)));
    const result = createArchive();

    controller.abort();
    rejectZip(new Error('native thread stopped'));

    expect(cancel).toHaveBeenCalledTimes(1);
    await expect(result).rejects.toThrow('native thread stopped');
  });

  it('does not start after an abort, since starting clears the native cancel flag', async () => {
    controller.abort();

    await expect(createArchive()).rejects.toThrow('aborted');
    expect(zip).not.toHaveBeenCalled();
  });

  it('ignores an abort after it has settled', async () => {
    await createArchive();

    controller.abort();

    expect(cancel).not.toHaveBeenCalled();
  });
});

describe('listEntries', () => {
  it('returns the uncompressed sizes of files and omits directories', async () => {
    listContents.mockResolvedValue([
      { path: 'a/', size: 0, compressedSize: 0, isDirectory: true, isEncrypted: false },
      { path: 'a/b.jpg', size: 9, compressedSize: 4, isDirectory: false, isEncrypted: false },
    ]);

    expect(await nativeArchiver.listEntries('cache/b.zip')).toEqual([
      { path: 'a/b.jpg', sizeBytes: 9, isEncrypted: false },
    ]);
  });
});

describe('extractEntries', () => {
  it('passes the selected entries', async () => {
    await extractEntries({ entryPaths: ['data.json'] });

    expect(unzip).toHaveBeenCalledWith('file:///My App/cache/b.zip', 'file:///My App/cache/out', {
      entries: ['data.json'],
    });
  });

  it('forwards progress events', async () => {
    const onProgress = jest.fn();
    unzip.mockImplementation(async () => subscribe.mock.lastCall[0]({ progress: 0.4 }));

    await extractEntries({ onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  describe('with 120 selected entries', () => {
    const entryPaths = Array.from({ length: 120 }, (_, index) => `${index}.jpg`);

    it('selects at most 50 in each call', async () => {
      await extractEntries({ entryPaths });

      expect(unzip.mock.calls.map(([, , options]) => options.entries)).toEqual([
        entryPaths.slice(0, 50),
        entryPaths.slice(50, 100),
        entryPaths.slice(100),
      ]);
    });

    it('reports progress across the calls', async () => {
      const onProgress = jest.fn();
      unzip.mockImplementation(async () => subscribe.mock.lastCall[0]({ progress: 1 }));

      await extractEntries({ entryPaths, onProgress });

      expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
    });

    it('makes no further call after an abort', async () => {
      unzip.mockImplementation(async () => controller.abort());

      await expect(extractEntries({ entryPaths })).rejects.toThrow('aborted');
      expect(unzip).toHaveBeenCalledTimes(1);
    });
  });

  it('unsubscribes after a failure', async () => {
    unzip.mockRejectedValue(new Error('ERR_CORRUPT_ARCHIVE'));

    await expect(extractEntries()).rejects.toThrow('ERR_CORRUPT_ARCHIVE');
    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('getOutputPath', () => {
  it.each([
    ['android', 'cache/out/backup/data.json'],
    ['ios', 'cache/out/backup\\data.json'],
  ])('on %s, maps a path with a backslash to %s', (platform, expectedPath) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(nativeArchiver.getOutputPath('cache/out', 'backup\\data.json')).toBe(expectedPath);
  });
});

describe('readHeader', () => {
  it('reads only the requested bytes and closes the file', async () => {
    const handle = { readBytes: (byteCount) => new Uint8Array(byteCount), close: jest.fn() };
    File.mockImplementation(() => ({ open: () => handle }));

    expect(await nativeArchiver.readHeader('cache/b.zip', 4)).toHaveLength(4);
    expect(handle.close).toHaveBeenCalled();
  });
});
