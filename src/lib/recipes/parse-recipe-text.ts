import type { RecipeLine } from '@/lib/database/schema';
import { UserError } from '@/lib/errors/user-error';
import { MAX_RECIPE_TEXT_LENGTH } from '@/lib/library/limits';
import { formatCount } from '@/lib/text/format-text';
import { trimToNull } from '@/lib/text/normalize-text';

import type { RecipeFields } from './recipe-fields';
import { classifyLines, findFixedRole, type ClassifiedLine } from './text/classify-lines';
import { findConePhrase, isConeLabel } from './text/cone-text';
import { readSections } from './text/read-sections';
import { readTitle } from './text/read-title';
import { resolveBaseUnit, toRecipeLine } from './text/resolve-units';
import { toSourceLine, toSourceLines } from './text/source-lines';
import { isKnownMaterial, isPlausibleIngredient } from './text/vocabulary';

export const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/g;

const NOTES_HEADING = /^[#* ]*(?:notes?|comments?)\**(?::\**|\s*$)/i;

export interface RecipeTextAnalysis {
  recipe: RecipeFields;
  /** The lines in the notes that resemble an ingredient or a total, for the user to check. */
  doubtfulLines: string[];
}

/** Reads a pasted recipe. Text that it cannot read is returned in `notes`. */
export function parseRecipeText(text: string): RecipeFields {
  return analyzeRecipeText(text).recipe;
}

export function analyzeRecipeText(text: string): RecipeTextAnalysis {
  assertLengthAllowed(text);
  const { bodyLines, notesLines } = splitNotesSection(text.split(LINE_BREAK));
  const lines = classifyLines(toSourceLines(bodyLines));
  const readLines = new Set<ClassifiedLine>();

  const title = readTitle(lines);
  if (title && !title.hasOtherText) readLines.add(title.line);

  const coneLine = lines.find(({ kind }) => kind === 'cone');
  const conePhrase = coneLine && findConePhrase(coneLine.content);
  if (conePhrase && isConeLabel(`${conePhrase.textBefore} ${conePhrase.textAfter}`))
    readLines.add(coneLine);
  const { minCone = null, maxCone = null } = conePhrase ?? title?.coneRange ?? {};

  const { rows, structureLines } = readSections(lines.filter((line) => line !== title?.line));
  structureLines.forEach((line) => readLines.add(line));
  const baseUnit = resolveBaseUnit(rows);
  const recipeLines: RecipeLine[] = [];
  for (const row of rows) {
    const recipeLine = toRecipeLine(row, baseUnit);
    if (!recipeLine) continue;
    recipeLines.push(recipeLine);
    readLines.add(row.line);
  }

  const unreadText = lines
    .flatMap((line) => (readLines.has(line) ? getRemark(line) : getNote(line)))
    .join('\n');
  const notes = trimToNull(
    [unreadText.replace(/\n{3,}/g, '\n\n').trim(), notesLines.join('\n').trim()].join('\n'),
  );
  return {
    recipe: { name: title?.name ?? null, minCone, maxCone, lines: recipeLines, notes },
    doubtfulLines: lines
      .filter((line) => !readLines.has(line) && line !== title?.line && isDoubtful(line))
      .map(getNote),
  };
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

function isDoubtful({ kind, content }: ClassifiedLine): boolean {
  if (kind !== 'text') return kind === 'row' || kind === 'total';
  const signs = [/\d/.test(content), isKnownMaterial(content), isPlausibleIngredient(content)];
  return signs.filter(Boolean).length >= 2;
}
