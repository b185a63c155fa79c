import type { Page } from '@playwright/test';

import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import type { TestAccount } from './support/account';
import { chooseMenuItem } from './support/animals';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import { getField } from './support/locators';
import { addActiveAnimals, redeemCode } from './support/subscription';

const getDay = (offset: number) => addCalendarDays(toCalendarDate(new Date()), offset);

async function addPlan(account: TestAccount) {
  const damId = await account.addAnimal({ name: 'Juniper', sex: 'female' });
  const sireId = await account.addAnimal({ name: 'Atlas', sex: 'male' });
  const plan = { femaleId: damId, maleId: sireId, season: '2027', state: 'planned' } as const;
  return { damId, sireId, planId: await account.addRecord('breedingPlan', plan) };
}

async function addClutch(account: TestAccount, labels = ['1'], layDate = getDay(-52)) {
  const planIds = await addPlan(account);
  const clutchId = await account.addRecord('clutch', { ...planIds, layDate, incubationDays: 60 });
  await account.addRecords(
    'egg',
    labels.map((label) => ({ clutchId, label, state: 'incubating' })),
  );
  return { ...planIds, clutchId };
}

async function loadHatchlings(account: TestAccount) {
  return (await account.loadRecords('animal')).filter(({ damId }) => damId !== null);
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function chooseAnimal(page: Page, label: string, name: string) {
  await getButton(page, new RegExp(`^${label}, `)).tap();
  await page.getByRole('radio', { name }).tap();
}

async function submitHatch(page: Page) {
  await getButton(page, 'Hatch').tap();
  await getButton(page, 'Hatch 1 egg').tap();
}

test('a clutch laid 1 March with 60 days expects its hatch on 30 April', async ({
  page,
  account,
}) => {
  await page.goto(`/breeding/plans/${(await addPlan(account)).planId}`);
  await getButton(page, 'Record clutch').tap();
  await page.getByLabel('Laid', { exact: true }).fill('2026-03-01');
  await getField(page, 'Good eggs').fill('2');
  await getButton(page, 'Save clutch').tap();

  await expect(page.getByRole('checkbox', { name: /^Egg . · Incubating/ })).toHaveCount(2);
  await expect(page.getByText(/^(30 Apr|Apr 30)/)).toBeVisible();
});

test('hatching an egg adds an animal with both parents', async ({ page, account }) => {
  const { clutchId, damId, sireId } = await addClutch(account);
  await page.goto(`/clutches/${clutchId}`);

  await submitHatch(page);

  await expect(getButton(page, /^Egg 1 · Hatched/)).toBeVisible();
  await expect.poll(() => loadHatchlings(account)).toMatchObject([{ damId, sireId }]);
});

test('one egg hatched on two offline devices is one animal', async ({
  page,
  secondPage,
  account,
}) => {
  const { clutchId } = await addClutch(account);
  for (const [device, name] of [
    [page, 'Ash'],
    [secondPage, 'Birch'],
  ] as const) {
    await device.goto(`/clutches/${clutchId}`);
    await getButton(device, 'Hatch').click();
    await goOffline(device);
    await getField(device, 'Name').fill(name);
  }
  for (const device of [page, secondPage]) {
    await getButton(device, 'Hatch 1 egg').click();
    await device.getByText('1 hatchling added').waitFor();
  }

  await goOnline(page);
  await expect.poll(() => loadHatchlings(account)).toHaveLength(1);
  await goOnline(secondPage);

  await expect(getButton(secondPage, 'Egg 1 · Hatched · Ash')).toBeVisible();
  expect(await loadHatchlings(account)).toMatchObject([{ name: 'Ash' }]);
});

test('a hatch before the lay is refused and keeps the form', async ({ page, account }) => {
  await page.goto(`/clutches/${(await addClutch(account)).clutchId}/hatch`);
  await getField(page, 'Name').fill('Ash');
  await page.getByLabel('Hatched', { exact: true }).fill(getDay(-53));
  await getButton(page, 'Hatch 1 egg').tap();

  await expect(page.getByText('An egg can’t hatch before it was laid.')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Ash');
});

test('an egg left out of the hatch form stays incubating', async ({ page, account }) => {
  await page.goto(`/clutches/${(await addClutch(account, ['1', '2'])).clutchId}`);
  await getButton(page, 'Hatch').tap();
  await getField(page, 'Name').first().fill('');
  await page.getByRole('checkbox', { name: 'Egg 1', exact: true }).tap();
  await getButton(page, 'Hatch 1 egg').tap();

  await expect(getButton(page, /^Egg 2 · Hatched/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Egg 1 · Incubating' })).toBeVisible();
});

test('a hatch over the free limit continues after an upgrade', async ({ page, account }) => {
  await addActiveAnimals(account, 8);
  await page.goto(`/clutches/${(await addClutch(account)).clutchId}`);
  await submitHatch(page);

  await redeemCode(page, 'VALID');

  await expect(getButton(page, /^Egg 1 · Hatched/)).toBeVisible();
});

test('selected eggs change state together', async ({ page, account }) => {
  await page.goto(`/clutches/${(await addClutch(account, ['1', '2', '3'])).clutchId}`);
  await page.getByRole('checkbox', { name: 'Egg 1' }).tap();
  await page.getByRole('checkbox', { name: 'Egg 3' }).tap();
  await getButton(page, 'Mark as infertile').tap();

  await expect(page.getByText('1 good · 2 infertile')).toBeVisible();
});

test('the expected hatch follows the incubation days in the form', async ({ page, account }) => {
  const { clutchId } = await addClutch(account, ['1'], '2026-03-01');
  await page.goto(`/clutches/${clutchId}/edit`);
  await getField(page, 'Incubation').fill('55');

  await expect(page.getByText(/^(25 Apr|Apr 25)/)).toBeVisible();
});

test('a lay date in the future is refused and keeps the form', async ({ page, account }) => {
  await page.goto(`/clutches/new?planId=${(await addPlan(account)).planId}`);
  await getField(page, 'Good eggs').fill('6');
  await page.getByLabel('Laid', { exact: true }).fill(getDay(2));
  await getButton(page, 'Save clutch').tap();

  await expect(page.getByText('This can’t be in the future.')).toBeVisible();
  await expect(getField(page, 'Good eggs')).toHaveValue('6');
});

test('a live birth from a female alone adds her young', async ({ page, account }) => {
  const damId = await account.addAnimal({ name: 'Luna', sex: 'female' });
  await page.goto('/clutches/new');
  await getButton(page, /Luna/).tap();
  await page.getByRole('radio', { name: 'Live birth' }).tap();
  await getField(page, 'Live young').fill('2');
  await getButton(page, 'Save litter').tap();

  await expect(getButton(page, /^Young 2 · Born/)).toBeVisible();
  await expect.poll(() => loadHatchlings(account)).toMatchObject([{ damId }, { damId }]);
});

test('a pairing of two females warns and still saves', async ({ page, account }) => {
  await account.addAnimal({ name: 'Olive', sex: 'female' });
  await page.goto(`/animals/${await account.addAnimal({ sex: 'female' })}`);
  await chooseMenuItem(page, 'More', 'Start a breeding plan');
  await chooseAnimal(page, 'Male', 'Olive');
  await expect(page.getByText('Olive is recorded as female.')).toBeVisible();

  await getButton(page, 'Save plan').tap();

  await expect(getButton(page, 'State, Planned')).toBeVisible();
});

test('logging an introduction makes the plan paired', async ({ page, account }) => {
  await page.goto(`/breeding/plans/${(await addPlan(account)).planId}`);
  await getButton(page, 'Add to log').tap();
  await getButton(page, 'Save entry').tap();

  await expect(getButton(page, 'State, Paired')).toBeVisible();
});

test('deleting a clutch names what goes and keeps its hatchling', async ({ page, account }) => {
  await page.goto(`/clutches/${(await addClutch(account)).clutchId}`);
  await submitHatch(page);
  await getButton(page, /^Egg 1 · Hatched/).waitFor();
  await chooseMenuItem(page, 'More', 'Delete clutch');
  await expect(page.getByRole('alertdialog')).toContainText('Its hatchling stays');

  await getButton(page, 'Delete').tap();

  await expect.poll(() => account.loadRecords('clutch')).toEqual([]);
  expect(await loadHatchlings(account)).toHaveLength(1);
});

test('Schedule lists the expected hatch', async ({ page, account }) => {
  await addClutch(account);
  await page.goto(`/schedule?day=${getDay(8)}`);

  await expect(getButton(page, /Expected hatch.*Juniper × Atlas/)).toBeVisible();
});

test('the egg check on Today opens its clutch', async ({ page, account }) => {
  const { clutchId } = await addClutch(account);
  const dueAt = `${getDay(0)}T12:00:00.000Z`;
  const title = 'Check eggs';
  await account.addRecord('task', { clutchId, type: 'egg_check', title, dueAt, state: 'pending' });
  await page.goto('/');

  await page.getByText('Juniper × Atlas · day 52 of 60').tap();

  await expect(page.getByText('In 8 days')).toBeVisible();
});
