import type { Page } from '@playwright/test';

import { chooseMenuItem, denyCamera, getInstantDaysAgo } from './support/animals';
import { captureDownload } from './support/data-transfer';
import { expect, test } from './support/fixtures';
import { openWithLayout } from './support/layouts';
import { getField, tapButton } from './support/locators';
import { addSale, attachFiles, createPdf } from './support/sales';

test.use({ locale: 'en-US' });

const getSummary = (page: Page) => page.getByTestId('sale-summary');
const getDisclaimer = (page: Page) =>
  page.getByText(/^Not accounting, tax or legal software/).filter({ visible: true });

async function saveRefund(page: Page, amount: string) {
  await getField(page, 'Amount').fill(amount);
  await tapButton(page, 'Save refund');
}

test('a refund of 100 from 300 is partly refunded, and a further 250 is rejected', async ({
  page,
  account,
}) => {
  await page.goto(`/sales/${await addSale(account, { payments: ['300.00'] })}`);
  await tapButton(page, 'Refund');
  await saveRefund(page, '100');
  await expect(getSummary(page)).toContainText('Partly refunded');

  await tapButton(page, 'Refund');
  await saveRefund(page, '250');
  await expect(page.getByText(/more than can be refunded\. Enter \$200\.00 or less/)).toBeVisible();
  await expect(getField(page, 'Amount')).toHaveValue('250');
  await expect.poll(() => account.loadRecords('refund')).toMatchObject([{ amount: '100.00' }]);
});

test('confirming sells an animal, and a return brings it back past the free limit', async ({
  page,
  account,
}) => {
  const animalId = await account.addAnimal();
  for (let index = 0; index < 10; index += 1) await account.addAnimal({ name: `Snake ${index}` });
  const loadStatus = async () =>
    (await account.loadRecords('animal')).find(({ id }) => id === animalId)?.status;

  await page.goto(`/animals/${animalId}`);
  await chooseMenuItem(page, 'More', 'Sell');
  await getField(page, 'Price of Juniper').fill('300');
  await tapButton(page, 'Save sale');
  await expect(getSummary(page)).toContainText('Draft');
  await tapButton(page, 'Confirm sale');
  await expect.poll(loadStatus).toBe('sold');

  await tapButton(page, 'Add payment');
  await expect(getField(page, 'Amount')).toHaveValue('300.00');
  await tapButton(page, 'Save payment');
  await expect(getSummary(page)).toContainText('Paid in full');

  await tapButton(page, 'Refund');
  await chooseMenuItem(page, 'Returned animal, None', 'Juniper');
  await saveRefund(page, '300');
  await expect(getSummary(page)).toContainText('Refunded');
  await expect.poll(loadStatus).toBe('active');
});

test('an animal in a sale cannot be deleted, and archiving is offered', async ({
  page,
  account,
}) => {
  const animalId = await account.addAnimal({ status: 'sold' });
  await addSale(account, { animalId });
  await page.goto(`/animals/${animalId}`);
  await chooseMenuItem(page, 'More', 'Delete');
  const dialog = page.getByRole('alertdialog', { name: 'Archive Juniper instead?' });
  await dialog.getByRole('button', { name: 'Archive' }).tap();
  await expect.poll(() => account.loadRecords('animal')).toMatchObject([{ status: 'archived' }]);
});

test('a reserved animal links to its draft', async ({ page, account }) => {
  const animalId = await account.addAnimal();
  await addSale(account, { animalId, state: 'draft' });
  await page.goto(`/animals/${animalId}`);
  await page.getByRole('button', { name: /Expo buyer.*Reserved/ }).tap();
  await expect(getSummary(page)).toContainText('Draft');
});

test('a bad price gets a message and keeps the form', async ({ page }) => {
  await page.goto('/sales/new');
  await tapButton(page, 'Add item');
  await getField(page, 'Item').fill('Heat mat');
  const price = getField(page, 'Price of Heat mat');
  await price.fill('-5');
  await tapButton(page, 'Save sale');
  await expect(page.getByText('Enter $0.00 or more.')).toBeVisible();
  await price.fill('12.345');
  await expect(page.getByText(/too many decimals for USD.*\$12\.34/)).toBeVisible();
  await price.fill('12.34');
  await tapButton(page, 'Save sale');
  await expect(getSummary(page)).toContainText('$12.34');
});

test('changing the currency never rounds a price', async ({ page, account }) => {
  await page.goto(`/sales/${await addSale(account)}/edit`);
  await getField(page, 'Price of Rack').fill('12.50');
  await tapButton(page, 'Currency, USD');
  await page.getByRole('searchbox').fill('JPY');
  await page.getByRole('radio', { name: /Yen/ }).tap();
  await tapButton(page, 'Save sale');
  await expect(page.getByText(/JPY has no decimals/)).toBeVisible();
  await expect(getField(page, 'Price of Rack')).toHaveValue('12.50');
});

test('deleting a sale names what goes with it', async ({ page, account }) => {
  const animalId = await account.addAnimal({ status: 'sold' });
  await page.goto(`/sales/${await addSale(account, { animalId, payments: ['50.00'] })}`);
  await chooseMenuItem(page, 'More', 'Delete sale');
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('1 item, 1 payment. Juniper becomes active again.');
  await dialog.getByRole('button', { name: 'Delete' }).tap();
  await expect.poll(() => account.loadRecords('payment')).toEqual([]);
});

test.describe('the Sales Center', () => {
  test('totals each currency and filters by search and status', async ({ page, account }) => {
    await addSale(account, { buyerLabel: 'Zoë', payments: ['100.00'] });
    await addSale(account, { buyerLabel: 'Pet shop', currency: 'EUR', payments: ['300.00'] });
    await page.goto('/records');
    await page.getByRole('button', { name: /Sales Center.*\$200\.00 to go/ }).tap();
    await expect(page.getByTestId('totals-USD')).toContainText('Still to be paid$200.00');
    await expect(page.getByTestId('totals-EUR')).toContainText('Received€300.00');

    await page.getByRole('searchbox').fill('zoe');
    await expect(page.getByRole('button', { name: /Rack/ })).toHaveText([/Zoë/]);
    await chooseMenuItem(page, 'Status, Any status', 'Paid');
    await expect(page.getByText('No matches')).toBeVisible();
  });

  test('keeps the disclaimer in view while scrolling', async ({ page, account }) => {
    await addSale(account, { buyerLabel: 'Oldest buyer', soldOn: '2020-01-01' });
    for (let index = 0; index < 12; index += 1) await addSale(account);
    await page.goto('/sales');
    await page.getByText('Expo buyer').first().hover();
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Oldest buyer')).toBeInViewport();
    await expect(getDisclaimer(page)).toBeInViewport();
  });

  test('shows the sale beside the list in wide Split', async ({ page, account }) => {
    await addSale(account);
    await page.setViewportSize({ width: 1280, height: 800 });
    await openWithLayout(page, 'Split', '/sales');
    await page.getByRole('button', { name: /Rack/ }).tap();
    await expect(getSummary(page)).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
});

test.describe('documents', () => {
  test('a document opens on a second device', async ({ page, secondPage, account }) => {
    const path = `/sales/${await addSale(account)}`;
    const file = createPdf('Care sheet.pdf');
    await page.goto(path);
    await attachFiles(page, file);
    await expect.poll(() => account.loadRecords('document')).toHaveLength(1);

    await secondPage.goto(path);
    const row = secondPage.getByRole('button', { name: /Care sheet\s*PDF · 182 KB$/ });
    const { fileName, content } = await captureDownload(secondPage, () => row.tap());
    expect([fileName, content.equals(file.buffer)]).toEqual(['Care sheet.pdf', true]);
  });

  test('an oversized file does not drop the others', async ({ page, account }) => {
    await page.goto(`/animals/${await account.addAnimal()}`);
    await page.getByRole('radio', { name: 'Profile' }).tap();
    await attachFiles(page, createPdf('Scan.pdf', 27_000_000), createPdf('Permit.pdf'));
    await expect(page.getByText(/“Scan” wasn’t added.*25 MB or less/)).toBeVisible();
    await expect.poll(() => account.loadRecords('document')).toMatchObject([{ title: 'Permit' }]);
  });

  test('a renamed document is shared under its title', async ({ page, account }) => {
    await page.goto(`/sales/${await addSale(account)}`);
    await attachFiles(page, createPdf('scan0001.pdf'));
    await chooseMenuItem(page, 'More for scan0001', 'Rename');
    await getField(page, 'Title').fill('Receipt 1/2');
    await tapButton(page, 'Save title');
    const share = () => chooseMenuItem(page, 'More for Receipt 1/2', 'Share');
    expect((await captureDownload(page, share)).fileName).toBe('Receipt 1 2.pdf');
  });

  test('a denied camera is explained', async ({ page, account }) => {
    await denyCamera(page);
    await page.goto(`/sales/${await addSale(account)}`);
    await chooseMenuItem(page, 'Add document', 'Take photo');
    await expect(page.getByRole('button', { name: /settings/i })).toBeVisible();
  });
});

test.describe('PDFs', () => {
  const markup = '<img src=x> & "Co"';

  async function showDownload(page: Page, trigger: () => Promise<void>) {
    const { content } = await captureDownload(page, trigger);
    const reportPage = await page.context().newPage();
    await reportPage.setContent(content.toString());
    return reportPage.locator('body');
  }

  test('the sale summary shows typed markup as text', async ({ page, account }) => {
    await page.goto(`/sales/${await addSale(account, { buyerLabel: markup, payments: ['100'] })}`);
    const body = await showDownload(page, () => chooseMenuItem(page, 'More', 'Share summary'));
    await expect(body.getByRole('heading', { level: 1 })).toHaveText(markup);
    await expect(body).toContainText('Still to be paid $200.00');
  });

  test('the animal record holds notes and the price only when chosen', async ({
    page,
    account,
  }) => {
    const animalId = await account.addAnimal({ name: markup, notes: 'Bites', status: 'sold' });
    await account.addRecord('weight', { animalId, date: getInstantDaysAgo(1), grams: 120 });
    await addSale(account, { animalId });
    await page.goto(`/animals/${animalId}`);

    await chooseMenuItem(page, 'More', 'Share record');
    const defaultBody = await showDownload(page, () => tapButton(page, 'Share PDF'));
    await expect(defaultBody.getByRole('heading', { level: 1 })).toHaveText(markup);
    await expect(defaultBody).not.toContainText(/Bites|\$300/);

    await page.bringToFront();
    await chooseMenuItem(page, 'More', 'Share record');
    await page.getByRole('switch', { name: 'Include private notes' }).click();
    await page.getByRole('switch', { name: 'Include the sale price' }).click();
    const fullBody = await showDownload(page, () => tapButton(page, 'Share PDF'));
    await expect(fullBody).toContainText(/\$300\.00.*Bites/s);
  });
});
