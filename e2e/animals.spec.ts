import type { Page } from '@playwright/test';

import { chooseMenuItem, denyCamera, getInstantDaysAgo } from './support/animals';
import { expect, test } from './support/fixtures';
import { dragFingers } from './support/touch';

test('a fresh install shows the empty hint on Today and in the grid', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Add your first animal')).toBeVisible();

  await page.goto('/management');
  await expect(page.getByText('Add your first animal')).toBeVisible();
});

test.describe('the grid', () => {
  const getCards = (page: Page) => page.getByRole('button', { name: /^(Éclair|Mango|Rio|Sol)\b/ });

  /** The list recycles its cards, so their order in the document is not their order on screen. */
  const readNamesByPosition = (page: Page) =>
    getCards(page).evaluateAll((cards) =>
      cards
        .map((card) => ({ label: card.ariaLabel, box: card.getBoundingClientRect() }))
        .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
        .map(({ label }) => label?.split(',')[0]),
    );

  test.beforeEach(async ({ page, account }) => {
    const [tub10, tub2] = await account.addRecords('enclosure', [
      { name: 'Tub 10', kind: 'tub' },
      { name: 'Tub 2', kind: 'tub' },
    ]);
    const python = { speciesName: 'Ball python' };
    await account.addAnimal({ ...python, name: 'Éclair', sex: 'female', enclosureId: tub10 });
    await account.addAnimal({ ...python, name: 'Rio', sex: 'male', enclosureId: tub2 });
    await account.addAnimal({ name: 'Mango', speciesName: 'Crested gecko', sex: 'male' });
    await account.addAnimal({ name: 'Sol', status: 'archived' });
    await page.goto('/management');
    await expect(getCards(page)).toHaveCount(3);
  });

  test('the list view leaves no gap between its rows', async ({ page }) => {
    await chooseMenuItem(page, 'Sort and view', 'Show as a list');

    const measureRowSpan = () =>
      getCards(page).evaluateAll((rows) => {
        const tops = rows.map((row) => row.getBoundingClientRect().top);
        return Math.max(...tops) - Math.min(...tops);
      });
    await expect(getCards(page)).toHaveCount(3);
    await expect.poll(measureRowSpan).toBeLessThan(160);
  });

  test('search ignores case and accents', async ({ page }) => {
    await page.getByPlaceholder('Name, morph, ID or tub').fill('ECLAIR');

    await expect(getCards(page)).toHaveText([/Éclair/]);
  });

  test('the species and sex filters combine', async ({ page }) => {
    await chooseMenuItem(page, 'Species, Any', 'Ball python');
    await chooseMenuItem(page, 'Sex, Any', 'Male');

    await expect(getCards(page)).toHaveText([/Rio/]);
  });

  test('the status filter finds archived animals', async ({ page }) => {
    await chooseMenuItem(page, 'Status, Active', 'Archived');

    await expect(getCards(page)).toHaveText([/Sol/]);
  });

  test('the enclosure filter keeps its occupants', async ({ page }) => {
    await page.getByRole('button', { name: /^Enclosure,/ }).tap();
    await page.getByRole('radio', { name: 'Tub 10' }).tap();

    await expect(getCards(page)).toHaveText([/Éclair/]);
  });

  test('sorting by enclosure puts Tub 2 before Tub 10', async ({ page }) => {
    await chooseMenuItem(page, 'Sort and view', 'By enclosure');

    await expect.poll(() => readNamesByPosition(page)).toEqual(['Rio', 'Éclair', 'Mango']);
  });
});

test.describe('the animal form', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/management');
    await page.getByRole('button', { name: 'Add animal' }).tap();
  });

  test('what was entered shows on the animal', async ({ page }) => {
    await page.getByLabel('Name', { exact: true }).fill('Juniper');
    await page.getByRole('button', { name: /^Species/ }).tap();
    await page.getByPlaceholder('Common or scientific name').fill('Python regius');
    await page.getByRole('button', { name: /^Ball python/i }).tap();
    await page.getByRole('radio', { name: 'Year' }).tap();
    await page.getByRole('button', { name: /^Hatch year/ }).tap();
    await page.getByRole('menuitem', { name: '2021' }).tap();
    await page.getByRole('button', { name: 'Save animal' }).tap();
    await page.getByRole('button', { name: /^Juniper/ }).tap();
    await page.getByRole('radio', { name: 'Profile' }).tap();

    await expect(page.getByText(/^Python regius · About \d+ yr$/)).toBeVisible();
    await expect(page.getByText('2021', { exact: true })).toBeVisible();
  });

  test('an empty name gets a message and keeps the other fields', async ({ page }) => {
    await page.getByLabel('Morph').fill('Pastel');
    await page.getByRole('button', { name: 'Save animal' }).tap();

    await expect(page.getByText('Fill this in.')).toBeVisible();
    await expect(page.getByLabel('Morph')).toHaveValue('Pastel');
  });

  test('a denied camera is explained, and the library is still offered', async ({ page }) => {
    await denyCamera(page);

    await page.getByRole('button', { name: 'Take photo' }).tap();

    await expect(page.getByText('Scutebook isn’t allowed to use the camera.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'From library' })).toBeEnabled();
  });
});

test.describe('an animal with weights of 100 g and 120 g', () => {
  let animalId: string;

  test.beforeEach(async ({ page, account }) => {
    animalId = await account.addAnimal({ name: 'Juniper' });
    await account.addRecords('weight', [
      { animalId, date: getInstantDaysAgo(40), grams: 100 },
      { animalId, date: getInstantDaysAgo(2), grams: 120 },
    ]);
    await page.goto('/management');
    await page.getByRole('button', { name: /^Juniper/ }).tap();
  });

  test('the chart shows 2 points, and oz shows 3.5 and 4.2', async ({ page }) => {
    await expect(page.getByTestId('chart-point')).toHaveCount(2);

    await page.getByRole('radio', { name: 'oz' }).tap();

    await expect(page.getByText('3.5 oz to 4.2 oz')).toBeVisible();
  });

  test('a touch on the chart shows the nearest weight', async ({ page }) => {
    const chart = page.getByRole('img', { name: /^Weight: 2 points/ });

    await chart.tap({ position: { x: 20, y: 60 } });

    await expect(chart.getByText('100 g')).toBeVisible();
  });

  test('a vertical drag over the chart scrolls the screen', async ({ page }) => {
    const chart = page.getByRole('img', { name: /^Weight: 2 points/ });
    await chart.scrollIntoViewIfNeeded();
    const getChartTop = async () => (await chart.boundingBox())?.y ?? 0;
    const initialTop = await getChartTop();

    await dragFingers(page, [{ x: 150, y: initialTop + 40, deltaX: 0, deltaY: -150 }]);

    await expect.poll(getChartTop).toBeLessThan(initialTop - 50);
  });

  test('a timeline row opens its record for editing', async ({ page }) => {
    await page.getByRole('button', { name: /^120 g/ }).tap();

    await expect(page.getByRole('button', { name: 'Delete weight' })).toBeVisible();
  });

  test('the date filter leaves out older records', async ({ page }) => {
    await chooseMenuItem(page, 'Dates, Any time', 'Last 30 days');

    await expect(page.getByRole('button', { name: /^1\d0 g/ })).toHaveText([/120 g/]);
  });

  test('a quick-added shed appears in the timeline', async ({ page }) => {
    await page.getByRole('button', { name: 'Log shed' }).tap();
    await page.getByRole('button', { name: 'Save shed' }).tap();

    await expect(page.getByRole('button', { name: /^Complete shed/ })).toBeAttached();
  });

  test('deleting names its records, and removes them with it', async ({ page, account }) => {
    await chooseMenuItem(page, 'More', 'Delete');
    await expect(page.getByRole('alertdialog')).toContainText('This also deletes 2 weights.');
    await page.getByRole('button', { name: 'Delete' }).tap();

    await expect(page.getByText('Add your first animal').last()).toBeVisible();
    await expect.poll(() => account.loadRecords('weight')).toEqual([]);
  });

  test('Undo brings back the deleted animal with its records', async ({ page }) => {
    await chooseMenuItem(page, 'More', 'Delete');
    await page.getByRole('button', { name: 'Delete' }).tap();

    await page.getByRole('button', { name: 'Undo' }).tap();
    await page.getByRole('button', { name: /^Juniper/ }).tap();

    await expect(page.getByText('100 g to 120 g')).toBeVisible();
  });
});

test('an animal in a sale is offered archiving instead of deletion', async ({ page, account }) => {
  const animalId = await account.addAnimal({ name: 'Juniper' });
  const sale = {
    soldOn: '2026-05-01',
    buyerLabel: 'Sam',
    state: 'draft',
    currency: 'USD',
  } as const;
  const saleId = await account.addRecord('sale', sale);
  await account.addRecord('saleLine', { saleId, animalId, description: '', price: '300' });
  await page.goto(`/animals/${animalId}`);

  await chooseMenuItem(page, 'More', 'Delete');
  await expect(page.getByRole('alertdialog')).toContainText('part of a sale');
  await page.getByRole('button', { name: 'Archive' }).tap();

  await expect(page.getByText(/^Archived\./)).toBeVisible();
});

test('History loads older records as it scrolls', async ({ page, account }) => {
  const animalId = await account.addAnimal();
  await account.addRecords(
    'weight',
    Array.from({ length: 50 }, (_, index) => ({
      animalId,
      date: getInstantDaysAgo(index + 1),
      grams: 500 - index,
    })),
  );
  await page.goto('/history');
  await page.getByText('500 g').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('451 g')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
