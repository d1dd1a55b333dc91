import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { RECIPE_UNITS, type RecipeLine, type RecipeUnit } from '@/lib/database/schema';
import { formatConeRange } from '@/lib/domain/cone-range';
import { coneRangeSchema, nameSchema, notesSchema } from '@/lib/library/form-schemas';
import { MAX_RECIPE_AMOUNT, MIN_RECIPE_AMOUNT } from '@/lib/library/limits';
import type { ParseResult } from '@/lib/measurements/parse-number';

import {
  formatAmountDigits,
  isAmountInRange,
  parseAmount,
  partitionLines,
  sumAmounts,
  type RecipeFields,
} from './recipe-fields';

const lineSchema = z.object({
  ingredient: nameSchema,
  amount: z.string().trim(),
  unit: z.enum(RECIPE_UNITS),
});

export type LineListName = 'baseLines' | 'additiveLines';
/** The `unit` of a base line is ignored: the form's `baseUnit` applies. */
export type LineFormValues = z.input<typeof lineSchema>;

export const BLANK_LINE: LineFormValues = { ingredient: '', amount: '', unit: 'pct' };

export const recipeFormSchema = z
  .object({
    name: nameSchema,
    coneRange: coneRangeSchema,
    baseUnit: z.enum(RECIPE_UNITS),
    baseLines: z.array(lineSchema),
    additiveLines: z.array(lineSchema),
    notes: notesSchema,
  })
  .transform(
    ({ name, coneRange, baseUnit, baseLines, additiveLines, notes }, context): RecipeFields => {
      const linesInBaseUnit = baseLines.map((line) => ({ ...line, unit: baseUnit }));
      const lines = [
        ...readLines('baseLines', linesInBaseUnit, context),
        ...readLines('additiveLines', additiveLines, context),
      ];
      return { name, ...coneRange, lines, notes };
    },
  );

export type RecipeFormValues = z.input<typeof recipeFormSchema>;
export type RecipeForm = UseFormReturn<RecipeFormValues, unknown, RecipeFields>;

/** Skips the blank `lines`, and reports each incomplete one to `context`. */
function readLines(
  listName: LineListName,
  lines: z.output<typeof lineSchema>[],
  context: z.RefinementCtx,
): RecipeLine[] {
  return lines.flatMap(({ ingredient, amount: amountText, unit }, index) => {
    function reportIssue(fieldName: keyof LineFormValues, message: string): [] {
      context.addIssue({ code: 'custom', path: [listName, index, fieldName], message });
      return [];
    }
    if (ingredient === null)
      return amountText === ''
        ? []
        : reportIssue('ingredient', 'Name this ingredient, or remove the line.');
    const amount = readAmountField(amountText, unit);
    if (!amount.ok) return reportIssue('amount', amount.error);
    return { ingredient, amount: amount.value, unit, isAdditive: listName === 'additiveLines' };
  });
}

function readAmountField(text: string, unit: RecipeUnit): ParseResult<number> {
  if (text === '') return { ok: false, error: 'Enter an amount, or remove the line.' };
  const amount = parseAmount(text.replace(unit === 'g' ? /g$/i : /%$/, ''), unit);
  if (!amount.ok || isAmountInRange(amount.value)) return amount;
  return {
    ok: false,
    error: `Enter ${MIN_RECIPE_AMOUNT} to ${MAX_RECIPE_AMOUNT.toLocaleString('en-US')}.`,
  };
}

/** Returns the total of the amounts that are valid so far. */
export function sumFormLines(lines: LineFormValues[], unit: RecipeUnit): number {
  const amounts = lines.map((line) => readAmountField(line.amount.trim(), unit));
  return sumAmounts(amounts.flatMap((amount) => (amount.ok ? { amount: amount.value } : [])));
}

export function isBlankLine({ ingredient, amount }: LineFormValues): boolean {
  return `${ingredient}${amount}`.trim() === '';
}

export function toRecipeFormValues(recipe: RecipeFields | null): RecipeFormValues {
  const { baseLines, additiveLines } = partitionLines(recipe?.lines ?? []);
  return {
    name: recipe?.name ?? '',
    coneRange: { minCone: recipe?.minCone ?? null, maxCone: recipe?.maxCone ?? null },
    baseUnit: baseLines[0]?.unit ?? 'pct',
    baseLines: baseLines.length > 0 ? baseLines.map(toLineFormValues) : [BLANK_LINE],
    additiveLines: additiveLines.map(toLineFormValues),
    notes: recipe?.notes ?? '',
  };
}

function toLineFormValues({ ingredient, amount, unit }: RecipeLine): LineFormValues {
  return { ingredient, amount: formatAmountDigits(amount, unit), unit };
}

/**
 * Replaces the ingredients of `values` with those of `recipe`, if it has any. A pasted name or cone
 * range that a typed one overrides becomes a note.
 */
export function mergePastedRecipe(
  values: RecipeFormValues,
  recipe: RecipeFields,
): RecipeFormValues {
  const pasted = toRecipeFormValues(recipe);
  const name = values.name.trim() || pasted.name;
  const coneRange = formatConeRange(values.coneRange) ? values.coneRange : pasted.coneRange;
  const notes = [
    values.notes,
    pasted.name !== name && pasted.name,
    formatConeRange(recipe) !== formatConeRange(coneRange) && formatConeRange(recipe),
    pasted.notes,
  ];
  const ingredientSource = recipe.lines.length > 0 ? pasted : values;
  return { ...ingredientSource, name, coneRange, notes: notes.filter(Boolean).join('\n') };
}
