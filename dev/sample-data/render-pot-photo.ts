import { buildPotPhotoSvg, type PotAppearance } from './pot-svg';

export const POT_PHOTO_SIZE_PX = 960;

/** Draws a pot and returns it as a JPEG data URI. It needs a browser. */
export async function renderPotPhoto(appearance: PotAppearance): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(buildPotPhotoSvg(appearance, POT_PHOTO_SIZE_PX))}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = POT_PHOTO_SIZE_PX;
  canvas.height = POT_PHOTO_SIZE_PX;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.9);
}
