// Usage: [AREA=animals,care] [SCREEN=grid] npm run test:e2e -- accessibility
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { setFontScale } from './support/device';
import { expect, test } from './support/fixtures';
import { loadScreenStates } from './support/screen-states';
import { VARIANTS } from './support/variants';
import { waitUntilSettled } from './support/wait-until-settled';

/** One line for each element that has a serious or critical violation. */
async function findSeriousViolations(page: Page): Promise<string[]> {
  await waitUntilSettled(page);
  // axe would take the decorative initial of an animal without a photo for a part of its label.
  // SVG text is painted with `fill`, so this changes nothing on screen.
  await page.addStyleTag({ content: '[aria-hidden] svg text { color: transparent }' });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

// Contrast is measured on the final colours, not during a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const screen of loadScreenStates()) {
  test.describe(`${screen.area}/${screen.name}`, () => {
    const { viewport, colorScheme, fontScale } = VARIANTS[screen.variants?.[0] ?? 'light'];
    test.use({ accountKind: screen.account, viewport, colorScheme });

    test('has no serious accessibility violation', async ({ page, account }) => {
      await setFontScale(page, fontScale);
      await screen.open(page, account);

      expect(await findSeriousViolations(page)).toEqual([]);
    });
  });
}
