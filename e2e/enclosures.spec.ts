import { subDays } from 'date-fns';

import type { TestAccount } from './support/account';
import { chooseMenuItem } from './support/animals';
import { expect, test } from './support/fixtures';
import { getField, tapButton } from './support/locators';

const DANGER_COLOR = 'rgb(165, 52, 42)';

function addTub(account: TestAccount, name = 'Tub 3') {
  const targets = { targetTempMinC: 30, targetTempMaxC: 32, targetHumMin: 55, targetHumMax: 70 };
  return account.addRecord('enclosure', { name, rackName: 'Rack A', kind: 'tub', ...targets });
}

function addReading(account: TestAccount, enclosureId: string, tempC: number, daysAgo = 0) {
  const at = subDays(new Date(), daysAgo).toISOString();
  return account.addRecord('envReading', { enclosureId, at, tempC, source: 'manual' });
}

function setTemperatureUnit(account: TestAccount, value: 'celsius' | 'fahrenheit') {
  return account.addRecord('setting', { key: 'tempUnit', value });
}

test('an out-of-range reading is highlighted on Today, first and with its age', async ({
  page,
  account,
}) => {
  await setTemperatureUnit(account, 'celsius');
  await addReading(account, await addTub(account, 'Tub 1'), 31);
  await addReading(account, await addTub(account, 'Tub 3'), 34.1, 3);
  await page.goto('/');

  const firstTile = page.getByRole('button', { name: /Rack A, Tub/ }).first();
  await expect(firstTile).toContainText('Tub 3');
  await expect(firstTile).toContainText('Above 30–32 °C · 3 days ago');
  await expect(firstTile.getByText('34.1 °C')).toHaveCSS('color', DANGER_COLOR);
});

test('a reading typed in °F at the edge of the range is in range, and stored in °C', async ({
  page,
  account,
}) => {
  await setTemperatureUnit(account, 'fahrenheit');
  await page.goto(`/enclosures/${await addTub(account)}`);
  await tapButton(page, 'Add reading');
  await getField(page, 'Temperature').fill('89.6');
  await tapButton(page, 'Save reading');

  await expect(page.getByText('Within 86–89.6 °F')).toBeVisible();
  await expect.poll(() => account.loadRecords('envReading')).toMatchObject([{ tempC: 32 }]);
});

test('editing the humidity keeps the stored °C of an untouched °F value', async ({
  page,
  account,
}) => {
  await setTemperatureUnit(account, 'fahrenheit');
  const enclosureId = await addTub(account);
  await addReading(account, enclosureId, 31.3);
  await page.goto(`/enclosures/${enclosureId}`);
  await page.getByRole('button', { name: /^Today.*88\.3/ }).tap();
  await getField(page, 'Humidity').fill('60');
  await tapButton(page, 'Save reading');

  await expect
    .poll(() => account.loadRecords('envReading'))
    .toMatchObject([{ tempC: 31.3, humidity: 60 }]);
});

test('a deleted reading comes back with Undo', async ({ page, account }) => {
  const enclosureId = await addTub(account);
  await addReading(account, enclosureId, 31);
  await page.goto(`/enclosures/${enclosureId}`);
  const logRow = page.getByRole('button', { name: /^Today/ });
  await logRow.tap();
  await tapButton(page, 'Delete reading');
  await expect(page.getByText('No readings yet')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(logRow).toBeVisible();
});

test('a humidity of 120 gets a message and the form keeps its values', async ({
  page,
  account,
}) => {
  await page.goto(`/log/reading?enclosureId=${await addTub(account)}`);
  await getField(page, 'Temperature').fill('31');
  await getField(page, 'Humidity').fill('120');
  await tapButton(page, 'Save reading');

  await expect(page.getByText('Enter 100 or less.')).toBeVisible();
  await expect(getField(page, 'Temperature')).toHaveValue('31');
});

test('a minimum above the maximum gets a message', async ({ page, account }) => {
  await page.goto(`/enclosures/${await addTub(account)}/edit`);
  await getField(page, 'Lowest humidity').fill('80');
  await tapButton(page, 'Save enclosure');

  await expect(page.getByText('The lowest value can’t be above the highest.')).toBeVisible();
});

test('a rack of 24 tubs is created in one step from Management', async ({ page }) => {
  await page.goto('/management');
  await page.getByRole('radio', { name: 'Enclosures' }).tap();
  await tapButton(page, 'Add a rack');
  await getField(page, 'Rack name').fill('Rack A');
  await getField(page, 'Number of slots').fill('24');
  await tapButton(page, 'Save rack');

  await expect(page.getByRole('radio', { name: 'Enclosures · 24' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tub 1 · Empty' })).toBeVisible();
});

test('a renamed rack stays open and offers its feeding round', async ({ page, account }) => {
  await account.addAnimal({ name: 'Juniper', enclosureId: await addTub(account) });
  await account.addAnimal({ name: 'Mango' });
  await page.goto('/enclosures');
  await page.getByRole('button', { name: /^Rack A/ }).tap();
  await chooseMenuItem(page, 'More', 'Edit rack');
  await getField(page, 'Rack name').fill('Adults & 50% hets');
  await tapButton(page, 'Save rack');
  await tapButton(page, 'Feed this rack');

  await expect(page.getByRole('button', { name: 'Save 1 eaten' })).toBeVisible();
});

test('Undo of a rename shows the rack under its earlier name', async ({ page, account }) => {
  await account.addRecord('enclosure', { name: 'Tub 1', rackName: 'Rack A', kind: 'tub' });
  await page.goto('/rack?rackName=Rack A');
  await chooseMenuItem(page, 'More', 'Edit rack');
  await getField(page, 'Rack name').fill('Adults');
  await tapButton(page, 'Save rack');
  await expect(page.getByRole('heading', { name: 'Adults' })).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(page.getByRole('heading', { name: 'Rack A' })).toBeVisible();
});

test('an animal moves in and out', async ({ page, account }) => {
  await account.addAnimal({ name: 'Juniper' });
  await page.goto(`/enclosures/${await addTub(account)}`);
  await tapButton(page, 'Move animals in');
  await page.getByRole('checkbox', { name: 'Juniper' }).tap();
  await tapButton(page, 'Move 1 animal in');
  await chooseMenuItem(page, 'Move Juniper', 'Move out');

  await expect(page.getByText('Juniper')).toBeHidden();
});

test('deleting an enclosure names what goes with it and keeps its animal', async ({
  page,
  account,
}) => {
  const enclosureId = await addTub(account);
  await account.addAnimal({ enclosureId });
  await addReading(account, enclosureId, 31);
  await page.goto(`/enclosures/${enclosureId}`);
  await chooseMenuItem(page, 'More', 'Delete enclosure');

  await expect(page.getByRole('alertdialog')).toContainText(
    'This also deletes 1 reading. Kept without an enclosure: 1 animal.',
  );
  await tapButton(page, 'Delete');
  await expect.poll(() => account.loadRecords('animal')).toMatchObject([{ enclosureId: null }]);
});

test('a list of 1,000 enclosures mounts only those near the screen', async ({ page, account }) => {
  const tubs = Array.from({ length: 1000 }, (_, index) => ({
    name: `Tub ${index + 1}`,
    rackName: 'Rack A',
    kind: 'tub' as const,
  }));
  await account.addRecords('enclosure', tubs);
  await page.goto('/enclosures');

  await expect(page.getByText('1000 slots')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Tub/ }).count()).toBeLessThan(100);
});
