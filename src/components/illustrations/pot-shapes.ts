import type { PotShapeName } from '@/lib/domain/pot-shape-name';

/** SVG geometry in a 100 × 100 box. Every pot stands on y = 80. */
export interface PotShape {
  body: string;
  /** The y coordinate of the highest point. */
  top: number;
  /** The radius of the shadow. */
  baseRadius: number;
  opening?: { cx: number; cy: number; rx: number; ry: number };
  /** A stroked path behind the body, for handles and spouts. */
  attachments?: string;
}

export const POT_BASELINE = 80;

export const POT_SHAPES: Record<PotShapeName, PotShape> = {
  mug: {
    body: 'M27 34H67V74Q67 80 61 80H33Q27 80 27 74Z',
    top: 30,
    baseRadius: 26,
    opening: { cx: 47, cy: 34, rx: 20, ry: 3.6 },
    attachments: 'M66 44C85 42 85 70 66 68',
  },
  cup: {
    body: 'M29 36H71C71 55 67 70 59 76V80H41V76C33 70 29 55 29 36Z',
    top: 32,
    baseRadius: 18,
    opening: { cx: 50, cy: 36, rx: 21, ry: 4 },
  },
  bowl: {
    body: 'M15 44H85C84 61 74 72 61 76V80H39V76C26 72 16 61 15 44Z',
    top: 39,
    baseRadius: 24,
    opening: { cx: 50, cy: 44, rx: 35, ry: 5.5 },
  },
  plate: {
    body: 'M10 63H90C88 72 73 77 63 78V80H37V78C27 77 12 72 10 63Z',
    top: 54,
    baseRadius: 30,
    opening: { cx: 50, cy: 63, rx: 40, ry: 9 },
  },
  vase: {
    body: 'M42 19H58C55 25 55 32 57 36C66 42 72 48 72 58C72 68 66 75 61 80H39C34 75 28 68 28 58C28 48 34 42 43 36C45 32 45 25 42 19Z',
    top: 17,
    baseRadius: 20,
    opening: { cx: 50, cy: 19, rx: 8, ry: 2 },
  },
  jar: {
    body: 'M36 28H64V33C72 38 76 45 76 54C76 65 70 74 64 80H36C30 74 24 65 24 54C24 45 28 38 36 33Z',
    top: 25,
    baseRadius: 22,
    opening: { cx: 50, cy: 28, rx: 14, ry: 2.8 },
  },
  teapot: {
    body: 'M47 36C42 28 58 28 53 36C58 37 62 39 63 43C70 47 73 53 73 61C73 70 68 76 62 80H38C32 76 27 70 27 61C27 53 30 47 37 43C38 39 42 37 47 36Z',
    top: 30,
    baseRadius: 23,
    attachments: 'M68 50C89 42 91 70 69 70M30 68C16 67 21 52 12 47M30 63C20 62 21 52 12 47',
  },
  planter: {
    body: 'M22 34H78V44Q78 46 74 47L68 77Q67 80 64 80H36Q33 80 32 77L26 47Q22 46 22 44Z',
    top: 30,
    baseRadius: 25,
    opening: { cx: 50, cy: 34, rx: 28, ry: 4.4 },
  },
  tile: {
    body: 'M37 26H63Q67 26 67 30V72H70Q73 72 73 75V80H27V75Q27 72 30 72H33V30Q33 26 37 26Z',
    top: 26,
    baseRadius: 28,
    opening: { cx: 50, cy: 35, rx: 3.6, ry: 3.6 },
  },
  other: {
    body: 'M33 42H67C75 47 79 53 78 61C77 71 68 78 60 80H40C32 78 23 71 22 61C21 53 25 47 33 42Z',
    top: 38,
    baseRadius: 22,
    opening: { cx: 50, cy: 42, rx: 17, ry: 3.4 },
  },
};
