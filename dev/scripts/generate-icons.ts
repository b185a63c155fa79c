import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium';

interface IconImage {
  name: string;
  markColor: string;
  /** The mark's height as a fraction of the image. */
  markScale: number;
  background?: string;
  size?: number;
  /** Android tints these images by their alpha channel, so they have no shading. */
  isFlat?: boolean;
}

// Android guarantees only the central 61% of an adaptive icon.
const IMAGES: IconImage[] = [
  {
    name: 'icon',
    markColor: '#F8F4EA',
    markScale: 0.7,
    background: 'linear-gradient(#3B704D, #274F35)',
  },
  { name: 'icon-dark', markColor: '#A3CD8F', markScale: 0.7 },
  { name: 'icon-tinted', markColor: '#FFFFFF', markScale: 0.7, background: '#000000' },
  { name: 'adaptive-icon', markColor: '#F8F4EA', markScale: 0.48 },
  { name: 'adaptive-icon-monochrome', markColor: '#FFFFFF', markScale: 0.48, isFlat: true },
  { name: 'notification-icon', markColor: '#FFFFFF', markScale: 0.92, size: 96, isFlat: true },
  { name: 'splash-light', markColor: '#2F5D3F', markScale: 0.8 },
  { name: 'splash-dark', markColor: '#A3CD8F', markScale: 0.8 },
];

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync('assets/egg-mark.svg', 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();

  for (const { name, markColor, markScale, background = 'none', size = 1024, isFlat } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { height: ${markScale * size}px; color: ${markColor} }
      .shade { display: ${isFlat ? 'none' : 'inline'} }
    </style>${markSvg}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
