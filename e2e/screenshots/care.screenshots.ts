import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { findAnimalIds } from '../support/animals';
import { waitForText } from '../support/locators';
import { createRouteState, type ScreenState } from '../support/screen-states';

async function openForm(page: Page, account: TestAccount, kind: string) {
  await page.goto(`/log/${kind}?animalId=${await findAnimalIds(account, 'Juniper')}`);
  await page.getByRole('button', { name: /^Save/ }).waitFor();
}

async function showAllAnimals(page: Page) {
  await page.goto('/batch-feeding');
  await page.getByRole('button', { name: /^Animals, / }).tap();
  await page.getByText(/^All animals · /).tap();
}

export const screens: ScreenState[] = [
  createRouteState('add-record', 'demo', '/log', 'Add a record'),
  {
    name: 'add-record-for-animal',
    account: 'demo',
    async open(page, account) {
      await page.goto(`/log?animalId=${await findAnimalIds(account, 'Juniper')}`);
      await waitForText(page, 'Open profile');
    },
  },
  {
    name: 'feeding',
    account: 'demo',
    async open(page, account) {
      await openForm(page, account, 'feeding');
      await page.getByRole('radio', { name: 'Small rat' }).waitFor();
    },
  },
  ...['shed', 'health', 'note'].map((kind): ScreenState => ({
    name: kind,
    account: 'demo',
    open: (page, account) => openForm(page, account, kind),
  })),
  {
    name: 'feeding-edit',
    account: 'demo',
    async open(page, account) {
      const [feeding] = await account.loadRecords('feeding');
      await page.goto(`/log/feeding?id=${feeding?.id}`);
      await waitForText(page, 'Delete feeding');
    },
  },
  {
    name: 'weight',
    account: 'demo',
    async open(page, account) {
      await openForm(page, account, 'weight');
      await page.getByRole('textbox', { name: 'Weight' }).fill('1665');
      await waitForText(page, / g since /);
    },
  },
  {
    name: 'weight-errors',
    account: 'empty',
    async open(page, account) {
      await page.goto(`/log/weight?animalId=${await account.addAnimal()}`);
      await page.getByRole('button', { name: 'Save weight' }).tap();
      await waitForText(page, 'Enter the weight.');
    },
  },
  createRouteState('animal-choice', 'demo', '/log/feeding', 'Atlas'),
  createRouteState('no-animals', 'empty', '/log/feeding', 'Who was fed?'),
  createRouteState('record-not-found', 'empty', '/log/feeding?id=deleted', 'Nothing here'),
  {
    name: 'batch-feeding',
    account: 'demo',
    async open(page) {
      await showAllAnimals(page);
      await page
        .getByRole('button', { name: /, Ate$/ })
        .nth(1)
        .tap();
      await page
        .getByRole('button', { name: /, Ate$/ })
        .nth(2)
        .dblclick();
    },
  },
  {
    name: 'batch-feeding-food',
    account: 'demo',
    async open(page) {
      await showAllAnimals(page);
      await page
        .getByRole('button', { name: /^Change food/ })
        .first()
        .tap();
      await page.getByRole('button', { name: 'Done' }).waitFor();
    },
  },
  {
    name: 'batch-feeding-resumed',
    account: 'empty',
    async open(page, account) {
      const animalIds = [await account.addAnimal(), await account.addAnimal({ name: 'Atlas' })];
      await page.goto(`/batch-feeding?animalIds=${animalIds.join()}`);
      await page.getByRole('button', { name: 'Atlas, Ate' }).tap();
      await page.getByRole('button', { name: 'Atlas, Refused' }).waitFor();
      await page.reload();
      await waitForText(page, 'Start over');
    },
  },
  {
    name: 'batch-feeding-none-due',
    account: 'empty',
    async open(page, account) {
      await account.addAnimal();
      await page.goto('/batch-feeding');
      await waitForText(page, 'Nobody is due');
    },
  },
  createRouteState('batch-weighing-choice', 'demo', '/batch-weighing', 'Choose animals'),
  {
    name: 'batch-weighing',
    account: 'demo',
    async open(page) {
      await page.goto('/batch-weighing');
      await page.getByRole('button', { name: /^All animals/ }).tap();
      await page.getByRole('button', { name: 'Skip' }).tap();
      await waitForText(page, 'Skipped');
    },
  },
  {
    name: 'batch-weighing-finished',
    account: 'empty',
    async open(page, account) {
      await page.goto(`/batch-weighing?animalIds=${await account.addAnimal()}`);
      await page.getByRole('textbox', { name: 'Weight' }).fill('1620');
      await page.getByRole('button', { name: 'Save and finish' }).tap();
      await waitForText(page, 'All done');
    },
  },
];
