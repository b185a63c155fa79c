import type { Page } from '@playwright/test';

import { chooseFromLibrary, chooseMenuItem } from './support/animals';
import { expect, test } from './support/fixtures';
import { dragFingers } from './support/touch';
import { waitUntilSettled } from './support/wait-until-settled';

const LOCATION_TEXT = 'GPSLatitude=51.4778';

/** A JPEG whose metadata segment (APP1) holds `LOCATION_TEXT`. */
async function createJpegFile(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  const image = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  const metadata = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${LOCATION_TEXT}`);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, metadata.length + 2]);
  const buffer = Buffer.concat([image.subarray(0, 2), segmentHeader, metadata, image.subarray(2)]);
  return { name: `${width}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** The content of each file in the preview's media directory. */
function readMediaFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const cacheName = (await caches.keys()).find((name) => name.startsWith('media-')) ?? '';
    const responses = await (await caches.open(cacheName)).matchAll();
    return Promise.all(responses.map((response) => response.text()));
  });
}

test.describe('a photo picked in the animal form', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/animals/new');
    await page.getByLabel('Name', { exact: true }).fill('Juniper');
    await chooseFromLibrary(page, await createJpegFile(page, 2400, 1200));
    await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  });

  test('is resized and becomes the cover', async ({ page, account }) => {
    await page.getByRole('button', { name: 'Save animal' }).tap();

    await expect
      .poll(() => account.loadRecords('photo'))
      .toMatchObject([{ width: 2048, height: 1024 }]);
    const [photo] = await account.loadRecords('photo');
    expect(await account.loadRecords('animal')).toMatchObject([{ coverPhotoId: photo?.id }]);
  });

  test('is stored without its location, as is its thumbnail', async ({ page }) => {
    await page.getByRole('button', { name: 'Save animal' }).tap();
    await page.getByText('Juniper added').waitFor();

    const files = await readMediaFiles(page);

    expect(files.map((content) => content.includes(LOCATION_TEXT))).toEqual([false, false]);
  });

  test('leaves no file when the form is abandoned', async ({ page }) => {
    await page.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: 'Discard' }).tap();

    expect(await readMediaFiles(page)).toEqual([]);
  });
});

test.describe('the gallery', () => {
  test.beforeEach(async ({ page, account }) => {
    await page.goto(`/animals/${await account.addAnimal()}/photos`);
    await page.getByText('No photos yet').waitFor();
  });

  async function openSecondOfTwoPhotos(page: Page) {
    const files = [await createJpegFile(page, 400, 300), await createJpegFile(page, 300, 400)];
    await chooseFromLibrary(page, files);
    await page.getByRole('button', { name: /^Cover photo/ }).tap();
    await page.getByText('2 of 2').waitFor();
  }

  test('an unreadable file is reported, and the rest are added', async ({ page }) => {
    const brokenFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') };

    await chooseFromLibrary(page, [brokenFile, await createJpegFile(page, 400, 300)]);

    await expect(page.getByText('One file couldn’t be read as a photo')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Cover photo/ })).toBeVisible();
  });

  test('another photo can become the cover', async ({ page }) => {
    await openSecondOfTwoPhotos(page);
    await page.getByRole('button', { name: 'Previous photo' }).tap();

    await chooseMenuItem(page, 'More', 'Use as cover');

    await expect(page.getByText(/1 of 2.*Cover/)).toBeVisible();
  });

  test('a swipe shows the neighbouring photo', async ({ page }) => {
    await openSecondOfTwoPhotos(page);

    await dragFingers(page, [{ x: 60, y: 400, deltaX: 280, deltaY: 0 }]);

    await expect(page.getByText('1 of 2')).toBeVisible();
  });

  test('a rotation keeps the photo', async ({ page }) => {
    await openSecondOfTwoPhotos(page);

    await page.setViewportSize({ width: 844, height: 390 });
    await waitUntilSettled(page);

    await expect(page.getByText('2 of 2')).toBeVisible();
  });

  test('a pinch enlarges the photo', async ({ page }) => {
    await openSecondOfTwoPhotos(page);
    const photo = page.getByAltText('Photo of Juniper').last();

    await dragFingers(page, [
      { x: 160, y: 400, deltaX: -100, deltaY: 0 },
      { x: 230, y: 400, deltaX: 100, deltaY: 0 },
    ]);

    await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
  });

  test('Undo brings back a deleted photo', async ({ page }) => {
    await openSecondOfTwoPhotos(page);
    await chooseMenuItem(page, 'More', 'Delete photo');
    await expect(page.getByText('1 of 1')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).tap();

    await expect(page.getByText(/\d of 2/)).toBeVisible();
  });
});
