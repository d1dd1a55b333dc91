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
  ['g', 'grams?|gms?|gr?'],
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
const TRAILING_AMOUNT = new RegExp(`(?:,? | [-–—] |(?<=\\p{L}{2})[-–—])${AMOUNT}$`, 'iu');
/** Allows for batch weights that were rounded. */
const MAX_RATIO_SPREAD = 1.1;
const MAX_COLUMN_COUNT = 8;
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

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
  const parseDigits = hasDecimalSeparator(amount, allAmounts) ? parseNumber : parseGroupedNumber;
  const result = parseDigits(amount.digits);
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

/** Returns true if the first few `amounts` total 100, as a complete base does. */
export function reachesOneHundred(amounts: WrittenAmount[]): boolean {
  let total = 0;
  return amounts.some((amount) => {
    total += resolveValue(amount, [amount]) ?? 0;
    return Math.round(total) === 100;
  });
}

function hasDecimalSeparator(
  { digits, unit }: WrittenAmount,
  allAmounts: WrittenAmount[],
): boolean {
  const separator = POSSIBLE_THOUSANDS.exec(digits)?.[1];
  if (separator === undefined) return false;
  if (unit !== null && unit !== 'g') return true;
  const peers = allAmounts.filter((other) => /([.,])\d+$/.exec(other.digits)?.[1] === separator);
  // If every amount has three more digits, the proportions are the same in both readings.
  if (unit === null && peers.length === allAmounts.length) return true;
  return peers.some(
    (peer) => /^\d*[.,]\d+$/.test(peer.digits) && !POSSIBLE_THOUSANDS.test(peer.digits),
  );
}

function toAmount([, digits = '', unitText = '']: RegExpExecArray): WrittenAmount {
  return { digits, unit: readUnit(unitText) };
}
