import type { Page } from '@playwright/test';

import type { RecordFields } from '@/database/record-types';
import { toCalendarDate } from '@/utils/calendar-date';

import type { TestAccount } from './account';
import { chooseMenuItem } from './animals';

interface SaleSeed extends Partial<RecordFields<'sale'>> {
  animalId?: string;
  payments?: string[];
}

interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A confirmed sale of one line at 300.00 USD, unless `seed` says otherwise. */
export async function addSale(account: TestAccount, seed: SaleSeed = {}): Promise<string> {
  const { animalId = null, payments = [], ...fields } = seed;
  const now = new Date();
  const saleId = await account.addRecord('sale', {
    soldOn: toCalendarDate(now),
    buyerLabel: 'Expo buyer',
    state: 'confirmed',
    currency: 'USD',
    ...fields,
  });
  await account.addRecord('saleLine', { saleId, animalId, description: 'Rack', price: '300.00' });
  await account.addRecords(
    'payment',
    payments.map((amount) => ({ saleId, amount, at: now.toISOString(), method: 'Cash' })),
  );
  return saleId;
}

export function createPdf(name: string, byteCount = 182_000): UploadFile {
  const buffer = Buffer.alloc(byteCount, ' ');
  buffer.write('%PDF-1.4\n');
  return { name, mimeType: 'application/pdf', buffer };
}

export async function attachFiles(page: Page, ...files: UploadFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await chooseMenuItem(page, 'Add document', 'Choose files');
  await (await fileChooser).setFiles(files);
}
