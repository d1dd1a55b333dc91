import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import type { LengthUnit, WeightUnit } from '@/lib/domain/units';
import {
  formatGramAmount,
  formatLengthAmount,
  formatWeight,
} from '@/lib/measurements/format-measurement';
import {
  includesUnitName,
  parseLength,
  parseWeight,
  type MeasurementResult,
} from '@/lib/measurements/parse-measurement';
import { useAutosaveInput } from '@/lib/pieces/stage-records/use-autosave-input';
import { useSettings } from '@/lib/settings/use-settings';

const METRIC_KEYBOARD: TextInputProps = { keyboardType: 'decimal-pad' };

/** Shows digits first, and also has the space, slash and letters of "4 1/2" and "1 lb 4 oz". */
const US_KEYBOARD: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  enterKeyHint: 'done',
};

interface MeasurementFieldProps {
  label: string;
  /** In millimeters or grams. */
  value: number | null;
  onSave: (value: number | null) => Promise<void>;
}

/** A length in the user's unit. It saves when editing ends. */
export function LengthField({ value, ...props }: MeasurementFieldProps): ReactNode {
  const { lengthUnit } = useSettings();
  return (
    <MeasurementInput
      {...props}
      unit={lengthUnit}
      savedText={value === null ? '' : formatLengthAmount(value, lengthUnit)}
      parseText={(text) => parseLength(text, lengthUnit)}
    />
  );
}

/** A weight in the user's unit. It saves when editing ends. */
export function WeightField({ value, ...props }: MeasurementFieldProps): ReactNode {
  const { weightUnit } = useSettings();
  const formatValue = (weightG: number): string =>
    weightUnit === 'g' ? formatGramAmount(weightG) : formatWeight(weightG, weightUnit);
  return (
    <MeasurementInput
      {...props}
      unit={weightUnit}
      savedText={value === null ? '' : formatValue(value)}
      parseText={(text) => parseWeight(text, weightUnit)}
    />
  );
}

interface MeasurementInputProps extends Omit<MeasurementFieldProps, 'value'> {
  unit: LengthUnit | WeightUnit;
  savedText: string;
  parseText: (text: string) => MeasurementResult;
}

function MeasurementInput({ unit, onSave, ...options }: MeasurementInputProps): ReactNode {
  const inputProps = useAutosaveInput({ ...options, saveValue: onSave });
  return (
    <TextField
      {...inputProps}
      {...(unit === 'in' || unit === 'lb' ? US_KEYBOARD : METRIC_KEYBOARD)}
      suffix={includesUnitName(inputProps.value) ? undefined : unit}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
