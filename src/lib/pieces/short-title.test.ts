import { getShortTitle } from './short-title';

describe('getShortTitle', () => {
  it.each([
    ['a short title', { title: 'Market mug', form: 'Mug' }, 'Market mug'],
    ['a long title', { title: 'x'.repeat(120), form: 'Mug' }, 'Mug #12'],
    ['a long form', { title: null, form: 'x'.repeat(60) }, 'Piece #12'],
  ])('names a piece with %s', (_description, fields, expectedTitle) => {
    expect(getShortTitle({ ...fields, pieceNumber: 12 })).toBe(expectedTitle);
  });
});
