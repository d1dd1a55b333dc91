import type { RecipeLine } from '@/lib/database/schema';
import { formatConeRange } from '@/lib/domain/cone-range';
import { MAX_RECIPE_TEXT_LENGTH } from '@/lib/library/limits';

import { parseRecipeText } from './parse-recipe-text';
import { formatAmount, partitionLines, type RecipeFields } from './recipe-fields';

/**
 * Returns plain text that `parseRecipeText` reads back as `recipe`. Names are quoted only if one of
 * them, such as an ingredient named "Total", would otherwise be read as something else.
 */
export function formatRecipeText(recipe: RecipeFields): string {
  const plainText = buildText(recipe, (name) => name);
  const quotedText = buildText(recipe, quoteName);
  if (plainText.length > MAX_RECIPE_TEXT_LENGTH) return plainText;
  return buildText(parseRecipeText(plainText), quoteName) === quotedText ? plainText : quotedText;
}

function quoteName(name: string): string {
  return `“${name}”`;
}

function buildText(recipe: RecipeFields, formatName: (name: string) => string): string {
  const { baseLines, additiveLines } = partitionLines(recipe.lines);
  const formatLine = ({ ingredient, amount, unit }: RecipeLine): string =>
    `${formatName(ingredient)}: ${formatAmount(amount, unit)}`;
  const paragraphs = [
    [recipe.name && formatName(recipe.name), formatConeRange(recipe)],
    ['Ingredients:', ...baseLines.map(formatLine)],
    additiveLines.length > 0 ? ['Additives:', ...additiveLines.map(formatLine)] : [],
    recipe.notes ? ['Notes:', recipe.notes] : [],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
