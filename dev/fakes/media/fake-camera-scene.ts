import type { PotAppearance } from '@dev/sample-data/pot-svg';
import { renderPotPhoto } from '@dev/sample-data/render-pot-photo';

import { loadImage } from './browser-media-encoder';

export const SCENE_SIZE = { width: 900, height: 1200 };

const FRAME_INTERVAL_MS = 66;
const MAX_OFFSET_PX = 10;
const POT_IMAGE_SIZE_PX = 840;

const POTS: [PotAppearance, ...PotAppearance[]] = [
  { shape: 'mug', color: '#2F4F86', rimColor: '#A9C3D9' },
  { shape: 'vase', color: '#3F7D6E', rimColor: '#B5D3BC' },
  { shape: 'bowl', color: '#8A4526', rimColor: '#E0B477' },
  { shape: 'jar', color: '#3B3530', rimColor: '#B98553' },
];

export async function loadScene(sceneIndex: number): Promise<ImageBitmap> {
  return loadImage(await renderPotPhoto(POTS[sceneIndex % POTS.length] ?? POTS[0]));
}

/** Draws `scene` on `canvas` with a small oscillation. Returns the function that stops it. */
export function startSceneAnimation(canvas: HTMLCanvasElement, scene: ImageBitmap): () => void {
  const context = canvas.getContext('2d');
  const { width, height } = SCENE_SIZE;
  const size = POT_IMAGE_SIZE_PX;

  function drawFrame(): void {
    const left = Math.round((width - size) / 2 + Math.sin(Date.now() / 900) * MAX_OFFSET_PX);
    const top = (height - size) / 2;
    // Nine slices: the square image in the center, and its edge pixels stretched to fill the canvas.
    for (const x of getSlices(scene.width, left, width)) {
      for (const y of getSlices(scene.height, top, height)) {
        context?.drawImage(
          scene,
          x.sourceStart,
          y.sourceStart,
          x.sourceLength,
          y.sourceLength,
          x.start,
          y.start,
          x.length,
          y.length,
        );
      }
    }
  }

  drawFrame();
  const interval = setInterval(drawFrame, FRAME_INTERVAL_MS);
  return () => clearInterval(interval);
}

interface Slice {
  sourceStart: number;
  sourceLength: number;
  start: number;
  length: number;
}

function getSlices(sourceLength: number, offset: number, canvasLength: number): Slice[] {
  const end = offset + POT_IMAGE_SIZE_PX;
  return [
    { sourceStart: 0, sourceLength: 1, start: 0, length: offset },
    { sourceStart: 0, sourceLength, start: offset, length: POT_IMAGE_SIZE_PX },
    { sourceStart: sourceLength - 1, sourceLength: 1, start: end, length: canvasLength - end },
  ];
}
