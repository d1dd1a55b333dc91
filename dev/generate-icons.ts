// Draws the app icon, the Android adaptive icon and the splash image into assets/images.
import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';
import { buildPotElements } from './sample-data/pot-svg';

const SIZE_PX = 1024;

const IMAGES = [
  { name: 'icon', background: '#274690', scale: 1, vaseColor: '#F3EFE6', mugColor: '#DDA48A' },
  // A launcher's mask keeps only the central 61% of an adaptive icon.
  {
    name: 'adaptive-icon',
    background: 'none',
    scale: 0.64,
    vaseColor: '#F3EFE6',
    mugColor: '#DDA48A',
  },
  { name: 'splash', background: 'none', scale: 1, vaseColor: '#3F7D6E', mugColor: '#DDA48A' },
];

function buildLogoSvg({ background, scale, vaseColor, mugColor }: (typeof IMAGES)[number]): string {
  return `<svg width="${SIZE_PX}" height="${SIZE_PX}" viewBox="0 0 100 100" display="block">
    <rect width="100" height="100" fill="${background}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <g transform="translate(-5.5 8.6) scale(.78)">${buildPotElements({ shape: 'vase', color: vaseColor })}</g>
      <g transform="translate(39.5 27.8) scale(.54)">${buildPotElements({ shape: 'mug', color: mugColor })}</g>
      <rect x="12" y="71" width="76" height="5.5" rx="2.75" fill="#C9A57C"/>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const image of IMAGES) {
    await page.setContent(`<body style="margin: 0">${buildLogoSvg(image)}</body>`);
    await page.screenshot({
      path: `assets/images/${image.name}.png`,
      omitBackground: image.background === 'none',
    });
  }
  await browser.close();
}

void generateIcons();
