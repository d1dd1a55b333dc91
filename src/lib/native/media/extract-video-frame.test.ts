import { createVideoPlayer } from 'expo-video';

import { encodeJpeg } from './encode-jpeg';
import { extractVideoFrame } from './extract-video-frame';

jest.mock('./encode-jpeg', () => ({ encodeJpeg: jest.fn() }));

describe('extractVideoFrame', () => {
  let player, frame;

  function setStatus(status) {
    player.status = status;
    player.emitter.emit('statusChange', { status });
  }

  beforeEach(() => {
    jest.useFakeTimers();
    frame = { release: jest.fn() };
    player = createVideoPlayer(null);
    player.status = 'loading';
    player.generateThumbnailsAsync = async () => (player.status === 'readyToPlay' ? [frame] : []);
    createVideoPlayer.mockReturnValueOnce(player);
  });

  it('encodes the frame after the player becomes ready', async () => {
    const extraction = extractVideoFrame('file:///video.mov', 512);

    await jest.advanceTimersByTimeAsync(100);
    setStatus('readyToPlay');
    await extraction;

    expect(encodeJpeg).toHaveBeenCalledWith(frame, 512);
  });

  it('releases the frame and the player', async () => {
    setStatus('readyToPlay');

    await extractVideoFrame('file:///video.mov', 512);

    expect(frame.release).toHaveBeenCalled();
    expect(player.release).toHaveBeenCalled();
  });

  it('rejects if the player reports an error', async () => {
    const extraction = extractVideoFrame('file:///video.mov', 512);

    setStatus('error');

    await expect(extraction).rejects.toThrow('status is error');
  });

  it('rejects after the load timeout', async () => {
    const extraction = extractVideoFrame('file:///video.mov', 512);

    jest.advanceTimersByTime(10_000);

    await expect(extraction).rejects.toThrow('timeout');
  });
});
