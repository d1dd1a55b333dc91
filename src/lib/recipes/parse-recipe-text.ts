import type { RecipeLine } from '@/lib/database/schema';
import type { ConeRange } from '@/lib/domain/cone-range';
import { UserError } from '@/lib/errors/user-error';
import { MAX_RECIPE_TEXT_LENGTH } from '@/lib/library/limits';
import { formatCount } from '@/lib/text/format-text';
import { trimToNull } from '@/lib/text/normalize-text';

import type { RecipeFields } from './recipe-fields';
import { classifyLines, findFixedRole, type ClassifiedLine } from './text/classify-lines';
import { findConePhrase, isConeLabel } from './text/cone-text';
import { readSections } from './text/read-sections';
import { readTitle } from './text/read-title';
import { removeAmbiguousRows, resolveBaseUnit, toRecipeLine } from './text/resolve-units';
import { toSourceLine, toSourceLines } from './text/source-lines';
import { isKnownMaterial, isPlausibleIngredient } from './text/vocabulary';

/** Later lines become notes, which bounds the parsing time. */
const MAX_PARSED_LINE_COUNT = 500;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const NOTES_HEADING = /^[#* ]*(?:notes?|comments?)\**(?::\**|\s*$)/i;

export interface RecipeTextAnalysis {
  recipe: RecipeFields;
  /** The lines in the notes that resemble an ingredient, a total or a cone, for the user to check. */
  doubtfulLines: string[];
}

interface Reading<Value> {
  value: Value;
  /** The lines that `value` represents completely, so that the notes can omit them. */
  sources: ClassifiedLine[];
}

/** Reads a pasted recipe. Text that it cannot read is returned in `notes`. */
export function parseRecipeText(text: string): RecipeFields {
  return analyzeRecipeText(text).recipe;
}

export function analyzeRecipeText(text: string): RecipeTextAnalysis {
  assertLengthAllowed(text);
  const textLines = text.split(LINE_BREAK);
  const { bodyLines, notesLines } = splitNotesSection(textLines.slice(0, MAX_PARSED_LINE_COUNT));
  const notesText = [...notesLines, ...textLines.slice(MAX_PARSED_LINE_COUNT)].join('\n');
  const lines = classifyLines(toSourceLines(bodyLines));
  const title = readTitle(lines);
  const otherLines = lines.filter((line) => line !== title?.line);
  const cones = readConeRange(otherLines, title?.coneRange ?? null);
  const ingredients = readIngredients(otherLines);

  const readLines = new Set([...cones.sources, ...ingredients.sources]);
  if (title && !title.hasOtherText) readLines.add(title.line);
  const unreadText = lines
    .flatMap((line) => (readLines.has(line) ? getRemark(line) : getNote(line)))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
  const notes = trimToNull(`${unreadText.trim()}\n${notesText.trim()}`);
  return {
    recipe: { name: title?.name ?? null, ...cones.value, lines: ingredients.value, notes },
    doubtfulLines: otherLines
      .filter((line, index) =>
        line.kind === 'cone'
          ? hasOtherCone(line, cones.value)
          : !readLines.has(line) && (isRowCandidate(line) || isBetweenRows(otherLines, index)),
      )
      .map(getNote),
  };
}

/** The range in the title takes precedence, and a cone line that differs from it stays unread. */
function readConeRange(lines: ClassifiedLine[], titleRange: ConeRange | null): Reading<ConeRange> {
  const line = lines.find(({ kind }) => kind === 'cone') ?? findConeDescription(lines);
  const phrase = line && findConePhrase(line.content);
  const { minCone = null, maxCone = null } = titleRange ?? phrase ?? {};
  const value = { minCone, maxCone };
  const isLineRead =
    phrase && !hasOtherCone(line, value) && isConeLabel(`${phrase.textBefore} ${phrase.textAfter}`);
  return { value, sources: isLineRead ? [line] : [] };
}

/** Finds a line above the ingredients in which a clause starts with a cone: "Cone 6 glossy base". */
function findConeDescription(lines: ClassifiedLine[]): ClassifiedLine | undefined {
  const rowIndex = lines.findIndex(({ kind }) => kind === 'row');
  return lines.slice(0, Math.max(rowIndex, 0)).find(({ content }) => {
    const clauseStart = findConePhrase(content)?.textBefore.split(/[,;]/).at(-1);
    return clauseStart !== undefined && isConeLabel(clauseStart);
  });
}

function hasOtherCone({ content }: ClassifiedLine, { minCone, maxCone }: ConeRange): boolean {
  const phrase = findConePhrase(content);
  return phrase?.minCone !== minCone || phrase.maxCone !== maxCone;
}

function readIngredients(lines: ClassifiedLine[]): Reading<RecipeLine[]> {
  const sections = readSections(lines);
  const rows = removeAmbiguousRows(sections.rows);
  const baseUnit = resolveBaseUnit(rows);
  const reading: Reading<RecipeLine[]> = { value: [], sources: sections.structureLines };
  for (const row of rows) {
    const recipeLine = toRecipeLine(row, baseUnit);
    if (!recipeLine) continue;
    reading.value.push(recipeLine);
    reading.sources.push(row.line);
  }
  return reading;
}

function assertLengthAllowed({ length }: string): void {
  if (length <= MAX_RECIPE_TEXT_LENGTH) return;
  throw new UserError(
    `text.length ${length} exceeds MAX_RECIPE_TEXT_LENGTH ${MAX_RECIPE_TEXT_LENGTH}`,
    `That’s more than ${formatCount(MAX_RECIPE_TEXT_LENGTH, 'character')}. Copy just one recipe and try again.`,
  );
}

/** Separates the text under a Notes heading that follows the ingredients. It is never interpreted. */
function splitNotesSection(textLines: string[]): { bodyLines: string[]; notesLines: string[] } {
  const listIndex = textLines.findIndex(
    (text) =>
      (/\d/.test(text) && isKnownMaterial(text)) ||
      findFixedRole(toSourceLine(text))?.kind === 'heading',
  );
  const headingIndex = textLines.findIndex(
    (text, index) => index > listIndex && NOTES_HEADING.test(text),
  );
  if (headingIndex < 0) return { bodyLines: textLines, notesLines: [] };
  const [heading = '', ...otherLines] = textLines.slice(headingIndex);
  return {
    bodyLines: textLines.slice(0, headingIndex),
    notesLines: [heading.replace(NOTES_HEADING, ''), ...otherLines],
  };
}

function getNote({ kind, text }: ClassifiedLine): string {
  return kind === 'blank' ? '' : text.trim();
}

function getRemark(line: ClassifiedLine): string[] {
  return line.kind === 'row' && line.row.remark
    ? [`${line.row.ingredient}: ${line.row.remark}`]
    : [];
}

function isBetweenRows(lines: ClassifiedLine[], index: number): boolean {
  return (
    lines[index]?.kind === 'text' &&
    lines[index - 1]?.kind === 'row' &&
    lines[index + 1]?.kind === 'row'
  );
}

function isRowCandidate({ kind, content }: ClassifiedLine): boolean {
  if (kind !== 'text') return kind === 'row' || kind === 'total';
  const signs = [/\d/.test(content), isKnownMaterial(content), isPlausibleIngredient(content)];
  return signs.filter(Boolean).length >= 2;
}
