import { formatLength, formatSize, formatWeight } from './format-measurement';

describe('formatLength', () => {
  it.each([
    [125, 'cm', '12.5 cm'],
    [114.3, 'mm', '114.3 mm'],
    [114.3, 'in', '4.5 in'],
    [95.25, 'in', '3.75 in'],
    [104.775, 'in', '4 1/8 in'],
    [4.7625, 'in', '3/16 in'],
    [120, 'in', '4.72 in'],
  ])('formats %d mm in %s as %j', (lengthMm, unit, expected) => {
    expect(formatLength(lengthMm, unit)).toBe(expected);
  });
});

describe('formatWeight', () => {
  it.each([
    [1250, 'g', '1250 g'],
    [566.99, 'g', '567 g'],
    [566.99, 'lb', '1 lb 4 oz'],
    [283.5, 'lb', '10 oz'],
    [907.1, 'lb', '2 lb'],
  ])('formats %d g in %s as %j', (weightG, unit, expected) => {
    expect(formatWeight(weightG, unit)).toBe(expected);
  });
});

describe('formatSize', () => {
  it.each([
    [120, 80, '12 × 8 cm'],
    [120, null, '12 cm tall'],
    [null, 80, '8 cm wide'],
    [null, null, null],
  ])('formats height %s and width %s as %j', (heightMm, widthMm, expected) => {
    expect(formatSize({ heightMm, widthMm }, 'cm')).toBe(expected);
  });
});
