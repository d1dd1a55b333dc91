import { describeMeasuredShrinkage, describePrediction } from './describe-shrinkage';

describe('describePrediction', () => {
  const shrinkage = { fraction: 0.12, pieceCount: 7 };

  it('states the finished size and the piece count', () => {
    const formed = { heightMm: 114.3, widthMm: 95.25 };

    expect(describePrediction('Speckled buff', shrinkage, formed, 'in')).toBe(
      'Your Speckled buff shrinks 12% (7 pieces), so this should finish about 4 × 3.3 in.',
    );
  });

  it('asks for a size when the piece has none', () => {
    const formed = { heightMm: null, widthMm: null };

    expect(describePrediction('Porcelain', shrinkage, formed, 'cm')).toContain('Add a size');
  });
});

describe('describeMeasuredShrinkage', () => {
  it.each([
    [88, 180, 'Shrank 11% since it was formed: 12% in height and 10% in width.'],
    [87.5, null, 'Shrank 12.5% in height since it was formed.'],
    [88, 240, 'Shrank 12% in height since it was formed.'],
    [120, null, 'This is larger than it was at Formed. Check both measurements.'],
    [null, null, null],
  ])('describes 100 × 200 mm finishing at %s × %s mm', (heightMm, widthMm, expected) => {
    const formed = { heightMm: 100, widthMm: 200 };

    expect(describeMeasuredShrinkage(formed, { heightMm, widthMm })).toBe(expected);
  });
});
