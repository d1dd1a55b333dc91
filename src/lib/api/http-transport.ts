import { z } from 'zod';

import { ApiError, isApiErrorCode, type ApiErrorCode } from './api-error';
import type { UploadOptions } from './feed-api';

export interface UploadRequest extends UploadOptions {
  url: string;
  fileUri: string;
  fieldName: string;
  mimeType: string;
  headers: Record<string, string>;
}

export interface UploadResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** Posts one file as multipart form data. Resolves for any status; rejects if no response arrives. */
export type UploadFile = (request: UploadRequest) => Promise<UploadResponse>;

/** The result of an openapi-fetch call. `error` is the body of a response that is not `ok`. */
export interface HttpResult<Data> {
  data?: Data;
  error?: unknown;
  response: Pick<Response, 'ok' | 'status' | 'headers'>;
}

const errorBodySchema = z.object({
  code: z.custom<ApiErrorCode>(isApiErrorCode),
  message: z.string(),
});

// A proxy in front of the server sends these without an error body.
const ERROR_CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  413: 'payload_too_large',
  429: 'rate_limited',
};

export function buildResponseError({ error, response }: HttpResult<unknown>): ApiError {
  const body = errorBodySchema.safeParse(error).data;
  return new ApiError(
    body?.code ?? ERROR_CODES_BY_STATUS[response.status] ?? 'service_unavailable',
    `HTTP ${response.status}: ${body?.message ?? 'no error body'}`,
    { retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined },
  );
}

export function parseUploadResponse<Data>(upload: UploadResponse): HttpResult<Data> {
  const headers = new Headers(upload.headers);
  const response = { ok: upload.status < 300, status: upload.status, headers };
  if (response.ok) return { data: JSON.parse(upload.body) as Data, response };
  const isJson = headers.get('Content-Type')?.startsWith('application/json');
  return { error: isJson ? JSON.parse(upload.body) : upload.body, response };
}
