import type { SourceLine } from './source-lines';
import {
  areProportional,
  readAmount,
  readUnit,
  type WrittenAmount,
  type WrittenUnit,
} from './written-amount';

export interface WrittenRow {
  ingredient: string;
  amount: WrittenAmount;
  isAdditive?: boolean;
  /** The row's other text, for the notes. */
  remark?: string;
}

export interface TableHeader {
  /** Empty if the header has no delimiters. */
  titles: string[];
  unit: WrittenUnit | null;
}

const NAME_TITLE = /^(?:(?:raw )?materials?|ingredients?|components?|chemicals?|items?|name)\b/i;
const AMOUNT_TITLE = /\b(?:amounts?|amt|percent(?:age)?|pct|parts|qty|quantity)\b|%/i;
const WEIGHT_TITLE =
  /\b(?:weight|wt|grams?|batch|(?:sub)?total|cumulative)\b|(?:\b|\d)(?:k?g|lbs?|oz)\b/i;
const ADDITIVE_TITLE = /^(?:is.?)?(?:additive|addition(?:al)?|add|colou?rant|\+)\??$/i;
const UNIT_TITLE = /^units?$/i;
/** Potters often name a frit by its number alone. */
const FRIT_NUMBER = /^3\d{3}$/;
const AFFIRMATIVE = /^(?:yes|y|true|x|1)$/i;
const SECTION_CELL = /^(?:base|additive|addition|add|colou?rant)$/i;
const NO_REMARK = /^(?:base|-|)$/i;

/** Reads a line such as "Material, Amount, Batch". */
export function readTableHeader({ cells, content }: SourceLine): TableHeader | null {
  const titles = cells.length > 1 ? cells : content.split(/ (?!\()/);
  const amountTitle = titles[findAmountColumn(titles)];
  const nameTitles = cells.length > 1 ? titles : titles.slice(0, 1);
  if (
    !amountTitle ||
    /\d ?%/.test(amountTitle) ||
    !nameTitles.some((title) => NAME_TITLE.test(title))
  )
    return null;
  if (cells.length === 1 && !titles.slice(1).every(isQuantityTitle)) return null;
  const units = amountTitle.split(/[\s()\d]+/).flatMap((word) => readUnit(word) ?? []);
  return { titles: cells.length > 1 ? titles : [], unit: units[0] ?? null };
}

/** Returns true if the amounts after the first, in the `rows` that have several, are batch weights. */
export function detectBatchColumn(rows: string[][]): boolean {
  const amountRows = rows
    .map((cells) => readAmountsAfter(cells, findNameIndex(cells, [])))
    .filter((amounts) => amounts.length > 1);
  return amountRows.length > 1 && areProportional(amountRows);
}

/** Reads a line whose name and amount are in separate `cells`, unless it has an unexplained number. */
export function readTableRow(
  cells: string[],
  titles: string[],
  hasBatchColumn: boolean,
): WrittenRow | null {
  const nameIndex = findNameIndex(cells, titles);
  // A header applies only to the rows that are aligned with it.
  const rowTitles = NAME_TITLE.test(titles[nameIndex] ?? '') ? titles : [];
  const amountIndex =
    rowTitles.length > 0 ? findAmountColumn(rowTitles) : findAmountIndex(cells, nameIndex);
  const ingredient = cells[nameIndex];
  const amount = readAmount(cells[amountIndex] ?? '');
  const hasUnexplainedNumber =
    rowTitles.length > 0
      ? readAmountsAfter(cells, rowTitles.length - 1).length > 0
      : readAmountsAfter(cells, nameIndex).length > 1;
  if (!ingredient || !amount || (hasUnexplainedNumber && !hasBatchColumn)) return null;

  const unitIndex = rowTitles.findIndex((title) => UNIT_TITLE.test(title));
  const unit = amount.unit ?? readUnit(cells[unitIndex >= 0 ? unitIndex : amountIndex + 1] ?? '');
  const otherCells = cells.map((cell, index) =>
    index === nameIndex || index === amountIndex ? '' : cell,
  );
  return { ingredient, amount: { ...amount, unit }, ...readOtherCells(otherCells, rowTitles) };
}

function readOtherCells(
  cells: string[],
  titles: string[],
): Pick<WrittenRow, 'isAdditive' | 'remark'> {
  const remarks: string[] = [];
  let isAdditive = false;
  for (const [index, cell] of cells.entries()) {
    const title = titles[index] ?? '';
    if (NO_REMARK.test(cell) || readUnit(cell)) continue;
    if (ADDITIVE_TITLE.test(title)) isAdditive = AFFIRMATIVE.test(cell);
    else if (ADDITIVE_TITLE.test(cell)) isAdditive = true;
    else if (!readAmount(cell)) remarks.push(cell);
    else if (remarks.length > 0 || (/\p{L}/u.test(title) && !isQuantityTitle(title)))
      remarks.push(`${title} ${cell}`.trim());
  }
  return { isAdditive, remark: remarks.join(', ') };
}

function readAmountsAfter(cells: string[], index: number): WrittenAmount[] {
  return cells.slice(index + 1).flatMap((cell) => readAmount(cell) ?? []);
}

function isQuantityTitle(title: string): boolean {
  return AMOUNT_TITLE.test(title) || WEIGHT_TITLE.test(title) || readAmount(title) !== null;
}

function findAmountColumn(titles: string[]): number {
  const index = titles.findIndex((title) => AMOUNT_TITLE.test(title) && !/batch/i.test(title));
  return index >= 0 ? index : titles.findIndex((title) => WEIGHT_TITLE.test(title));
}

function findNameIndex(cells: string[], titles: string[]): number {
  const titleIndex = titles.findIndex((title) => NAME_TITLE.test(title));
  if (cells.length === titles.length && cells[titleIndex]) return titleIndex;
  const index = cells.findIndex(
    (cell) =>
      /\p{L}/u.test(cell) && !readAmount(cell) && !readUnit(cell) && !SECTION_CELL.test(cell),
  );
  return index >= 0 ? index : cells.findIndex((cell) => FRIT_NUMBER.test(cell));
}

/** Returns the index of the first amount after the name, or else of the first amount. */
function findAmountIndex(cells: string[], nameIndex: number): number {
  const indexes = cells.flatMap((cell, index) => (readAmount(cell) ? index : []));
  return indexes.find((index) => index > nameIndex) ?? indexes[0] ?? -1;
}
