import type { ProcessDetails, ProcessLayer } from '@/lib/api/api-types';
import { MATERIAL_TYPE_LABELS } from '@/lib/domain/material-types';
import { ATMOSPHERE_LABELS } from '@/lib/domain/techniques';
import { describeLayer, getLayerTitle } from '@/lib/pieces/layers/layer-fields';
import { joinDetails } from '@/lib/text/format-text';

import { formatCone } from './post-text';

export interface ProcessStep {
  kind: 'clay' | 'layer' | 'firing';
  /** Unique within a post, such as "Layer 2 (glaze)". */
  label: string;
  title: string;
  details: string;
  /** The text that finds posts with the same clay, material or cone. */
  searchText: string | null;
}

function buildClayStep({ clayBody }: ProcessDetails): ProcessStep {
  return {
    kind: 'clay',
    label: 'Clay body',
    title: clayBody ?? '',
    details: '',
    searchText: clayBody,
  };
}

function buildLayerStep(layer: ProcessLayer, index: number): ProcessStep {
  const { material, type } = layer;
  // Without a material, the title already is the type.
  const typeSuffix =
    material && type && type !== 'other' ? ` (${MATERIAL_TYPE_LABELS[type].toLowerCase()})` : '';
  return {
    kind: 'layer',
    label: `Layer ${index + 1}${typeSuffix}`,
    title: getLayerTitle({ materialName: material || null, type }),
    details: describeLayer(layer),
    searchText: material,
  };
}

function buildFiringStep({ cone, atmosphere }: ProcessDetails): ProcessStep {
  const atmosphereLabels = { ...ATMOSPHERE_LABELS, other: 'Other atmosphere' };
  return {
    kind: 'firing',
    label: 'Firing',
    title: joinDetails([formatCone(cone), atmosphere && atmosphereLabels[atmosphere]]),
    details: '',
    searchText: formatCone(cone),
  };
}

/** Returns the recorded steps of `process` in working order: clay, layers, then the firing. */
export function listProcessSteps(process: ProcessDetails | null): ProcessStep[] {
  if (!process) return [];
  const layerSteps = process.layers.map(buildLayerStep);
  return [buildClayStep(process), ...layerSteps, buildFiringStep(process)].filter(
    (step) => step.title !== '',
  );
}
