import { BASE_LINES, BASE_TEXT } from '@tests/support/test-library';

import { parseRecipeText } from './parse-recipe-text';

describe('cones', () => {
  it.each([
    ['cone6', '6', '6'],
    ['CONE 06', '06', '06'],
    ['Cone o4', '04', '04'],
    ['Cone ten', '10', '10'],
    ['C6', '6', '6'],
    ['c/10', '10', '10'],
    ['△ 6', '6', '6'],
    ['^5-^6', '5', '6'],
    ['Cones 9 – 11', '9', '11'],
    ['cone 5 to cone 6', '5', '6'],
    ['Cone 04-06', '06', '04'],
    ['Cone 8, 9, 10', '8', '10'],
    ['Cone 5 1/2', '5½', '5½'],
    ['Cone 5.5-6', '5½', '6'],
    ['Cone 5,5', '5½', '5½'],
    ['Cône 9', '9', '9'],
    ['Cono 6', '6', '6'],
    ['Fire to cone 6', '6', '6'],
    ['Up to cone 6', null, '6'],
    ['Cone 6+', '6', null],
  ])('reads %s', (text, minCone, maxCone) => {
    expect(parseRecipeText(`Clear\n${text}\n${BASE_TEXT}`)).toEqual({
      name: 'Clear',
      minCone,
      maxCone,
      lines: BASE_LINES,
      notes: null,
    });
  });

  it.each(['Cone 10 reduction', '^10R', 'Cone 10 (1285 °C)', 'Cone 10, 2345F'])(
    'keeps the rest of %s in the notes',
    (text) => {
      expect(parseRecipeText(`Clear\n${text}\n${BASE_TEXT}`)).toMatchObject({
        minCone: '10',
        maxCone: '10',
        notes: text,
      });
    },
  );

  it.each([
    'Clear, bisque cone 04, glaze cone 6',
    'Clear\nBisque to cone 04, glaze fire to cone 6',
    'Clear\nCone 04 bisque, cone 6 glaze',
    'Clear\nCone 6 transparent base for porcelain',
  ])('reads the glaze cone of %j', (text) => {
    expect(parseRecipeText(`${text}\n${BASE_TEXT}`)).toMatchObject({ minCone: '6', maxCone: '6' });
  });

  it.each([
    'Cone 6 - 2 coats',
    'Cone 6, 2-3 thin coats',
    '^6, three dips',
    'Cone 6, 10 minute hold',
  ])('does not read the second number of %j as a cone', (text) => {
    expect(parseRecipeText(`Clear\n${text}\n${BASE_TEXT}`)).toMatchObject({
      minCone: '6',
      maxCone: '6',
      notes: text,
    });
  });

  it.each(['Bisque to cone 04', 'Cone 66', 'Cone: ?', 'Seger cone 7', 'Kegel 7', 'Runs at cone 7'])(
    'takes no cone from %s',
    (text) => {
      expect(parseRecipeText(`Clear\n${BASE_TEXT}\n${text}`)).toMatchObject({
        maxCone: null,
        lines: BASE_LINES,
        notes: text,
      });
    },
  );
});
