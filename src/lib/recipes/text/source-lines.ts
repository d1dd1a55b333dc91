import Papa from 'papaparse';

import { endsWithProductNumber, isKnownMaterial, isPlausibleIngredient } from './vocabulary';
import { readAmount, splitLeadingAmount, splitTrailingAmounts } from './written-amount';

/** One line of pasted text that holds at most one ingredient. */
export interface SourceLine {
  /** The original text, for the notes. */
  text: string;
  /** The cells without list markup. Empty cells are kept, so indexes match the table's header. */
  cells: string[];
  /** The non-empty cells, joined by spaces. */
  content: string;
  /** A 'sign' ("+") marks this line as an additive. A 'word' ("Add:") also marks the next lines. */
  additiveMarker: 'sign' | 'word' | null;
}

/** A longer line is prose. Skipping it bounds the time that the patterns take. */
const MAX_LINE_LENGTH = 400;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufe0f\ufeff]/g;
const THOUSANDS_SEPARATORS = /(?<=\d)[\u2009\u202f'’](?=\d{3})/g;
/** A plain space groups thousands only if the number is a whole cell, as in "1 250,5". */
const SPACE_GROUPED_CELL = /^(\d{1,2}) (\d{3}(?:[.,]\d+)?(?: ?g)?)$/;
const FULL_WIDTH_NUMERALS = /[０-９．：＋]+/g;
const LIST_MARKUP =
  /^\s*(?:#+ |>[> ]*|[-*•·‣–—](?: ?\[[ x]\])?|(?![➕△▲])\p{So}+|\d{1,2}[.)](?=\s))\s*/iu;
const ADDITIVE_WORD =
  /^ *(?:(?:also |then |and )?add\b:?|plus\b:?|(?:additives?|additions?|colou?rants?):)\s*(?=.*\d)/i;
const ADDITIVE_SIGN = /^ *[+➕]\s*|(?<=[\s;])\+(?=[\d.,]+ ?%?$)| ?\((?:additive|addition|add)\)/i;
const LEADER = /\s*(?:[.…]{2,}|…|(?: \.){2,}(?= )|[_·-]{2,}|:(?=\s)|(?<!\d):(?=\.?\d)|=)\s*| {2,}/;
const LIST_SEPARATOR = /[,;] |(?<=[\d%])[,;/](?=\p{L})| [/|•] | and | (?=\+)/u;

/** Converts `textLines` to one line for each ingredient, however the text distributes them. */
export function toSourceLines(textLines: string[]): SourceLine[] {
  const delimiter = detectDelimiter(textLines);
  const lines = textLines.flatMap(splitInlineList).map((text) => toSourceLine(text, delimiter));
  return joinStackedCells(lines);
}

export function toSourceLine(text: string, delimiter = '\t'): SourceLine {
  if (text.trim().length > MAX_LINE_LENGTH)
    return { text, cells: [], content: '', additiveMarker: null };
  const plainText = text
    .trimEnd()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(THOUSANDS_SEPARATORS, '')
    .replace(FULL_WIDTH_NUMERALS, (numerals) => numerals.normalize('NFKC'))
    .replace(/[^\S\t]/g, ' ')
    .replace(/ {3,}/g, '  ')
    .replace(/\*\*/g, '')
    .replace(LIST_MARKUP, '');
  const cells = splitCells(
    plainText.replace(ADDITIVE_WORD, '').replace(ADDITIVE_SIGN, ''),
    delimiter,
  );
  return {
    text,
    cells,
    content: cells.filter(Boolean).join(' '),
    additiveMarker: findAdditiveMarker(plainText),
  };
}

function findAdditiveMarker(text: string): SourceLine['additiveMarker'] {
  if (ADDITIVE_WORD.test(text)) return 'word';
  return ADDITIVE_SIGN.test(text) ? 'sign' : null;
}

/** Returns the delimiter that separates a name from an amount on at least two lines, or a tab. */
function detectDelimiter(textLines: string[]): string {
  function isTableRow(text: string, delimiter: string): boolean {
    // A comma between digits can be a decimal comma, so it is no evidence.
    const cells = parseCells(text.replace(/(?<=\d),(?=\d)/g, '.'), delimiter);
    return cells.length > 1 && cells.some((cell) => readAmount(cell.trim()));
  }
  const delimiter = ['\t', '|', ';', ', ', ','].find(
    (candidate) => textLines.filter((text) => isTableRow(text, candidate)).length >= 2,
  );
  return delimiter ?? '\t';
}

function parseCells(text: string, delimiter: string): string[] {
  return text.includes(delimiter)
    ? (Papa.parse<string[]>(text, { delimiter }).data[0] ?? [])
    : [text];
}

function splitCells(text: string, delimiter: string): string[] {
  const cells = text.includes(delimiter)
    ? parseCells(text, delimiter).map((cell) => cell.replace(SPACE_GROUPED_CELL, '$1$2'))
    : splitAtLeaders(text.trim());
  return cells.map((cell) => cell.replace(/\s+/g, ' ').trim().replace(/ ?:$/, ''));
}

function splitAtLeaders(text: string): string[] {
  const [first = '', second = '', ...others] = text.split(LEADER);
  const name = `${first} ${second}`;
  return endsWithProductNumber(name) ? [name, ...others] : text.split(LEADER);
}

/** Splits "Clear: Silica 30, Whiting 20" into its label and its ingredients. */
function splitInlineList(text: string): string[] {
  if (text.length > MAX_LINE_LENGTH || text.startsWith('“')) return [text];
  const label = /^[^:]+:(?= \p{L})/u.exec(text)?.[0] ?? '';
  const items = text.slice(label.length).replace(/\.$/, '').split(LIST_SEPARATOR);
  const isList =
    items.length > 1 &&
    items.every((item) => {
      const { content } = toSourceLine(item);
      const name = splitLeadingAmount(content)?.rest ?? splitTrailingAmounts(content).rest;
      return name !== content && isPlausibleIngredient(name);
    });
  return isList ? [label, ...items].filter(Boolean) : [text];
}

/** Rebuilds the rows of a table that was copied with each cell on its own line. */
function joinStackedCells(lines: SourceLine[]): SourceLine[] {
  const filledLines = lines.filter((line) => line.text.trim() !== '');
  const isAmount = filledLines.map((line) => readAmount(line.content) !== null);
  const names = filledLines.filter(
    (line, index) =>
      !isAmount[index] &&
      isAmount[index + 1] &&
      splitTrailingAmounts(line.content).amounts.length === 0,
  );
  if (names.length < 2) return lines;

  const lineBefore = filledLines[isAmount.indexOf(true) - 1]?.content ?? '';
  const lineAfter = filledLines[isAmount.lastIndexOf(true) + 1]?.content ?? '';
  const isAmountFirst =
    !isKnownMaterial(lineBefore) && isKnownMaterial(lineAfter) && isPlausibleIngredient(lineAfter);
  const rows: SourceLine[] = [];
  filledLines.forEach((line, index) => {
    const rowStart = isAmount[isAmountFirst ? index - 1 : index] ? rows.pop() : undefined;
    rows.push(rowStart ? toSourceLine(`${rowStart.text}\t${line.text}`) : line);
  });
  return rows;
}
