// Usage: [AREA=animals,care] [SCREEN=grid] [VARIANT=light,dark] npm run screenshots
import path from 'node:path';

import type { Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './environment';
import { setFontScale } from './support/device';
import { test } from './support/fixtures';
import { loadScreenStates, type ScreenState } from './support/screen-states';
import { selectVariants, type Variant } from './support/variants';

const SETTLE_INTERVAL_MS = 300;
const MAX_SETTLE_ATTEMPTS = 10;

const screenNames = process.env.SCREEN?.split(',');
const variants = selectVariants(process.env.VARIANT?.split(','));
const screens = loadScreenStates(process.env.AREA?.split(',')).filter(
  ({ name }) => screenNames?.includes(name) ?? true,
);

/** Waits until fonts and images have loaded and the document has stopped changing. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
  });
  let previousContent = '';
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const content = await page.content();
    if (content === previousContent) break;
    previousContent = content;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
  }
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function applyVariant(page: Page, { viewport, colorScheme }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // Chromium drops the change event if a render, such as a resize causes, reads the scheme first.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(viewport);
}

/** The preview reads the font scale once, so variants that share one also share a page load. */
function defineCapture(screen: ScreenState & { area: string }, fontScale: number): void {
  const screenVariants = variants.filter(
    ([name, variant]) =>
      variant.fontScale === fontScale && (screen.variants?.some((item) => item === name) ?? true),
  );
  const firstVariant = screenVariants[0]?.[1];
  if (!firstVariant) return;

  test(`text at ${fontScale * 100}%`, async ({ page, account }) => {
    await setFontScale(page, fontScale);
    await applyVariant(page, firstVariant);
    await screen.open(page, account);
    for (const [variantName, variant] of screenVariants) {
      await applyVariant(page, variant);
      await waitUntilSettled(page);
      const fileName = `${screen.name}.${variantName}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, 'screenshots', screen.area, fileName),
        scale: variantName === 'tablet' ? 'css' : 'device',
      });
    }
  });
}

for (const screen of screens) {
  test.describe(`${screen.area}/${screen.name}`, () => {
    test.use({ accountKind: screen.account });
    for (const fontScale of new Set(variants.map(([, variant]) => variant.fontScale))) {
      defineCapture(screen, fontScale);
    }
  });
}
