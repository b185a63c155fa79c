import type { Page } from '@playwright/test';

import type { TestAccount } from './account';

export async function addActiveAnimals(account: TestAccount, animalCount: number): Promise<void> {
  for (let number = 1; number <= animalCount; number += 1) {
    await account.addAnimal({ name: `Gecko ${number}` });
  }
}

/** The paywall or the Subscription screen must be open. The fake billing accepts `VALID`. */
export async function redeemCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Offer code' }).fill(code);
  await page.getByRole('button', { name: 'Redeem' }).click();
}

/** Answers `GET /billing/entitlement` with a subscription that ended on 1 March 2026. */
export async function mockExpiredEntitlement(page: Page): Promise<void> {
  const json = {
    productId: 'scutebook.premium',
    active: false,
    expiresAt: '2026-03-01T12:00:00.000Z',
    source: 'offer_code',
  };
  await page.route('**/billing/entitlement', (route) => route.fulfill({ json }));
}

export async function submitNewAnimal(page: Page, name: string): Promise<void> {
  await page.goto('/animals/new');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('textbox', { name: 'Morph' }).fill('Pastel');
  await page.getByRole('button', { name: 'Save animal' }).click();
}
