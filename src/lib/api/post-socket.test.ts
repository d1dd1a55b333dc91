// Cases that need an outage or over 100 posts on the real server. tests/contract covers the rest.
import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { openPostSocket } from './post-socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

let socket, closeSocket;

beforeEach(() => {
  const members = { active: false, onAny: jest.fn(), connect: jest.fn(), disconnect: jest.fn() };
  socket = Object.assign(new EventEmitter(), members);
  io.mockReturnValue(socket);
  closeSocket = openPostSocket(
    'https://api.example.com',
    { token: 'session-token', onUnauthorized: jest.fn() },
    { onConnect: jest.fn(), onEvent: jest.fn() },
  );
});

describe('openPostSocket', () => {
  it('connects again when the server disconnects it', () => {
    socket.emit('disconnect', 'io server disconnect');

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });
});

describe('openPostSocket after a service_unavailable refusal', () => {
  beforeEach(() => {
    socket.emit('connect_error', new Error('service_unavailable'));
  });

  it('connects again after a delay', () => {
    jest.runAllTimers();

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });

  it('does not connect again once it is closed', () => {
    closeSocket();
    jest.runAllTimers();

    expect(socket.connect).not.toHaveBeenCalled();
  });
});
