import type { Page } from '@playwright/test';

import type { TestAccount } from './account';

const MAX_NAME_LENGTH = 60;
const SUFFIX = ' Super Pastel Enchi Yellow Belly het Clown holdback of the year';
const PULL_TIMEOUT_MS = 10_000;

function padName(name: string): string {
  return (name + SUFFIX).slice(0, MAX_NAME_LENGTH).trim();
}

async function renameRecords(account: TestAccount): Promise<void> {
  const sales = await account.loadRecords('sale');
  await account.addRecords(
    'sale',
    sales.map(({ updatedAt, ...sale }) => ({ ...sale, buyerLabel: padName(sale.buyerLabel) })),
  );
  for (const type of ['animal', 'enclosure', 'inventoryItem'] as const) {
    const records = await account.loadRecords(type);
    await account.addRecords(
      type,
      records.map(({ updatedAt, ...record }) => ({ ...record, name: padName(record.name) })),
    );
  }
}

/** Gives every animal, enclosure, inventory item and buyer the longest name allowed. */
export async function lengthenNames(page: Page, account: TestAccount): Promise<void> {
  await renameRecords(account);
  // A page that is offline, or that shows no name, has nothing to wait for.
  await page
    .getByText(SUFFIX.slice(0, 20))
    .first()
    .waitFor({ state: 'attached', timeout: PULL_TIMEOUT_MS })
    .catch(() => undefined);
}
