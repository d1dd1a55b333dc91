// Transport failures that the real server does not produce. tests/contract covers its responses.
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFetchUpload } from '@dev/fakes/fetch-upload';

import { HttpFeedApi } from './http-feed-api';

let server;

async function connectApi(handleRequest, options = {}) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return new HttpFeedApi({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    credentials: { token: 'session-token', onUnauthorized: jest.fn() },
    uploadFile: createFetchUpload(async () => new Blob(['photo'])),
    ...options,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe.each([
  ['listPosts', (api) => api.listPosts()],
  ['uploadMedia', (api) => api.uploadMedia('file:///photo.jpg')],
])('%s', (_method, sendRequest) => {
  it.each([
    [200, 'no_response'],
    [413, 'payload_too_large'],
    [502, 'service_unavailable'],
  ])('maps an HTML page with status %i to %s', async (status, code) => {
    const api = await connectApi((_request, response) => response.writeHead(status).end('<html>'));

    await expect(sendRequest(api)).rejects.toMatchObject({ code });
  });

  it('maps a dropped connection to no_response', async () => {
    const api = await connectApi((request) => request.socket.destroy());

    await expect(sendRequest(api)).rejects.toMatchObject({ code: 'no_response' });
  });

  it('reads Retry-After', async () => {
    const api = await connectApi((_request, response) =>
      response
        .writeHead(429, { 'Content-Type': 'application/json', 'Retry-After': '90' })
        .end(JSON.stringify({ code: 'rate_limited', message: 'limit exceeded', fields: {} })),
    );

    await expect(sendRequest(api)).rejects.toMatchObject({
      retryAfterSeconds: 90,
      userMessage: expect.stringContaining('Try again in 2 minutes'),
    });
  });
});

describe('the request timeout', () => {
  it.each([
    ['headers', (_response, expireTimeout) => expireTimeout()],
    ['body', (response, expireTimeout) => response.writeHead(200).write('{', expireTimeout)],
  ])('ends the wait for the response %s', async (_part, stallResponse) => {
    const controller = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
    const api = await connectApi((_request, response) =>
      stallResponse(response, () => controller.abort()),
    );

    await expect(api.listPosts()).rejects.toMatchObject({ code: 'no_response' });
  });
});

describe('getMediaSource', () => {
  it('puts the token in a header and not in the URL', async () => {
    const api = await connectApi(jest.fn(), { baseUrl: 'https://api.example.com' });

    expect(api.getMediaSource('photo-key', 'thumbnail')).toEqual({
      uri: 'https://api.example.com/media/photo-key?size=thumbnail',
      headers: { Authorization: 'Bearer session-token' },
    });
  });
});
