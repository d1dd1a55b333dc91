import { EventEmitter } from 'node:events';

import { useMemo } from 'react';

export { View as VideoView } from 'react-native';

class MockVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  emitter = new EventEmitter();
  seekBy = jest.fn();
  release = jest.fn();
  generateThumbnailsAsync = jest.fn(async () => []);

  constructor(source) {
    this.source = source;
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.playing = true;
    this.emitter.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emitter.emit('playingChange', { isPlaying: false });
  }
}

export const createVideoPlayer = jest.fn((source) => new MockVideoPlayer(source));

export function useVideoPlayer(source) {
  return useMemo(() => createVideoPlayer(source), [source]);
}
