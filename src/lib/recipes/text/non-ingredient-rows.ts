import type { ClassifiedLine } from './classify-lines';
import { isKnownMaterial } from './vocabulary';
import { findBaseLength } from './written-amount';

const MIN_UNRECOGNIZED_LIST_LENGTH = 3;
const MIN_REPEATED_NAME_COUNT = 2;
/** Excludes round numbers, which are more often grams. */
const YEAR = /^(?:19|20)(?!00|50)\d\d$/;

type RowLine = Extract<ClassifiedLine, { kind: 'row' }>;

/** Consecutive rows, and the kind of the line before them. */
interface RowGroup {
  previousKind: ClassifiedLine['kind'] | undefined;
  lines: RowLine[];
}

/** Returns the rows that are not part of the ingredient list, such as "Jenny 2019". */
export function findNonIngredientRows(lines: ClassifiedLine[]): Set<ClassifiedLine> {
  const groups = groupRows(lines);
  const isDoubleSpaced = groups.every((group) => group.lines.length === 1);
  const candidates = isDoubleSpaced
    ? groupRows(lines.filter(({ kind }) => kind !== 'blank'))
    : groups;
  const nonIngredientGroups = candidates.filter((group) => !isIngredientList(group));
  // A recipe in another language has no known material and no known heading.
  if (nonIngredientGroups.length === candidates.length) return new Set();
  const lists = candidates.filter(isIngredientList);
  return new Set([
    ...nonIngredientGroups.flatMap((group) => group.lines),
    ...lists.flatMap(findTrailingRemarks),
  ]);
}

/** Finds the first row of a list that repeats earlier names: a scaled batch, or another recipe. */
export function findRepeatedListStart(lines: ClassifiedLine[]): ClassifiedLine | undefined {
  const [firstList, ...otherLists] = groupRows(lines).filter(isIngredientList);
  const names = new Set(firstList?.lines.map(({ row }) => row.ingredient.toLowerCase()));
  const repeatedList = otherLists.find((list) => {
    const repeatedLines = list.lines.filter(({ row }) => names.has(row.ingredient.toLowerCase()));
    return list.previousKind !== 'heading' && repeatedLines.length >= MIN_REPEATED_NAME_COUNT;
  });
  return repeatedList?.lines[0];
}

/** Returns the unrecognized rows that end a list which is complete without them. */
function findTrailingRemarks({ lines }: RowGroup): RowLine[] {
  const lastIngredientIndex = lines.map(hasIngredientEvidence).lastIndexOf(true);
  if (lastIngredientIndex < 0) return [];
  const amounts = lines.map(({ row }) => row.amount);
  const baseLength = findBaseLength(amounts) ?? lines.length;
  const firstUnitlessIndex = amounts.findIndex(({ unit }) => unit === null);
  const remarkIndex = lines.findIndex(({ text, row }, index) => {
    const isTableRow = /[\t|]/.test(text.trim());
    if (index <= lastIngredientIndex || isTableRow || /\D/.test(row.amount.digits)) return false;
    const followsRowsWithUnits = index > 1 && index === firstUnitlessIndex;
    return YEAR.test(row.amount.digits) || index >= baseLength || followsRowsWithUnits;
  });
  return remarkIndex < 0 ? [] : lines.slice(remarkIndex);
}

function groupRows(lines: ClassifiedLine[]): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const [index, line] of lines.entries()) {
    if (line.kind !== 'row') continue;
    const previousKind = lines[index - 1]?.kind;
    if (previousKind === 'row') groups.at(-1)?.lines.push(line);
    else groups.push({ previousKind, lines: [line] });
  }
  return groups;
}

function isIngredientList({ previousKind, lines }: RowGroup): boolean {
  return (
    previousKind === 'heading' ||
    previousKind === 'header' ||
    lines.length >= MIN_UNRECOGNIZED_LIST_LENGTH ||
    lines.some(hasIngredientEvidence)
  );
}

function hasIngredientEvidence({ row, additiveMarker }: RowLine): boolean {
  return additiveMarker !== null || row.amount.unit !== null || isKnownMaterial(row.ingredient);
}
