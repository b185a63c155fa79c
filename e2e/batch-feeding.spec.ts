import type { Page } from '@playwright/test';
import { addDays, format, subDays } from 'date-fns';

import { buildAnimal } from '@/domain/animals/animal-actions';
import { toDueAt } from '@/domain/tasks/open-task';
import { toCalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/id';

import type { TestAccount } from './support/account';
import { expect, test } from './support/fixtures';

const lastWeek = subDays(new Date(), 7).toISOString();

/** "Snake 1" and so on, each due today after a small rat last week. */
async function addDueAnimals(account: TestAccount, animalCount: number) {
  const animalIds = await account.addRecords(
    'animal',
    Array.from({ length: animalCount }, (_, index) =>
      buildAnimal(createId(), { name: `Snake ${index + 1}` }, new Date()),
    ),
  );
  const meal = { date: lastWeek, foodLabel: 'Small rat', quantity: 1, accepted: 'eaten' } as const;
  const dueAt = toDueAt(toCalendarDate(new Date()));
  const task = { type: 'feed', title: 'Feed', dueAt, repeatDays: 7, state: 'pending' } as const;
  await account.addRecords(
    'feeding',
    animalIds.map((animalId) => ({ animalId, ...meal })),
  );
  await account.addRecords(
    'task',
    animalIds.map((animalId) => ({ animalId, ...task })),
  );
}

async function loadNewFeedings(account: TestAccount) {
  return (await account.loadRecords('feeding')).filter(({ date }) => date > lastWeek);
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('two taps from Today feed 20 animals their last meal', async ({ page, account }) => {
  await addDueAnimals(account, 20);
  await page.goto('/');

  await getButton(page, /^Start/).tap();
  await getButton(page, 'Save 20 eaten').tap();

  await expect
    .poll(() => loadNewFeedings(account))
    .toMatchObject(Array(20).fill({ foodLabel: 'Small rat', accepted: 'eaten' }));
});

test('a refusal is logged and a skipped animal stays due', async ({ page, account }) => {
  await addDueAnimals(account, 3);
  await page.goto('/batch-feeding');
  await getButton(page, 'Snake 2, Ate').tap();
  await getButton(page, 'Snake 3, Ate').dblclick();
  await expect(page.getByText('2 small rats', { exact: true })).toBeVisible();

  await getButton(page, 'Save 1 eaten, 1 refused').tap();

  await expect
    .poll(async () => (await loadNewFeedings(account)).map(({ accepted }) => accepted).sort())
    .toEqual(['eaten', 'refused']);
  await page.goto('/batch-feeding');
  await expect(getButton(page, 'Snake 3, Ate')).toBeVisible();
  await expect(getButton(page, 'Save 1 eaten')).toBeVisible();
});

test('one Undo takes back the whole round, also after a double tap', async ({ page, account }) => {
  await addDueAnimals(account, 20);
  await page.goto('/batch-feeding');
  await getButton(page, 'Save 20 eaten').dblclick();
  await expect.poll(() => loadNewFeedings(account)).toHaveLength(20);

  await getButton(page, 'Undo').tap();

  await expect.poll(() => loadNewFeedings(account)).toEqual([]);
});

test('an undone round keeps its marks', async ({ page, account }) => {
  await addDueAnimals(account, 20);
  await page.goto('/batch-feeding');
  await getButton(page, 'Snake 2, Ate').tap();
  await getButton(page, 'Save 19 eaten, 1 refused').tap();

  await getButton(page, 'Undo').tap();
  await getButton(page, /^Start/).tap();

  await expect(getButton(page, 'Snake 2, Refused')).toBeVisible();
});

test('food changed in a row updates the thaw list', async ({ page, account }) => {
  await addDueAnimals(account, 3);
  await page.goto('/batch-feeding');

  await getButton(page, /^Change food for Snake 1/).tap();
  await page.getByRole('textbox', { name: 'Food' }).fill('Adult mouse');
  await getButton(page, 'One more').tap();
  await getButton(page, 'Done').tap();

  await expect(page.getByText('2 small rats', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Change food for Snake 1, 2 adult mice')).toBeVisible();
});

test('one food is applied to every animal without a last meal', async ({ page, account }) => {
  const animalIds = [await account.addAnimal(), await account.addAnimal({ name: 'Atlas' })];
  await page.goto(`/batch-feeding?animalIds=${animalIds.join()}`);

  await getButton(page, 'Choose food').tap();
  await page.getByRole('textbox', { name: 'Food' }).fill('Pinky');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Save 2 eaten').tap();

  await expect
    .poll(() => loadNewFeedings(account))
    .toMatchObject([{ foodLabel: 'Pinky' }, { foodLabel: 'Pinky' }]);
});

test('a rack can be chosen on the screen', async ({ page, account }) => {
  const enclosure = { name: 'Tub 1', rackName: 'Rack A', kind: 'tub' } as const;
  await account.addAnimal({ enclosureId: await account.addRecord('enclosure', enclosure) });
  await addDueAnimals(account, 2);
  await page.goto('/batch-feeding');

  await getButton(page, 'Animals, Due now').tap();
  await page.getByText('Rack A · 1').tap();

  await expect(getButton(page, /, Ate$/)).toHaveAccessibleName('Juniper, Ate');
});

test('an interrupted round resumes, and can be started over', async ({ page, account }) => {
  await addDueAnimals(account, 2);
  await page.goto('/batch-feeding');
  await getButton(page, 'Snake 2, Ate').tap();
  await expect(getButton(page, 'Snake 2, Refused')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Snake 2, Refused')).toBeVisible();

  await getButton(page, 'Start over').tap();
  await expect(getButton(page, 'Snake 2, Ate')).toBeVisible();
});

test('a round can be backdated', async ({ page, account }) => {
  const yesterday = toCalendarDate(subDays(new Date(), 1));
  await addDueAnimals(account, 1);
  await page.goto('/batch-feeding');

  await page.getByLabel('Date', { exact: true }).fill(yesterday);
  await getButton(page, 'Save 1 eaten').tap();

  await expect
    .poll(async () => (await loadNewFeedings(account)).map(({ date }) => toCalendarDate(date)))
    .toEqual([yesterday]);
});

test('a round dated in the future gets a message', async ({ page, account }) => {
  await addDueAnimals(account, 1);
  await page.goto('/batch-feeding');

  await page.getByLabel('Date', { exact: true }).fill(format(addDays(new Date(), 2), 'yyyy-MM-dd'));
  await getButton(page, 'Save 1 eaten').tap();

  await expect(page.getByText('This can’t be in the future.')).toBeVisible();
});

test('a round of 1,000 animals draws only the visible rows', async ({ page, account }) => {
  await addDueAnimals(account, 1000);
  await page.goto('/batch-feeding');

  await getButton(page, 'Snake 2, Ate').tap();

  await expect(getButton(page, 'Save 999 eaten, 1 refused')).toBeVisible();
  expect(await getButton(page, /, Ate$/).count()).toBeLessThan(50);
});
