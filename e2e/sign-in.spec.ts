import { API_URL } from './environment';
import { TestAccount } from './support/account';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import {
  addFirstAnimal,
  enterCode,
  getSyncIndicator,
  requestCode,
  submitSignIn,
} from './support/sync';

test.describe('signed out', () => {
  test.use({ accountKind: 'signedOut' });
  test.beforeEach(({ page }) => page.goto('/'));

  test('an address and its code open the account', async ({ page, account }) => {
    await account.addAnimal({ name: 'Juniper' });
    await submitSignIn(page, ` ${account.email.toUpperCase()}`);
    await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();

    await page.goto('/management');
    await expect(page.getByText('Juniper')).toBeVisible();
  });

  test('five wrong codes end the code, and a new one signs in', async ({ page, account }) => {
    await requestCode(page, account.email);
    for (const code of ['111111', '222222', '333333', '444444', '555555']) {
      await enterCode(page, code);
      await expect(page.getByLabel('Six-digit code')).toHaveValue('');
    }
    await enterCode(page, '000000');
    await expect(page.getByText('Too many tries. Ask for a new code.')).toBeVisible();

    await page.getByRole('button', { name: 'Send a new code' }).click();
    await expect(page.getByText('A new code is on its way.')).toBeVisible();
    await enterCode(page, '000000');
    await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
  });

  test('a server that never answers is reported', async ({ page, account }) => {
    await page.route('**/auth/code', () => {});
    await requestCode(page, account.email);
    await expect(page.getByText("Can't reach the server, try again")).toBeVisible({
      timeout: 30_000,
    });
  });
});

test('a signed-in keeper opens the app offline', async ({ page, account }) => {
  await account.addAnimal({ name: 'Juniper' });
  await page.goto('/');
  await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();

  await goOffline(page);
  await page.goto('/management');
  await expect(page.getByText('Juniper')).toBeVisible();
});

test.describe('after a 401 with an unsynced animal', () => {
  test.beforeEach(async ({ page }) => {
    const pullRequest = page.waitForRequest('**/sync/pull*');
    await page.goto('/');
    await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
    await goOffline(page);
    await addFirstAnimal(page, 'Basil');
    await expect(getSyncIndicator(page, 'Waiting to sync')).toBeVisible();

    const { authorization = '' } = (await pullRequest).headers();
    await fetch(`${API_URL}/auth/sign-out`, { method: 'POST', headers: { authorization } });
    await goOnline(page);
    await expect(page.getByText('Your session ended.')).toBeVisible();
  });

  test('the same account sends it after signing in', async ({ page, account }) => {
    await submitSignIn(page, account.email);
    await expect.poll(() => account.loadRecords('animal')).toMatchObject([{ name: 'Basil' }]);
  });

  test('another account neither shows nor receives it', async ({ page }) => {
    const otherAccount = await TestAccount.create('empty');
    await submitSignIn(page, otherAccount.email);
    await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();

    await page.goto('/management');
    await expect(page.getByText('Add your first animal')).toBeVisible();
    expect(await otherAccount.loadRecords('animal')).toEqual([]);
  });
});

test.describe('signing in after the server has lost the account', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.addAnimal({ name: 'Juniper' });
    await page.goto('/');
    await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();
    await account.deleteAccount();
    await page.reload();
    await submitSignIn(page, account.email);
  });

  test('the kept records reach the new account', async ({ page, account }) => {
    await page.getByRole('button', { name: 'Keep them' }).click();

    const newAccount = await TestAccount.signIn(account.email);
    await expect.poll(() => newAccount.loadRecords('animal')).toMatchObject([{ name: 'Juniper' }]);
  });

  test('erasing the records starts an empty collection', async ({ page }) => {
    await page.getByRole('button', { name: 'Erase them' }).click();
    await expect(getSyncIndicator(page, 'Up to date')).toBeVisible();

    await page.goto('/management');
    await expect(page.getByText('Add your first animal')).toBeVisible();
  });
});
