import path from 'node:path';

import type { Page } from '@playwright/test';

import { loadAreaFiles } from '@dev/scripts/load-area-files';

import type { AccountKind, TestAccount } from './account';
import type { VariantName } from './variants';

/** One screen in one state. Each `e2e/screenshots/<area>.screenshots.ts` exports them as `screens`. */
export interface ScreenState {
  name: string;
  account: AccountKind | 'signedOut';
  /** For a state that exists only in some variants. The default is all. */
  variants?: VariantName[];
  /** Starts with `page.goto`, and ends by waiting for the state's content. */
  open(page: Page, account: TestAccount): Promise<unknown>;
}

/** A state that only opens `route` and waits for `text`. */
export function createRouteState(
  name: string,
  account: ScreenState['account'],
  route: string,
  text: string,
): ScreenState {
  return {
    name,
    account,
    async open(page) {
      await page.goto(route);
      await page.getByText(text).filter({ visible: true }).first().waitFor();
    },
  };
}

/** All states, or those that the comma-separated `AREA` and `SCREEN` variables name. */
export function loadScreenStates(): (ScreenState & { area: string })[] {
  const directory = path.join(__dirname, '../screenshots');
  const areas = process.env.AREA?.split(',');
  const names = process.env.SCREEN?.split(',');
  return loadAreaFiles<{ screens: ScreenState[] }>(directory, '.screenshots.ts', areas)
    .flatMap(({ area, exports }) => exports.screens.map((screen) => ({ ...screen, area })))
    .filter(({ name }) => names?.includes(name) ?? true);
}
