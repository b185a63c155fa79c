import type { TestAccount } from './account';

const MAX_NAME_LENGTH = 60;
const SUFFIX = ' Super Pastel Enchi Yellow Belly het Clown holdback of the year';

function padName(name: string): string {
  return (name + SUFFIX).slice(0, MAX_NAME_LENGTH).trim();
}

/** Renames every animal, enclosure, inventory item and buyer to the longest name allowed. */
export async function lengthenNames(account: TestAccount): Promise<void> {
  for (const type of ['animal', 'enclosure', 'inventoryItem'] as const) {
    const records = await account.loadRecords(type);
    await account.addRecords(
      type,
      records.map(({ updatedAt, ...record }) => ({ ...record, name: padName(record.name) })),
    );
  }
  const sales = await account.loadRecords('sale');
  await account.addRecords(
    'sale',
    sales.map(({ updatedAt, ...sale }) => ({ ...sale, buyerLabel: padName(sale.buyerLabel) })),
  );
}
