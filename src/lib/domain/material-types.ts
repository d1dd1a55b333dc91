export const LAYER_TYPES = [
  'glaze',
  'underglaze',
  'slip',
  'engobe',
  'oxide',
  'wax',
  'other',
] as const;
export type LayerType = (typeof LAYER_TYPES)[number];

export const MATERIAL_TYPES = ['clay', ...LAYER_TYPES] as const;
export type MaterialType = (typeof MATERIAL_TYPES)[number];

export const MATERIAL_TYPE_LABELS: Record<MaterialType, string> = {
  clay: 'Clay',
  glaze: 'Glaze',
  underglaze: 'Underglaze',
  slip: 'Slip',
  engobe: 'Engobe',
  oxide: 'Oxide',
  wax: 'Wax',
  other: 'Other',
};
