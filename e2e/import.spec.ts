import { createWorkbook } from '@dev/testing/workbook';

import { expect, goOffline, test } from './support/fixtures';
import { chooseImportFile, openImportFile } from './support/import';
import { tapButton } from './support/locators';
import { redeemCode } from './support/subscription';

const ANIMALS = 'Name,Sex\nAtlas,M\nJuniper,F\n';

test('the empty grid leads to an import that reaches the server', async ({ page, account }) => {
  await page.goto('/management');
  await tapButton(page, 'Import from a spreadsheet');
  await chooseImportFile(
    page,
    'snakes.csv',
    '\ufeffMy snakes;;\r\n;;\r\nName;DOB;Weight (g)\r\nZoë;3.4.2025;93,5\r\n',
  );

  await expect(page.getByRole('button', { name: 'Preview' })).toBeDisabled();
  await page.getByRole('radio', { name: /3 April|April 3/ }).tap();
  await tapButton(page, 'Preview');
  await tapButton(page, 'Import 1 animal');
  await tapButton(page, 'Done');

  await expect(page.getByText('Zoë')).toBeVisible();
  await expect
    .poll(() => account.loadRecords('animal'))
    .toMatchObject([{ name: 'Zoë', hatchDate: '2025-04-03' }]);
  await expect.poll(() => account.loadRecords('weight')).toMatchObject([{ grams: 93.5 }]);
});

test('a column that was not recognized can be matched by hand', async ({ page }) => {
  await openImportFile(page, 'tiere.csv', 'Tier,Sex\nAtlas,M\n');
  await expect(page.getByText('Tap a column and match it to: Name.')).toBeVisible();

  await page.getByRole('button', { name: /^Tier/ }).tap();
  await page.getByRole('radio', { name: 'Name', exact: true }).tap();
  await tapButton(page, 'Preview');

  await expect(page.getByRole('button', { name: 'Import 1 animal' })).toBeEnabled();
});

test('the preview names the row and cause of a problem, which can be imported anyway', async ({
  page,
}) => {
  await openImportFile(page, 'snakes.csv', 'Name,DOB\nAtlas,2020\n\nFern,spring\n');
  await tapButton(page, 'Preview');

  await expect(page.getByText('Row 4')).toBeVisible();
  await expect(page.getByText(/“spring” isn’t a date/)).toBeVisible();
  await page.getByRole('switch', { name: 'Import 1 of them anyway' }).tap();
  await expect(page.getByRole('button', { name: 'Import 2 animals' })).toBeEnabled();
});

test('Back from the preview keeps the answers', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Import from a spreadsheet/ }).tap();
  await chooseImportFile(page, 'snakes.csv', 'Name,Weight\nAtlas,45\n');
  await page.getByRole('radio', { name: 'Ounces' }).tap();
  await tapButton(page, 'Preview');
  await page.getByRole('button', { name: 'Import 1 animal' }).waitFor();

  await tapButton(page, 'Back');

  await expect(page.getByRole('radio', { name: 'Ounces' })).toBeChecked();
});

test('a second import of a file has nothing to add, also offline', async ({ page }) => {
  await openImportFile(page, 'snakes.csv', ANIMALS);
  await goOffline(page);
  await tapButton(page, 'Preview');
  await tapButton(page, 'Import 2 animals');
  await tapButton(page, 'Import more');

  await chooseImportFile(page, 'snakes.csv', ANIMALS);
  await tapButton(page, 'Preview');

  await expect(page.getByRole('radio', { name: 'Already here, 2' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('Undo removes an import, which can then run again', async ({ page, account }) => {
  await openImportFile(page, 'snakes.csv', ANIMALS);
  await tapButton(page, 'Preview');
  await tapButton(page, 'Import 2 animals');
  await expect.poll(() => account.loadRecords('animal')).toHaveLength(2);

  await tapButton(page, 'Undo import');
  await expect.poll(() => account.loadRecords('animal')).toHaveLength(0);

  await tapButton(page, 'Import 2 animals');
  await expect.poll(() => account.loadRecords('animal')).toHaveLength(2);
});

test('a double tap on Import imports once and leaves Undo on screen', async ({ page }) => {
  await openImportFile(page, 'snakes.csv', ANIMALS);
  await tapButton(page, 'Preview');

  await page.getByRole('button', { name: 'Import 2 animals' }).dblclick({ delay: 40 });

  await expect(page.getByText('2 animals imported')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo import' })).toBeVisible();
});

test('a workbook is imported one chosen sheet at a time', async ({ page, account }) => {
  const workbook = createWorkbook({
    Collection: [
      ['Name', 'Sex'],
      ['Atlas', 1],
    ],
    Meals: [
      ['Date', 'Animal', 'Prey'],
      [{ serialDate: 45822 }, 'Atlas', 'Small rat'],
    ],
  });
  await openImportFile(page, 'collection.xlsx', workbook);

  await page.getByRole('button', { name: /^Collection/ }).tap();
  await tapButton(page, 'Preview');
  await tapButton(page, 'Import 1 animal');
  await tapButton(page, 'Import more');
  await page.getByRole('button', { name: /^Meals/ }).tap();
  await tapButton(page, 'Preview');
  await tapButton(page, 'Import 1 feeding');

  await expect
    .poll(() => account.loadRecords('feeding'))
    .toMatchObject([{ foodLabel: 'Small rat', accepted: 'eaten' }]);
});

test('the free limit opens the paywall first, and the import continues after an upgrade', async ({
  page,
  account,
}) => {
  const names = Array.from({ length: 11 }, (_, index) => `Gecko ${index + 1}`);
  await openImportFile(page, 'geckos.csv', ['Name', ...names].join('\n'));
  await tapButton(page, 'Preview');
  await tapButton(page, 'Import 11 animals');

  await page.getByRole('textbox', { name: 'Offer code' }).waitFor();
  expect(await account.loadRecords('animal')).toEqual([]);
  await redeemCode(page, 'VALID');

  await expect(page.getByText('11 animals imported')).toBeVisible();
});

test('a file in another encoding gets a message that says how to save it', async ({ page }) => {
  await openImportFile(page, 'snakes.csv', Buffer.from('Name\nZoë\n', 'latin1'));

  await expect(page.getByText(/save it as “CSV UTF-8”/)).toBeVisible();
});
