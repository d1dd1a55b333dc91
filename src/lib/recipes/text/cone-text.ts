import type { ConeRange } from '@/lib/domain/cone-range';
import { compareCones, isCone } from '@/lib/domain/cones';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Without the lookahead, the word "cone" would read as "c" and "one". */
const PREFIX = String.raw`(?:\b(?:c[oô]nes?|cono)(?: range)?[ :.]*[\^Δ∆△▲]?|[\^Δ∆△▲] ?|\bc(?!one)[/.]?)`;
const HALF = String.raw` ?½| 1/2|\.5|(?<=5),5`;
const CONE = String.raw`(?:o?\d{1,3}(?:${HALF})?(?!\d|\.\d| ?°)|(?:${NUMBER_WORDS.join('|')})\b)`;
const JOINER = ' ?(?:[-–—/,~&]|to|or|and|through) ?';
/** In "Cone 6, 10 minute hold", the second number is not a cone. */
const QUANTITY = String.raw`(?:\d+|[a-z]+)(?:[-–]\d+)?[ -]?(?:%|(?:(?:thin |thick )?(?:coat|layer|dip)|sec(?:ond)?|min(?:ute)?|hour|hr|part|k?g|x)s?\b)`;
const BISQUE_LABEL = '(?:bisqued?|biscuit)(?: fired?| firing)?(?: to| at|:)? (?:cone )?';
const CONE_PHRASE = new RegExp(
  String.raw`(up to )?(?<!${BISQUE_LABEL})${PREFIX}(${CONE}(?:${JOINER}(?!${QUANTITY})${PREFIX}?${CONE})*)(?! bisque(?! (?:to|at|cone)\b))( and (?:up|above)|\+)?`,
  'i',
);
const CONE_OR_PREFIX = new RegExp(`${PREFIX}|(${CONE})`, 'gi');
const HALF_SUFFIX = new RegExp(`(?:${HALF})$`);

const LABEL_WORDS = /\b(?:orton|glaze|fired?|fires|firing|range|temp|temperature|to|at)\b/gi;
const FIRING_DETAILS =
  /\b(?:oxidation|ox|reduction|redux|red|r|neutral|electric|gas|wood|soda|salt|raku|kiln|in|or|and)\b|\d{3,4} ?°? ?[cf]?\b/gi;

export interface ConePhrase extends ConeRange {
  textBefore: string;
  textAfter: string;
}

/** Finds the first glaze cone or range in `text`, such as "Cone 9-10", "^6" or "up to cone 04". */
export function findConePhrase(text: string): ConePhrase | null {
  const match = CONE_PHRASE.exec(text);
  if (!match) return null;
  const [phrase, upToText, conesText = '', andUpText] = match;
  const names = [...conesText.matchAll(CONE_OR_PREFIX)].flatMap(([, name]) =>
    name ? normalizeConeName(name) : [],
  );
  if (!names.every(isCone)) return null;
  const cones = names.sort(compareCones);
  return {
    minCone: upToText ? null : (cones[0] ?? null),
    maxCone: andUpText ? null : (cones.at(-1) ?? null),
    textBefore: text.slice(0, match.index),
    textAfter: text.slice(match.index + phrase.length),
  };
}

/** Returns true if `text` beside a cone only introduces it, as "Fire to" does. */
export function isConeLabel(text: string): boolean {
  return !/[\p{L}\d]/u.test(text.replace(LABEL_WORDS, ''));
}

/** Like `isConeLabel`, but `text` may also give the atmosphere or the temperature. */
export function isFiringDescription(text: string): boolean {
  return isConeLabel(text.replace(FIRING_DETAILS, ''));
}

function normalizeConeName(text: string): string {
  const wordIndex = NUMBER_WORDS.indexOf(text.toLowerCase());
  return wordIndex >= 0
    ? String(wordIndex + 1)
    : text.replace(/^o/i, '0').replace(HALF_SUFFIX, '½');
}
