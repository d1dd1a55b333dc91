import { parseTags, toggleTag } from './tags';

describe('parseTags', () => {
  it.each([
    [' handles,  Cone   6 ,', ['handles', 'Cone 6']],
    ['#handles #rims,#feet', ['handles', 'rims', 'feet']],
    ['Émail, email', ['Émail']],
    ['#6 tile', ['#6 tile']],
    ['', []],
  ])('reads %j', (text, expectedTags) => {
    expect(parseTags(text)).toEqual(expectedTags);
  });
});

describe('toggleTag', () => {
  it('appends a missing tag', () => {
    expect(toggleTag('rims,', 'glaze')).toBe('rims, glaze');
  });

  it('removes a tag in any spelling', () => {
    expect(toggleTag('Glaze, rims', 'glaze')).toBe('rims');
  });
});
