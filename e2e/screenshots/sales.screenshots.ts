import type { Page } from '@playwright/test';

import { createId } from '@/utils/id';

import type { TestAccount } from '../support/account';
import { chooseMenuItem, denyCamera, findAnimalIds } from '../support/animals';
import { getField, tapButton, waitForText } from '../support/locators';
import { addSale, attachFiles, createPdf } from '../support/sales';
import type { ScreenState } from '../support/screen-states';

async function openSale(page: Page, account: TestAccount, buyer: string, subpath = '') {
  const sale = (await account.loadRecords('sale')).find(({ buyerLabel }) => buyerLabel === buyer);
  await page.goto(`/sales/${sale?.id}${subpath}`);
}

async function openAnimal(page: Page, account: TestAccount, name: string) {
  const [animalId] = await findAnimalIds(account, name);
  await page.goto(`/animals/${animalId}`);
}

function showSale(name: string, buyer: string, subpath: string, text: string): ScreenState {
  return {
    name,
    account: 'demo',
    async open(page, account) {
      await openSale(page, account, buyer, subpath);
      await waitForText(page, text);
    },
  };
}

export const screens: ScreenState[] = [
  {
    name: 'list',
    account: 'demo',
    async open(page) {
      await page.goto('/sales');
      await page.getByTestId('totals-USD').waitFor();
    },
  },
  {
    name: 'list-empty',
    account: 'empty',
    async open(page) {
      await page.goto('/sales');
      await waitForText(page, 'No sales yet');
    },
  },
  {
    name: 'list-no-matches',
    account: 'demo',
    async open(page) {
      await page.goto('/sales');
      await page.getByRole('searchbox').fill('tortoise');
      await waitForText(page, 'No matches');
    },
  },
  {
    name: 'sale',
    account: 'demo',
    async open(page, account) {
      await openSale(page, account, 'Reptile expo buyer');
      await attachFiles(page, createPdf('Care sheet.pdf'));
      await waitForText(page, 'Document added');
      await page.reload();
      await waitForText(page, 'Care sheet');
    },
  },
  {
    name: 'list-and-sale',
    account: 'demo',
    variants: ['tablet'],
    async open(page) {
      await page.setViewportSize({ width: 1280, height: 800 });
      await page.goto('/sales');
      await page.getByRole('button', { name: /Reptile expo buyer/ }).tap();
      await page.getByTestId('sale-summary').waitFor();
    },
  },
  showSale('sale-draft', 'Gecko club member', '', 'Confirm sale'),
  showSale('sale-returned', 'First-time keeper', '', 'Kiwi returned'),
  showSale('sale-cancelled', 'Forum enquiry', '', 'You can reopen it'),
  {
    name: 'sale-not-found',
    account: 'empty',
    variants: ['light'],
    async open(page) {
      await page.goto(`/sales/${createId()}`);
      await waitForText(page, 'Nothing here');
    },
  },
  {
    name: 'documents-refused',
    account: 'empty',
    async open(page, account) {
      await denyCamera(page);
      await page.goto(`/sales/${await addSale(account)}`);
      await attachFiles(page, { ...createPdf('Contract.pdf'), buffer: Buffer.alloc(0) });
      await waitForText(page, /wasn’t added/);
      await chooseMenuItem(page, 'Add document', 'Take photo');
      await page.getByRole('button', { name: /settings/i }).waitFor();
      await page.getByRole('button', { name: 'Add document' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'sale-conflicts',
    account: 'empty',
    async open(page, account) {
      const animalId = await account.addAnimal({ status: 'sold' });
      await addSale(account, { animalId });
      await page.goto(`/sales/${await addSale(account, { animalId, payments: ['300', '300'] })}`);
      await waitForText(page, 'Open the other sale');
    },
  },
  {
    name: 'form-empty',
    account: 'empty',
    async open(page) {
      await page.goto('/sales/new');
      await waitForText(page, 'Save sale');
    },
  },
  {
    name: 'form-reserved',
    account: 'demo',
    async open(page, account) {
      const [animalId] = await findAnimalIds(account, 'Pebble');
      await page.goto(`/sales/new?animalId=${animalId}`);
      await waitForText(page, /already reserved/);
    },
  },
  {
    name: 'form-errors',
    account: 'demo',
    async open(page, account) {
      const [animalId] = await findAnimalIds(account, 'Saffron');
      await page.goto(`/sales/new?animalId=${animalId}`);
      await getField(page, 'Price of Saffron').fill('350.555');
      await tapButton(page, 'Add item');
      await tapButton(page, 'Save sale');
      await waitForText(page, /too many decimals/);
    },
  },
  showSale('form-edit', 'Reptile expo buyer', '/edit', 'Save sale'),
  showSale('payment', 'Gecko club member', '/payment', 'Save payment'),
  showSale('refund', 'Reptile expo buyer', '/refund', 'Save refund'),
  {
    name: 'animal-reserved',
    account: 'demo',
    async open(page, account) {
      await openAnimal(page, account, 'Pebble');
      await waitForText(page, 'Reserved');
    },
  },
  {
    name: 'share-record',
    account: 'demo',
    async open(page, account) {
      await openAnimal(page, account, 'Pebble');
      await chooseMenuItem(page, 'More', 'Share record');
      await waitForText(page, 'Include the sale price');
    },
  },
];
