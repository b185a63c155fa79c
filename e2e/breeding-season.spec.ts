import type { Page } from '@playwright/test';

import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { expect, goOffline, goOnline, test } from './support/fixtures';
import { chooseImportFile } from './support/import';
import { getField } from './support/locators';
import { redeemCode } from './support/subscription';

const ANIMAL_COUNT = 150;
const HATCHLING_CODE = /\d\d-BB-01/;

/** Screens below the top one stay in the document, and may have a button of the same name. */
function tapTopButton(page: Page, name: string | RegExp) {
  const buttons = page.getByRole('button', { name, exact: true });
  return buttons.and(page.locator(':not([inert] *)')).last().tap();
}

function fillDate(page: Page, label: string, daysAgo: number) {
  const day = addCalendarDays(toCalendarDate(new Date()), -daysAgo);
  return page.getByLabel(label, { exact: true }).fill(day);
}

async function importCollection(page: Page) {
  const rows = Array.from(
    { length: ANIMAL_COUNT },
    (_, index) => `BP-${101 + index},Ball python,${index % 3 === 1 ? 'M' : 'F'}`,
  );
  await tapTopButton(page, 'Import from a spreadsheet');
  await chooseImportFile(page, 'snakes.csv', ['ID,Species,Sex', ...rows].join('\n'));
  await tapTopButton(page, 'Preview');
  await tapTopButton(page, `Import ${ANIMAL_COUNT} animals`);
  await redeemCode(page, 'VALID');
  await page.getByText(`${ANIMAL_COUNT} animals imported`).waitFor();
  await tapTopButton(page, 'Done');
}

async function startPlan(page: Page) {
  await page.getByRole('tab', { name: 'Records' }).tap();
  await tapTopButton(page, /^Plans/);
  await tapTopButton(page, 'Start a plan');
  await tapTopButton(page, /^Female, /);
  await page.getByRole('radio', { name: /BP-101/ }).tap();
  await tapTopButton(page, /^Male, /);
  await page.getByRole('radio', { name: /BP-102/ }).tap();
  await tapTopButton(page, 'Save plan');
}

async function logEvent(page: Page, kind: string, daysAgo: number) {
  await tapTopButton(page, 'Add to log');
  await page.getByRole('radio', { name: kind }).tap();
  await fillDate(page, 'Date', daysAgo);
  await tapTopButton(page, 'Save entry');
  await page.getByRole('button', { name: 'Save entry' }).waitFor({ state: 'detached' });
}

async function recordClutch(page: Page) {
  await tapTopButton(page, 'Record clutch');
  await fillDate(page, 'Laid', 57);
  await getField(page, 'Good eggs').fill('3');
  await tapTopButton(page, 'Save clutch');
  await page.getByRole('checkbox', { name: 'Egg 3' }).waitFor();
}

async function checkEggs(page: Page) {
  await page.getByText(/^BP-101 × BP-102 · day/).tap();
  await page.getByRole('checkbox', { name: 'Egg 3' }).tap();
  await tapTopButton(page, 'Mark as died');
  await tapTopButton(page, 'Done');
  await page.getByText('Eggs checked').waitFor();
  await tapTopButton(page, 'Back');
}

async function hatchAndSell(page: Page) {
  await tapTopButton(page, 'Hatch');
  await tapTopButton(page, 'Hatch 2 eggs');
  await tapTopButton(page, /^Egg 1 · Hatched/);
  await page.getByRole('radio', { name: 'Genetics' }).waitFor();
  await tapTopButton(page, 'More');
  await page.getByRole('menuitem', { name: 'Sell' }).tap();
  await getField(page, 'Buyer').fill('Expo buyer');
  await page.getByRole('textbox', { name: /^Price of/ }).fill('450');
  await tapTopButton(page, 'Save sale');
  await tapTopButton(page, 'Add payment');
  await tapTopButton(page, /^Save payment/);
  await page.getByText('Paid in full').waitFor();
}

async function refundReturn(page: Page) {
  await page.getByRole('tab', { name: 'Records' }).tap();
  await tapTopButton(page, /^Sales Center/);
  await tapTopButton(page, /Expo buyer/);
  await tapTopButton(page, 'Refund');
  await tapTopButton(page, /^Returned animal/);
  await page.getByRole('menuitem', { name: HATCHLING_CODE }).tap();
  await getField(page, 'Amount').fill('450');
  await tapTopButton(page, 'Save refund');
}

test('a season runs from an import to a refunded return, partly offline on two devices', async ({
  page,
  secondPage,
  account,
}) => {
  test.slow();
  await page.goto('/');
  await importCollection(page);
  await startPlan(page);

  await goOffline(page);
  await logEvent(page, 'Lock', 140);
  await logEvent(page, 'Ovulation', 105);
  await recordClutch(page);
  await goOnline(page);

  await secondPage.goto('/');
  await checkEggs(secondPage);
  await page.getByRole('checkbox', { name: 'Egg 3 · Died' }).waitFor();

  await goOffline(page);
  await hatchAndSell(page);
  await goOnline(page);
  await refundReturn(secondPage);

  await expect(page.getByTestId('sale-summary')).toContainText('Refunded');
  const loadActiveCount = async () =>
    (await account.loadRecords('animal')).filter(({ status }) => status === 'active').length;
  await expect.poll(loadActiveCount).toBe(ANIMAL_COUNT + 2);
});
