import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LayerMaterialField } from '@/components/library/layer-material-field';
import { ChipSelectField } from '@/components/ui/chip-select-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { buildOptions } from '@/components/ui/options';
import { SuggestionChips } from '@/components/ui/suggestion-chips';
import type { TextFieldProps } from '@/components/ui/text-field';
import { spacing } from '@/components/ui/theme';
import { LAYER_TYPES, MATERIAL_TYPE_LABELS } from '@/lib/domain/material-types';
import { APPLICATION_METHOD_LABELS, APPLICATION_METHODS } from '@/lib/domain/techniques';
import type { LayerFields } from '@/lib/pieces/layers/layer-fields';
import type { LayerFormValues } from '@/lib/pieces/layers/layer-form';

const TYPE_OPTIONS = buildOptions(LAYER_TYPES, MATERIAL_TYPE_LABELS);
const METHOD_OPTIONS = buildOptions(APPLICATION_METHODS, APPLICATION_METHOD_LABELS);
const COMMON_COATS = ['1', '2', '3', '4'];
const COMMON_LOCATIONS = ['All over', 'Inside', 'Outside', 'Rim', 'Top half', 'Handle', 'Foot'];

type LayerFormControl = Control<LayerFormValues, unknown, LayerFields>;

export function LayerFormFields({ control }: { control: LayerFormControl }): ReactNode {
  const { field: material } = useController({ control, name: 'material' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: method } = useController({ control, name: 'method' });
  return (
    <>
      <LayerMaterialField
        value={material.value}
        layerType={type.value}
        onChange={(value, pickedType) => {
          material.onChange(value);
          if (pickedType) type.onChange(pickedType);
        }}
      />
      <ChipSelectField
        label="Type"
        options={TYPE_OPTIONS}
        value={type.value}
        onChange={type.onChange}
      />
      <ChipSelectField
        label="Method"
        options={METHOD_OPTIONS}
        value={method.value}
        onChange={method.onChange}
      />
      <SuggestedTextField
        control={control}
        name="coats"
        label="Coats"
        keyboardType="number-pad"
        suggestions={COMMON_COATS}
      />
      <SuggestedTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Where on the piece"
        suggestions={COMMON_LOCATIONS}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Thickness, seconds dipped, brush…"
        multiline
      />
    </>
  );
}

interface SuggestedTextFieldProps extends TextFieldProps {
  control: LayerFormControl;
  name: 'coats' | 'location';
  suggestions: string[];
}

function SuggestedTextField({ suggestions, ...props }: SuggestedTextFieldProps): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <View style={styles.suggestedField}>
      <FormTextField {...props} />
      <SuggestionChips suggestions={suggestions} value={field.value} onSelect={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestedField: { gap: spacing.xs },
});
