import { ATMOSPHERE_LABELS } from '@/lib/domain/techniques';
import { describeLayer, getLayerTitle } from '@/lib/pieces/layers/layer-fields';
import { joinDetails } from '@/lib/text/format-text';

import type { PieceResult, ResultLayer } from './list-results';

const INSIDE_ONLY = /^(?:inside|interior|liner)(?: only)?$/i;
const OUTSIDE_ONLY = /^(?:outside|exterior)(?: only)?$/i;

/** Returns "Cone 6 · Oxidation · Speckled buff". */
export function describeFiring({ clayName, cone, atmosphere }: PieceResult): string {
  return joinDetails([
    cone && `Cone ${cone}`,
    atmosphere && atmosphere !== 'other' && ATMOSPHERE_LABELS[atmosphere],
    clayName,
  ]);
}

/**
 * Returns how the subject was applied and what it lies over or under, one line for each. If no layer
 * is the subject, as for a clay, it returns the names of all layers.
 */
export function describeLayering(layers: ResultLayer[]): string[] {
  if (!layers.some((layer) => layer.isSubject)) return [listTitles('With', layers)].filter(Boolean);
  return layers.flatMap((layer, index) => {
    if (!layer.isSubject) return [];
    const lowerLayers = layers.slice(0, index).filter((other) => canOverlap(layer, other));
    const upperLayers = layers.slice(index + 1).filter((other) => canOverlap(layer, other));
    return [
      describeLayer(layer),
      listTitles('Over', lowerLayers.reverse()),
      listTitles('Under', upperLayers),
    ].filter(Boolean);
  });
}

function listTitles(preposition: string, layers: ResultLayer[]): string {
  return layers.length === 0 ? '' : `${preposition} ${layers.map(getLayerTitle).join(', ')}`;
}

/** A liner glaze is not under the glaze on the outside, although it was applied first. */
function canOverlap(first: ResultLayer, second: ResultLayer): boolean {
  const locations = [first.location ?? '', second.location ?? ''];
  return ![INSIDE_ONLY, OUTSIDE_ONLY].every((side) =>
    locations.some((location) => side.test(location)),
  );
}
