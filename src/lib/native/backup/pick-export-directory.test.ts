import { Directory, File } from 'expo-file-system';

import { pickExportDirectory } from './pick-export-directory';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: class {
    constructor(uri, size) {
      Object.assign(this, { uri, size, name: uri.split('/').at(-1), delete: jest.fn() });
    }
  },
}));
jest.mock('../native-file-store', () => ({
  nativeFileStore: { resolveUri: (path) => `file:///${path}` },
}));

/** Picks a directory that holds `existingFiles`, and in which a copy creates `createdFiles`. */
function pickDirectory({ existingFiles = [], createdFiles = [], copyError }) {
  const files = [...existingFiles];
  File.prototype.copy = async () => {
    files.push(...createdFiles);
    if (copyError) throw copyError;
  };
  Directory.pickDirectoryAsync.mockResolvedValue({ list: () => files });
  return pickExportDirectory();
}

describe('pickExportDirectory', () => {
  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(
        Object.assign(new Error('canceled'), { code }),
      );

      expect(await pickExportDirectory()).toBeNull();
    },
  );

  it('rejects with any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));

    await expect(pickExportDirectory()).rejects.toThrow('no activity');
  });
});

describe('saveCopy', () => {
  it('returns the size of a copy whose URI omits its name', async () => {
    const directory = await pickDirectory({
      existingFiles: [new File('content://provider/41', 10)],
      createdFiles: [new File('content://provider/42', 500)],
    });

    expect(await directory.saveCopy('cache/backup.zip')).toBe(500);
  });

  it('ignores a file that another app created meanwhile', async () => {
    const directory = await pickDirectory({
      createdFiles: [
        new File('file:///out/other.pdf', 10),
        new File('file:///out/backup.zip', 500),
      ],
    });

    expect(await directory.saveCopy('cache/backup.zip')).toBe(500);
  });

  it('returns null if no copy appeared', async () => {
    const directory = await pickDirectory({});

    expect(await directory.saveCopy('cache/backup.zip')).toBeNull();
  });
});

describe('deleteCopy', () => {
  const copyError = new Error('copy failed');

  it('deletes the partial file of a failed copy', async () => {
    const partialFile = new File('file:///out/backup.zip', 10);
    const directory = await pickDirectory({ createdFiles: [partialFile], copyError });
    await expect(directory.saveCopy('cache/backup.zip')).rejects.toBe(copyError);

    await directory.deleteCopy();

    expect(partialFile.delete).toHaveBeenCalled();
  });

  it('keeps a file of the same name that existed before', async () => {
    const existingFile = new File('file:///out/backup.zip', 500);
    const directory = await pickDirectory({ existingFiles: [existingFile], copyError });
    await expect(directory.saveCopy('cache/backup.zip')).rejects.toBe(copyError);

    await directory.deleteCopy();

    expect(existingFile.delete).not.toHaveBeenCalled();
  });
});
