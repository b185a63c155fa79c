import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { findAnimalIds } from '../support/animals';
import { waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';

async function findAnimalId(account: TestAccount, name: string) {
  return (await findAnimalIds(account, name))[0];
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '90px';
    heading.scrollIntoView();
  });
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function openGenePicker(page: Page, account: TestAccount) {
  await page.goto(`/animals/${await findAnimalId(account, 'Hazel')}/genes`);
  await tapButton(page, 'Add genes');
}

function openAnimalRoute(
  name: string,
  animalName: string,
  path: string,
  text: string,
): ScreenState {
  return {
    name,
    account: 'demo',
    async open(page, account) {
      await page.goto(`/animals/${await findAnimalId(account, animalName)}/${path}`);
      await waitForText(page, text);
    },
  };
}

function openDetailSection(name: string, animalName: string, heading: string): ScreenState {
  return {
    name,
    account: 'demo',
    async open(page, account) {
      await page.goto(`/animals/${await findAnimalId(account, animalName)}`);
      await page.getByRole('radio', { name: 'Genetics' }).tap();
      await waitForText(page, 'Change parents');
      await scrollToHeading(page, heading);
    },
  };
}

export const screens: ScreenState[] = [
  openDetailSection('pedigree', 'Saffron', 'Pedigree'),
  openDetailSection('genes-and-family', 'Juniper', 'Genes'),
  openAnimalRoute('genes', 'Saffron', 'genes', 'Chance'),
  openAnimalRoute('parents', 'Saffron', 'parents', 'half siblings'),
  openAnimalRoute('offspring', 'Juniper', 'offspring', 'Saffron'),
  openAnimalRoute('offspring-empty', 'Saffron', 'offspring', 'No offspring yet'),
  {
    name: 'genes-empty',
    account: 'empty',
    async open(page, account) {
      await page.goto(`/animals/${await account.addAnimal()}/genes`);
      await waitForText(page, 'counts as a normal');
    },
  },
  { name: 'gene-picker', account: 'demo', open: openGenePicker },
  {
    name: 'custom-gene',
    account: 'demo',
    async open(page, account) {
      await openGenePicker(page, account);
      await tapButton(page, 'Define a gene');
    },
  },
  {
    name: 'plan-odds',
    account: 'demo',
    async open(page, account) {
      const plans = await account.loadRecords('breedingPlan');
      await page.goto(`/breeding/plans/${plans.find(({ state }) => state === 'laid')?.id}`);
      await scrollToHeading(page, 'Morph odds');
    },
  },
  {
    name: 'hatchling-outcomes',
    account: 'demo',
    async open(page, account) {
      const eggs = await account.loadRecords('egg');
      const egg = eggs.find(({ state }) => state === 'fertile');
      await page.goto(`/clutches/${egg?.clutchId}/hatch?eggIds=${egg?.id}`);
      await tapButton(page, /^Genes, /);
      await waitForText(page, 'Pastel Clown');
    },
  },
  {
    name: 'calculator',
    account: 'demo',
    async open(page, account) {
      const damId = await findAnimalId(account, 'Juniper');
      const sireId = await findAnimalId(account, 'Atlas');
      await page.goto(`/genetics?damId=${damId}&sireId=${sireId}`);
      await waitForText(page, '4 outcomes');
    },
  },
  {
    name: 'calculator-warnings',
    account: 'empty',
    async open(page, account) {
      const speciesName = 'Ball Python';
      const damId = await account.addAnimal({ speciesName, morph: 'Banana Spider het Clown' });
      const sireId = await account.addAnimal({ speciesName, name: 'Atlas', morph: 'Champagne' });
      await page.goto(`/genetics?damId=${damId}&sireId=${sireId}`);
      await waitForText(page, 'not being viable');
    },
  },
  {
    name: 'calculator-empty',
    account: 'empty',
    async open(page) {
      await page.goto('/genetics');
      await waitForText(page, 'What could they make?');
    },
  },
];
