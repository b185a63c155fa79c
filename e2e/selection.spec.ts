import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getField, tapButton } from './support/locators';

const getCard = (page: Page, name: string) => page.getByRole('button', { name });

test.beforeEach(async ({ page, account }) => {
  await account.addRecord('enclosure', { name: 'Tub 2', kind: 'tub' });
  for (const name of ['Atlas', 'Clove', 'Olive']) await account.addAnimal({ name });
  await page.goto('/management');
  await tapButton(page, 'Select animals');
  await page.getByRole('checkbox', { name: 'Atlas' }).tap();
  await page.getByRole('checkbox', { name: 'Olive' }).tap();
});

test('Feed starts a round of the selected animals', async ({ page }) => {
  await tapButton(page, 'Feed');

  await expect(page.getByRole('button', { name: /, Ate$/ })).toHaveCount(2);
});

test('Weigh steps through the selected animals', async ({ page }) => {
  await tapButton(page, 'Weigh');
  await getField(page, 'Weight').fill('120');
  await tapButton(page, 'Save and next');

  await expect(page.getByRole('heading', { name: 'Olive' })).toBeVisible();
  await expect(page.getByText(/2 of 2/)).toBeVisible();
});

test('Move puts the selected animals in one enclosure', async ({ page, account }) => {
  await tapButton(page, 'Move');
  await page.getByRole('radio', { name: /^Tub 2/ }).tap();

  const loadHousedNames = async () =>
    (await account.loadRecords('animal'))
      .filter(({ enclosureId }) => enclosureId)
      .map(({ name }) => name)
      .sort();
  await expect.poll(loadHousedNames).toEqual(['Atlas', 'Olive']);
});

test('Move can create the enclosure', async ({ page }) => {
  await tapButton(page, 'Move');
  await tapButton(page, 'New enclosure');
  await getField(page, 'Name').fill('Tub 9');
  await tapButton(page, 'Save enclosure');

  await expect(page.getByText('2 animals moved')).toBeVisible();
});

test('Archive hides the selected animals, and Undo brings them back', async ({ page }) => {
  await tapButton(page, 'Archive');
  await expect(page.getByText('2 animals archived')).toBeVisible();
  await expect(getCard(page, 'Atlas')).toBeHidden();

  await tapButton(page, 'Undo');

  await expect(getCard(page, 'Atlas')).toBeVisible();
  await expect(getCard(page, 'Olive')).toBeVisible();
});

test('Cancel ends the selection', async ({ page }) => {
  await tapButton(page, 'Cancel');

  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('Select all takes only the animals that the search shows', async ({ page }) => {
  await page.getByRole('searchbox').fill('clove');
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await tapButton(page, 'Select all');

  await expect(page.getByText('1 selected')).toBeVisible();
});
