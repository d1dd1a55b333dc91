import { File, UploadType } from 'expo-file-system';

import type { UploadRequest, UploadResponse } from '@/lib/api/http-transport';

/** Both platforms fail the upload after 60 seconds without progress. */
export async function uploadNativeFile({
  url,
  fileUri,
  onProgress,
  ...options
}: UploadRequest): Promise<UploadResponse> {
  return new File(fileUri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    // An iOS background session waits for a connection, and could outlive a sign-out.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
    },
  });
}
