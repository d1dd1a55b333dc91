import { normalizeText } from '@/lib/text/normalize-text';

export type PotShapeName =
  'mug' | 'cup' | 'bowl' | 'plate' | 'vase' | 'jar' | 'teapot' | 'planter' | 'tile' | 'other';

const FORM_PATTERNS: [PotShapeName, RegExp][] = [
  ['teapot', /tea ?pot|kyusu/],
  ['mug', /mug|tankard|stein/],
  ['cup', /cup|tumbler|yunomi|beaker|goblet/],
  ['bowl', /bowl|chawan|colander/],
  ['plate', /plate|platter|dish|saucer|tray/],
  ['vase', /vase|bottle|carafe/],
  ['jar', /jar|canister|crock|\burn/],
  ['planter', /planter|(flower|plant) ?pot/],
  ['tile', /tile/],
];

/** Returns the silhouette that best matches the free-text `form`. */
export function getPotShapeName(form: string | null): PotShapeName {
  const formKey = normalizeText(form ?? '');
  return FORM_PATTERNS.find(([, pattern]) => pattern.test(formKey))?.[0] ?? 'other';
}
