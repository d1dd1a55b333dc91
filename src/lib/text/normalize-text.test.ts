import { normalizeText, trimToNull } from './normalize-text';

describe('normalizeText', () => {
  it.each([
    ['case', 'CELADON', 'celadon'],
    ['accents', 'Céladon', 'celadon'],
    ['repeated spaces', ' Floating \u00a0 Blue\n', 'floating blue'],
    ['smart punctuation', 'Randy’s Red', "randy's red"],
    ['full-width letters', 'ＥＰＫ', 'epk'],
    ['Cyrillic case', 'Глазурь', 'глазурь'],
    ['Greek final sigma', 'ΠΗΛΟΣ', 'πηλοσ'],
  ])('folds %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('keeps Japanese voicing marks', () => {
    expect(normalizeText('どんぶり')).toBe('どんぶり');
  });
});

describe('trimToNull', () => {
  it.each([
    [' Mug ', 'Mug'],
    [' \n', null],
  ])('converts %j to %j', (text, expected) => {
    expect(trimToNull(text)).toBe(expected);
  });
});
