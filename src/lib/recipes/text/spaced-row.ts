// Reads rows that only spaces divide, where a number can belong to the name or be an amount.
import type { WrittenRow } from './table-row';
import { isKnownMaterial, isPlausibleIngredient } from './vocabulary';
import {
  areProportional,
  readAmount,
  splitLeadingAmount,
  splitTrailingAmounts,
  type WrittenAmount,
} from './written-amount';

export interface SpacedLayout {
  isAmountFirst: boolean;
  /** The number of amounts that end each row, or null if the rows end in unrelated numbers. */
  columnCount: number | null;
}

const TRAILING_PARENTHESES = /^(.*) \(([^()]*)\)$/;
/** A mesh size or a product code. A shorter number can be a range's start or a thousands group. */
const NAME_NUMBER = /^[1-9]\d{2,}$/;
const EMBEDDED_AMOUNT = /\d ?%|(?:^| )(?:\d+[.,]\d|\d+ ?g |\d{1,2}[,;/ ]+\p{L})/iu;
const NUMBERED_NAME =
  /\([^()]*\)|\b(?:om|tile|no|minspar|lincoln|frit|ferro|mason) \d+|\b\d+ (?:mesh|tile)/gi;

/** Returns the layout that most of `contents` have. */
export function detectSpacedLayout(contents: string[]): SpacedLayout {
  const texts = contents.map((content) => splitParentheses(content).text);
  const leadingCount = texts.filter((text) =>
    isPlausibleIngredient(splitLeadingAmount(text)?.rest ?? ''),
  ).length;
  const trailingAmounts = texts
    .map(splitTrailingAmounts)
    .filter(({ rest, amounts }) => amounts.length > 0 && isPlausibleIngredient(rest))
    .map(({ amounts }) => amounts);
  return {
    isAmountFirst: leadingCount > trailingAmounts.length,
    columnCount: countColumns(trailingAmounts),
  };
}

export function readSpacedRow(content: string, layout: SpacedLayout): WrittenRow | null {
  const { text, suffix } = splitParentheses(content);
  const leading = splitLeadingAmount(text);
  const leadingRow = leading && { ingredient: leading.rest, amount: leading.amount };
  const trailingRow = readTrailingRow(text, layout.columnCount);
  const [usualRow, otherRow] = layout.isAmountFirst
    ? [leadingRow, trailingRow]
    : [trailingRow, leadingRow];
  // A number at the other end is an amount only if it has a unit.
  const row = otherRow?.amount.unit && !usualRow?.amount.unit ? otherRow : usualRow;
  if (!row || hasEmbeddedAmount(row.ingredient)) return null;
  return { ...row, ingredient: `${row.ingredient}${suffix}` };
}

/** Detects "Silica 30 Whiting" and "Silica 300 Whiting", which are the start of two ingredients. */
function hasEmbeddedAmount(name: string): boolean {
  const text = name.replace(NUMBERED_NAME, '');
  return EMBEDDED_AMOUNT.test(text) || text.split(/ \d+\b/).filter(isKnownMaterial).length > 1;
}

/** Separates "(325 mesh)" from the end of `content`. An amount in parentheses is a batch column. */
function splitParentheses(content: string): { text: string; suffix: string } {
  const [, text, remark = ''] = TRAILING_PARENTHESES.exec(content) ?? [];
  if (text === undefined) return { text: content.replace(/[,;]$/, ''), suffix: '' };
  if (!readAmount(remark)?.unit) return { text, suffix: ` (${remark})` };
  return { text: splitLeadingAmount(text) ? text : `${text} ${remark}`, suffix: '' };
}

function readTrailingRow(text: string, columnCount: number | null): WrittenRow | null {
  const { rest, amounts } = splitTrailingAmounts(text);
  if (columnCount === null && amounts.length > 1) return null;
  const isSinglePercentage = amounts.length === 1 && amounts[0]?.unit === 'pct';
  const amountIndex = isSinglePercentage ? 0 : amounts.length - (columnCount ?? 1);
  const amount = amounts[amountIndex];
  const nameNumbers = amounts.slice(0, amountIndex);
  if (!amount || nameNumbers.some(({ digits, unit }) => unit || !NAME_NUMBER.test(digits)))
    return null;
  return { ingredient: [rest, ...nameNumbers.map(({ digits }) => digits)].join(' '), amount };
}

/** Several numbers on a row are columns only if they are proportional, as amounts and batches are. */
function countColumns(rows: WrittenAmount[][]): number | null {
  const counts = rows.map((amounts) => amounts.length).sort((first, second) => first - second);
  const medianCount = counts[Math.floor((counts.length - 1) / 2)] ?? 1;
  if (medianCount === 1 || rows.length === 1) return 1;
  const fullRows = rows.filter((amounts) => amounts.length >= medianCount);
  return areProportional(fullRows.map((amounts) => amounts.slice(-medianCount)))
    ? medianCount
    : null;
}
