export const FORMING_METHODS = [
  'wheel',
  'hand_built',
  'slab',
  'coil',
  'pinch',
  'slip_cast',
  'other',
] as const;
export type FormingMethod = (typeof FORMING_METHODS)[number];

export const FORMING_METHOD_LABELS: Record<FormingMethod, string> = {
  wheel: 'Wheel',
  hand_built: 'Hand-built',
  slab: 'Slab',
  coil: 'Coil',
  pinch: 'Pinch',
  slip_cast: 'Slip cast',
  other: 'Other',
};

export const ATMOSPHERES = ['oxidation', 'reduction', 'other'] as const;
export type Atmosphere = (typeof ATMOSPHERES)[number];

export const ATMOSPHERE_LABELS: Record<Atmosphere, string> = {
  oxidation: 'Oxidation',
  reduction: 'Reduction',
  other: 'Other',
};

export const APPLICATION_METHODS = [
  'dipped',
  'brushed',
  'sprayed',
  'poured',
  'sponged',
  'trailed',
  'other',
] as const;
export type ApplicationMethod = (typeof APPLICATION_METHODS)[number];

export const APPLICATION_METHOD_LABELS: Record<ApplicationMethod, string> = {
  dipped: 'Dipped',
  brushed: 'Brushed',
  sprayed: 'Sprayed',
  poured: 'Poured',
  sponged: 'Sponged',
  trailed: 'Trailed',
  other: 'Other',
};
