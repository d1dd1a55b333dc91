import type { ConeRange } from '@/lib/domain/cone-range';
import { MAX_NAME_LENGTH } from '@/lib/library/limits';

import { QUOTED_NAME, type ClassifiedLine } from './classify-lines';
import { findConePhrase, isConeLabel, isFiringDescription } from './cone-text';
import { isKnownMaterial } from './vocabulary';
import { findBaseLength, readAmount } from './written-amount';

export interface Title {
  line: ClassifiedLine;
  name: string;
  coneRange: ConeRange | null;
  /** True if the line has more text than the name and the cone. */
  hasOtherText: boolean;
}

const NAME_LABEL = /^[ *"]*(?:(?:recipe|glaze)(?: name)?|name|title)[ *"]*[:\t,;]/i;
const QUOTED_CELL = /(?<=^|[,;\t])"([^"]*)"(?=$|[,;\t])/g;
const METADATA =
  /^(?:https?:|www\.|sep=|\[\d|(?:notes?|source|by|author|date|posted|modified|exported|description|ingredients?|bisqued? (?:to|at))\b)/i;
const MESSAGE_OPENING = /^(?:(?:hi|hey|hello)(?: \S+)?[,!]|(?:i|here['’]?s?|this is) )/i;

/** Finds the recipe's name: a labeled line, or else the first text before the ingredients. */
export function readTitle(lines: ClassifiedLine[]): Title | null {
  const line = findTitleLine(lines);
  if (!line) return null;
  const quotedName = QUOTED_NAME.exec(line.text)?.[1];
  if (quotedName) return { line, name: quotedName, coneRange: null, hasOtherText: false };

  const text = line.text
    .replace(NAME_LABEL, '')
    .replace(QUOTED_CELL, '$1')
    .replace(/\s+/g, ' ')
    .replace(/^(?:#+ |[ *|,;])+|[ *|,;:]+$/g, '');
  const phrase = findConePhrase(text);
  const endsWithCone = phrase !== null && isFiringDescription(phrase.textAfter);
  const name = endsWithCone ? phrase.textBefore.replace(/[ ,;:|([@–—-]+$/, '') : text;
  if (name === '' || name.length > MAX_NAME_LENGTH) return null;
  return {
    line,
    name,
    coneRange: phrase,
    hasOtherText: endsWithCone && !isConeLabel(phrase.textAfter),
  };
}

function findTitleLine(lines: ClassifiedLine[]): ClassifiedLine | undefined {
  const candidates = lines.filter(
    ({ kind, content }) => kind === 'row' || (kind === 'text' && isPlausibleTitle(content)),
  );
  const [first] = candidates;
  const labeledLine = candidates.find(({ text }) => NAME_LABEL.test(text));
  if (labeledLine || !first) return labeledLine;
  const isUnderHeading = lines
    .slice(0, lines.indexOf(first))
    .some(({ kind }) => kind === 'heading' || kind === 'header');
  const isTitle = first.kind === 'row' ? isNumberedTitle(first, lines) : !isUnreadRow(first);
  return isTitle && !isUnderHeading ? first : undefined;
}

function isPlausibleTitle(content: string): boolean {
  return content !== '' && !METADATA.test(content) && !MESSAGE_OPENING.test(content);
}

function isUnreadRow({ cells, content }: ClassifiedLine): boolean {
  return (
    isKnownMaterial(content) && (content.endsWith('%') || cells.some((cell) => readAmount(cell)))
  );
}

/** Tells a title that ends in a number, such as "Tenmoku 2", from a first ingredient. */
function isNumberedTitle(line: ClassifiedLine, lines: ClassifiedLine[]): boolean {
  const rows = lines.flatMap((other) => (other.kind === 'row' ? other.row : []));
  const [first, ...others] = rows;
  if (!first || first.amount.unit !== null) return false;
  if (others.length === 0) return !isKnownMaterial(first.ingredient);

  const amounts = rows.map(({ amount }) => amount);
  const isRestComplete = findBaseLength(amounts.slice(1)) !== null;
  if (findBaseLength(amounts) !== null && !isRestComplete) return false;
  if (isSetApart(lines.slice(lines.indexOf(line) + 1))) return true;
  if (isKnownMaterial(first.ingredient) || line.cells.filter(Boolean).length > 1) return false;
  return isRestComplete || others.every((row) => isKnownMaterial(row.ingredient));
}

/** Returns true if `followingLines` start a list of their own, as they do after a title. */
function isSetApart(followingLines: ClassifiedLine[]): boolean {
  const [next, , third] = followingLines;
  // A second blank line means that the whole list is double-spaced.
  if (next?.kind === 'blank') return third?.kind !== 'blank';
  if (next?.kind === 'heading') return next.section === 'base';
  return next?.kind === 'cone' || next?.kind === 'header';
}
