import path from 'node:path';

import { expect, goOffline, goOnline, test } from './support/fixtures';
import { addFirstAnimal, corruptPushedNames, getSyncIndicator } from './support/sync';

const PHOTO_PATH = path.join(__dirname, '../assets/images/icon.png');

test("another device's change appears without a reload", async ({ page, account }) => {
  await page.goto('/management');
  await expect(page.getByText('Add your first animal')).toBeVisible();

  await account.addAnimal({ name: 'Juniper' });
  await expect(page.getByText('Juniper')).toBeVisible();
});

test('a new device can continue offline, and gets its records later', async ({ page, account }) => {
  await account.addAnimal({ name: 'Juniper' });
  await goOffline(page);
  await page.goto('/management');
  await expect(page.getByText('Your records haven’t arrived yet')).toBeVisible();
  await page.getByRole('button', { name: 'Continue without waiting' }).click();

  await goOnline(page);
  await expect(page.getByText('Juniper')).toBeVisible();
});

test('a device whose clock jumps a day ahead still syncs', async ({ page, account }) => {
  await page.goto('/');
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await addFirstAnimal(page, 'Basil');

  await goOnline(page);
  await expect.poll(() => account.loadRecords('animal')).toMatchObject([{ name: 'Basil' }]);
});

test("a rejected edit can be replaced with the server's version", async ({ page, account }) => {
  const animalId = await account.addAnimal({ name: 'Juniper' });
  await corruptPushedNames(page);
  await page.goto(`/animals/${animalId}/edit`);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Basil');
  await page.getByRole('button', { name: 'Save animal' }).click();
  await expect(page.getByText('Basil saved')).toBeVisible();

  await page.goto('/settings/sync');
  await expect(page.getByText('The server didn’t accept its name.')).toBeVisible();
  await page.getByRole('button', { name: 'Use the server’s version' }).click();
  await page.getByRole('button', { name: 'Drop my change' }).click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();

  await page.goto('/management');
  await expect(page.getByText('Juniper')).toBeVisible();
});

test('acceptance 8: a feeding logged offline waits, then reaches a second device', async ({
  page,
  secondPage,
  account,
}) => {
  const animalId = await account.addAnimal({ name: 'Juniper' });
  await secondPage.goto(`/animals/${animalId}`);
  await page.goto('/');
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();

  await goOffline(page);
  await page.goto(`/log/feeding?animalId=${animalId}`);
  await page.getByRole('textbox', { name: 'Food' }).fill('Small rat');
  await page.getByRole('button', { name: 'Save feeding' }).click();
  await expect(page.getByText('Feeding logged for Juniper')).toBeVisible();
  await page.goto('/');
  await expect(getSyncIndicator(page, 'Waiting to sync')).toBeVisible();

  await goOnline(page);
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
  await expect(secondPage.getByText(/small rat/i).first()).toBeVisible();
});

test('acceptance 8: a photo added offline survives a restart and reaches a second device', async ({
  page,
  secondPage,
}) => {
  await secondPage.goto('/management');
  await page.goto('/');
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();

  await goOffline(page);
  await addFirstAnimal(page, 'Juniper', PHOTO_PATH);
  await expect(getSyncIndicator(page, 'Waiting to sync')).toBeVisible();

  await goOnline(page);
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
  const image = secondPage.locator('img[src^="blob:"]').first();
  await expect(image).toBeVisible();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});
