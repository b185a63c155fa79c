import path from 'node:path';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { RECORD_TYPES } from '@/database/record-types';
import { buildAnimal } from '@/domain/animals/animal-actions';
import { createId } from '@/utils/id';

import { TestAccount } from './support/account';
import { chooseMenuItem } from './support/animals';
import { chooseBackup, downloadFile } from './support/data-transfer';
import { signIn } from './support/device';
import { expect, goOffline, test as baseTest } from './support/fixtures';
import { openImportFile } from './support/import';
import { tapButton } from './support/locators';
import { addFirstAnimal, getSyncIndicator } from './support/sync';

const PHOTO_PATH = path.join(__dirname, '../assets/images/icon.png');

const test = baseTest.extend<{ newAccount: TestAccount; openNewDevice(): Promise<Page> }>({
  newAccount: async ({ playwright: _ }, provide) => provide(await TestAccount.create('empty')),
  openNewDevice: async ({ browser, newAccount }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      pages.push(page);
      await signIn(page, newAccount);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

/** On the wire, an absent optional field and `null` are the same value. */
async function loadAllRecords(account: TestAccount) {
  const records = await Promise.all(RECORD_TYPES.map((type) => account.loadRecords(type)));
  return records
    .flat()
    .sort((left, right) => left.id.localeCompare(right.id))
    .map((record) =>
      Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null)),
    );
}

async function createBackup(page: Page) {
  await page.goto('/settings/data');
  return downloadFile(page, 'Create backup');
}

async function restoreBackup(page: Page, backup: Buffer) {
  await page.goto('/settings/data');
  await chooseBackup(page, backup);
  await tapButton(page, 'Restore');
  await page.getByText(/records? restored/).waitFor();
}

/** The bytes of each file in the preview's media directory, by name. */
function readMediaFiles(page: Page) {
  return page.evaluate(async () => {
    const cacheName = (await caches.keys()).find((name) => name.startsWith('media-')) ?? '';
    const cache = await caches.open(cacheName);
    const files: Record<string, string> = {};
    for (const request of await cache.keys()) {
      files[request.url] = new Uint8Array(await (await cache.match(request))!.arrayBuffer()).join();
    }
    return files;
  });
}

test('Settings exports everything as CSV, offline', async ({ page, account }) => {
  const animalId = await account.addAnimal({ name: 'Zoë' });
  await account.addRecord('weight', { animalId, date: new Date().toISOString(), grams: 93.5 });
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Backup and export/ }).waitFor();
  await goOffline(page);
  await page.getByRole('button', { name: /^Backup and export/ }).tap();

  const files = unzipSync(await downloadFile(page, /^Everything/));

  expect(strFromU8(files['Weights.csv']!)).toContain(`,Zoë,${animalId},93.5,`);
});

test('an export imports into a new account, and a second import adds nothing', async ({
  page,
  account,
  newAccount,
  openNewDevice,
}) => {
  const sireId = await account.addAnimal({ name: 'Atlas', sex: 'male', status: 'archived' });
  const child = { name: 'Zoë', morph: '=Pastel', hatchDate: '2025-12-01', sireId };
  await account.addAnimal(child);
  await page.goto('/settings/data');
  const file = await downloadFile(page, /^Animals/);
  const newPage = await openNewDevice();

  await openImportFile(newPage, 'animals.csv', file);
  await tapButton(newPage, 'Preview');
  await tapButton(newPage, 'Import 2 animals');
  await expect
    .poll(() => newAccount.loadRecords('animal'))
    .toMatchObject([{ name: 'Atlas' }, child]);
  await openImportFile(newPage, 'animals.csv', file);
  await tapButton(newPage, 'Preview');

  await expect(newPage.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('a backup gives a new account the same photos, also on its other devices', async ({
  page,
  openNewDevice,
}) => {
  await addFirstAnimal(page, 'Juniper', PHOTO_PATH);
  const expected = await readMediaFiles(page);
  expect(Object.keys(expected)).toHaveLength(2);

  await restoreBackup(await openNewDevice(), await createBackup(page));
  const otherDevice = await openNewDevice();
  await otherDevice.goto('/management');

  await expect.poll(() => readMediaFiles(otherDevice), { timeout: 60_000 }).toEqual(expected);
});

test.describe('with the demo collection', () => {
  test.use({ accountKind: 'demo' });

  test('a backup gives a new account identical records', async ({
    page,
    account,
    newAccount,
    openNewDevice,
  }) => {
    await page.goto('/');
    await getSyncIndicator(page, 'Up to date').waitFor({ timeout: 60_000 });
    const backup = await createBackup(page);
    const expected = await loadAllRecords(account);

    await restoreBackup(await openNewDevice(), backup);

    await expect.poll(() => loadAllRecords(newAccount), { timeout: 60_000 }).toEqual(expected);
  });
});

test('the free limit does not block a restore', async ({
  page,
  account,
  newAccount,
  openNewDevice,
}) => {
  const animals = Array.from({ length: 12 }, (_, index) =>
    buildAnimal(createId(), { name: `Snake ${index}` }, new Date()),
  );
  await account.addRecords('animal', animals);

  await restoreBackup(await openNewDevice(), await createBackup(page));

  await expect.poll(() => newAccount.loadRecords('animal')).toHaveLength(12);
});

test('a deleted animal returns when the keeper asks for it', async ({ page, account }) => {
  const id = await account.addAnimal();
  const backup = await createBackup(page);
  await page.goto(`/animals/${id}`);
  await chooseMenuItem(page, 'More', 'Delete');
  await page.getByRole('button', { name: /^Delete/ }).tap();
  await expect.poll(() => account.loadRecords('animal')).toEqual([]);

  await page.goto('/settings/data');
  await chooseBackup(page, backup);
  await page.getByRole('switch', { name: 'Bring back deleted records' }).tap();
  await tapButton(page, 'Restore');

  await expect.poll(() => account.loadRecords('animal')).toMatchObject([{ id }]);
});

test('a truncated backup is refused', async ({ page, account }) => {
  await account.addAnimal();
  const backup = await createBackup(page);

  await chooseBackup(page, backup.subarray(0, -30));

  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');
});
