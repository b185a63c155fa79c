import { expect, goOffline, test } from './support/fixtures';

test('an unknown link offers a way back to Today', async ({ page }) => {
  await page.goto('/no-such-screen');
  await page.getByRole('button', { name: 'Go to Today' }).tap();

  await expect(page).toHaveURL('/');
});

test('an animal from another device appears without a reload', async ({ secondPage, account }) => {
  await secondPage.goto('/management');
  await expect(secondPage.getByText('Add your first animal')).toBeVisible();

  await account.addAnimal({ name: 'Juniper' });

  await expect(secondPage.getByText('Juniper')).toBeVisible();
});

test('the app opens offline with its records', async ({ page, account }) => {
  await account.addAnimal({ name: 'Juniper' });
  await page.goto('/management');
  await expect(page.getByText('Juniper')).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('Juniper')).toBeVisible();
});

test('a double tap opens a screen once', async ({ page, account }) => {
  await account.addAnimal({ name: 'Juniper' });
  await page.goto('/management');
  const card = page.getByRole('button', { name: 'Juniper' });
  await card.waitFor();
  // Both presses then arrive before the next screen has rendered, as on a slow phone.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  await card.dblclick();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page).toHaveURL(/\/management$/);
});
