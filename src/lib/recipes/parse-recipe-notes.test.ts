import { BASE_LINES, BASE_TEXT, BLANK_RECIPE, buildBaseLine } from '@tests/support/test-library';

import { analyzeRecipeText, parseRecipeText } from './parse-recipe-text';

describe('unread text', () => {
  it.each([
    'Specific gravity 1.45',
    'SG: 1.45',
    'Spec grav 1.45',
    'COE 7.1',
    'Brenntemperatur\t1050',
    'Li2O\t0.05\nZnO\t0.1',
    'Water 80%',
    'H2O 80%',
    '3 coats',
    'Sieve 80',
    'Hold at 2190',
    'Dip for 3 seconds',
    'Batch size: 5000 g',
    'Add water to taste',
    'https://example.com/recipes/1234',
    '12/03/2024',
    '\nMarch 2019',
    'Glossy.\nShelf 2',
    'Tile 14\nShelf 2',
    'Britt p. 84\nMarch 2021',
    'SiO2 3.1\nAl2O3 0.35',
  ])('keeps %j in the notes', (text) => {
    expect(parseRecipeText(`Clear\n${BASE_TEXT}\n${text}`)).toMatchObject({
      lines: BASE_LINES,
      notes: text.trim(),
    });
  });

  it.each([
    'Ferro Frit 3134',
    'Minspar 200',
    'Bentonite',
    'Rutile 2-4%',
    'Rutile 2 - 4%',
    'Rutile 2 to 4%',
    'Rutile 0',
    'Rutile -4',
    'Rutile 1.2.3',
    'Kaolin 1 500',
    'Kaolin 1O',
    'Talc 5 Dolomite 8',
    'Talc 500 Dolomite 800',
    'Talc 5g Mahavir 8g',
    '40 Custer 2000',
    '2 cups wood ash',
    'Add 2% bentonite if it settles',
    'Total 110',
    'Blue: Cobalt 1',
    'Blue - cobalt 1%',
    'Blue add cobalt 1%',
    'Cobalt 1% (for blue)',
    'Blue\tCobalt\t1',
    'Try rutile 4',
    'or Frit 3124 10',
    'Nice over iron red 2',
    'Studio 3',
    'Kaolin\t200\t10',
  ])('reports %j instead of guessing', (text) => {
    expect(analyzeRecipeText(`Clear\n${BASE_TEXT}\n${text}`)).toMatchObject({
      recipe: { lines: BASE_LINES, notes: text },
      doubtfulLines: [text],
    });
  });

  it.each([
    ['color variations', 'For blue:\nCobalt 1\nFor green:\nCopper 3'],
    ['variations that each add something', '\nBlue\nAdd: Cobalt 1\n\nGreen\nAdd: Copper 3'],
    ['variations under bare names', 'Blue\nCobalt 1\nGreen\nCopper 3'],
    ['an alternative', 'OR\nCuster 50'],
    ['a scaled copy', '\nFeldspar 2500\nSilica 1500\nWhiting 1000'],
    ['a second recipe with a numbered name', '\nTenmoku 2\nFeldspar 60\nSilica 40'],
    ['a second recipe that follows directly', 'Tenmoku\nCuster 60\nFlint 40'],
    ['a second recipe', '\nTenmoku\nFeldspar 60\nSilica 40\nAdditives\nIron 8'],
  ])('keeps %s out of the ingredients', (_kind, text) => {
    expect(parseRecipeText(`Clear\n${BASE_TEXT}\n${text}`)).toMatchObject({
      lines: BASE_LINES,
      notes: text.trim(),
    });
  });

  it.each([
    'Silica,20,3\nEPK,29,7',
    'Silica\t30\t35\nKaolin\t20\t15',
    'Feldspar 400 400\nSilica 300 700',
  ])('does not choose among the unrelated numbers of %j', (text) => {
    expect(parseRecipeText(`Clear\n${text}`)).toMatchObject({ lines: [], notes: text });
  });

  it.each([
    ['Feldspar 45\nSilica 30', 'Jenny 2019'],
    ['Feldspar 450 g\nSilica 300 g', 'Studio 3'],
  ])('after the list %j, reports %j', (listText, text) => {
    expect(analyzeRecipeText(`Clear\n${listText}\n${text}`)).toMatchObject({
      recipe: { lines: [{ ingredient: 'Feldspar' }, { ingredient: 'Silica' }], notes: text },
      doubtfulLines: [text],
    });
  });

  it.each([
    ['Feldspar 50 lbs', 'Silica 25'],
    ['Feldspar 750 g', 'Kaolin 1.250 g'],
    ['Feldspar 2.5 kg', 'Silica 1.5'],
    ['Feldspar 600 g\nAdd: Rutile 4%', 'Cobalt 1'],
    ['Feldspar 4 parts\nSilica 3 parts', 'Cobalt 5 g'],
  ])('after %j, does not guess the unit or scale of %j', (listText, text) => {
    expect(analyzeRecipeText(`Clear\n${listText}\n${text}`)).toMatchObject({
      recipe: { notes: text },
      doubtfulLines: [text],
    });
  });

  it('does not end the base at an amount that lost its name', () => {
    expect(parseRecipeText('Clear\nFeldspar 70\nFrit 3110\n10\nKaolin 20')).toMatchObject({
      lines: [buildBaseLine('Feldspar', 70), buildBaseLine('Kaolin', 20)],
      notes: 'Frit 3110\n10',
    });
  });

  it('reports a cone that contradicts the title', () => {
    expect(analyzeRecipeText(`Clear ^10\nCone 6\n${BASE_TEXT}`)).toMatchObject({
      recipe: { maxCone: '10', notes: 'Cone 6' },
      doubtfulLines: ['Cone 6'],
    });
  });

  it.each([
    'Hi Jo! Here it is',
    'I use this one',
    'Posted March 3, 2019',
    '[12/03/2024, 18:22] Sam: found it',
    'Bisque to cone 04',
  ])('does not take %j for the name', (text) => {
    expect(parseRecipeText(`${text}\nNutmeg, cone 6\n${BASE_TEXT}`)).toMatchObject({
      name: 'Nutmeg',
      maxCone: '6',
      notes: text,
    });
  });

  it('keeps the lines after the 500th in the notes', () => {
    expect(parseRecipeText(`${BASE_TEXT}${'\n'.repeat(500)}Talc 2`).notes).toBe('Talc 2');
  });

  it('reports any unread line between two ingredients', () => {
    expect(analyzeRecipeText('Silica 30\n3134-20\nEPK 50').doubtfulLines).toEqual(['3134-20']);
  });

  it('does not take an unread first ingredient for the name', () => {
    expect(parseRecipeText(`Rutile 2-4%\n${BASE_TEXT}`)).toMatchObject({
      name: null,
      notes: 'Rutile 2-4%',
    });
  });

  it('does not interpret text under a Notes heading', () => {
    expect(parseRecipeText(`${BASE_TEXT}\nNotes:\nRutile 4\nCone 6`)).toEqual({
      ...BLANK_RECIPE,
      lines: BASE_LINES,
      notes: 'Rutile 4\nCone 6',
    });
  });

  it('reads ingredients that follow a note', () => {
    expect(parseRecipeText(`Clear\nNotes: glossy\n${BASE_TEXT}`)).toMatchObject({
      lines: BASE_LINES,
      notes: 'Notes: glossy',
    });
  });

  it('keeps the details above a table in the notes', () => {
    expect(
      parseRecipeText(`Clear\nSurface: Glossy\nLikes 12\nViews 340\nMaterial Amount\n${BASE_TEXT}`),
    ).toMatchObject({ lines: BASE_LINES, notes: 'Surface: Glossy\nLikes 12\nViews 340' });
  });

  it('keeps the other columns of a table in the notes', () => {
    expect(
      parseRecipeText('Material\tMesh\tAmount\tComment\nSilica\t325\t30\tnew bag'),
    ).toMatchObject({ lines: [buildBaseLine('Silica', 30)], notes: 'Silica: Mesh 325, new bag' });
  });

  it('keeps the rows after the sixtieth in the notes', () => {
    expect(parseRecipeText(`${'Silica 1\n'.repeat(60)}Talc 2`).notes).toBe('Talc 2');
  });
});
