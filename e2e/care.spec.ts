import { addDays, format, subDays } from 'date-fns';

import type { TestAccount } from './support/account';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import { getField, tapButton } from './support/locators';

const lastWeek = subDays(new Date(), 7).toISOString();
const lastMeal = {
  date: lastWeek,
  foodLabel: 'Small rat',
  quantity: 2,
  accepted: 'eaten',
} as const;

async function addFedAnimal(account: TestAccount) {
  const animalId = await account.addAnimal();
  return { animalId, feedingId: await account.addRecord('feeding', { animalId, ...lastMeal }) };
}

async function addWeighedAnimal(account: TestAccount, name = 'Juniper') {
  const animalId = await account.addAnimal({ name });
  await account.addRecord('weight', { animalId, date: lastWeek, grams: 100 });
  return animalId;
}

async function loadGrams(account: TestAccount) {
  return (await account.loadRecords('weight')).map(({ grams }) => grams).sort((a, b) => a - b);
}

test('one tap logs the usual meal offline, and it syncs later', async ({ page, account }) => {
  const { animalId } = await addFedAnimal(account);
  await page.goto(`/log/feeding?animalId=${animalId}`);
  await expect(getField(page, 'Food')).toHaveValue('Small rat');
  await goOffline(page);

  await tapButton(page, 'Save feeding');
  await expect(page.getByText('Feeding logged for Juniper')).toBeVisible();
  await goOnline(page);

  const meal = { foodLabel: 'Small rat', quantity: 2, accepted: 'eaten' };
  await expect.poll(() => account.loadRecords('feeding')).toMatchObject([meal, meal]);
});

test('the animal chosen first brings its last meal to the form', async ({ page, account }) => {
  await addFedAnimal(account);
  await account.addAnimal({ name: 'Atlas' });
  await page.goto('/log');
  await tapButton(page, 'Feeding');

  await tapButton(page, 'Juniper');

  await expect(getField(page, 'Food')).toHaveValue('Small rat');
  await expect(getField(page, 'Quantity')).toHaveValue('2');
});

test('a double tap on Save logs once', async ({ page, account }) => {
  await page.goto(`/log/shed?animalId=${await account.addAnimal()}`);

  await page.getByRole('button', { name: 'Save shed' }).dblclick();

  await expect(page.getByText('Shed logged for Juniper')).toBeVisible();
  await expect.poll(() => account.loadRecords('shed')).toHaveLength(1);
});

test('Undo removes a logged record', async ({ page, account }) => {
  await page.goto(`/log/shed?animalId=${await account.addAnimal()}`);
  await tapButton(page, 'Save shed');
  await expect.poll(() => account.loadRecords('shed')).toHaveLength(1);

  await tapButton(page, 'Undo');

  await expect.poll(() => account.loadRecords('shed')).toEqual([]);
});

test('an edit changes the record and keeps its date', async ({ page, account }) => {
  const { feedingId } = await addFedAnimal(account);
  await page.goto(`/log/feeding?id=${feedingId}`);

  await page.getByRole('radio', { name: 'Refused' }).tap();
  await tapButton(page, 'Save feeding');

  await expect
    .poll(() => account.loadRecords('feeding'))
    .toMatchObject([{ ...lastMeal, accepted: 'refused' }]);
});

test('a record moves to the animal that it was meant for', async ({ page, account }) => {
  const { feedingId } = await addFedAnimal(account);
  const animalId = await account.addAnimal({ name: 'Atlas' });
  await page.goto(`/log/feeding?id=${feedingId}`);

  await tapButton(page, 'Animal, Juniper');
  await page.getByRole('radio', { name: 'Atlas' }).tap();
  await tapButton(page, 'Save feeding');

  await expect
    .poll(() => account.loadRecords('feeding'))
    .toMatchObject([{ ...lastMeal, animalId }]);
});

test('Undo restores a record after a double tap on Delete', async ({ page, account }) => {
  const { feedingId } = await addFedAnimal(account);
  await page.goto(`/log/feeding?id=${feedingId}`);
  await page.getByRole('button', { name: 'Delete feeding' }).dblclick();
  await expect.poll(() => account.loadRecords('feeding')).toEqual([]);

  await tapButton(page, 'Undo');

  await expect.poll(() => account.loadRecords('feeding')).toMatchObject([lastMeal]);
});

test('bad input gets a message at each field and loses nothing', async ({ page, account }) => {
  await page.goto(`/log/feeding?animalId=${await account.addAnimal()}`);
  await getField(page, 'Food').fill('Chick');
  await getField(page, 'Quantity').fill('two');
  await page.getByLabel('Date', { exact: true }).fill(format(addDays(new Date(), 2), 'yyyy-MM-dd'));

  await tapButton(page, 'Save feeding');

  await expect(page.getByText('Enter a number, such as 12.5.')).toBeVisible();
  await expect(page.getByText('This can’t be in the future.')).toBeVisible();
  await expect(getField(page, 'Food')).toHaveValue('Chick');
});

test('a health record keeps its follow-up date', async ({ page, account }) => {
  await page.goto(`/log/health?animalId=${await account.addAnimal()}`);
  await getField(page, 'Description').fill('Wheezing');
  await tapButton(page, 'Follow-up, Add date');

  await tapButton(page, 'Save health record');

  const followUpDate = format(addDays(new Date(), 7), 'yyyy-MM-dd');
  await expect.poll(() => account.loadRecords('healthEvent')).toMatchObject([{ followUpDate }]);
});

test('the weight form shows the change from the previous weight', async ({ page, account }) => {
  await page.goto(`/log/weight?animalId=${await addWeighedAnimal(account)}`);

  await getField(page, 'Weight').fill('145');

  await expect(page.getByText(/^\+45 g since/)).toBeVisible();
});

test('a change above 50% asks, and still saves', async ({ page, account }) => {
  await page.goto(`/log/weight?animalId=${await addWeighedAnimal(account)}`);
  await getField(page, 'Weight').fill('1.2 kg');
  await tapButton(page, 'Save weight');
  await expect(page.getByText('Is 1,200 g right?')).toBeVisible();

  await tapButton(page, 'Save anyway');

  await expect.poll(() => loadGrams(account)).toEqual([100, 1200]);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a comma is the decimal mark', async ({ page, account }) => {
    await page.goto(`/log/weight?animalId=${await account.addAnimal()}`);
    await getField(page, 'Weight').fill('4,5');

    await tapButton(page, 'Save weight');

    await expect.poll(() => loadGrams(account)).toEqual([4.5]);
  });
});

test.describe('the weigh-in', () => {
  test.beforeEach(async ({ page, account }) => {
    const names = ['Atlas', 'Clove', 'Olive'];
    const animalIds = await Promise.all(names.map((name) => addWeighedAnimal(account, name)));
    await page.goto(`/batch-weighing?animalIds=${animalIds.join()}`);
    await getField(page, 'Weight').fill('110');
    await page.getByRole('button', { name: 'Save and next' }).dblclick();
    await expect(page.getByRole('heading', { name: 'Clove' })).toBeVisible();
  });

  test('saves each weight and passes over a skipped animal', async ({ page, account }) => {
    await tapButton(page, 'Skip');
    await getField(page, 'Weight').fill('120');
    await tapButton(page, 'Save and finish');

    await expect(page.getByText('2 weighed · 1 skipped')).toBeVisible();
    await expect.poll(() => loadGrams(account)).toEqual([100, 100, 100, 110, 120]);
  });

  test('takes the previous weight back for correction', async ({ page, account }) => {
    await tapButton(page, 'Undo');
    await expect(getField(page, 'Weight')).toHaveValue('110');

    await getField(page, 'Weight').fill('101');
    await tapButton(page, 'Save and next');

    await expect.poll(() => loadGrams(account)).toEqual([100, 100, 100, 101]);
  });

  test('asks before dropping a typed weight', async ({ page }) => {
    await getField(page, 'Weight').fill('105');

    await tapButton(page, 'Close');

    await expect(page.getByText('Discard your changes?')).toBeVisible();
  });
});
