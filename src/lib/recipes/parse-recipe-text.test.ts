import {
  BASE_LINES,
  BASE_TEXT,
  BLANK_RECIPE,
  buildAdditive,
  buildBaseLine,
} from '@tests/support/test-library';

import { parseRecipeText } from './parse-recipe-text';

describe('parseRecipeText', () => {
  it('reads a table with a header, a batch column and a total', () => {
    const text =
      'Leach Clear\nCone 9-10\n\nMaterial\tAmount\tBatch\nPotash Feldspar\t40.00\t2000\nSilica (325 mesh)\t30.00\t1500\n' +
      'Whiting\t20.00\t1000\nKaolin\t10.00\t500\nTotal:\t100.00\t5000\n\nAlso add:\nRed Iron Oxide\t1.00\t50\n';

    expect(parseRecipeText(text)).toEqual({
      name: 'Leach Clear',
      minCone: '9',
      maxCone: '10',
      lines: [
        buildBaseLine('Potash Feldspar', 40),
        buildBaseLine('Silica (325 mesh)', 30),
        buildBaseLine('Whiting', 20),
        buildBaseLine('Kaolin', 10),
        buildAdditive('Red Iron Oxide', 1),
      ],
      notes: null,
    });
  });

  it('reads a list with the amounts first', () => {
    const text =
      'Five Twenties ^6\n20 Custer Feldspar\n20 Ferro Frit 3134\n20 Wollastonite\n20 EPK\n20 Silica\n100 Total\nAdditives\n0.5 Cobalt Carbonate\n';
    const names = ['Custer Feldspar', 'Ferro Frit 3134', 'Wollastonite', 'EPK', 'Silica'];

    expect(parseRecipeText(text)).toEqual({
      name: 'Five Twenties',
      minCone: '6',
      maxCone: '6',
      lines: [
        ...names.map((name) => buildBaseLine(name, 20)),
        buildAdditive('Cobalt Carbonate', 0.5),
      ],
      notes: null,
    });
  });

  it('reads a list from a notes app', () => {
    const text =
      'Floating Blue\nΔ5/6\n- Nepheline Syenite: 47,3 %\n- Gerstley Borate: 27 %\n- Silica: 20,3 %\n- EPK: 5,4 %\n+ Rutile 4%\nApply thickly.\n';

    expect(parseRecipeText(text)).toEqual({
      name: 'Floating Blue',
      minCone: '5',
      maxCone: '6',
      lines: [
        buildBaseLine('Nepheline Syenite', 47.3),
        buildBaseLine('Gerstley Borate', 27),
        buildBaseLine('Silica', 20.3),
        buildBaseLine('EPK', 5.4),
        buildAdditive('Rutile', 4),
      ],
      notes: 'Apply thickly.',
    });
  });

  it('returns a blank recipe for blank text', () => {
    expect(parseRecipeText(' \n')).toEqual(BLANK_RECIPE);
  });

  it('accepts 20,000 characters', () => {
    expect(parseRecipeText('x'.repeat(20_000)).notes).toHaveLength(20_000);
  });

  it('refuses 20,001 characters', () => {
    expect(() => parseRecipeText('x'.repeat(20_001))).toThrow(
      expect.objectContaining({
        userMessage: 'That’s more than 20,000 characters. Copy just one recipe and try again.',
      }),
    );
  });
});

describe('names', () => {
  it.each([
    'Tenmoku 2',
    'Leach 4321',
    'G2926B',
    '5 x 20',
    'Test 12',
    'V.C. 71',
    'Iron Red',
    '1234 Celadon',
    'Shino #3',
    '天目',
  ])('reads %s as the name', (name) => {
    expect(parseRecipeText(`${name}\n${BASE_TEXT}`)).toMatchObject({
      name,
      lines: BASE_LINES,
      notes: null,
    });
  });

  it('reads a name that has a material and a number when it is set apart', () => {
    expect(parseRecipeText(`Copper Red 2\n\n${BASE_TEXT}`)).toMatchObject({
      name: 'Copper Red 2',
      lines: BASE_LINES,
    });
  });

  it('takes no cone from a name with the word Cone', () => {
    expect(parseRecipeText(`Pine Cone\n${BASE_TEXT}`)).toMatchObject({
      name: 'Pine Cone',
      maxCone: null,
    });
  });

  it('keeps a cone that starts the name', () => {
    expect(parseRecipeText(`Cone 6 Clear\n${BASE_TEXT}`)).toMatchObject({
      name: 'Cone 6 Clear',
      minCone: '6',
    });
  });

  it('reads an unrecognized first line as an ingredient if the total needs it', () => {
    expect(parseRecipeText('Mahavir 70\nSilica 30')).toMatchObject({
      name: null,
      lines: [buildBaseLine('Mahavir', 70), buildBaseLine('Silica', 30)],
    });
  });

  it.each([
    'G-200 HP',
    'OM 4',
    'Tile 6',
    '6 Tile Kaolin',
    'Kentucky OM 4 Ball Clay',
    'Mason 6600',
    'Mason 6600 Black Stain',
    'Minspar 200 Feldspar',
    '325 mesh Silica',
    'Silica, 200 mesh',
    'Neph Sy A270',
    'Fusion Frit F-19',
    'Hawthorn Fire Clay',
    'Lincoln 60 Fireclay',
    'Ball Clay No. 1',
    'Grog 35 mesh',
    'Kreide',
    '長石',
  ])('reads the ingredient %s', (ingredient) => {
    expect(parseRecipeText(`Clear\n${ingredient} 15\n${BASE_TEXT}`).lines).toEqual([
      buildBaseLine(ingredient, 15),
      ...BASE_LINES,
    ]);
  });

  it.each([20, 25])(
    'reads an unrecognized last ingredient of %d in an incomplete base',
    (amount) => {
      expect(parseRecipeText(`Feldspar 50\nSilica 30\nMahavir ${amount}`).lines.at(-1)).toEqual(
        buildBaseLine('Mahavir', amount),
      );
    },
  );

  it('reads a name that starts a one-line recipe', () => {
    expect(parseRecipeText('Clear: Feldspar 50, Silica 30, Whiting 20')).toMatchObject({
      name: 'Clear',
      lines: BASE_LINES,
    });
  });

  it.each([' ', '\t'])('reads a frit that is named by its number, before %j', (separator) => {
    expect(parseRecipeText(`${BASE_TEXT}\n3134${separator}15`).lines.at(-1)).toEqual(
      buildBaseLine('3134', 15),
    );
  });

  it('reads an amount after a hyphen', () => {
    expect(parseRecipeText(BASE_TEXT.replaceAll(' ', '-')).lines).toEqual(BASE_LINES);
  });

  it('moves a remark after the amount to the ingredient', () => {
    expect(parseRecipeText('Silica 30 (325 mesh)').lines).toEqual([
      buildBaseLine('Silica (325 mesh)', 30),
    ]);
  });
});

describe('units', () => {
  it.each([
    ['Feldspar 1500g\nSilica 500 grams', 1500, 500],
    ['Feldspar 1,500 g\nSilica 500 g', 1500, 500],
    ['Feldspar 1\u202f500 g\nSilica 500 g', 1500, 500],
    ['Feldspar 1’500 g\nSilica 500 g', 1500, 500],
    ['Feldspar　１５００\nSilica　５００', 1500, 500],
    ['Feldspar 1.500 g\nSilica 499,5 g', 1500, 499.5],
    ['Feldspar\t2 025,5\nSilica\t1 475', 2025.5, 1475],
    ['Feldspar 1,5 kg\nSilica 500 g', 1500, 500],
    ['Feldspar 1,500\nSilica 500', 1500, 500],
    ['Feldspar 1,125 g\nSilica 12,5 g', 1.125, 12.5],
    ['Material\tGrams\nFeldspar\t75\nSilica\t25', 75, 25],
    ['Material\tWeight (kg)\nFeldspar\t3\nSilica\t1', 3000, 1000],
    ['Feldspar 10 lbs\nSilica 8 oz', 4535.92, 226.8],
    ['3 parts Feldspar\n1 1/2 parts Silica', 3, 1.5],
  ])('reads %j in grams', (text, feldsparG, silicaG) => {
    expect(parseRecipeText(text).lines).toEqual([
      buildBaseLine('Feldspar', feldsparG, 'g'),
      buildBaseLine('Silica', silicaG, 'g'),
    ]);
  });

  it('does not take the number format of grams from a percentage', () => {
    expect(parseRecipeText('Feldspar 1,500 g\nCobalt 0,5%').lines[0].amount).toBe(1500);
  });

  it('reads three digits after a comma as decimals among percentages', () => {
    expect(parseRecipeText(`${BASE_TEXT}\n+ Cobalt 1,125`).lines.at(-1).amount).toBe(1.125);
  });

  it('reads a percentage among grams as an additive', () => {
    expect(parseRecipeText('Feldspar 750 g\nRutile 4%').lines).toEqual([
      buildBaseLine('Feldspar', 750, 'g'),
      buildAdditive('Rutile', 4),
    ]);
  });

  it('keeps a percent additive relative to a base in parts', () => {
    expect(parseRecipeText('Feldspar 4\nSilica 3\n+ Iron 2%').lines).toEqual([
      buildBaseLine('Feldspar', 4, 'g'),
      buildBaseLine('Silica', 3, 'g'),
      buildAdditive('Iron', 2),
    ]);
  });
});

describe('additives', () => {
  it.each([
    'Rutile 4\nTin 2',
    'Add: Rutile 4\nTin 2',
    'Add: Rutile 4%, Tin 2%',
    'plus 4% Rutile and 2% Tin',
    '+Rutile 4\n+ 2% Tin',
    '➕ Rutile 4\n➕ Tin 2',
    'Rutile +4\nTin +2%',
    'Rutile 4 (additive)\nTin (additive) 2',
  ])('reads %j', (text) => {
    expect(parseRecipeText(`${BASE_TEXT}\n${text}`).lines).toEqual([
      ...BASE_LINES,
      buildAdditive('Rutile', 4),
      buildAdditive('Tin', 2),
    ]);
  });

  it.each([
    ['the total includes it', `${BASE_TEXT}\nBentonite 0.4\nTotal 100.4`],
    ['it completes 100', 'Feldspar 69.6\nSilica 30\nBentonite 0.4'],
  ])('keeps bentonite in the base if %s', (_reason, text) => {
    expect(parseRecipeText(text).lines.at(-1)).toEqual(buildBaseLine('Bentonite', 0.4));
  });
});
