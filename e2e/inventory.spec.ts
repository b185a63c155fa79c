import { addDays, format, subDays } from 'date-fns';

import type { RecordFields } from '@/database/record-types';

import type { TestAccount } from './support/account';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import { getField, tapButton } from './support/locators';

const today = format(new Date(), 'yyyy-MM-dd');

async function addItem(
  account: TestAccount,
  countedQuantity: number,
  fields: Partial<RecordFields<'inventoryItem'>> = {},
) {
  const item = { name: 'Small rats', category: 'food', unit: '', ...fields } as const;
  const inventoryItemId = await account.addRecord('inventoryItem', item);
  const adjustedAt = subDays(new Date(), 2).toISOString();
  await account.addRecord('stockAdjustment', { inventoryItemId, adjustedAt, countedQuantity });
  return inventoryItemId;
}

/** It ate 2 small rats a week ago, and is due weekly from today. */
async function addDueAnimal(
  account: TestAccount,
  inventoryItemId: string | null,
  name = 'Juniper',
) {
  const animalId = await account.addAnimal({ name });
  const meal = { foodLabel: 'Small rat', quantity: 2, accepted: 'eaten', inventoryItemId } as const;
  const date = subDays(new Date(), 7).toISOString();
  await account.addRecord('feeding', { animalId, date, ...meal });
  const task = { type: 'feed', title: 'Feed', state: 'pending', repeatDays: 7 } as const;
  await account.addRecord('task', { animalId, dueAt: `${today}T12:00:00.000Z`, ...task });
  return animalId;
}

async function loadDeltas(account: TestAccount) {
  const adjustments = await account.loadRecords('stockAdjustment');
  return adjustments.flatMap(({ quantityDelta }) => quantityDelta ?? []);
}

test('an item expiring in 10 days is flagged as expiring soon', async ({ page, account }) => {
  const expiresOn = format(addDays(new Date(), 10), 'yyyy-MM-dd');
  await addItem(account, 60, { name: 'Calcium powder', expiresOn });
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Calcium powder/ })).toContainText('Expiring soon');

  await page.goto('/records');
  await page.getByRole('button', { name: /Food and supplies.*1 expiring/ }).tap();

  await expect(page.getByRole('button', { name: /Calcium powder/ })).toContainText(
    /Expires in 10 days.*Expiring soon/,
  );
});

test('a feeding takes stock from the offered item, and Undo returns it', async ({
  page,
  secondPage,
  account,
}) => {
  const itemId = await addItem(account, 10, { unit: 'rats' });
  const animalId = await addDueAnimal(account, null);
  await secondPage.goto(`/inventory/${itemId}`);
  await expect(secondPage.getByText('10 rats', { exact: true })).toBeVisible();
  await page.goto(`/log/feeding?animalId=${animalId}`);
  await tapButton(page, 'Take from Small rats');
  await tapButton(page, 'Save feeding');
  await expect(secondPage.getByText('8 rats', { exact: true })).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(secondPage.getByText('10 rats', { exact: true })).toBeVisible();
});

test('the form warns about too little stock, which stops at 0', async ({ page, account }) => {
  const animalId = await addDueAnimal(account, await addItem(account, 1, { unit: 'rats' }));
  await page.goto(`/log/feeding?animalId=${animalId}`);
  await expect(page.getByText(/Only 1 rats in stock.*stops at 0/)).toBeVisible();
  await tapButton(page, 'Save feeding');
  await expect(page.getByText('Feeding logged for Juniper')).toBeVisible();

  await page.goto('/inventory');

  await expect(page.getByText('0 rats', { exact: true })).toBeVisible();
});

test('refused food that is kept takes no stock', async ({ page, account }) => {
  const animalId = await addDueAnimal(account, await addItem(account, 10));
  await page.goto(`/log/feeding?animalId=${animalId}`);
  await page.getByRole('radio', { name: 'Refused' }).tap();
  await page.getByRole('switch', { name: 'Refused food uses stock' }).tap();
  await tapButton(page, 'Save feeding');

  await expect.poll(() => account.loadRecords('feeding')).toHaveLength(2);
  expect(await loadDeltas(account)).toEqual([]);
});

test('a tick takes stock and warns when there was too little', async ({ page, account }) => {
  await addDueAnimal(account, await addItem(account, 1));
  await page.goto('/');
  await page.getByRole('checkbox', { name: /Juniper/ }).tap();

  await expect(page.getByText(/Not enough in stock: Small rats stopped at 0/)).toBeVisible();
  await expect.poll(() => loadDeltas(account)).toEqual([-2]);
});

test('the feeding round shows what is short and takes stock for every meal', async ({
  page,
  account,
}) => {
  await addDueAnimal(account, await addItem(account, 3), 'Juniper');
  await addDueAnimal(account, null, 'Atlas');
  await page.goto('/batch-feeding');
  await expect(page.getByText('Only 3 in stock')).toBeVisible();
  await tapButton(page, 'Take from stock');
  await tapButton(page, 'Save 2 eaten');

  await expect(page.getByText(/Small rats stopped at 0/)).toBeVisible();
  await expect.poll(() => loadDeltas(account)).toEqual([-2, -2]);
});

test('10 and 5 taken from 50 on two offline devices leave 35 on both', async ({
  page,
  secondPage,
  account,
}) => {
  const itemId = await addItem(account, 50);
  for (const [device, quantity] of [
    [page, 10],
    [secondPage, 5],
  ] as const) {
    await device.goto(`/inventory/${itemId}`);
    await tapButton(device, 'Use');
    await goOffline(device);
    await getField(device, 'Used').fill(String(quantity));
    await tapButton(device, 'Save');
    await expect(device.getByText(String(50 - quantity), { exact: true })).toBeVisible();
  }

  await Promise.all([goOnline(page), goOnline(secondPage)]);

  await expect(page.getByText('35', { exact: true })).toBeVisible();
  await expect(secondPage.getByText('35', { exact: true })).toBeVisible();
});

test('a new item is restocked and counted', async ({ page }) => {
  await page.goto('/inventory');
  await tapButton(page, 'Add item');
  await getField(page, 'Name').fill('Aspen');
  await getField(page, 'In stock').fill('0.1');
  await tapButton(page, 'kg');
  await tapButton(page, 'Save item');
  await page.getByRole('button', { name: /^Aspen/ }).tap();

  await tapButton(page, 'Restock');
  await getField(page, 'Added').fill('0.2');
  await tapButton(page, 'Save');
  await expect(page.getByText('Aspen: 0.3 kg in stock')).toBeVisible();

  await tapButton(page, 'Count');
  await getField(page, 'Counted').fill('2');
  await tapButton(page, 'Save');
  await expect(page.getByText('Aspen: 2 kg in stock')).toBeVisible();
});

test('a negative quantity gets a message and the form keeps its values', async ({ page }) => {
  await page.goto('/inventory/new');
  await getField(page, 'Name').fill('Crickets');
  await getField(page, 'In stock').fill('-5');
  await tapButton(page, 'Save item');

  await expect(page.getByText('Enter 0 or more.')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Crickets');
});

test('the shopping list shares what 30 days of meals need', async ({ page, account }) => {
  await addDueAnimal(account, await addItem(account, 3));
  await page.goto('/inventory/shopping-list');
  await tapButton(page, 'Share list');

  await expect(page.getByRole('alertdialog')).toContainText('Small rats: 7');
});
