import { findUnit } from './measurement-units';

const PRODUCT = /\d\D*(?:[x×*]|by) ?\d/;
const RANGE = /\d\D*(?:[-~]|to|or) ?\d/;
const WORDS = /[^\d .,/-]+/g;
const NUMBER_AFTER_UNIT = /^\d.*\d$/;

export const TWO_MEASUREMENTS_ERROR = 'That’s two measurements.';

/** Returns the sentence that tells the user why the normalized `text` is not one measurement. */
export function describeSyntaxError(text: string): string {
  if (PRODUCT.test(text)) return TWO_MEASUREMENTS_ERROR;
  if (RANGE.test(text)) return 'That’s a range.';
  if (!/\d/.test(text)) return 'That has no digits.';

  const words = text.match(WORDS) ?? [];
  if (words.filter(findUnit).length > 1) return TWO_MEASUREMENTS_ERROR;
  const unknownWord = words.find((word) => !findUnit(word));
  if (unknownWord) return `Can’t read “${unknownWord}”.`;
  return NUMBER_AFTER_UNIT.test(text) ? 'The last number has no unit.' : 'That isn’t clear.';
}
