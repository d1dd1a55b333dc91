import { MAX_NAME_LENGTH } from '@/lib/library/limits';

import { findConePhrase, isFiringDescription } from './cone-text';
import type { SourceLine } from './source-lines';
import { detectSpacedLayout, readSpacedRow, type SpacedLayout } from './spaced-row';
import {
  detectBatchColumn,
  readTableHeader,
  readTableRow,
  type TableHeader,
  type WrittenRow,
} from './table-row';
import { isKnownAdditive, isKnownMaterial, isPlausibleIngredient } from './vocabulary';
import { readAmount } from './written-amount';

export type Section = 'base' | 'additives';

type LineRole =
  | { kind: 'blank' | 'total' | 'cone' | 'text' }
  | { kind: 'heading'; section: Section }
  | { kind: 'header'; header: TableHeader }
  | { kind: 'row'; row: WrittenRow };

export type ClassifiedLine = SourceLine & LineRole;

interface Layout extends SpacedLayout {
  hasBatchColumn: boolean;
}

const BASE_HEADING =
  /^(?:ingredients?|(?:raw )?materials|recipe|base(?: glaze| recipe| ingredients)?)$/i;
const ADDITIVE_HEADING =
  /^(?:(?:(?:also|and|then) )?add(?:ed)?|plus|optional|(?:(?:additives?|additions?|additional(?: ingredients| materials)?|add[- ]?(?:ins|ons)|extras|colou?rants?|opacifiers?|oxides|stains|zusätze|zusatz|ajouts?|aditivos|toevoegingen)(?:,? and | ?[&/,] ?)?)+)$/i;
const TOTAL_LABEL =
  /^(?:(?:base|batch|grand|recipe|sub)[- ]?)?totals?(?: (?:base|batch|recipe|weight|amount|with additives))*$|^(?:sum|summe|gesamt|totale|totaal)$/i;
const NUMBERS_WITH_UNITS = /[\d.,]*\d ?(?:%|(?:grams|k?g|lbs?|parts)\b)?/gi;
const LABELED_TEXT = /: \p{L}/u;
const RULE_LINE = /^[\s\-–—_=*|:+,;"]*$|^```\w*$/;
/** The forms in which `formatRecipeText` writes a name that would otherwise be misread. */
const QUOTED_ROW = /^“(.+)”: ([^”]+)$/;
export const QUOTED_NAME = /^“(.+)”$/;

export function classifyLines(lines: SourceLine[]): ClassifiedLine[] {
  const roles = lines.map(findFixedRole);
  const otherLines = lines.filter((_, index) => !roles[index]);
  const layout: Layout = {
    ...detectSpacedLayout(otherLines.map((line) => line.content)),
    hasBatchColumn: detectBatchColumn(otherLines.map((line) => line.cells)),
  };
  let header: TableHeader = { titles: [], unit: null };

  return lines.map((line, index) => {
    const role = roles[index];
    if (role?.kind === 'header') header = role.header;
    if (role) return { ...line, ...role };
    const row = readRow(line, header, layout);
    return row ? { ...line, kind: 'row', row } : { ...line, kind: 'text' };
  });
}

/** Returns the role of a line that means the same in every layout, or null for any other line. */
export function findFixedRole(line: SourceLine): (LineRole & Partial<SourceLine>) | null {
  const { text, content } = line;
  if (RULE_LINE.test(text)) return { kind: 'blank' };
  if (QUOTED_NAME.test(text)) return { kind: 'text' };

  const [, ingredient, amountText = ''] = QUOTED_ROW.exec(text) ?? [];
  const amount = readAmount(amountText);
  if (ingredient && amount)
    return { kind: 'row', row: { ingredient, amount }, additiveMarker: null };

  if (BASE_HEADING.test(content)) return { kind: 'heading', section: 'base' };
  if (ADDITIVE_HEADING.test(content.replace(/^optional | \(optional\)$/i, '')))
    return { kind: 'heading', section: 'additives' };
  const label = content.replace(NUMBERS_WITH_UNITS, '').replace(/[()]/g, '').trim();
  if (TOTAL_LABEL.test(label) || readAmount(content)) return { kind: 'total' };

  const phrase = findConePhrase(content);
  if (phrase && isFiringDescription(`${phrase.textBefore} ${phrase.textAfter}`))
    return { kind: 'cone' };
  const header = readTableHeader(line);
  return header && { kind: 'header', header };
}

function readRow(
  { text, cells, content }: SourceLine,
  header: TableHeader,
  layout: Layout,
): WrittenRow | null {
  const hasAmountCell = cells.some((cell) => readAmount(cell));
  // In "Blue: Cobalt 1", the text before the colon is not part of the ingredient.
  if (!hasAmountCell && LABELED_TEXT.test(text) && cells.length > 1) return null;
  const row = hasAmountCell
    ? readTableRow(cells, header.titles, layout.hasBatchColumn)
    : readSpacedRow(content, layout);
  if (!row || row.ingredient.length > MAX_NAME_LENGTH) return null;
  if (!isPlausibleIngredient(row.ingredient) || isColorVariation(row)) return null;
  return { ...row, amount: { ...row.amount, unit: row.amount.unit ?? header.unit } };
}

/** Detects "Blue - cobalt" and "Cobalt (for blue)", which are one of several alternatives. */
function isColorVariation({ ingredient, remark = '' }: WrittenRow): boolean {
  if (/\(for /i.test(ingredient)) return isKnownAdditive(ingredient);
  const [label = '', material = remark] = ingredient.split(/ [-–—] /);
  return !isKnownMaterial(label) && isKnownAdditive(material);
}
