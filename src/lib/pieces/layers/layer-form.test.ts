import { getLayerFormValues, layerFormSchema } from './layer-form';

const parseForm = (values) => layerFormSchema.safeParse({ ...getLayerFormValues(), ...values });

describe('layerFormSchema', () => {
  it.each([
    ['1', 1],
    [' 20 ', 20],
    ['２', 2],
    ['', null],
  ])('reads coats %j as %s', (coats, expected) => {
    expect(parseForm({ coats }).data.coats).toBe(expected);
  });

  it.each(['0', '21', '-1', '1.5', '1e1', '2-3', 'two'])('refuses coats %j', (coats) => {
    expect(parseForm({ coats }).error.issues).toMatchObject([
      { path: ['coats'], message: 'Enter a whole number from 1 to 20.' },
    ]);
  });

  it('stores trimmed text, and null for blank text', () => {
    const material = { materialId: null, recipeId: null, materialText: ' Celadon ' };

    expect(parseForm({ material, location: '  ' }).data).toMatchObject({
      materialText: 'Celadon',
      location: null,
    });
  });
});
