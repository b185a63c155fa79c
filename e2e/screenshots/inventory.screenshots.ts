import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { findAnimalIds } from '../support/animals';
import { waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';

async function findItemPath(account: TestAccount, name: string): Promise<string> {
  const items = await account.loadRecords('inventoryItem');
  return `/inventory/${items.find((item) => item.name === name)?.id}`;
}

/** Biscuit's last meal is another food, so the form starts without a stock item. */
async function openFeedingForm(page: Page, account: TestAccount, query: string): Promise<void> {
  await page.goto(`/log/feeding?animalId=${await findAnimalIds(account, 'Biscuit')}&${query}`);
}

export const screens: ScreenState[] = [
  {
    name: 'list',
    account: 'demo',
    async open(page) {
      await page.goto('/inventory');
      await waitForText(page, 'Adult mice');
    },
  },
  {
    name: 'empty',
    account: 'empty',
    async open(page) {
      await page.goto('/inventory');
      await waitForText(page, 'Nothing in stock yet');
    },
  },
  {
    name: 'detail',
    account: 'demo',
    async open(page, account) {
      await page.goto(await findItemPath(account, 'Adult mice'));
      await waitForText(page, 'Runs out');
    },
  },
  {
    name: 'item-form',
    account: 'empty',
    async open(page) {
      await page.goto('/inventory/new');
      await waitForText(page, 'Save item');
    },
  },
  {
    name: 'use-too-much',
    account: 'demo',
    async open(page, account) {
      await page.goto(`${await findItemPath(account, 'Coconut husk')}/adjust?kind=use`);
      await page.getByRole('textbox', { name: 'Used' }).fill('4');
      await waitForText(page, /stock stops at 0/);
    },
  },
  {
    name: 'shopping-list',
    account: 'demo',
    async open(page) {
      await page.goto('/inventory/shopping-list');
      await waitForText(page, 'Share list');
    },
  },
  {
    name: 'shopping-list-empty',
    account: 'empty',
    async open(page) {
      await page.goto('/inventory/shopping-list');
      await waitForText(page, 'Nothing to buy');
    },
  },
  {
    name: 'feeding-offer',
    account: 'demo',
    async open(page, account) {
      await openFeedingForm(page, account, 'food=small rat');
      await waitForText(page, 'Take from Small rats');
    },
  },
  {
    name: 'feeding-shortage',
    account: 'demo',
    async open(page, account) {
      await openFeedingForm(page, account, 'food=Adult mouse&quantity=3&accepted=refused');
      await page.getByText('Take from Adult mice').click();
      await waitForText(page, /stock stops at 0/);
    },
  },
  {
    name: 'thaw-list',
    account: 'demo',
    async open(page) {
      await page.goto('/batch-feeding?rackName=Rack A');
      await waitForText(page, '31 in stock');
    },
  },
  {
    name: 'records-hub',
    account: 'demo',
    async open(page) {
      await page.goto('/records');
      await page.getByText('1 expired').evaluate((element) => element.scrollIntoView());
    },
  },
];
