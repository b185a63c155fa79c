import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';

async function findOverheatedTub(account: TestAccount): Promise<string | undefined> {
  const enclosures = await account.loadRecords('enclosure');
  return enclosures.find(({ name, rackName }) => name === 'Tub 3' && rackName === 'Rack A')?.id;
}

async function openDetail(page: Page, account: TestAccount): Promise<void> {
  await page.goto(`/enclosures/${await findOverheatedTub(account)}`);
  await page.getByRole('img', { name: /Temperature/ }).waitFor();
}

export const screens: ScreenState[] = [
  {
    name: 'list',
    account: 'demo',
    async open(page) {
      await page.goto('/management');
      await page.getByRole('radio', { name: /Enclosures/ }).click();
      await page.getByText('Rack A', { exact: true }).waitFor();
    },
  },
  {
    name: 'search',
    account: 'demo',
    async open(page) {
      await page.goto('/enclosures');
      await page.getByRole('searchbox').fill('ma');
      await waitForText(page, 'Maple');
    },
  },
  {
    name: 'empty',
    account: 'empty',
    async open(page) {
      await page.goto('/enclosures');
      await waitForText(page, 'No enclosures yet');
    },
  },
  {
    name: 'rack',
    account: 'demo',
    async open(page) {
      await page.goto('/rack?rackName=Rack A');
      await waitForText(page, 'Feed this rack');
    },
  },
  {
    name: 'rack-edit',
    account: 'demo',
    async open(page) {
      await page.goto('/rack?rackName=Rack A');
      await page.getByRole('button', { name: 'More' }).click();
      await page.getByText('Edit rack').click();
      await page.getByRole('button', { name: 'Save rack' }).waitFor();
    },
  },
  {
    name: 'rack-form',
    account: 'empty',
    async open(page) {
      await page.goto('/racks/new');
      await page.getByLabel('Rack name').fill('Rack A');
      await page.getByLabel('Number of slots').fill('24');
    },
  },
  { name: 'detail', account: 'demo', open: openDetail },
  {
    name: 'detail-log',
    account: 'demo',
    async open(page, account) {
      await openDetail(page, account);
      await page.getByText('Add task').evaluate((element) => element.scrollIntoView());
      await waitForText(page, 'Too warm');
    },
  },
  {
    name: 'detail-new',
    account: 'empty',
    async open(page, account) {
      const fields = { name: 'Quarantine', kind: 'tub', targetTempMinC: 28 } as const;
      await page.goto(`/enclosures/${await account.addRecord('enclosure', fields)}`);
      await waitForText(page, 'Lives here');
    },
  },
  {
    name: 'form-error',
    account: 'demo',
    async open(page, account) {
      await page.goto(`/enclosures/${await findOverheatedTub(account)}/edit`);
      await page.getByLabel('Lowest humidity').fill('80');
      await page.getByRole('button', { name: 'Save enclosure' }).click();
      await waitForText(page, 'can’t be above the highest');
    },
  },
  {
    name: 'reading-form',
    account: 'demo',
    async open(page, account) {
      await page.goto(`/log/reading?enclosureId=${await findOverheatedTub(account)}`);
      await page.getByRole('textbox', { name: 'Temperature' }).fill('88.5');
    },
  },
  {
    name: 'today',
    account: 'demo',
    async open(page) {
      await page.goto('/');
      await page.getByText('Latest readings').evaluate((element) => element.scrollIntoView());
    },
  },
];
