export interface Range {
  min: number;
  max: number;
}

export const LENGTH_RANGE_MM: Range = { min: 1, max: 2000 };
export const WEIGHT_RANGE_G: Range = { min: 1, max: 50_000 };

export type Quantity = 'length' | 'weight';
export type UnitSymbol = 'mm' | 'cm' | 'm' | 'in' | 'ft' | 'g' | 'kg' | 'oz' | 'lb';

export interface Unit {
  quantity: Quantity;
  /** The size of the unit in millimeters or grams. */
  factor: number;
  /** Matches the unit's spellings in lowercase. */
  pattern: RegExp;
  /** The unit that may follow this one, as in "1 lb 4 oz". */
  minorUnit?: UnitSymbol;
  /** Whether amounts reach the thousands, so that their digits may be grouped. */
  hasGroupedDigits?: boolean;
}

export const UNITS: Record<UnitSymbol, Unit> = {
  mm: {
    quantity: 'length',
    factor: 1,
    pattern: /^(mms?|millimet(er|re)s?)$/,
    hasGroupedDigits: true,
  },
  cm: { quantity: 'length', factor: 10, pattern: /^(cms?|centimet(er|re)s?)$/, minorUnit: 'mm' },
  m: { quantity: 'length', factor: 1000, pattern: /^(m|met(er|re)s?)$/, minorUnit: 'cm' },
  in: { quantity: 'length', factor: 25.4, pattern: /^(ins?|inch(es)?|["“”″]|['‘’′]{2})$/ },
  ft: { quantity: 'length', factor: 304.8, pattern: /^(ft|foot|feet|['‘’′])$/, minorUnit: 'in' },
  g: {
    quantity: 'weight',
    factor: 1,
    pattern: /^(g|grs?|gms?|gram(me?)?s?)$/,
    hasGroupedDigits: true,
  },
  kg: { quantity: 'weight', factor: 1000, pattern: /^(kgs?|kilo(gram(me)?)?s?)$/, minorUnit: 'g' },
  oz: { quantity: 'weight', factor: 28.349523125, pattern: /^(ozs?|ounces?)$/ },
  // "Ibs" with a capital I is a common spelling of "lbs".
  lb: { quantity: 'weight', factor: 453.59237, pattern: /^([il]bs?|pounds?|#)$/, minorUnit: 'oz' },
};

export function findUnit(lowercaseName: string): Unit | undefined {
  return Object.values(UNITS).find((unit) => unit.pattern.test(lowercaseName));
}
