import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Field } from '@/components/ui/field';
import { buildOptions } from '@/components/ui/options';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LENGTH_UNITS, TEMPERATURE_UNITS, WEIGHT_UNITS } from '@/lib/domain/units';
import { useSettings, useUpdateSettings } from '@/lib/settings/use-settings';

const LENGTH_OPTIONS = buildOptions(LENGTH_UNITS, {
  cm: 'Centimeters',
  mm: 'Millimeters',
  in: 'Inches',
});
const WEIGHT_OPTIONS = buildOptions(WEIGHT_UNITS, { g: 'Grams', lb: 'Pounds' });
const TEMPERATURE_OPTIONS = buildOptions(TEMPERATURE_UNITS, {
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
});

export default function SettingsRoute(): ReactNode {
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScreenScrollView>
        <Field label="Size" hint="Inches take decimals or fractions, like 4 1/2.">
          <SegmentedControl
            label="Size"
            options={LENGTH_OPTIONS}
            value={settings.lengthUnit}
            onChange={(lengthUnit) => updateSettings({ lengthUnit })}
          />
        </Field>
        <Field label="Weight" hint="Pounds show with ounces, like 1 lb 4 oz.">
          <SegmentedControl
            label="Weight"
            options={WEIGHT_OPTIONS}
            value={settings.weightUnit}
            onChange={(weightUnit) => updateSettings({ weightUnit })}
          />
        </Field>
        <Field
          label="Cone temperatures"
          hint="For Orton self-supporting cones at 60&nbsp;°C (108&nbsp;°F) an hour."
        >
          <SegmentedControl
            label="Cone temperatures"
            options={TEMPERATURE_OPTIONS}
            value={settings.temperatureUnit}
            onChange={(temperatureUnit) => updateSettings({ temperatureUnit })}
          />
        </Field>
        <Banner message="Units only change how numbers are shown. What you’ve recorded stays exactly as it is." />
      </ScreenScrollView>
    </Screen>
  );
}
