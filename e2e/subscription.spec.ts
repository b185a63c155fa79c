import type { Page } from '@playwright/test';

import { expect, goOffline, test } from './support/fixtures';
import {
  addActiveAnimals,
  mockExpiredEntitlement,
  redeemCode,
  submitNewAnimal,
} from './support/subscription';

function getPaywall(page: Page) {
  return page.getByRole('dialog', { name: 'Room for more' });
}

test.describe('with ten active animals on the free plan', () => {
  test.beforeEach(({ account }) => addActiveAnimals(account, 10));

  test('the 11th opens the paywall, and is saved after a valid code', async ({ page, account }) => {
    await submitNewAnimal(page, 'Juniper');
    await expect(getPaywall(page)).toContainText('this would make 11');

    await redeemCode(page, 'VALID');

    await expect(page.getByText('Juniper added')).toBeVisible();
    await expect
      .poll(() => account.loadRecords('animal'))
      .toContainEqual(expect.objectContaining({ name: 'Juniper', morph: 'Pastel' }));
  });

  test('a refused code saves nothing and keeps the form', async ({ page, account }) => {
    await submitNewAnimal(page, 'Juniper');

    await redeemCode(page, 'GUESS');
    await expect(getPaywall(page)).toContainText('That code wasn’t accepted');
    await getPaywall(page).getByRole('button', { name: 'Close' }).tap();

    await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Juniper');
    await expect(page.getByRole('textbox', { name: 'Morph' })).toHaveValue('Pastel');
    expect(await account.loadRecords('animal')).toHaveLength(10);
  });

  test('a code that gets no answer says so', async ({ page }) => {
    await submitNewAnimal(page, 'Juniper');
    await goOffline(page);

    await redeemCode(page, 'VALID');

    await expect(getPaywall(page)).toContainText('No answer came in time');
  });

  test('making an archived animal active continues after a purchase', async ({ page, account }) => {
    const animalId = await account.addAnimal({ name: 'Juniper', status: 'archived' });
    await page.goto(`/animals/${animalId}`);
    await page.getByRole('button', { name: 'More' }).tap();
    await page.getByRole('menuitem', { name: /active/i }).tap();

    await getPaywall(page).getByRole('button', { name: 'Subscribe' }).tap();

    await expect
      .poll(() => account.loadRecords('animal'))
      .toContainEqual(expect.objectContaining({ id: animalId, status: 'active' }));
  });

  test('a subscriber who is offline can add an 11th', async ({ page }) => {
    await page.goto('/settings/subscription');
    await redeemCode(page, 'VALID');
    await expect(page.getByRole('heading', { name: 'Premium is active' })).toBeVisible();
    await goOffline(page);

    await submitNewAnimal(page, 'Juniper');

    await expect(page.getByText('Juniper added')).toBeVisible();
  });

  test('an ended subscription shows its date and the free limit', async ({ page, account }) => {
    await account.addAnimal();
    await mockExpiredEntitlement(page);

    await page.goto('/settings/subscription');

    await expect(page.getByText(/Your Premium ended on .*2026/)).toBeVisible();
    await expect(page.getByText('11 of 10 active animals')).toBeVisible();
  });
});

test('restoring without a subscription says that none was found', async ({ page }) => {
  await page.goto('/settings/subscription');

  await page.getByRole('button', { name: 'Restore subscription' }).tap();

  await expect(page.getByText('No subscription was found for this account.')).toBeVisible();
});
