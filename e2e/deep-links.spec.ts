import { launchWithLink, openLink } from './support/extensions';
import { expect, test } from './support/fixtures';
import { getField, tapButton } from './support/locators';
import { getSyncIndicator, submitSignIn } from './support/sync';

test('a link to an animal opens it from a cold start', async ({ page, account }) => {
  const animalId = await account.addAnimal();

  await launchWithLink(page, `scutebook://animals/${animalId}`);

  await expect(page).toHaveURL(`/animals/${animalId}`);
  await expect(page.getByRole('heading', { name: 'Juniper' }).first()).toBeVisible();
});

test('the Today link leaves the open screen', async ({ page, account }) => {
  await page.goto(`/animals/${await account.addAnimal()}`);
  await page.getByRole('heading', { name: 'Juniper' }).first().waitFor();

  await openLink(page, 'scutebook://today');

  await expect(page).toHaveURL('/');
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
});

test('a feeding link fills the form and writes nothing', async ({ page, account }) => {
  const animalId = await account.addAnimal();

  await launchWithLink(
    page,
    `scutebook://log/feeding?animalId=${animalId}&food=Small%20rat&quantity=2`,
  );

  await expect(getField(page, 'Food')).toHaveValue('Small rat');
  await expect(getField(page, 'Quantity')).toHaveValue('2');
  await page.goto('/');
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
  expect(await account.loadRecords('feeding')).toEqual([]);
});

test('a weight link to the running app is saved with one tap', async ({ page, account }) => {
  const animalId = await account.addAnimal();
  await page.goto('/');
  await getSyncIndicator(page, 'Up to date').waitFor();

  await openLink(page, `scutebook://log/weight?animalId=${animalId}&grams=93.5`);
  await tapButton(page, 'Save weight');

  await expect.poll(() => account.loadRecords('weight')).toMatchObject([{ animalId, grams: 93.5 }]);
});

test('an invalid value in a link leaves its field empty', async ({ page, account }) => {
  await launchWithLink(
    page,
    `scutebook://log/weight?animalId=${await account.addAnimal()}&grams=x`,
  );

  await expect(getField(page, 'Weight')).toHaveValue('');
});

test('an unknown link offers the way to Today', async ({ page }) => {
  await launchWithLink(page, 'scutebook://unknown');

  await page.getByRole('button', { name: /Today/ }).last().tap();

  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
});

test.describe('signed out', () => {
  test.use({ accountKind: 'signedOut' });

  test('a link opens after signing in', async ({ page, account }) => {
    const animalId = await account.addAnimal();
    await launchWithLink(page, `scutebook://log/weight?animalId=${animalId}&grams=120`);

    await submitSignIn(page, account.email);

    await expect(getField(page, 'Weight')).toHaveValue('120');
  });
});
