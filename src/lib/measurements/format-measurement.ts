import type { LengthUnit, WeightUnit } from '@/lib/domain/units';

import { UNITS, WEIGHT_RANGE_G } from './measurement-units';

export interface Size {
  heightMm: number | null;
  widthMm: number | null;
}

const OUNCES_PER_POUND = 16;
/** Rounded down, because rounding to the nearest hundredth would exceed `WEIGHT_RANGE_G`. */
const MAX_OUNCES = Math.floor((WEIGHT_RANGE_G.max / UNITS.oz.factor) * 100) / 100;
/** The inch fractions that two decimal digits cannot express. */
const INCH_DENOMINATORS = [8, 16];

export function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Returns the length without its unit: "12.5", or "4 1/8" for an exact eighth of an inch. */
export function formatLengthAmount(lengthMm: number, unit: LengthUnit): string {
  const amount = lengthMm / UNITS[unit].factor;
  if (unit === 'in') return formatInches(roundToDigits(amount, 6));
  return String(roundToDigits(amount, unit === 'mm' ? 1 : 2));
}

/** Returns "12.5 cm". */
export function formatLength(lengthMm: number, unit: LengthUnit): string {
  return `${formatLengthAmount(lengthMm, unit)} ${unit}`;
}

/** Returns "12 × 8 cm", "12 cm tall", "8 cm wide", or null if `size` has neither dimension. */
export function formatSize({ heightMm, widthMm }: Size, unit: LengthUnit): string | null {
  if (heightMm === null) return widthMm === null ? null : `${formatLength(widthMm, unit)} wide`;
  if (widthMm === null) return `${formatLength(heightMm, unit)} tall`;
  return `${formatLengthAmount(heightMm, unit)} × ${formatLength(widthMm, unit)}`;
}

/** Returns the weight in grams without its unit. */
export function formatGramAmount(weightG: number): string {
  return String(roundToDigits(weightG, 1));
}

/** Returns "450 g", or "1 lb 4 oz", "2 lb" or "10 oz". */
export function formatWeight(weightG: number, unit: WeightUnit): string {
  if (unit === 'g') return `${formatGramAmount(weightG)} g`;
  const roundedOunces = roundToDigits(weightG / UNITS.oz.factor, 2);
  const totalOunces =
    weightG <= WEIGHT_RANGE_G.max ? Math.min(roundedOunces, MAX_OUNCES) : roundedOunces;
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  const ounces = roundToDigits(totalOunces % OUNCES_PER_POUND, 2);
  if (pounds === 0) return `${ounces} oz`;
  return ounces === 0 ? `${pounds} lb` : `${pounds} lb ${ounces} oz`;
}

function formatInches(inches: number): string {
  const roundedInches = roundToDigits(inches, 2);
  const denominator = INCH_DENOMINATORS.find((candidate) => Number.isInteger(inches * candidate));
  if (roundedInches === inches || denominator === undefined) return String(roundedInches);
  const fraction = `${(inches % 1) * denominator}/${denominator}`;
  return inches < 1 ? fraction : `${Math.floor(inches)} ${fraction}`;
}
