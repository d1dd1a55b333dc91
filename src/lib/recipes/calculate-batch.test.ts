import { buildAdditive, buildBaseLine } from '@tests/support/test-library';

import { calculateBatch, formatBatchWeight } from './calculate-batch';

function calculateWeights(lines, batchWeightG) {
  return calculateBatch(lines, batchWeightG).map((line) => line.weightG);
}

function buildBase(amounts, unit = 'pct') {
  return amounts.map((amount, index) => buildBaseLine(`Ingredient ${index}`, amount, unit));
}

describe('calculateBatch', () => {
  it('scales Leach 40/30/20/10 plus 1 of iron to 5,000 g', () => {
    const lines = [...buildBase([40, 30, 20, 10]), buildAdditive('Iron', 1)];

    expect(calculateWeights(lines, 5000)).toEqual([2000, 1500, 1000, 500, 50]);
  });

  it('scales a base that does not total 100 to the batch weight', () => {
    expect(calculateWeights(buildBase([60, 40, 25]), 1000)).toEqual([480, 320, 200]);
  });

  it('scales an additive by the factor of the base', () => {
    expect(calculateWeights([...buildBase([100, 25]), buildAdditive('Rutile', 5)], 1000)).toEqual([
      800, 200, 40,
    ]);
  });

  it('takes a percent additive on a base in grams as a percentage of the base', () => {
    const lines = [...buildBase([300, 100], 'g'), buildAdditive('Rutile', 5)];

    expect(calculateWeights(lines, 1000)).toEqual([750, 250, 50]);
  });

  it('scales a gram additive with a base in grams', () => {
    const lines = [...buildBase([300, 100], 'g'), buildAdditive('Rutile', 5, 'g')];

    expect(calculateWeights(lines, 1000)).toEqual([750, 250, 12.5]);
  });

  it('rounds to 0.1 g', () => {
    expect(calculateWeights(buildBase([1, 2]), 100)).toEqual([33.3, 66.7]);
  });

  it('rounds an exact half up', () => {
    expect(
      calculateWeights(
        [...buildBase([100]), buildAdditive('Cobalt', 0.35), buildAdditive('Tin', 1.15)],
        100,
      ),
    ).toEqual([100, 0.4, 1.2]);
  });

  it('returns no lines for a recipe without a base', () => {
    expect(calculateBatch([buildAdditive('Rutile', 4)], 1000)).toEqual([]);
  });
});

describe('formatBatchWeight', () => {
  it.each([
    [2000, '2,000 g'],
    [12.5, '12.5 g'],
    [0, '< 0.1 g'],
  ])('formats %d as %s', (weightG, expected) => {
    expect(formatBatchWeight(weightG)).toBe(expected);
  });
});
