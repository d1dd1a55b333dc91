import { POT_BASELINE, POT_SHAPES } from '@/components/illustrations/pot-shapes';
import type { PotShapeName } from '@/lib/domain/pot-shape-name';

export interface PotAppearance {
  shape: PotShapeName;
  color: string;
  /** The color that the glaze breaks to at the rim. If it is set, the pot is glossy with a bare foot. */
  rimColor?: string;
}

const BARE_CLAY_COLOR = '#C9A57C';

/** Returns SVG elements that draw one pot in a 100 × 100 box. */
export function buildPotElements({ shape, color, rimColor }: PotAppearance): string {
  const { body, top, opening, attachments } = POT_SHAPES[shape];
  const isGlazed = rimColor !== undefined;
  const topColor = rimColor ?? color;
  return [
    `<linearGradient id="${shape}-glaze" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${top}" y2="${POT_BASELINE}">
      <stop offset=".08" stop-color="${topColor}"/><stop offset=".5" stop-color="${color}"/>
      <stop offset=".91" stop-color="${color}"/><stop offset=".92" stop-color="${isGlazed ? BARE_CLAY_COLOR : color}"/>
    </linearGradient>
    <linearGradient id="${shape}-light">
      <stop stop-color="#fff" stop-opacity=".02"/><stop offset=".17" stop-color="#fff" stop-opacity=".12"/>
      <stop offset=".27" stop-color="#fff" stop-opacity="${isGlazed ? 0.42 : 0.16}"/>
      <stop offset=".4" stop-color="#fff" stop-opacity=".04"/><stop offset=".5" stop-opacity="0"/>
      <stop offset="1" stop-opacity=".28"/>
    </linearGradient>`,
    attachments &&
      `<path d="${attachments}" fill="none" stroke="url(#${shape}-glaze)" stroke-width="5.5" stroke-linecap="round"/>`,
    `<path d="${body}" fill="url(#${shape}-glaze)"/><path d="${body}" fill="url(#${shape}-light)"/>`,
    opening &&
      `<ellipse cx="${opening.cx}" cy="${opening.cy}" rx="${opening.rx}" ry="${opening.ry}" fill="${topColor}"/>
      <ellipse cx="${opening.cx}" cy="${opening.cy}" rx="${opening.rx - 1.2}" ry="${opening.ry - 0.6}" opacity=".32"/>`,
  ].join('');
}

/** Returns an SVG document of one pot on a table, `sizePx` wide and high. */
export function buildPotPhotoSvg(appearance: PotAppearance, sizePx: number): string {
  const { top, baseRadius } = POT_SHAPES[appearance.shape];
  const viewTop = (top + POT_BASELINE) / 2 - 52;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 ${viewTop} 100 100">
    <linearGradient id="wall"><stop stop-color="#E3DFD8"/><stop offset="1" stop-color="#CFCAC1"/></linearGradient>
    <filter id="blur" y="-1" height="3"><feGaussianBlur stdDeviation="1.1"/></filter>
    <rect y="-20" width="100" height="140" fill="url(#wall)"/>
    <rect y="69" width="100" height="60" fill="#C4BCAF"/>
    <ellipse cx="54" cy="${POT_BASELINE}" rx="${baseRadius}" ry="2.6" opacity=".22" filter="url(#blur)"/>
    ${buildPotElements(appearance)}
  </svg>`;
}
