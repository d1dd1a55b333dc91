import {
  BASE_LINES,
  BLANK_RECIPE,
  buildAdditive,
  buildBaseLine,
} from '@tests/support/test-library';

import { BLANK_LINE, mergePastedRecipe, recipeFormSchema, toRecipeFormValues } from './recipe-form';

function parseBaseLine(ingredient, amount, baseUnit = 'pct') {
  return recipeFormSchema.safeParse({
    ...toRecipeFormValues(null),
    baseUnit,
    baseLines: [BLANK_LINE, { ...BLANK_LINE, ingredient, amount }],
  });
}

describe('recipeFormSchema', () => {
  it('returns an unedited recipe unchanged', () => {
    const recipe = {
      name: 'Blue',
      minCone: '06',
      maxCone: '04',
      lines: [buildBaseLine('Silica', 1.125, 'g'), buildAdditive('Rutile', 4)],
      notes: 'Thick',
    };

    expect(recipeFormSchema.parse(toRecipeFormValues(recipe))).toEqual(recipe);
  });

  it.each([
    ['47,3', 'pct', 47.3],
    ['20 %', 'pct', 20],
    ['1,250', 'pct', 1.25],
    ['1,250', 'g', 1250],
  ])('reads %j in %s as %d', (text, unit, expected) => {
    expect(parseBaseLine(' Ball  clay ', text, unit).data.lines).toEqual([
      buildBaseLine('Ball clay', expected, unit),
    ]);
  });

  it.each([
    ['', '20', 'ingredient', 'Name this ingredient, or remove the line.'],
    ['Silica', '', 'amount', 'Enter an amount, or remove the line.'],
    ['Silica', '0', 'amount', 'Enter 0.0001 to 1,000,000.'],
    ['Silica', '1.250', 'amount', 'Did you mean 1250 or 1.25?'],
  ])('refuses the line %j %j', (ingredient, amount, fieldName, message) => {
    expect(parseBaseLine(ingredient, amount, 'g').error.issues).toMatchObject([
      { path: ['baseLines', 1, fieldName], message },
    ]);
  });

  it('refuses a reversed cone range', () => {
    const result = recipeFormSchema.safeParse({
      ...toRecipeFormValues(null),
      coneRange: { minCone: '04', maxCone: '06' },
    });

    expect(result.error.issues).toMatchObject([{ message: 'Cone 04 is hotter than cone 06.' }]);
  });
});

describe('mergePastedRecipe', () => {
  it('keeps the ingredients if the pasted text has none', () => {
    const typedValues = toRecipeFormValues({ ...BLANK_RECIPE, lines: BASE_LINES });

    expect(mergePastedRecipe(typedValues, BLANK_RECIPE)).toEqual(typedValues);
  });

  it('keeps typed values and moves the pasted ones that differ to the notes', () => {
    const typedValues = toRecipeFormValues({
      ...BLANK_RECIPE,
      name: 'Mine',
      maxCone: '6',
      notes: 'From class',
    });

    const values = mergePastedRecipe(typedValues, {
      ...BLANK_RECIPE,
      name: 'Leach',
      minCone: '9',
      maxCone: '10',
      notes: 'Glossy',
    });

    expect(values).toEqual({ ...typedValues, notes: 'From class\nLeach\nCone 9 to 10\nGlossy' });
  });
});
