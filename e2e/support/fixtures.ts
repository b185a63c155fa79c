import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { TestAccount, type AccountKind } from './account';
import { signIn } from './device';

export { expect };
export { goOffline, goOnline } from './device';

interface Fixtures {
  /** Set with `test.use`. For `signedOut`, `account` is empty and `page` has no session. */
  accountKind: AccountKind | 'signedOut';
  /** A new account for this test alone. */
  account: TestAccount;
  /** Another device with its own storage, signed in to `account`. */
  secondPage: Page;
  /** Uncaught errors of every device. The test fails unless it ends with none. */
  pageErrors: Error[];
}

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on('weberror', (webError) => errors.push(webError.error()));
}

export const test = baseTest.extend<Fixtures>({
  accountKind: ['empty', { option: true }],

  account: async ({ accountKind }, provide) => {
    await provide(await TestAccount.create(accountKind === 'demo' ? 'demo' : 'empty'));
  },

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors.map((error) => error.stack ?? error.message)).toEqual([]);
    },
    { auto: true },
  ],

  page: async ({ page, account, accountKind }, provide) => {
    if (accountKind !== 'signedOut') await signIn(page, account);
    await provide(page);
  },

  secondPage: async ({ browser, account, pageErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, pageErrors);
    const page = await context.newPage();
    await signIn(page, account);
    await provide(page);
    await context.close();
  },
});
