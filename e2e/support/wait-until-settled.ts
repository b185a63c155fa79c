import type { Page } from '@playwright/test';

const SETTLE_INTERVAL_MS = 300;
const MAX_SETTLE_ATTEMPTS = 10;

/** Waits until fonts and images have loaded and the document has stopped changing. */
export async function waitUntilSettled(page: Page): Promise<void> {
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
