import { pollFileSize } from './file-sizes';

describe('pollFileSize', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('reports the growing size until the write ends', async () => {
    const getFileSize = jest.fn().mockResolvedValueOnce(null).mockResolvedValue(500);
    const onSize = jest.fn();

    await pollFileSize({ getFileSize }, 'cache/a.zip', onSize, () =>
      jest.advanceTimersByTimeAsync(500),
    );
    await jest.advanceTimersByTimeAsync(500);

    expect(onSize.mock.calls).toEqual([[0], [500]]);
  });
});
