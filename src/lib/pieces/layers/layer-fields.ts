import type { DecorationLayer } from '@/lib/database/schema';
import type { Timestamps } from '@/lib/database/timestamps';
import { MATERIAL_TYPE_LABELS } from '@/lib/domain/material-types';
import { APPLICATION_METHOD_LABELS } from '@/lib/domain/techniques';
import type { Range } from '@/lib/measurements/measurement-units';
import { formatCount, joinDetails } from '@/lib/text/format-text';

export const COATS_RANGE: Range = { min: 1, max: 20 };

/** The values that the user enters for a layer. */
export type LayerFields = Omit<DecorationLayer, 'id' | 'pieceId' | 'order' | keyof Timestamps>;

export interface NamedLayer extends DecorationLayer {
  /** The name of the layer's material or recipe, or its typed text. */
  materialName: string | null;
}

export function pickLayerFields(layer: DecorationLayer): LayerFields {
  const { materialId, recipeId, materialText, type, method, coats, location, notes } = layer;
  return { materialId, recipeId, materialText, type, method, coats, location, notes };
}

/** Returns the material's name, or the layer's type if it names no material. */
export function getLayerTitle({
  materialName,
  type,
}: Pick<NamedLayer, 'materialName' | 'type'>): string {
  return materialName ?? (type && type !== 'other' ? MATERIAL_TYPE_LABELS[type] : 'Unnamed layer');
}

/** Returns "Dipped · 2 coats · Rim and lid", or '' if the layer has none of these. */
export function describeLayer({
  method,
  coats,
  location,
}: Pick<LayerFields, 'method' | 'coats' | 'location'>): string {
  return joinDetails([
    method && APPLICATION_METHOD_LABELS[method],
    coats !== null && formatCount(coats, 'coat'),
    location,
  ]);
}
