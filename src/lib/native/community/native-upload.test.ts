import { uploadNativeFile } from './native-upload';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 'multipart' },
  File: jest.fn((uri) => ({ upload: (url, options) => mockUpload(uri, url, options) })),
}));

const REQUEST = {
  url: 'https://api.example.com/media',
  fileUri: 'file:///photo.jpg',
  fieldName: 'file',
  mimeType: 'image/jpeg',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};

describe('uploadNativeFile', () => {
  it('starts a cancelable multipart upload in a foreground session', async () => {
    const { url, fileUri, ...options } = REQUEST;

    await uploadNativeFile(REQUEST);

    expect(mockUpload).toHaveBeenLastCalledWith(
      fileUri,
      url,
      expect.objectContaining({ ...options, uploadType: 'multipart', sessionType: 'foreground' }),
    );
  });

  it('returns an error status to the caller', async () => {
    const response = { status: 429, headers: { 'retry-after': '60' }, body: '{}' };
    mockUpload.mockResolvedValueOnce(response);

    expect(await uploadNativeFile(REQUEST)).toEqual(response);
  });

  it('reports progress as a fraction once the total is known', async () => {
    const onProgress = jest.fn();
    mockUpload.mockImplementationOnce(async (_uri, _url, options) => {
      options.onProgress({ bytesSent: 10, totalBytes: -1 });
      options.onProgress({ bytesSent: 50, totalBytes: 200 });
    });

    await uploadNativeFile({ ...REQUEST, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});
