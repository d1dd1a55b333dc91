/** `error` is text for the user. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; error: string };

const VULGAR_FRACTIONS = /[¼-¾⅐-⅞]/g;
/** Full-width ASCII, and squared unit symbols such as "㎝". */
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e\u3380-\u33df]/g;
/** A number pad types these in Arabic and Persian locales. The last hex digit is the value. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The Arabic decimal separator, the middle dot and the ideographic full stop. */
const DECIMAL_POINTS = /[\u066b·。]/g;
const DASHES = /[\u2010-\u2014\u2212]/g;
/** Zero-width spaces and direction marks, which pasted text can contain. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const DECIMAL = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const POINT_OR_SPACE_GROUPED = /^[1-9]\d{0,2}(?:[. ]\d{3})+(?:,\d+)?$/;
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d{3}$/;

/** The divisions of rulers and scales. "8/12" is more likely two measurements than a fraction. */
const DENOMINATORS = [2, 3, 4, 8, 16, 32, 64];

/** Rewrites "4½" as "4 1/2" and other scripts' numerals as ASCII, and collapses whitespace. */
export function normalizeNumerals(text: string): string {
  // NFKC on the whole text would turn "4½" into "41⁄2" and "4²" into "42".
  return text
    .replace(VULGAR_FRACTIONS, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_POINTS, '.')
    .replace(DASHES, '-')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Parses an unsigned number in which a point or a comma is always the decimal separator: "12.5",
 * "1,250", ".75", "4 1/2", "4½". Use it for units such as kg, lb, cm and percent.
 */
export function parseNumber(text: string): ParseResult<number> {
  const numerals = normalizeNumerals(text);
  if (DECIMAL.test(numerals)) return { ok: true, value: Number(numerals.replace(',', '.')) };

  const fraction = FRACTION.exec(numerals);
  if (!fraction) return { ok: false, error: 'Enter one number, like 12.5 or 4 1/2.' };
  const numerator = Number(fraction[2]);
  const denominator = Number(fraction[3]);
  if (numerator >= denominator || !DENOMINATORS.includes(denominator)) {
    return { ok: false, error: 'That fraction isn’t clear. Write it like 3/4 or 4 1/2.' };
  }
  return { ok: true, value: Number(fraction[1] ?? 0) + numerator / denominator };
}

/**
 * Like `parseNumber`, for units that are counted in thousands (g and mm). "1,250" and "1 250" are
 * 1250, and "1.250" is refused as ambiguous.
 */
export function parseGroupedNumber(text: string): ParseResult<number> {
  const numerals = normalizeNumerals(text);
  if (AMBIGUOUS_POINT.test(numerals)) {
    const groupedReading = numerals.replace('.', '');
    const decimalReading = Number(Number(numerals).toFixed(2));
    return { ok: false, error: `Did you mean ${groupedReading} or ${decimalReading}?` };
  }
  if (COMMA_GROUPED.test(numerals)) return parseNumber(numerals.replace(/,/g, ''));
  if (POINT_OR_SPACE_GROUPED.test(numerals)) return parseNumber(numerals.replace(/[. ]/g, ''));
  return parseNumber(numerals);
}
