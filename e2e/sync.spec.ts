import { expect, goOffline, goOnline, test } from './support/fixtures';
import { addFirstAnimal, corruptPushedNames, getSyncIndicator } from './support/sync';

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
