import { chooseMenuItem, getInstantDaysAgo } from './support/animals';
import { expect, test } from './support/fixtures';

const NAMES = ['Atlas', 'Clove', 'Juniper', 'Olive', 'Saffron'];

let animalIds: string[];

test.beforeEach(async ({ account }) => {
  animalIds = [];
  for (const [index, name] of NAMES.entries()) {
    const hatchDate = name === 'Clove' ? null : '2024-06-01';
    const animalId = await account.addAnimal({ name, hatchDate });
    await account.addRecords('weight', [
      { animalId, date: getInstantDaysAgo(60), grams: 100 * (index + 1) },
      { animalId, date: getInstantDaysAgo(5), grams: 120 * (index + 1) },
    ]);
    animalIds.push(animalId);
  }
});

test('four selected animals draw four lines, and a fifth is refused', async ({ page }) => {
  await page.goto('/management');
  await page.getByRole('button', { name: 'Select animals' }).tap();
  for (const name of NAMES.slice(0, 4)) await page.getByRole('checkbox', { name }).tap();
  await page.getByRole('button', { name: 'Compare' }).tap();
  await expect(page.getByTestId('chart-line')).toHaveCount(4);

  await page.getByRole('button', { name: 'Add or remove animals' }).tap();
  await page.getByRole('checkbox', { name: 'Saffron' }).tap();

  await expect(page.getByText('Compare up to four animals.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Saffron' })).not.toBeChecked();
  await expect(page.getByTestId('chart-line')).toHaveCount(4);
});

test('the Compare button is disabled below two animals', async ({ page }) => {
  await page.goto('/records');
  await page.getByRole('button', { name: 'Compare' }).tap();
  await page.getByText(/^Choose two to four animals/).waitFor();
  const compareButton = page.getByRole('button', { name: 'Compare' }).last();

  await page.getByRole('checkbox', { name: 'Atlas' }).tap();
  await expect(compareButton).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Olive' }).tap();
  await compareButton.tap();

  await expect(page.getByTestId('chart-line')).toHaveCount(2);
});

test('a link with five animals compares the first four and says why', async ({ page }) => {
  await page.goto(`/compare?animalIds=${animalIds}`);

  await expect(page.getByTestId('chart-line')).toHaveCount(4);
  await expect(page.getByText('Compare up to four animals.')).toBeVisible();
});

test('an animal can be removed from the comparison', async ({ page }) => {
  await page.goto(`/compare?animalIds=${animalIds.slice(0, 3)}`);

  await chooseMenuItem(page, 'Clove', 'Remove from comparison');

  await expect(page.getByTestId('chart-line')).toHaveCount(2);
});

test('comparing by age names the animal that has no hatch date', async ({ page }) => {
  await page.goto(`/compare?animalIds=${animalIds.slice(0, 3)}`);

  await page.getByRole('radio', { name: 'By age' }).tap();

  await expect(page.getByText('Comparing by age needs a hatch date for Clove.')).toBeVisible();
  await expect(page.getByTestId('chart-line')).toHaveCount(2);
});
