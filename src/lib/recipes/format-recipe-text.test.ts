import fc from 'fast-check';

import { compareCones, CONES } from '@/lib/domain/cones';
import * as limits from '@/lib/library/limits';
import { BLANK_RECIPE, buildAdditive, buildBaseLine } from '@tests/support/test-library';

import { formatRecipeText } from './format-recipe-text';
import { parseRecipeText } from './parse-recipe-text';

// prettier-ignore
const FRAGMENTS = [
  'Silica', 'Frit 3134', 'OM-4', '#6 Tile', 'Total', 'Notes', 'Notes:', 'Additives', 'Add', 'Cone 6',
  '^04', 'Material', 'Amount', 'Name:', '20', '4%', '1,250 g', '+', '-', '...', ':', ',', ';', '|', '"',
  '“', '”', '(additive)', 'Water', '天目', 'Émail',
];

const phraseArbitrary = fc
  .oneof(
    fc
      .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 3 })
      .map((words) => words.join(' ')),
    fc.string({ maxLength: 20 }),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  )
  .map((text) => text.replace(/\s+/g, ' ').trim())
  .filter((text) => text !== '');
const unitArbitrary = fc.constantFrom('g', 'pct');
const amountArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 99_999 }), fc.constantFrom(1, 10, 100, 1000, 10_000))
  .map(([digits, divisor]) => digits / divisor);
const coneArbitrary = fc.option(fc.constantFrom(...CONES));

const recipeArbitrary = fc
  .record({
    name: fc.option(phraseArbitrary),
    cones: fc.tuple(coneArbitrary, coneArbitrary),
    baseUnit: unitArbitrary,
    base: fc.array(fc.tuple(phraseArbitrary, amountArbitrary), { maxLength: 5 }),
    additives: fc.array(fc.tuple(phraseArbitrary, amountArbitrary, unitArbitrary), {
      maxLength: 3,
    }),
    notesLines: fc.array(fc.oneof(phraseArbitrary, fc.constant('')), { maxLength: 5 }),
  })
  .map(({ name, cones, baseUnit, base, additives, notesLines }) => {
    const [minCone, maxCone] = cones.includes(null) ? cones : [...cones].sort(compareCones);
    const lines = [
      ...base.map((values) => buildBaseLine(...values, baseUnit)),
      ...additives.map((values) => buildAdditive(...values)),
    ];
    return { name, minCone, maxCone, lines, notes: notesLines.join('\n').trim() || null };
  });

describe('formatRecipeText', () => {
  it('writes an ordinary recipe without quotes', () => {
    const text = formatRecipeText({
      name: 'Floating Blue',
      minCone: '5',
      maxCone: '6',
      lines: [
        buildBaseLine('Frit 3134', 52.7),
        buildBaseLine('#6 Tile', 47.3),
        buildAdditive('Rutile', 4),
      ],
      notes: 'Apply thickly.',
    });

    expect(text).toBe(
      'Floating Blue\nCone 5 to 6\n\nIngredients:\nFrit 3134: 52.7%\n#6 Tile: 47.3%\n\nAdditives:\nRutile: 4%\n\nNotes:\nApply thickly.',
    );
  });

  it('writes text that pastes back to the same recipe', () => {
    fc.assert(
      fc.property(recipeArbitrary, (recipe) => {
        expect(parseRecipeText(formatRecipeText(recipe))).toEqual(recipe);
      }),
      { seed: 4321, numRuns: 500 },
    );
  });

  it('keeps the largest recipe short enough to paste', () => {
    const name = 'x'.repeat(limits.MAX_NAME_LENGTH);
    const recipe = {
      ...BLANK_RECIPE,
      name,
      lines: Array(limits.MAX_RECIPE_LINE_COUNT).fill(buildBaseLine(name, 1 / 3, 'g')),
      notes: 'x'.repeat(limits.MAX_LIBRARY_NOTES_LENGTH),
    };

    expect(parseRecipeText(formatRecipeText(recipe))).toEqual(recipe);
  });
});
