import { MAX_RECIPE_LINE_COUNT } from '@/lib/library/limits';

import { partitionLines, sumAmounts } from '../recipe-fields';
import type { ClassifiedLine, Section } from './classify-lines';
import { findRepeatedListStart, findStrayRows } from './stray-rows';
import { isKnownMaterial } from './vocabulary';
import { resolveValue, type WrittenAmount, type WrittenUnit } from './written-amount';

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

const OTHER_HEADING = /:\s*$|^\W*(?:for|variations?|variants?|umf|unity|analysis)\b/i;
const TOTAL_TOLERANCE = 0.002;

/** Assigns each row to the base or the additives. It stops at a variation or a second recipe. */
export function readSections(lines: ClassifiedLine[]): Sections {
  const allAmounts = lines
    .flatMap((line) => (line.kind === 'row' ? line.row.amount : []))
    .slice(0, MAX_RECIPE_LINE_COUNT);
  const strayRows = findStrayRows(lines);
  const repeatedListStart = findRepeatedListStart(lines);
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
      if (isTotalCorrect(line, rows, allAmounts)) structureLines.push(line);
      if (section === 'base') section = 'additives';
    } else if (line.kind === 'text' && rows.length > 0) {
      const isSubtitle =
        isBaseComplete && !isKnownMaterial(line.content) && !lines[index + 1]?.additiveMarker;
      if (startsParagraph || isSubtitle || OTHER_HEADING.test(line.text)) section = 'other';
    } else if (line.kind === 'row' && !strayRows.has(line)) {
      if (section === 'base' && line.additiveMarker === 'word') section = 'additives';
      if (isBaseComplete && startsParagraph) section = 'additives';
      if (section === 'other' || rows.length === MAX_RECIPE_LINE_COUNT) break;

      const { ingredient, amount: writtenAmount, isAdditive: hasAdditiveCell = false } = line.row;
      const amount = resolveValue(writtenAmount, allAmounts);
      const isAdditive = section === 'additives' || line.additiveMarker !== null || hasAdditiveCell;
      if (amount !== null)
        rows.push({ line, ingredient, amount, unit: writtenAmount.unit, isAdditive });
    }
  }
  return { rows, structureLines };
}

function isTotalCorrect(
  { content }: ClassifiedLine,
  rows: SectionRow[],
  allAmounts: WrittenAmount[],
): boolean {
  const { baseLines, additiveLines } = partitionLines(rows);
  const sums = [rows, baseLines, additiveLines].map(sumAmounts);
  const statedTotals = (content.match(/\d+(?:[.,]\d+)*/g) ?? []).map(
    (digits) => resolveValue({ digits, unit: null }, allAmounts) ?? 0,
  );
  return (
    statedTotals.length === 0 ||
    statedTotals.some((total) =>
      sums.some((sum) => Math.abs(sum - total) <= total * TOTAL_TOLERANCE),
    )
  );
}
