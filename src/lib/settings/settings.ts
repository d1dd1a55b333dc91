import { z } from 'zod';

import {
  LENGTH_UNITS,
  TEMPERATURE_UNITS,
  WEIGHT_UNITS,
  type TemperatureUnit,
} from '@/lib/domain/units';

export const SETTINGS_STORAGE_KEY = 'settings';

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  lengthUnit: z.enum(LENGTH_UNITS),
  weightUnit: z.enum(WEIGHT_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
});
export type Settings = z.infer<typeof settingsSchema>;

interface LocaleUnits {
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  temperatureUnit: TemperatureUnit | null;
}

export function getDefaultSettings(locale: LocaleUnits): Settings {
  const usesUsUnits = locale.measurementSystem === 'us';
  return {
    hasCompletedOnboarding: false,
    lengthUnit: usesUsUnits ? 'in' : 'cm',
    weightUnit: usesUsUnits ? 'lb' : 'g',
    temperatureUnit: locale.temperatureUnit ?? (usesUsUnits ? 'fahrenheit' : 'celsius'),
  };
}
