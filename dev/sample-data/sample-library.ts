import type { Material, Recipe, RecipeLine } from '@/lib/database/schema';

import type { PotAppearance } from './pot-svg';

export interface SampleMaterial extends Partial<Material> {
  product: string;
  /** The fired color. */
  color: string;
  rimColor?: string;
}

export const SAMPLE_MATERIALS: SampleMaterial[] = [
  {
    product: 'Speckled buff',
    brand: 'Valley Clay',
    type: 'clay',
    minCone: '4',
    maxCone: '6',
    color: '#C9A57C',
    notes: 'Warm tan with dark flecks. Forgiving on the wheel.',
  },
  {
    product: 'Porcelain',
    brand: 'Valley Clay',
    type: 'clay',
    minCone: '8',
    maxCone: '10',
    color: '#F1EEE7',
    notes: 'Dry slowly under plastic.',
  },
  {
    product: 'Red earthenware',
    brand: 'Brickyard',
    type: 'clay',
    minCone: '06',
    maxCone: '04',
    color: '#B5603F',
  },
  {
    product: 'Celadon',
    brand: 'Kiln House',
    type: 'glaze',
    minCone: '9',
    maxCone: '10',
    color: '#4F8F7B',
    rimColor: '#B5D3BC',
    notes: 'Pools deep green in carving.',
  },
  {
    product: 'Tenmoku',
    brand: 'Kiln House',
    type: 'glaze',
    minCone: '5',
    maxCone: '6',
    color: '#35231B',
    rimColor: '#A5622F',
    notes: 'Black where thick, rust on edges.',
  },
  {
    product: 'Oatmeal',
    brand: 'Kiln House',
    type: 'glaze',
    minCone: '5',
    maxCone: '6',
    color: '#E4D7BB',
    rimColor: '#A98157',
    notes: 'Satin cream. Moves a lot over Tenmoku.',
  },
  {
    product: 'Honey',
    brand: 'Brickyard',
    type: 'glaze',
    minCone: '06',
    maxCone: '04',
    color: '#C4862B',
    rimColor: '#E9C877',
  },
  { product: 'White slip', type: 'slip', color: '#F3EFE6' },
];

export interface SampleRecipe extends Partial<Recipe> {
  name: string;
  lines: RecipeLine[];
  color: string;
  rimColor: string;
}

function buildLines(percentages: Record<string, number>, isAdditive: boolean): RecipeLine[] {
  return Object.entries(percentages).map(([ingredient, amount]) => ({
    ingredient,
    amount,
    unit: 'pct',
    isAdditive,
  }));
}

export const SAMPLE_RECIPES: SampleRecipe[] = [
  {
    name: 'Floating Blue',
    minCone: '5',
    maxCone: '6',
    color: '#2F4F83',
    rimColor: '#A99370',
    notes: 'Sieve twice. Brown where it is thin.',
    lines: [
      ...buildLines(
        { 'Nepheline Syenite': 47.3, 'Gerstley Borate': 27, Silica: 20.3, EPK: 5.4 },
        false,
      ),
      ...buildLines({ Rutile: 4, 'Red Iron Oxide': 2, 'Cobalt Oxide': 1 }, true),
    ],
  },
  {
    name: 'Leach Clear',
    minCone: '9',
    maxCone: '10',
    color: '#BFD0C4',
    rimColor: '#ECEFE6',
    lines: [
      ...buildLines({ 'Potash Feldspar': 40, Silica: 30, Whiting: 20, Kaolin: 10 }, false),
      ...buildLines({ 'Red Iron Oxide': 1 }, true),
    ],
  },
];

export const SAMPLE_INSPIRATIONS: { text: string; tags: string[]; photo?: PotAppearance }[] = [
  {
    text: 'Compress the base three times before pulling up. No S-cracks since.',
    tags: ['throwing'],
  },
  {
    text: 'A moon jar with a copper red shoulder, fading to white at the rim.',
    tags: ['forms', 'glaze'],
    photo: { shape: 'jar', color: '#8E2F33', rimColor: '#EAE3D6' },
  },
  { text: 'Try wax resist stripes between Tenmoku and Oatmeal.', tags: ['glaze', 'to try'] },
];
