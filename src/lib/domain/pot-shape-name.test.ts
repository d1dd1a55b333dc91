import { getPotShapeName } from './pot-shape-name';

describe('getPotShapeName', () => {
  it.each([
    ['Mugs', 'mug'],
    ['tea bowl', 'bowl'],
    ['Tea pot', 'teapot'],
    ['Platter', 'plate'],
    ['Sculpture', 'other'],
    [null, 'other'],
  ])('maps %j to %s', (form, expected) => {
    expect(getPotShapeName(form)).toBe(expected);
  });
});
