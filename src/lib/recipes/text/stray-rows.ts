import type { ClassifiedLine } from './classify-lines';
import { isKnownMaterial } from './vocabulary';

const MIN_UNFAMILIAR_LIST_LENGTH = 3;

type RowLine = Extract<ClassifiedLine, { kind: 'row' }>;

/** Consecutive rows, and the kind of the line before them. */
interface RowGroup {
  previousKind: ClassifiedLine['kind'] | undefined;
  lines: RowLine[];
}

/** Returns the lines outside the ingredient list that merely end in a number, such as "March 2019". */
export function findStrayRows(lines: ClassifiedLine[]): Set<ClassifiedLine> {
  const groups = groupRows(lines);
  const isDoubleSpaced = groups.every((group) => group.lines.length === 1);
  const candidates = isDoubleSpaced
    ? groupRows(lines.filter(({ kind }) => kind !== 'blank'))
    : groups;
  const strayGroups = candidates.filter((group) => !isIngredientList(group));
  // A recipe in another language has no known material and no known heading.
  if (strayGroups.length === candidates.length) return new Set();
  return new Set(strayGroups.flatMap((group) => group.lines));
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
    lines.length >= MIN_UNFAMILIAR_LIST_LENGTH ||
    lines.some(
      ({ row, additiveMarker }) =>
        additiveMarker ?? row.amount.unit ?? isKnownMaterial(row.ingredient),
    )
  );
}
