import type { Locator, Page } from '@playwright/test';

import type { RecordFields } from '@/database/record-types';
import { toDueAt } from '@/domain/tasks/open-task';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import type { TestAccount } from './support/account';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import { addRackCleanings } from './support/tasks';

function getDueAt(dayCount: number): string {
  return toDueAt(addCalendarDays(toCalendarDate(new Date()), dayCount));
}

/** An animal that ate a week ago, with a feed task that is due today. */
async function addDueAnimal(
  account: TestAccount,
  name: string,
  task: Partial<RecordFields<'task'>> = {},
): Promise<string> {
  const animalId = await account.addAnimal({ name });
  const meal = { foodLabel: 'Small rat', quantity: 1, accepted: 'eaten' } as const;
  await account.addRecord('feeding', { ...meal, animalId, date: getDueAt(-7) });
  await account.addRecord('task', {
    animalId,
    type: 'feed',
    title: 'Feed',
    dueAt: getDueAt(0),
    repeatDays: 7,
    state: 'pending',
    ...task,
  });
  return animalId;
}

async function loadOpenDueDates(account: TestAccount): Promise<string[]> {
  const tasks = await account.loadRecords('task');
  return tasks
    .filter(({ state }) => state === 'pending' || state === 'snoozed')
    .map(({ dueAt }) => dueAt);
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function getTick(page: Page, title: string): Locator {
  return page.getByRole('checkbox', { name: `Mark done: ${title}` });
}

async function getRowPoint(page: Page, title: string): Promise<{ x: number; y: number }> {
  await page.getByText(title).hover();
  const { x, y } = (await page.getByText(title).boundingBox())!;
  return { x: x + 150, y: y + 10 };
}

/** The press and the first move are sent together. A stall between them would be a long press. */
async function swipeLeft(page: Page, title: string): Promise<void> {
  const { x, y } = await getRowPoint(page, title);
  const session = await page.context().newCDPSession(page);
  const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', distance: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: x - distance,
      y,
      button: 'left',
      clickCount: 1,
    });

  await Promise.all([sendEvent('mousePressed', 0), sendEvent('mouseMoved', 16)]);
  for (let distance = 32; distance <= 160; distance += 16) await sendEvent('mouseMoved', distance);
  await sendEvent('mouseReleased', 160);
}

/** Playwright's touchscreen can only tap, so a finger's drag goes through Chromium's protocol. */
async function dragFinger(page: Page, title: string, stepX: number, stepY: number): Promise<void> {
  const { x, y } = await getRowPoint(page, title);
  const session = await page.context().newCDPSession(page);
  const sendStep = (step: number) =>
    session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + step * stepX, y: y + step * stepY }],
    });

  await Promise.all([sendStep(0), sendStep(2)]);
  for (let step = 3; step <= 16; step++) await sendStep(step);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 12: a done daily feed task is pending again the next day', async ({
  page,
  account,
}) => {
  await addDueAnimal(account, 'Juniper', { repeatDays: 1 });
  await page.goto('/');
  await getTick(page, 'Feed Juniper').click();

  await expect(page.getByText('All done for today')).toBeVisible();
  await getButton(page, /^Tomorrow/).click();
  await expect(getButton(page, /Feed Juniper.*Every day/)).toBeVisible();
  await expect.poll(() => loadOpenDueDates(account)).toEqual([getDueAt(1)]);
});

test('20 animals are fed in 2 taps', async ({ page, account }) => {
  for (let index = 0; index < 20; index++) await addDueAnimal(account, `Snake ${index}`);
  await page.goto('/');
  await expect(page.getByText('Thaw 20 small rats')).toBeVisible();

  await getButton(page, 'Start the feeding round').click();
  await getButton(page, 'Save 20 eaten').click();

  await expect(page.getByText('You finished 20 tasks.')).toBeVisible();
  await expect.poll(() => account.loadRecords('feeding')).toHaveLength(40);
});

test('one task ticked on two offline devices leaves one successor and one meal', async ({
  page,
  secondPage,
  account,
}) => {
  await addDueAnimal(account, 'Juniper');
  for (const device of [page, secondPage]) {
    await device.goto('/');
    await expect(getTick(device, 'Feed Juniper')).toBeVisible();
    await goOffline(device);
    await getTick(device, 'Feed Juniper').click();
    await expect(device.getByText('Waiting to sync')).toBeVisible();
  }
  for (const device of [page, secondPage]) {
    await goOnline(device);
    await expect(device.getByText('Waiting to sync')).toBeHidden();
  }

  await expect.poll(() => loadOpenDueDates(account)).toEqual([getDueAt(7)]);
  expect(await account.loadRecords('feeding')).toHaveLength(2);
});

test('Undo brings a ticked task back unticked', async ({ page, account }) => {
  await addDueAnimal(account, 'Juniper');
  await addDueAnimal(account, 'Atlas');
  await page.goto('/');
  await getTick(page, 'Feed Juniper').click();
  await expect(getTick(page, 'Feed Juniper')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getTick(page, 'Feed Juniper')).not.toBeChecked();
});

test('a swipe snoozes a task for one day', async ({ page, account }) => {
  await addDueAnimal(account, 'Juniper');
  await page.goto('/');

  await swipeLeft(page, 'Feed Juniper');

  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect.poll(() => loadOpenDueDates(account)).toEqual([getDueAt(1)]);
});

test('a diagonal drag does not snooze', async ({ page, account }) => {
  await addDueAnimal(account, 'Juniper');
  await page.goto('/');
  await dragFinger(page, 'Feed Juniper', -12, 10);

  await getTick(page, 'Feed Juniper').click();
  await expect.poll(() => loadOpenDueDates(account)).toEqual([getDueAt(7)]);
});

test('a long press offers to skip, which continues the series', async ({ page, account }) => {
  await addDueAnimal(account, 'Juniper');
  await page.goto('/');
  await page.getByText('Feed Juniper').click({ delay: 700 });
  await getButton(page, /^Skip this time/).click();

  await expect.poll(() => loadOpenDueDates(account)).toEqual([getDueAt(7)]);
  expect(await account.loadRecords('feeding')).toHaveLength(1);
});

test('the note that a mist task opens completes it', async ({ page, account }) => {
  await addDueAnimal(account, 'Mango', { type: 'mist', title: 'Mist' });
  await page.goto('/');
  await page.getByText('Mist Mango').click();
  await getButton(page, 'Save note').click();
  await expect(page.getByText('All done for today')).toBeVisible();
});

test('the task form explains bad input, keeps it, and saves once corrected', async ({
  page,
  account,
}) => {
  await account.addAnimal({ name: 'Mango' });
  await account.addAnimal({ name: 'Kiwi' });
  await page.goto('/tasks/new');
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Every' }).fill('0');
  await getButton(page, 'Save task').click();

  await expect(page.getByText('Fill this in.')).toBeVisible();
  await expect(page.getByText('Choose at least one.')).toBeVisible();
  await expect(page.getByText('Enter 1 or more.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Every' })).toHaveValue('0');

  await page.getByRole('textbox', { name: 'Title' }).fill('Dust with calcium');
  await page.getByRole('textbox', { name: 'Every' }).fill('3');
  await getButton(page, 'Animals, Choose').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save task').click();
  await expect(page.getByRole('checkbox', { name: /Dust with calcium/ })).toHaveCount(2);
});

test('the animal form starts a feeding schedule', async ({ page, account }) => {
  await page.goto('/animals/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Juniper');
  await page.getByRole('textbox', { name: 'Feed every' }).fill('0');
  await getButton(page, /^Save/).click();
  await expect(page.getByText('Enter 1 or more.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Feed every' }).fill('10');
  await getButton(page, /^Save/).click();
  await expect.poll(() => loadOpenDueDates(account)).toEqual([getDueAt(10)]);
});

test('a paused series leaves Today and stays in the list of all tasks', async ({
  page,
  account,
}) => {
  await addDueAnimal(account, 'Juniper');
  await page.goto('/schedule');
  await getButton(page, /Feed Juniper/).click();
  await page.getByRole('switch', { name: 'Paused' }).check();
  await getButton(page, 'Save task').click();

  await expect(page.getByText('Nothing planned for this day.')).toBeVisible();
  await getButton(page, 'All tasks').click();
  await expect(getButton(page, /Feed Juniper.*Paused/)).toBeVisible();
});

test('a reminder’s tap opens Today from another screen', async ({ page, account }) => {
  await addDueAnimal(account, 'Juniper');
  await page.goto('/schedule');
  await getButton(page, 'All tasks').click();
  await expect(page).toHaveURL('/tasks');
  await page.evaluate(() => dispatchEvent(new Event('notificationTap')));
  await expect(getTick(page, 'Feed Juniper')).toBeVisible();
});

test('with notifications denied, a card explains and tasks still show', async ({
  page,
  account,
}) => {
  await addDueAnimal(account, 'Juniper');
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.goto('/');
  await getButton(page, 'Turn on').click();

  await expect(getButton(page, 'Open settings')).toBeVisible();
  await page.goBack();
  await expect(getTick(page, 'Feed Juniper')).toBeVisible();
  await expect(getButton(page, 'Turn on')).toBeHidden();
});

test('one tick logs the cleaning of a whole rack', async ({ page, account }) => {
  await addRackCleanings(account, 6);
  await page.goto('/');

  await getTick(page, 'Clean Rack A · 6 tasks').tap();

  await expect
    .poll(() => account.loadRecords('note'))
    .toMatchObject(Array(6).fill({ kind: 'cleaning' }));
});

test('selecting all after a search plans tasks only for the matches', async ({ page, account }) => {
  const animalId = await account.addAnimal({ name: 'Atlas' });
  await account.addAnimal({ name: 'Olive' });
  await page.goto('/tasks/new');
  await getButton(page, /^Animals/).tap();
  await page.getByRole('searchbox').fill('atl');

  await getButton(page, 'Select 1').tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Save task').tap();

  await expect.poll(() => account.loadRecords('task')).toMatchObject([{ animalId }]);
});
