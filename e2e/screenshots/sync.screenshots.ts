import type { Page } from '@playwright/test';

import { goOffline } from '../support/device';
import { waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';
import {
  addFirstAnimal,
  corruptPushedNames,
  enterCode,
  getSyncIndicator,
  mockErrorReply,
  requestCode,
} from '../support/sync';

async function openCodeStep(page: Page): Promise<void> {
  await page.route('**/auth/code', (route) => route.fulfill({ status: 204 }));
  await page.goto('/');
  await requestCode(page, 'robin@example.com');
}

async function openSyncScreen(page: Page, summary: string): Promise<void> {
  await getSyncIndicator(page, summary).click();
  await page.getByRole('heading', { name: summary }).waitFor();
}

export const screens: ScreenState[] = [
  {
    name: 'sign-in',
    account: 'signedOut',
    async open(page) {
      await page.goto('/');
      await page.getByLabel('Email address').waitFor();
    },
  },
  {
    name: 'sign-in-unreachable',
    account: 'signedOut',
    async open(page, account) {
      await goOffline(page);
      await page.goto('/');
      await requestCode(page, account.email);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-session-ended',
    account: 'empty',
    async open(page) {
      await mockErrorReply(page, '/sync/pull', 401, 'unauthorized');
      await page.goto('/');
      await waitForText(page, 'Your session ended.');
    },
  },
  {
    name: 'sign-in-code',
    account: 'signedOut',
    async open(page) {
      await openCodeStep(page);
      await enterCode(page, '4071');
    },
  },
  ...(['wrong_code', 'expired_code', 'too_many_tries'] as const).map((code): ScreenState => ({
    name: `sign-in-${code.replaceAll('_', '-')}`,
    account: 'signedOut',
    async open(page) {
      await mockErrorReply(page, '/auth/verify', code === 'too_many_tries' ? 429 : 401, code);
      await openCodeStep(page);
      await enterCode(page, '407193');
      await page.getByRole('alert').waitFor();
    },
  })),
  {
    name: 'first-sync',
    account: 'demo',
    async open(page) {
      // Only the first page is answered.
      await page.route(/\/sync\/pull\?since=[1-9]/, () => {});
      await page.goto('/');
      await waitForText(page, /^[1-9][\d,]*$/);
    },
  },
  {
    name: 'first-sync-offline',
    account: 'empty',
    async open(page) {
      await goOffline(page);
      await page.goto('/');
      await waitForText(page, 'Your records haven’t arrived yet');
    },
  },
  {
    name: 'status',
    account: 'empty',
    async open(page) {
      await page.goto('/');
      await openSyncScreen(page, 'Up to date');
    },
  },
  {
    name: 'status-waiting',
    account: 'empty',
    async open(page) {
      await page.route('**/sync/push', (route) => route.abort());
      await addFirstAnimal(page, 'Juniper');
      await openSyncScreen(page, 'Waiting to sync');
    },
  },
  {
    name: 'status-rejected',
    account: 'empty',
    async open(page) {
      await corruptPushedNames(page);
      await addFirstAnimal(page, 'Juniper');
      await openSyncScreen(page, 'Sync needs attention');
    },
  },
];
