import { useMemo, type ReactNode } from 'react';

import { CONES, formatConeTemperature, type Cone } from '@/lib/domain/cones';
import { useSettings } from '@/lib/settings/use-settings';

import { SelectField, type SelectFieldProps } from './select-field';

interface ConeFieldProps extends Omit<SelectFieldProps<Cone>, 'options'> {
  cones?: readonly Cone[];
}

/** Lists `cones` in firing order, with temperatures in the user's unit. */
export function ConeField({ cones = CONES, ...props }: ConeFieldProps): ReactNode {
  const { temperatureUnit } = useSettings();
  const options = useMemo(
    () =>
      cones.map((cone) => ({
        value: cone,
        label: cone,
        detail: formatConeTemperature(cone, temperatureUnit),
      })),
    [cones, temperatureUnit],
  );
  return <SelectField options={options} {...props} />;
}
