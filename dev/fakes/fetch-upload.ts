import type { UploadFile } from '@/lib/api/http-transport';

/** An `UploadFile` for browsers and Node. `fetch` reports no progress until it completes. */
export function createFetchUpload(readBlob: (fileUri: string) => Promise<Blob>): UploadFile {
  return async ({ url, fileUri, fieldName, mimeType, headers, signal, onProgress }) => {
    const body = new FormData();
    body.append(fieldName, new Blob([await readBlob(fileUri)], { type: mimeType }), 'upload');
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress?.(1);
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  };
}
