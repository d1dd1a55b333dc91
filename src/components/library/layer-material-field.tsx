import type { ReactNode } from 'react';

import type { DecorationLayer } from '@/lib/database/schema';
import type { LayerType } from '@/lib/domain/material-types';
import type { LibraryChoice } from '@/lib/library/choices';

import { LibraryPickerField } from './library-picker-field';

export type LayerMaterialValue = Pick<DecorationLayer, 'materialId' | 'recipeId' | 'materialText'>;

const NO_MATERIAL: LayerMaterialValue = { materialId: null, recipeId: null, materialText: null };

interface LayerMaterialFieldProps {
  value: LayerMaterialValue;
  /** The type that a typed name gets when it is saved to the library. */
  layerType: LayerType | null;
  /** Typed text is reported untrimmed. `pickedType` is the type of a picked record, if it has one. */
  onChange: (value: LayerMaterialValue, pickedType: LayerType | null) => void;
  error?: string | null;
}

export function LayerMaterialField({
  value,
  layerType,
  onChange,
  error,
}: LayerMaterialFieldProps): ReactNode {
  function pickChoice({ kind, id, type }: LibraryChoice): void {
    if (kind === 'recipe') onChange({ ...NO_MATERIAL, recipeId: id }, 'glaze');
    else onChange({ ...NO_MATERIAL, materialId: id }, type === 'clay' ? null : type);
  }

  return (
    <LibraryPickerField
      materialRole="layer"
      label="Material"
      error={error}
      pickedId={value.materialId ?? value.recipeId}
      typedText={value.materialText ?? ''}
      newMaterialType={layerType}
      onPick={pickChoice}
      onType={(text) => onChange({ ...NO_MATERIAL, materialText: text || null }, null)}
    />
  );
}
