import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createNativeBackupServices } from './native-backup-services';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../native-file-store', () => ({
  nativeFileStore: { resolveUri: (path) => `file:///${path}` },
}));

const { pickBackupFile, shareArchive } = createNativeBackupServices();

afterEach(() => jest.restoreAllMocks());

describe('pickBackupFile', () => {
  beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

  it('accepts every type and makes no blocking copy', async () => {
    await pickBackupFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it('returns null if the user cancels', async () => {
    expect(await pickBackupFile()).toBeNull();
  });

  it.each([
    ['ios', true],
    ['android', false],
  ])('on %s, sets isTemporaryCopy to %s', async (platform, isTemporaryCopy) => {
    jest.replaceProperty(Platform, 'OS', platform);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'picked', size: 9 }] });

    expect(await pickBackupFile()).toEqual({ uri: 'picked', sizeBytes: 9, isTemporaryCopy });
  });
});

describe('shareArchive', () => {
  it('shares the file as a zip archive', async () => {
    await shareArchive('cache/backup.zip');

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/backup.zip',
      expect.objectContaining({ mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    );
  });
});
