import fc from 'fast-check';

import { LENGTH_UNITS, WEIGHT_UNITS } from '@/lib/domain/units';

import {
  formatGramAmount,
  formatLength,
  formatLengthAmount,
  formatWeight,
} from './format-measurement';
import { LENGTH_RANGE_MM, WEIGHT_RANGE_G } from './measurement-units';
import { includesUnitName, parseLength, parseWeight } from './parse-measurement';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

describe('parseLength', () => {
  it.each([
    ['120', 'mm', 120],
    ['12,5', 'cm', 125],
    ['12.5 CM', 'in', 125],
    ['.75', 'in', 19.05],
    ['5"', 'cm', 127],
    ['4 1/2"', 'in', 114.3],
    ['4½', 'in', 114.3],
    ['1/4”', 'in', 6.35],
    ['1.25 inches', 'cm', 31.75],
    ['4 ½ in.', 'cm', 114.3],
    ['4-1/2', 'in', 114.3],
    ['4 1 / 2', 'in', 114.3],
    ['11/16', 'in', 17.4625],
    ['⅜', 'in', 9.525],
    ["5''", 'cm', 127],
    ['5’’', 'cm', 127],
    ['5″', 'cm', 127],
    ['1\' 2"', 'cm', 355.6],
    ['1 ft 2 1/2 in', 'in', 368.3],
    ['12.', 'cm', 120],
    [',5', 'cm', 5],
    [' 12\u00a0cm ', 'in', 120],
    ['120mm', 'in', 120],
    ['12 centimetres', 'in', 120],
    ['1,2 m', 'cm', 1200],
    ['１２．５ｃｍ', 'in', 125],
    ['12㎝', 'in', 120],
    ['١٢٫٥', 'cm', 125],
    ['۱۲', 'cm', 120],
    ['\u200e12\u200b', 'cm', 120],
    ['4 - 1/2', 'in', 114.3],
    ['4–1/2', 'in', 114.3],
    ['4 and 1/2', 'in', 114.3],
    ['4 & ½"', 'in', 114.3],
    ['4+1/2', 'in', 114.3],
    ['1\'-2"', 'in', 355.6],
    ['12 cm 5 mm', 'cm', 125],
    ['12·5', 'cm', 125],
    ['12。5', 'cm', 125],
    ['1,250', 'mm', 1250],
    ['1,250', 'cm', 12.5],
    ['4.125', 'in', 104.775],
    ['0.1', 'cm', 1],
    ['200', 'cm', 2000],
  ])('reads %j in %s as %d mm', (text, unit, expectedMm) => {
    expect(parseLength(text, unit)).toEqual({ ok: true, value: expectedMm });
  });

  it.each(['', '  ', '\n'])('reads the blank text %j as null', (text) => {
    expect(parseLength(text, 'cm')).toEqual({ ok: true, value: null });
  });

  // prettier-ignore
  it.each([
    '0', '-3', '−3', '201 cm', '0.09', '12 x 8', '12x', '500 g', '4-5', '4 5', '1.2.3', '1e2', '0x10',
    '41/2', '8/12', '1/0', '4.5 1/2', '4²', '12%', 'about 12', 'cm', '.', 'Infinity', '12 cm 8 cm',
    "1' 2", '2 in 1 ft', '1 250',
  ])('refuses %j', (text) => {
    expect(parseLength(text, 'cm').ok).toBe(false);
  });

  it.each([
    ['mm', 'Enter 1 mm to 2000 mm.'],
    ['cm', 'Enter 0.1 cm to 200 cm.'],
    ['in', 'Enter 0.04 in to 78.74 in.'],
  ])('states the range in %s', (unit, expectedError) => {
    expect(parseLength('3 m', unit)).toEqual({ ok: false, error: expectedError });
  });

  it.each([
    ['500 g', 'That’s a weight. Enter one length, like 4.5 or 4 1/2.'],
    ['41/2', 'That fraction isn’t clear. Write it like 3/4 or 4 1/2.'],
    ['-3', 'Enter a number above zero.'],
  ])('names the cause of refusing %j', (text, expectedError) => {
    expect(parseLength(text, 'in')).toEqual({ ok: false, error: expectedError });
  });

  it.each([
    ['12 x 8', 'That’s two measurements.'],
    ['4" by 3"', 'That’s two measurements.'],
    ['12 cm 8 cm', 'That’s two measurements.'],
    ['12 cm, 120 mm', 'That’s two measurements.'],
    ['12-13', 'That’s a range.'],
    ['12–13 cm', 'That’s a range.'],
    ['4 to 4-1/2', 'That’s a range.'],
    ['4-4 1/2', 'That’s a range.'],
    ['about 12', 'Can’t read “about”.'],
    ['approx. 4-1/2 in', 'Can’t read “approx”.'],
    ['12 cn', 'Can’t read “cn”.'],
    ['1O', 'Can’t read “o”.'],
    ['twelve', 'That has no digits.'],
    ['1m20', 'The last number has no unit.'],
    ['1'.repeat(41), 'That’s too many characters.'],
  ])('refuses %j with the cause %j', (text, expectedCause) => {
    const expectedError = `${expectedCause} Enter one length, like 4.5 or 4 1/2.`;

    expect(parseLength(text, 'in')).toEqual({ ok: false, error: expectedError });
  });

  it('refuses a million digits', () => {
    expect(parseLength('1'.repeat(1_000_000), 'cm').ok).toBe(false);
  });
});

describe('parseWeight', () => {
  it.each([
    ['450', 'g', 450],
    ['0,62 kg', 'g', 620],
    ['10,000 grams', 'g', 10000],
    ['10 oz.', 'g', 283.5],
    ['1 lb 4 oz', 'lb', 566.99],
    ['1.25', 'lb', 566.99],
    ['4.25#', 'g', 1927.77],
    ['1 1/8 pound', 'g', 510.29],
    ['1,250 kg', 'g', 1250],
    ['1.250 kg', 'g', 1250],
    ['1,250', 'lb', 566.99],
    ['1 250 g', 'lb', 1250],
    ['1,250.5', 'g', 1250.5],
    ['1.250,5', 'g', 1250.5],
    ['450,5', 'g', 450.5],
    ['450gr', 'lb', 450],
    ['2 Kilos', 'g', 2000],
    ['1 kg 250 g', 'g', 1250],
    ['2 lbs.', 'g', 907.18],
    ['1½ lb', 'g', 680.39],
    ['1lb4oz', 'g', 566.99],
    ['1 lb., 4 oz.', 'g', 566.99],
    ['1 pound and 4 ounces', 'g', 566.99],
    ['1# 4oz', 'g', 566.99],
    ['1lb-4oz', 'g', 566.99],
    ['1 lb + 4 oz', 'g', 566.99],
    ['2 Ibs', 'g', 907.18],
    ['450 grs', 'lb', 450],
    ['450 Gramm', 'lb', 450],
    ['1 lb 4 1/2 oz', 'lb', 581.17],
    ['0 lb 12.5 oz', 'lb', 354.37],
    ['50 kg', 'g', 50000],
  ])('reads %j in %s as %d g', (text, unit, expectedG) => {
    expect(parseWeight(text, unit)).toEqual({ ok: true, value: expect.closeTo(expectedG, 2) });
  });

  // prettier-ignore
  it.each([
    '1.000 g', '51 kg', '12 oz mug', '0.5', '0,500', '12 cm', '1 lb 4', '4 oz 1 lb', '1.5 lb 4 oz',
    '1 lb 200 g', '1,25,0', '400-450', '1 4 oz', '20+150', '1 lb, 16 oz', '1 kg-1200 g',
    '1 lb (454 g)',
  ])('refuses %j', (text) => {
    expect(parseWeight(text, 'g').ok).toBe(false);
  });

  it('asks which reading of a point before three digits was meant', () => {
    expect(parseWeight('1.000 g', 'g')).toEqual({ ok: false, error: 'Did you mean 1000 or 1?' });
  });

  it.each([
    ['g', 'Enter 1 g to 50000 g.'],
    ['lb', 'Enter 0.04 oz to 110 lb 3.69 oz.'],
  ])('states the range in %s', (unit, expectedError) => {
    expect(parseWeight('51 kg', unit)).toEqual({ ok: false, error: expectedError });
  });
});

describe('includesUnitName', () => {
  it.each([
    ['', false],
    ['4 1/2', false],
    ['4"', true],
    ['1 LB', true],
  ])('for %j returns %s', (text, expected) => {
    expect(includesUnitName(text)).toBe(expected);
  });
});

describe('properties', () => {
  const lengthsMm = fc.oneof(
    fc.double({ ...LENGTH_RANGE_MM, noNaN: true }),
    fc.integer({ min: 1, max: 78 * 16 }).map((sixteenths) => (sixteenths * 25.4) / 16),
  );
  const weightsG = fc.oneof(
    fc.double({ ...WEIGHT_RANGE_G, noNaN: true }),
    fc.integer({ min: 1, max: 110 }).map((pounds) => pounds * 453.59237 - 0.01),
  );

  describe.each([
    ...LENGTH_UNITS.map((unit) => ({
      unit,
      formatValue: formatLengthAmount,
      parseText: parseLength,
      values: lengthsMm,
    })),
    ...LENGTH_UNITS.map((unit) => ({
      unit,
      formatValue: formatLength,
      parseText: parseLength,
      values: lengthsMm,
    })),
    ...WEIGHT_UNITS.map((unit) => ({
      unit,
      formatValue: formatWeight,
      parseText: parseWeight,
      values: weightsG,
    })),
    { unit: 'g', formatValue: formatGramAmount, parseText: parseWeight, values: weightsG },
  ])('$formatValue.name in $unit', ({ unit, formatValue, parseText, values }) => {
    it('parses back to within 0.25 mm or g of the stored value', () => {
      const property = fc.property(values, (value) => {
        const result = parseText(formatValue(value, unit), unit);
        expect(Math.abs(result.value - value)).toBeLessThan(0.25);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });

    it('displays the same text after it is parsed back', () => {
      const property = fc.property(values, (value) => {
        const text = formatValue(value, unit);
        expect(formatValue(parseText(text, unit).value, unit)).toBe(text);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });
  });

  it('never accepts a value outside the range', () => {
    const tokens = fc.constantFrom(...'0123456789.,/- ½#', 'g', 'kg', 'lb', 'oz');
    const property = fc.property(fc.string({ unit: tokens }), (text) => {
      const value = parseWeight(text, 'g').value ?? WEIGHT_RANGE_G.min;
      expect(value).toBeGreaterThanOrEqual(WEIGHT_RANGE_G.min);
      expect(value).toBeLessThanOrEqual(WEIGHT_RANGE_G.max);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
