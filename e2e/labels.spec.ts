import type { Page } from '@playwright/test';
import jsQR from 'jsqr';

import { buildAnimal } from '@/domain/animals/animal-actions';
import { getLabelLink } from '@/domain/labels/label-code';
import { createId } from '@/utils/id';

import type { TestAccount } from './support/account';
import { chooseMenuItem, denyCamera } from './support/animals';
import { downloadFile } from './support/data-transfer';
import { expect, test } from './support/fixtures';
import { tapButton } from './support/locators';
import { showCodeToWebcam } from './support/webcam';

function addAnimals(account: TestAccount, animalCount: number, enclosureId: string | null = null) {
  const animals = Array.from({ length: animalCount }, (_, index) =>
    buildAnimal(createId(), { name: `Snake ${index + 1}`, enclosureId }, new Date()),
  );
  return account.addRecords('animal', animals);
}

/** Prints, then shows the printed document in the page, about 150 pixels to an inch. */
async function openPrintedSheet(page: Page) {
  const document = await downloadFile(page, 'Print');
  const sheetPage = await page.context().newPage();
  await sheetPage.setViewportSize({ width: 1240, height: 1754 });
  await sheetPage.setContent(document.toString());
  return sheetPage;
}

/** Decodes the pixels of one printed label. */
async function decodeLabel(sheetPage: Page, name: string) {
  const picture = await sheetPage.locator('g', { hasText: name }).screenshot();
  const { pixels, width, height } = await sheetPage.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return { pixels: context.getImageData(0, 0, width, height).data.join(), width, height };
  }, picture.toString('base64'));
  return jsQR(Uint8ClampedArray.from(pixels.split(','), Number), width, height)?.data;
}

test('the smallest printed label decodes to its animal', async ({ page, account }) => {
  const animalId = await account.addAnimal({ name: 'Juniper', morph: 'Pastel het Clown' });
  await page.goto(`/animals/${animalId}`);
  await chooseMenuItem(page, 'More', 'Print QR label');
  await page.getByRole('radio', { name: 'Small' }).tap();

  const text = await decodeLabel(await openPrintedSheet(page), 'Juniper');

  expect(text).toBe(`scutebook://animals/${animalId}`);
});

test('a rack prints on as many pages as the screen says', async ({ page, account }) => {
  const slot = { name: 'Tub 1', rackName: 'Rack A', kind: 'rack_slot' } as const;
  await addAnimals(account, 32, await account.addRecord('enclosure', slot));
  await page.goto('/rack?rackName=Rack A');
  await chooseMenuItem(page, 'More', 'Print QR labels');
  await page.getByRole('radio', { name: 'A4' }).tap();
  await expect(page.getByText('32 labels · 2 pages')).toBeVisible();

  const pdf = await (await openPrintedSheet(page)).pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('a selection gets one label for each animal', async ({ page, account }) => {
  await addAnimals(account, 3);
  await page.goto('/management');
  await page.getByText('Snake 1', { exact: true }).click({ delay: 900 });
  await tapButton(page, 'Select all');
  await tapButton(page, 'Print QR labels');

  await expect(page.getByText('3 labels · 1 page')).toBeVisible();
});

test('scanning from Today opens that animal’s quick-add', async ({ page, account }) => {
  const animalId = await account.addAnimal();
  await showCodeToWebcam(page, getLabelLink(animalId));
  await page.goto('/');

  await tapButton(page, 'Scan a label');

  await expect(page).toHaveURL(`/log?animalId=${animalId}`);
});

test('scanning in a feeding round jumps to the animal’s row and marks it', async ({
  page,
  account,
}) => {
  const animalIds = await addAnimals(account, 60);
  await showCodeToWebcam(page, getLabelLink(animalIds[44]!));
  await page.goto(`/batch-feeding?animalIds=${animalIds.join()}`);

  await tapButton(page, 'Scan a label');

  const markedRow = page.getByTestId('scan-highlight').locator('..');
  await expect(markedRow).toContainText('Snake 45');
  await expect(markedRow).toBeInViewport();
});

test('a scanned animal outside the round can be added to it', async ({ page, account }) => {
  const [memberId, otherId] = await addAnimals(account, 3);
  await showCodeToWebcam(page, getLabelLink(otherId!));
  await page.goto(`/batch-feeding?animalIds=${memberId}`);

  await tapButton(page, 'Scan a label');
  await tapButton(page, 'Add to round');

  await expect(page.getByRole('button', { name: 'Save 2 eaten' })).toBeVisible();
});

test('another QR code is named as not a label', async ({ page }) => {
  await showCodeToWebcam(page, 'Frozen rats, 10 pack');
  await page.goto('/scan');
  await expect(page.getByText('That code isn’t a Scutebook label.')).toBeVisible();
});

test('a denied camera is explained', async ({ page }) => {
  await denyCamera(page);
  await page.goto('/scan');
  await expect(page.getByText('Camera access is off')).toBeVisible();
});
