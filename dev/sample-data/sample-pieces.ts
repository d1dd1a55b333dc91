import type { Cone } from '@/lib/domain/cones';
import type { Stage } from '@/lib/domain/stages';
import type { Atmosphere, FormingMethod } from '@/lib/domain/techniques';

export const SAMPLE_CLAYS = {
  'Speckled buff': { shrinkage: 0.12, cone: '6', atmosphere: 'oxidation' },
  Porcelain: { shrinkage: 0.15, cone: '10', atmosphere: 'reduction' },
  'Red earthenware': { shrinkage: 0.07, cone: '04', atmosphere: 'oxidation' },
} satisfies Record<string, { shrinkage: number; cone: Cone; atmosphere: Atmosphere }>;

export const SAMPLE_FOLDERS = ['Spring market', 'Tuesday class', 'Glaze tests'] as const;

export interface SamplePiece {
  title?: string;
  form: string;
  clay: keyof typeof SAMPLE_CLAYS;
  stage: Stage;
  daysInStage: number;
  wetSize: [heightMm: number, widthMm: number, weightG: number];
  quantity?: number;
  folder?: (typeof SAMPLE_FOLDERS)[number];
  method?: FormingMethod;
  /** Material and recipe names, from the clay outward. */
  layers?: string[];
  photoStages?: Stage[];
  notes?: string;
  reflection?: { worked: string; improve?: string };
  isAbandoned?: boolean;
}

/** From oldest to newest. */
export const SAMPLE_PIECES: SamplePiece[] = [
  {
    title: 'First pinch pot',
    form: 'Pinch pot',
    clay: 'Red earthenware',
    stage: 'finished',
    daysInStage: 70,
    wetSize: [60, 90, 250],
    method: 'pinch',
    folder: 'Tuesday class',
    layers: ['White slip', 'Honey'],
    photoStages: ['finished'],
  },
  {
    form: 'Tile',
    clay: 'Speckled buff',
    stage: 'finished',
    daysInStage: 55,
    wetSize: [80, 45, 90],
    method: 'slab',
    quantity: 2,
    folder: 'Glaze tests',
    layers: ['Floating Blue'],
    photoStages: ['finished'],
  },
  {
    title: 'Breakfast mug',
    form: 'Mug',
    clay: 'Speckled buff',
    stage: 'finished',
    daysInStage: 40,
    wetSize: [110, 95, 450],
    quantity: 2,
    layers: ['Tenmoku', 'Oatmeal'],
    photoStages: ['formed', 'finished'],
    reflection: {
      worked: 'The handle fits three fingers.',
      improve: 'Stop the Oatmeal higher up. It nearly ran.',
    },
  },
  {
    title: 'Yunomi',
    form: 'Cup',
    clay: 'Porcelain',
    stage: 'finished',
    daysInStage: 28,
    wetSize: [100, 85, 320],
    layers: ['Leach Clear'],
    photoStages: ['finished'],
  },
  {
    title: 'Wide platter',
    form: 'Plate',
    clay: 'Porcelain',
    stage: 'bisque',
    daysInStage: 33,
    wetSize: [40, 340, 2700],
    isAbandoned: true,
    notes: 'Cracked across the foot.',
  },
  {
    title: 'Sunday teapot',
    form: 'Teapot',
    clay: 'Speckled buff',
    stage: 'finished',
    daysInStage: 14,
    wetSize: [150, 160, 1100],
    folder: 'Tuesday class',
    layers: ['Tenmoku'],
    photoStages: ['trimmed', 'finished'],
    reflection: { worked: 'Pours without a drip.' },
  },
  {
    title: 'Serving bowl',
    form: 'Bowl',
    clay: 'Speckled buff',
    stage: 'finished',
    daysInStage: 9,
    wetSize: [130, 280, 1800],
    layers: ['White slip', 'Floating Blue'],
    photoStages: ['formed', 'trimmed', 'bisque', 'glazed', 'finished'],
    notes: 'Middle shelf, slow cool.',
    reflection: {
      worked: 'A thinner coat on the rim broke to brown.',
      improve: 'Trim the foot a little wider.',
    },
  },
  {
    title: 'Celadon bud vase',
    form: 'Vase',
    clay: 'Porcelain',
    stage: 'finished',
    daysInStage: 6,
    wetSize: [180, 110, 600],
    layers: ['Celadon'],
    photoStages: ['bisque', 'finished'],
  },
  {
    title: 'Salt jar',
    form: 'Jar',
    clay: 'Red earthenware',
    stage: 'glazed',
    daysInStage: 2,
    wetSize: [120, 115, 680],
    layers: ['White slip', 'Honey'],
  },
  {
    title: 'Side plate',
    form: 'Plate',
    clay: 'Speckled buff',
    stage: 'glazed',
    daysInStage: 1,
    wetSize: [25, 210, 900],
    quantity: 2,
    folder: 'Spring market',
    layers: ['Oatmeal'],
  },
  {
    title: 'Market mug',
    form: 'Mug',
    clay: 'Speckled buff',
    stage: 'bisque',
    daysInStage: 6,
    wetSize: [114.3, 95.25, 567],
    quantity: 12,
    folder: 'Spring market',
  },
  {
    title: 'Ramen bowl',
    form: 'Bowl',
    clay: 'Speckled buff',
    stage: 'bisque',
    daysInStage: 3,
    wetSize: [100, 220, 1130],
    folder: 'Tuesday class',
  },
  {
    title: 'Herb planter',
    form: 'Planter',
    clay: 'Red earthenware',
    stage: 'trimmed',
    daysInStage: 4,
    wetSize: [150, 170, 1360],
    method: 'coil',
    notes: 'Three drainage holes.',
  },
  {
    title: 'Tall bottle',
    form: 'Vase',
    clay: 'Porcelain',
    stage: 'trimmed',
    daysInStage: 1,
    wetSize: [260, 130, 1400],
    photoStages: ['trimmed'],
  },
  { form: 'Cup', clay: 'Speckled buff', stage: 'formed', daysInStage: 0, wetSize: [95, 85, 340] },
];
