import type { Page } from '@playwright/test';

const STEP_COUNT = 12;

interface FingerPath {
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
}

/** Moves fingers in straight lines. Playwright's own touchscreen can only tap. */
export async function dragFingers(page: Page, fingers: FingerPath[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({ x, y, deltaX, deltaY }, id) => ({
        id,
        x: x + (deltaX * step) / STEP_COUNT,
        y: y + (deltaY * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
