import { parseGroupedNumber, parseNumber } from '@/lib/measurements/parse-number';

import { endsWithProductNumber } from './vocabulary';

export type WrittenUnit = 'pct' | 'parts' | 'g' | 'kg' | 'lb' | 'oz';

/** An amount as the text has it. Its value can depend on the other amounts. */
export interface WrittenAmount {
  digits: string;
  unit: WrittenUnit | null;
}

const UNIT_PATTERNS: [WrittenUnit, string][] = [
  ['pct', '%|％|percent(?:age)?|pct'],
  ['parts', 'parts?'],
  ['g', 'gram(?:s|m|mes?)?|gms?|gr?'],
  ['kg', 'kilos?|kgs?'],
  ['lb', 'pounds?|lbs?'],
  ['oz', 'ounces?|oz'],
];
const UNIT_MATCHERS = UNIT_PATTERNS.map(([unit, pattern]) => ({
  unit,
  matcher: new RegExp(`^(?:${pattern})$`, 'i'),
}));

const NUMBER = String.raw`(?:\d{1,2} )?\d/\d|(?:\d{1,2} ?)?[¼½¾]|\d+(?:[.,]\d+)*|[.,]\d+`;
const UNIT = UNIT_PATTERNS.map(([, pattern]) => pattern).join('|');
const AMOUNT = String.raw`(${NUMBER})(?: ?(${UNIT})\.?)?`;
const WHOLE_AMOUNT = new RegExp(`^${AMOUNT}$`, 'i');
const LEADING_AMOUNT = new RegExp(`^${AMOUNT} (?:[-–—] |of )?`, 'i');
const TRAILING_AMOUNT = new RegExp(`(?:,? | [-–—/] |(?<=\\p{L}{2})[-–—])${AMOUNT}$`, 'iu');
/** Allows for batch weights that were rounded. */
const MAX_RATIO_SPREAD = 1.1;
const MAX_COLUMN_COUNT = 8;
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_COMMA = /,\d{1,2}$/;

export function readUnit(text: string): WrittenUnit | null {
  return UNIT_MATCHERS.find(({ matcher }) => matcher.test(text))?.unit ?? null;
}

/** Returns null unless all of `text` is one amount. */
export function readAmount(text: string): WrittenAmount | null {
  const match = WHOLE_AMOUNT.exec(text);
  return match && toAmount(match);
}

export function splitLeadingAmount(text: string): { amount: WrittenAmount; rest: string } | null {
  const match = LEADING_AMOUNT.exec(text);
  if (!match) return null;
  const rest = text.slice(match[0].length);
  return /^mesh\b/i.test(rest) ? null : { amount: toAmount(match), rest };
}

/** Splits "Frit 3134 20 1000 g" into "Frit 3134" and two amounts. */
export function splitTrailingAmounts(text: string): { rest: string; amounts: WrittenAmount[] } {
  const amounts: WrittenAmount[] = [];
  let rest = text;
  while (amounts.length < MAX_COLUMN_COUNT && !endsWithProductNumber(rest)) {
    const match = TRAILING_AMOUNT.exec(rest);
    if (!match) break;
    amounts.unshift(toAmount(match));
    rest = rest.slice(0, match.index);
  }
  return { rest, amounts };
}

/**
 * Returns the value of `amount`, or null if it is ambiguous. Whether "1,250" has a decimal or a
 * thousands separator is decided from `allAmounts`, the amounts of the same recipe.
 */
export function resolveValue(amount: WrittenAmount, allAmounts: WrittenAmount[]): number | null {
  const { digits } = amount;
  const hasThousandsPoint =
    POSSIBLE_THOUSANDS.test(digits) && allAmounts.some((other) => DECIMAL_COMMA.test(other.digits));
  const result = hasDecimalSeparator(amount, allAmounts)
    ? parseNumber(digits)
    : parseGroupedNumber(hasThousandsPoint ? digits.replace('.', '') : digits);
  return result.ok ? result.value : null;
}

/** Returns true if the second amount of each of `rows` is the same multiple of its first amount. */
export function areProportional(rows: WrittenAmount[][]): boolean {
  const ratios = rows.map((amounts) => {
    const [first, second] = amounts.slice(0, 2).map((amount) => resolveValue(amount, amounts));
    return first && second ? second / first : NaN;
  });
  return Math.max(...ratios) / Math.min(...ratios) <= MAX_RATIO_SPREAD;
}

/** Returns the number of leading `amounts` that total 100, or null if the running total skips 100. */
export function findBaseLength(amounts: WrittenAmount[]): number | null {
  let total = 0;
  for (const [index, amount] of amounts.entries()) {
    total += resolveValue(amount, [amount]) ?? 0;
    if (Math.round(total) === 100) return index + 1;
  }
  return null;
}

/** Returns true if `amounts` read as a base of 100 and its additives. "1,125" among them is 1.125. */
export function arePercentages(amounts: WrittenAmount[]): boolean {
  return findBaseLength(amounts) !== null && !amounts.some(({ digits }) => /^\d{3}/.test(digits));
}

function hasDecimalSeparator(
  { digits, unit }: WrittenAmount,
  allAmounts: WrittenAmount[],
): boolean {
  const separator = POSSIBLE_THOUSANDS.exec(digits)?.[1];
  if (separator === undefined) return false;
  if (unit !== null && unit !== 'g') return true;
  const peers = allAmounts
    .filter((other) => /([.,])\d+$/.exec(other.digits)?.[1] === separator)
    // "0.5%" is often added to a list of weights that was written in another number format.
    .filter((other) => unit !== 'g' || other.unit !== 'pct');
  // If every amount has three more digits, the proportions are the same in both readings.
  if (unit === null && peers.length === allAmounts.length) return true;
  return peers.some(
    (peer) => /^\d*[.,]\d+$/.test(peer.digits) && !POSSIBLE_THOUSANDS.test(peer.digits),
  );
}

function toAmount([, digits = '', unitText = '']: RegExpExecArray): WrittenAmount {
  return { digits, unit: readUnit(unitText) };
}
