import { getDefaultSettings } from './settings';

describe('getDefaultSettings', () => {
  it.each([
    ['us', { lengthUnit: 'in', weightUnit: 'lb', temperatureUnit: 'fahrenheit' }],
    ['uk', { lengthUnit: 'cm', weightUnit: 'g', temperatureUnit: 'celsius' }],
    ['metric', { lengthUnit: 'cm', weightUnit: 'g', temperatureUnit: 'celsius' }],
    [null, { lengthUnit: 'cm', weightUnit: 'g', temperatureUnit: 'celsius' }],
  ])('selects units for the measurement system %s', (measurementSystem, expected) => {
    expect(getDefaultSettings({ measurementSystem, temperatureUnit: null })).toMatchObject(
      expected,
    );
  });

  it("prefers the locale's temperature unit to its measurement system", () => {
    const settings = getDefaultSettings({ measurementSystem: 'us', temperatureUnit: 'celsius' });

    expect(settings.temperatureUnit).toBe('celsius');
  });
});
