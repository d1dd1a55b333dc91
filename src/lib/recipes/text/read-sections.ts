import { MAX_RECIPE_LINE_COUNT } from '@/lib/library/limits';

import { sumAmounts } from '../recipe-fields';
import type { ClassifiedLine, Section } from './classify-lines';
import { findRepeatedListStart, findNonIngredientRows } from './non-ingredient-rows';
import { isTooSmallForTotal, isTotalCorrect, readTotals } from './total-line';
import { isKnownAdditive, isKnownMaterial } from './vocabulary';
import { arePercentages, resolveValue, type WrittenUnit } from './written-amount';

/** An ingredient whose amount is still in the unit that the text has. */
export interface SectionRow {
  line: ClassifiedLine;
  ingredient: string;
  amount: number;
  unit: WrittenUnit | null;
  isAdditive: boolean;
}

export interface Sections {
  rows: SectionRow[];
  /** The headings and table headers of `rows`, and the totals that agree with them. */
  structureLines: ClassifiedLine[];
}

const OTHER_HEADING = /:\s*$|^\W*(?:for|or|variations?|variants?|umf|unity|analysis)\b/i;

/** Assigns each row to the base or the additives. It stops at a variation or a second recipe. */
export function readSections(lines: ClassifiedLine[]): Sections {
  const allAmounts = lines
    .flatMap((line) => (line.kind === 'row' ? line.row.amount : []))
    .slice(0, MAX_RECIPE_LINE_COUNT);
  const impliedUnit = arePercentages(allAmounts) ? 'pct' : null;
  const nonIngredientRows = findNonIngredientRows(lines);
  const repeatedListStart = findRepeatedListStart(lines);
  // Up to a heading, a total or an additive marker, the text itself says where the base ends.
  const lastMarkerIndex = lines.map(isSectionMarker).lastIndexOf(true);
  const rows: SectionRow[] = [];
  const structureLines: ClassifiedLine[] = [];
  let section: Section | 'other' = 'base';

  for (const [index, line] of lines.entries()) {
    if (line === repeatedListStart) break;
    const startsParagraph = lines[index - 1]?.kind === 'blank';
    const isBaseComplete: boolean = section === 'base' && Math.round(sumAmounts(rows)) === 100;
    if (line.kind === 'heading') {
      if (section === 'other' && line.section === 'base') break;
      section = line.section;
      structureLines.push(line);
    } else if (line.kind === 'header' && section !== 'other') {
      structureLines.push(line);
    } else if (line.kind === 'total' && rows.length > 0) {
      const totals = readTotals(line.content, allAmounts);
      if (isTotalCorrect(totals, rows)) structureLines.push(line);
      if (section === 'base' && !isTooSmallForTotal(totals, rows)) section = 'additives';
    } else if (line.kind === 'text' && rows.length > 0) {
      const isSubtitle =
        isBaseComplete && !isKnownMaterial(line.content) && !lines[index + 1]?.additiveMarker;
      if (startsParagraph || isSubtitle || OTHER_HEADING.test(line.text)) section = 'other';
    } else if (line.kind === 'row' && !nonIngredientRows.has(line)) {
      if (section === 'other' || rows.length === MAX_RECIPE_LINE_COUNT) break;
      const { ingredient, isAdditive: hasAdditiveCell = false } = line.row;
      const { digits, unit } = line.row.amount;
      const amount = resolveValue({ digits, unit: unit ?? impliedUnit }, allAmounts);

      const exceedsBase = sumAmounts([...rows, { amount: amount ?? 0 }]) > 100;
      const isUnmarkedAdditive =
        exceedsBase && index > lastMarkerIndex && isKnownAdditive(ingredient);
      if (line.additiveMarker === 'word') section = 'additives';
      if (isBaseComplete && (startsParagraph || isUnmarkedAdditive)) section = 'additives';
      const isAdditive = section === 'additives' || line.additiveMarker !== null || hasAdditiveCell;
      if (amount !== null) rows.push({ line, ingredient, amount, unit, isAdditive });
    }
  }
  return { rows, structureLines };
}

function isSectionMarker({ kind, additiveMarker }: ClassifiedLine): boolean {
  return kind === 'heading' || kind === 'total' || (kind === 'row' && additiveMarker !== null);
}
