import { getFrameAspectRatio } from './photo-layout';

it.each([
  [2048, 1536, 4 / 3],
  [900, 2048, 4 / 5],
  [2048, 400, 16 / 9],
])('getFrameAspectRatio frames a %i × %i photo at %f', (width, height, expectedRatio) => {
  expect(getFrameAspectRatio([{ width, height }])).toBe(expectedRatio);
});

it('getFrameAspectRatio frames a photo of unknown size as a square', () => {
  expect(getFrameAspectRatio([{ width: null, height: null }])).toBe(1);
});
