import type { LengthUnit, WeightUnit } from '@/lib/domain/units';

import { describeSyntaxError, TWO_MEASUREMENTS_ERROR } from './describe-syntax-error';
import { formatLength, formatWeight, roundToDigits } from './format-measurement';
import {
  findUnit,
  LENGTH_RANGE_MM,
  UNITS,
  WEIGHT_RANGE_G,
  type Range,
  type Unit,
} from './measurement-units';
import {
  normalizeNumerals,
  parseGroupedNumber,
  parseNumber,
  type ParseResult,
} from './parse-number';

/** `value` is in millimeters or grams, and is null for blank text. */
export type MeasurementResult = ParseResult<number | null>;

const MAX_MEASUREMENT_TEXT_LENGTH = 40;

type DefaultUnit = LengthUnit | WeightUnit;

interface Term {
  amountText: string;
  unit: Unit;
  /** The unit of the preceding term, if there is one. */
  majorUnit?: Unit;
}

const AMOUNT = String.raw`([.,]?\d[\d.,/ ]*)`;
const UNIT_NAME = String.raw`([a-z]+|["“”″'‘’′#]+)\.?`;
const TERM_SEPARATOR = ' ?(?:and|[-,&+])? ?';
const SINGLE_TERM = new RegExp(`^${AMOUNT}(?:${UNIT_NAME})?$`);
const TWO_TERMS = new RegExp(`^(\\d+) ?${UNIT_NAME}${TERM_SEPARATOR}${AMOUNT}${UNIT_NAME}$`);
/** The word or symbol before the fraction in "4 and 1/2" or "4-1/2". */
const FRACTION_SEPARATOR = / ?(?:and|[-&+]) ?(?=\d+ ?\/)/;

/** Removes floating-point noise from a conversion, so that 0.75 in equals 19.05 mm. */
const CONVERSION_FRACTION_DIGITS = 9;

const EXAMPLES: Record<DefaultUnit, string> = {
  mm: '120 or 12 cm',
  cm: '12.5 or 125 mm',
  in: '4.5 or 4 1/2',
  g: '450 or 1.2 kg',
  lb: '1.25 or 1 lb 4 oz',
};

/** Parses a typed length, such as "12,5", "120 mm" or `4 1/2"`, into millimeters. */
export function parseLength(text: string, defaultUnit: LengthUnit): MeasurementResult {
  const result = parseMeasurement(text, defaultUnit);
  return checkRange(result, LENGTH_RANGE_MM, (limit) => formatLength(limit, defaultUnit));
}

/** Parses a typed weight, such as "450", "0,62 kg" or "1 lb 4 oz", into grams. */
export function parseWeight(text: string, defaultUnit: WeightUnit): MeasurementResult {
  const result = parseMeasurement(text, defaultUnit);
  return checkRange(result, WEIGHT_RANGE_G, (limit) => formatWeight(limit, defaultUnit));
}

/** Returns whether `text` has a word or symbol that would replace the default unit. */
export function includesUnitName(text: string): boolean {
  return new RegExp(UNIT_NAME, 'i').test(text);
}

function checkRange(
  result: MeasurementResult,
  { min, max }: Range,
  formatLimit: (limit: number) => string,
): MeasurementResult {
  if (!result.ok || result.value === null) return result;
  if (result.value >= min && result.value <= max) return result;
  return { ok: false, error: `Enter ${formatLimit(min)} to ${formatLimit(max)}.` };
}

function parseMeasurement(text: string, defaultUnit: DefaultUnit): MeasurementResult {
  const normalizedText = normalizeNumerals(text).toLowerCase();
  if (normalizedText === '') return { ok: true, value: null };
  if (normalizedText.startsWith('-')) return { ok: false, error: 'Enter a number above zero.' };
  if (normalizedText.length > MAX_MEASUREMENT_TEXT_LENGTH) {
    return buildError('That’s too many characters.', defaultUnit);
  }

  const termsText = normalizedText.replace(FRACTION_SEPARATOR, ' ');
  const terms = splitTerms(termsText, UNITS[defaultUnit]);
  if (!terms) return buildError(describeSyntaxError(termsText), defaultUnit);
  return sumTerms(terms, defaultUnit);
}

function sumTerms(terms: Term[], defaultUnit: DefaultUnit): MeasurementResult {
  let total = 0;
  for (const { amountText, unit, majorUnit } of terms) {
    if (unit.quantity !== UNITS[defaultUnit].quantity) {
      return buildError(`That’s a ${unit.quantity}.`, defaultUnit);
    }
    const amount = unit.hasGroupedDigits ? parseGroupedNumber(amountText) : parseNumber(amountText);
    if (!amount.ok) return amount;
    const value = amount.value * unit.factor;
    // "1 lb, 16 oz" and "1 kg-1200 g" are a conversion and a range, not sums.
    if (majorUnit && value >= majorUnit.factor) {
      return buildError(TWO_MEASUREMENTS_ERROR, defaultUnit);
    }
    total += value;
  }
  return { ok: true, value: roundToDigits(total, CONVERSION_FRACTION_DIGITS) };
}

function buildError(cause: string, defaultUnit: DefaultUnit): MeasurementResult {
  const { quantity } = UNITS[defaultUnit];
  return { ok: false, error: `${cause} Enter one ${quantity}, like ${EXAMPLES[defaultUnit]}.` };
}

/** Splits `text` into one term, or a major and a minor term. Returns null for any other text. */
function splitTerms(text: string, defaultUnit: Unit): Term[] | null {
  const [, amountText, unitName] = SINGLE_TERM.exec(text) ?? [];
  const unit = unitName === undefined ? defaultUnit : findUnit(unitName);
  if (amountText && unit) return [{ amountText, unit }];

  const [, majorAmount = '', majorName = '', minorAmount = '', minorName = ''] =
    TWO_TERMS.exec(text) ?? [];
  const majorUnit = findUnit(majorName);
  const minorUnit = majorUnit?.minorUnit && UNITS[majorUnit.minorUnit];
  if (!majorUnit || !minorUnit?.pattern.test(minorName)) return null;
  return [
    { amountText: majorAmount, unit: majorUnit },
    { amountText: minorAmount, unit: minorUnit, majorUnit },
  ];
}
