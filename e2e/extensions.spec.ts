import { createId } from '@/utils/id';

import { sendWeightCommand, waitForSnapshot } from './support/extensions';
import { expect, test } from './support/fixtures';
import { tapButton } from './support/locators';

test('a weight from a shortcut is saved and synced', async ({ page, account }) => {
  const animalId = await account.addAnimal();
  await page.goto('/');

  await sendWeightCommand(page, animalId);

  await expect(page.getByText('1 entry from your watch or Siri saved')).toBeVisible();
  await expect.poll(() => account.loadRecords('weight')).toMatchObject([{ animalId, grams: 120 }]);
});

test('Today explains a rejected command until it is dismissed', async ({ page }) => {
  const notice = page.getByText(/wasn’t saved. That animal has been deleted/);
  await page.goto('/');
  await sendWeightCommand(page, createId());
  await notice.waitFor();

  await page.reload();
  await tapButton(page, 'Dismiss');

  await expect(notice).toBeHidden();
});

test('a record from another device reaches the snapshot', async ({ page, account }) => {
  await page.goto('/');
  await waitForSnapshot(page);

  await account.addAnimal({ name: 'Basil' });

  await expect.poll(() => waitForSnapshot(page)).toMatchObject({ animals: [{ name: 'Basil' }] });
});

test('signing out clears the snapshot', async ({ page, account }) => {
  await account.addAnimal();
  await page.goto('/settings');
  await waitForSnapshot(page);

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect.poll(() => waitForSnapshot(page)).toMatchObject({ accountId: null, animals: [] });
});
