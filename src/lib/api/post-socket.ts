import { io, type Socket } from 'socket.io-client';

import type { ErrorCode, PostEvent, PostEventName, SocketAuth } from './api-types';
import type { Credentials, PostListener } from './feed-api';

const REFUSAL_RETRY_DELAY_MS = 10_000;
const UNAUTHORIZED_CODE: ErrorCode = 'unauthorized';

/** Connects to the server's live updates. Returns the function that disconnects. */
export function openPostSocket(
  baseUrl: string,
  credentials: Credentials,
  listener: PostListener,
): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const socket: Socket<Record<PostEventName, (event: PostEvent) => void>> = io(baseUrl, {
    transports: ['websocket'],
    auth: { token: credentials.token } satisfies SocketAuth,
    // By default, sockets to one URL share a cached connection manager.
    forceNew: true,
  });

  socket.on('connect', listener.onConnect);
  socket.onAny(listener.onEvent);

  // The client reconnects by itself after a network failure, but not in the two cases below.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    if (error.message === UNAUTHORIZED_CODE) credentials.onUnauthorized();
    else retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  });

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
