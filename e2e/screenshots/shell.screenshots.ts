import type { Page } from '@playwright/test';

import { getField, waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';
import { injectSqlFault } from '../support/sql-faults';

async function openSalesWithFault(page: Page, fault: 'hang' | 'error'): Promise<void> {
  await page.goto('/records');
  const salesButton = page.getByRole('button', { name: /^Sales/ });
  await salesButton.waitFor();
  await injectSqlFault(page, 'from "sale"', fault);
  await salesButton.click();
}

export const screens: ScreenState[] = [
  {
    name: 'not-found',
    account: 'empty',
    async open(page) {
      await page.goto('/no-such-screen');
      await waitForText(page, 'Nothing here');
    },
  },
  {
    name: 'loading',
    account: 'empty',
    async open(page) {
      await openSalesWithFault(page, 'hang');
      await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    },
  },
  {
    name: 'load-failed',
    account: 'empty',
    async open(page) {
      await openSalesWithFault(page, 'error');
      await page.getByRole('button', { name: 'Try again' }).last().waitFor();
    },
  },
  {
    name: 'save-failed',
    account: 'empty',
    async open(page) {
      await page.goto('/animals/new');
      await getField(page, 'Name').fill('Juniper');
      await injectSqlFault(page, 'insert', 'error');
      await page.getByRole('button', { name: 'Save animal' }).click();
      await waitForText(page, 'That couldn’t be saved');
    },
  },
  {
    name: 'discard-question',
    account: 'empty',
    async open(page) {
      await page.goto('/animals/new');
      await getField(page, 'Name').fill('Juniper');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'toast',
    account: 'empty',
    variants: ['light', 'dark', 'large-text'],
    async open(page) {
      await page.goto('/animals/new');
      await getField(page, 'Name').fill('Juniper');
      await page.getByRole('button', { name: 'Save animal' }).click();
      await waitForText(page, 'Juniper added');
    },
  },
  {
    name: 'crash',
    account: 'empty',
    async open(page) {
      // Without its worker, SQLite cannot open the account's database.
      await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
      await page.goto('/');
      await waitForText(page, 'Something went wrong');
    },
  },
];
