import { BASE_LINES, BASE_TEXT, buildAdditive, buildBaseLine } from '@tests/support/test-library';

import { parseRecipeText } from './parse-recipe-text';

const EXPECTED_RECIPE = {
  name: 'Studio Blue',
  minCone: '6',
  maxCone: '6',
  lines: [
    buildBaseLine('Minspar 200', 40.5),
    buildBaseLine('Frit 3134', 20),
    buildBaseLine('Silica 325', 19.5),
    buildBaseLine('OM-4', 12),
    buildBaseLine('#6 Tile', 8),
    buildAdditive('Cobalt Carbonate', 0.5),
  ],
  notes: null,
};

/** Writes the expected recipe with `formatRow`, and `separator` before its additive. */
function writeRecipe(formatRow, { heading = 'Studio Blue\nCone 6', separator = 'Additives' } = {}) {
  const rows = EXPECTED_RECIPE.lines.map(({ ingredient, amount }, index) =>
    formatRow(ingredient, amount, index + 1),
  );
  return [heading, ...rows.slice(0, -1), separator, rows.at(-1)].join('\n');
}

function writeTable(header, formatRow, separator = 'Additives') {
  return writeRecipe(formatRow, { heading: `Studio Blue\nCone 6\n${header}`, separator });
}

function formatPlainRow(name, amount) {
  return `${name} ${amount}`;
}

function formatWithComma(amount) {
  return String(amount).replace('.', ',');
}

describe('parseRecipeText layouts', () => {
  it.each([
    ['the amount last', formatPlainRow],
    ['the amount first', (name, amount) => `${amount} ${name}`],
    ['a percentage first', (name, amount) => `${amount}% ${name}`],
    ['an amount and a dash first', (name, amount) => `${amount} - ${name}`],
    ['an amount and a tab first', (name, amount) => `${amount}\t${name}`],
    ['tabs', (name, amount) => `${name}\t${amount}`],
    [
      'a section column',
      (name, amount) => `${amount < 1 ? 'Additive' : 'Base'}\t${name}\t${amount}`,
    ],
    ['several tabs', (name, amount) => `\t${name}\t\t${amount}\t`],
    ['aligned columns', (name, amount) => `${name.padEnd(24)}${amount.toFixed(2).padStart(6)}`],
    ['non-breaking spaces', (name, amount) => `${name} ${amount} %`.replaceAll(' ', '\u00a0')],
    ['dot leaders', (name, amount) => `${name.padEnd(30, '.')}${amount}`],
    ['spaced dot leaders', (name, amount) => `${name} . . . . . . ${amount} %`],
    ['ellipsis leaders', (name, amount) => `${name}……… ${amount}`],
    ['colons', (name, amount) => `${name}: ${amount}`],
    ['equals signs', (name, amount) => `${name}=${amount}`],
    ['dashes', (name, amount) => `${name} – ${amount}%`],
    ['amounts in parentheses', (name, amount) => `${name} (${amount}%)`],
    ['bullets', (name, amount) => `• ${name} ${amount}`],
    ['emoji bullets', (name, amount) => `🔸 ${name} - ${amount}`],
    ['indented bullets', (name, amount) => `\t•\t${name} ${amount}`],
    ['nested email quotes', (name, amount) => `> > ${name} ${amount}`],
    ['a checklist', (name, amount) => `- [ ] ${name} ${amount}`],
    ['a numbered list', (name, amount, number) => `${number}. ${name} ${amount}`],
    ['decimal commas', (name, amount) => `${name} ${formatWithComma(amount)}`],
    ['decimal commas first', (name, amount) => `${formatWithComma(amount)} ${name}`],
    ['three decimals', (name, amount) => `${name} ${amount.toFixed(3)}`],
    ['no leading zero', (name, amount) => `${name} ${String(amount).replace(/^0/, '')}`],
    ['a batch column after a space', (name, amount) => `${name} ${amount} ${amount * 50}`],
    ['a batch column after a slash', (name, amount) => `${name} ${amount} / ${amount * 50}`],
    ['two batch columns', (name, amount) => `${name} ${amount}% ${amount * 10}g ${amount * 50}g`],
    ['a batch in parentheses', (name, amount) => `${name} ${amount}% (${amount * 50} g)`],
    ['CSV', (name, amount) => `${name},${amount}`],
    ['CSV with spaces', (name, amount) => `${name}, ${amount}`],
    ['quoted CSV with decimal commas', (name, amount) => `"${name}","${formatWithComma(amount)}"`],
    ['semicolons with decimal commas', (name, amount) => `${name};${formatWithComma(amount)}`],
    ['each cell on its own line', (name, amount) => `${name}\n${amount}`],
    [
      'three cells on their own lines',
      (name, amount) => `${name}\n\n${amount}\n\n${amount * 50}\n`,
    ],
    ['each amount above its name', (name, amount) => `${amount}\n${name}`],
    ['double spacing', (name, amount) => `\n${name} ${amount}`],
  ])('reads rows with %s', (_layout, formatRow) => {
    expect(parseRecipeText(writeRecipe(formatRow))).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    ['Material Amount Batch', (name, amount) => `${name} ${amount.toFixed(2)} ${amount * 50}`],
    ['Ingredient,Percent,Grams', (name, amount) => `${name},${amount},${amount * 50}`],
    ['Material\tBatch (g)\t%', (name, amount) => `${name}\t${amount * 50}\t${amount}`],
    ['#\tMaterial\tAmount', (name, amount, number) => `${number}\t${name}\t${amount}`],
    ['Qty;Unit;Item', (name, amount) => `${amount};%;${name}`],
    ['| Material | Amount |\n|---|--:|', (name, amount) => `| ${name} | ${amount} |`],
  ])('reads a table with the header %j', (header, formatRow) => {
    expect(parseRecipeText(writeTable(header, formatRow))).toEqual(EXPECTED_RECIPE);
  });

  it('reads an Additive column', () => {
    const text = writeTable(
      'Material,Amount,Additive',
      (name, amount) => `${name},${amount},${amount < 1}`,
      '',
    ).replace('\n\n', '\n');

    expect(parseRecipeText(text)).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    'Add:',
    'Also add:',
    'ADDITIONS',
    'Zusätze:',
    '**Colorants**',
    'Colourants & opacifiers:',
    'Total 100',
    'Total base recipe\t100.00',
    '100 Total',
    '-----\n100.0',
    '',
  ])('starts the additives after %j', (separator) => {
    expect(parseRecipeText(writeRecipe(formatPlainRow, { separator }))).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    'Studio Blue ^6',
    'Studio Blue (Cone 6)',
    'Studio Blue, cone 6',
    'Studio Blue – ∆6',
    '# Studio Blue\n**Cone:** 6\n## Ingredients',
    'Recipe: Studio Blue\nFiring: Orton cone 6',
    'Name\tStudio Blue\nCone\t6',
    'Cone 6\nStudio Blue',
    '```text\nStudio Blue ^6',
    '\ufeffStudio Blue,,\nCone 6,,\n,,',
    '"Studio Blue",""\n"Cone 6",""',
  ])('reads the name and cone from %j', (heading) => {
    expect(parseRecipeText(writeRecipe(formatPlainRow, { heading }))).toEqual(EXPECTED_RECIPE);
  });

  it.each(['\r\n', '\r', '\u2028'])('reads the line break %j', (lineBreak) => {
    expect(parseRecipeText(writeRecipe(formatPlainRow).replaceAll('\n', lineBreak))).toEqual(
      EXPECTED_RECIPE,
    );
  });

  it.each([',', ';', '/', ' | ', ' • '])(
    'reads ingredients that are separated by %j',
    (separator) => {
      expect(parseRecipeText(BASE_TEXT.replaceAll('\n', separator)).lines).toEqual(BASE_LINES);
    },
  );

  it('reads ingredients that share one line', () => {
    const text =
      'Studio Blue ^6\nMinspar 200 40.5, Frit 3134 20, Silica 325 19.5, OM-4 12, #6 Tile 8 + Cobalt Carbonate 0.5';

    expect(parseRecipeText(text)).toEqual(EXPECTED_RECIPE);
  });
});
