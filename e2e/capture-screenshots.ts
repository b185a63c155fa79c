// Usage: [AREA=animals,care] [SCREEN=grid] [VARIANT=light,dark] npm run screenshots
import path from 'node:path';

import type { Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './environment';
import { setFontScale } from './support/device';
import { test } from './support/fixtures';
import { lengthenNames } from './support/long-names';
import { loadScreenStates, type ScreenState } from './support/screen-states';
import { selectVariants, type Variant } from './support/variants';
import { waitUntilSettled } from './support/wait-until-settled';

const variants = selectVariants(process.env.VARIANT?.split(','));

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
      if (variant.hasLongNames) await lengthenNames(page, account);
      await waitUntilSettled(page);
      const fileName = `${screen.name}.${variantName}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, 'screenshots', screen.area, fileName),
        scale: variantName === 'tablet' ? 'css' : 'device',
      });
    }
  });
}

for (const screen of loadScreenStates()) {
  test.describe(`${screen.area}/${screen.name}`, () => {
    test.use({ accountKind: screen.account });
    for (const fontScale of new Set(variants.map(([, variant]) => variant.fontScale))) {
      defineCapture(screen, fontScale);
    }
  });
}
