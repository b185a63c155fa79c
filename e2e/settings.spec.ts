import { expect, goOffline, test } from './support/fixtures';

const DARK_TEXT_COLOR = 'rgb(240, 235, 219)';

test('the gear on Management opens Settings', async ({ page }) => {
  await page.goto('/management');

  await page.getByRole('button', { name: 'Settings' }).tap();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a unit chosen on one device applies on the other', async ({ page, secondPage }) => {
  await page.goto('/settings');
  await secondPage.goto('/settings');

  await page.getByRole('radio', { name: 'oz' }).tap();

  await expect(secondPage.getByRole('radio', { name: 'oz' })).toBeChecked();
});

test('a currency can be found by its country', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Currency' }).tap();

  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('japan');
  await page.getByRole('radio', { name: 'JPY' }).tap();

  await expect(page.getByRole('button', { name: 'Currency Yen (JPY)' })).toBeVisible();
});

test('the dark theme overrides the system and survives a relaunch', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('signing out warns about a change that has not synced', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Sync Up to date' })).toBeVisible();
  await goOffline(page);
  await page.getByRole('radio', { name: 'kg' }).tap();

  await page.getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByText('1 change hasn’t synced yet')).toBeVisible();
});

test('Help compares the four layouts and states the free limit', async ({ page }) => {
  await page.goto('/settings/help');

  await expect(page.getByText(/^Best /)).toHaveCount(4);
  await expect(page.getByText('for up to 10 active animals')).toBeVisible();
});

test('About shows the version and credits NCBI Taxonomy', async ({ page }) => {
  await page.goto('/settings/about');

  await expect(page.getByText(/^Version [1-9]\d*\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('From NCBI Taxonomy')).toBeVisible();
});
