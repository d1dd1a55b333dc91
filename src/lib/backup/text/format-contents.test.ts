import dayjs from 'dayjs';

import {
  formatBriefContentsList,
  formatContentsLine,
  formatExportAge,
  formatFileSize,
} from './format-contents';

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [999_001, '1 MB'],
    [317_200_000, '318 MB'],
    [999_000_001, '1 GB'],
    [2_010_000_000, '2.1 GB'],
  ])('rounds %d bytes up to %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});

describe('formatExportAge', () => {
  it.each([
    [-1, 'Today'],
    [0, 'Today'],
    [1, 'Yesterday'],
    [3, '3 days ago'],
  ])('formats an age of %d days as %s', (dayCount, expected) => {
    expect(formatExportAge(dayjs().subtract(dayCount, 'day').toISOString())).toBe(expected);
  });
});

describe('formatContentsLine', () => {
  it('omits every zero count except that of pieces', () => {
    const counts = { piece: 0, photo: 2, video: 0 };

    expect(formatContentsLine(counts, ['photo', 'video'])).toBe('0\u00A0pieces · 2\u00A0photos');
  });
});

describe('formatBriefContentsList', () => {
  it.each([
    [{ piece: 0 }, ''],
    [{ recipe: 1 }, '1 recipe'],
    [{ piece: 2, photo: 5, folder: 1 }, '2 pieces, 5 photos and 1 folder'],
    [{ piece: 2, photo: 5, folder: 1, layer: 3 }, '2 pieces, 5 photos and 4 other items'],
  ])('formats %j as %j', (counts, expected) => {
    expect(formatBriefContentsList(counts)).toBe(expected);
  });
});
