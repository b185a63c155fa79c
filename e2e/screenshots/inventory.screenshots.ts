import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { findAnimalIds } from '../support/animals';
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
      await page.getByText('Adult mice').waitFor();
    },
  },
  {
    name: 'empty',
    account: 'empty',
    async open(page) {
      await page.goto('/inventory');
      await page.getByText('Nothing in stock yet').waitFor();
    },
  },
  {
    name: 'detail',
    account: 'demo',
    async open(page, account) {
      await page.goto(await findItemPath(account, 'Adult mice'));
      await page.getByText('Runs out').waitFor();
    },
  },
  {
    name: 'item-form',
    account: 'empty',
    async open(page) {
      await page.goto('/inventory/new');
      await page.getByText('Save item').waitFor();
    },
  },
  {
    name: 'use-too-much',
    account: 'demo',
    async open(page, account) {
      await page.goto(`${await findItemPath(account, 'Coconut husk')}/adjust?kind=use`);
      await page.getByRole('textbox', { name: 'Used' }).fill('4');
      await page.getByText(/stock stops at 0/).waitFor();
    },
  },
  {
    name: 'shopping-list',
    account: 'demo',
    async open(page) {
      await page.goto('/inventory/shopping-list');
      await page.getByText('Share list').waitFor();
    },
  },
  {
    name: 'shopping-list-empty',
    account: 'empty',
    async open(page) {
      await page.goto('/inventory/shopping-list');
      await page.getByText('Nothing to buy').waitFor();
    },
  },
  {
    name: 'feeding-offer',
    account: 'demo',
    async open(page, account) {
      await openFeedingForm(page, account, 'food=small rat');
      await page.getByText('Take from Small rats').waitFor();
    },
  },
  {
    name: 'feeding-shortage',
    account: 'demo',
    async open(page, account) {
      await openFeedingForm(page, account, 'food=Adult mouse&quantity=3&accepted=refused');
      await page.getByText('Take from Adult mice').click();
      await page.getByText(/stock stops at 0/).waitFor();
    },
  },
  {
    name: 'thaw-list',
    account: 'demo',
    async open(page) {
      await page.goto('/batch-feeding?rackName=Rack A');
      await page.getByText('31 in stock').waitFor();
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
