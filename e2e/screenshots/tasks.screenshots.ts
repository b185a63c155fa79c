import type { Page } from '@playwright/test';

import { toDueAt } from '@/domain/tasks/open-task';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { goOffline } from '../support/device';
import { waitForText } from '../support/locators';
import { createRouteState, type ScreenState } from '../support/screen-states';
import { addRackCleanings } from '../support/tasks';

async function openToday(page: Page): Promise<void> {
  await page.goto('/');
  await waitForText(page, 'Mist Mango');
}

export const screens: ScreenState[] = [
  createRouteState('today', 'demo', '/', 'Feed Biscuit'),
  {
    name: 'today-offline',
    account: 'demo',
    async open(page) {
      await openToday(page);
      await goOffline(page);
      await page.getByRole('checkbox', { name: /Mist Mango/ }).click();
      await waitForText(page, 'Waiting to sync');
      await page.getByText('Show each feeding').click();
      await waitForText(page, 'Hide feedings');
    },
  },
  {
    name: 'today-rack',
    account: 'empty',
    async open(page, account) {
      await addRackCleanings(account, 6);
      await page.goto('/');
      await page.getByText('6 tasks').click();
      await waitForText(page, 'Clean Rack A, Tub 1');
    },
  },
  createRouteState('today-empty', 'empty', '/', 'Add your first animal'),
  {
    name: 'today-done',
    account: 'empty',
    async open(page, account) {
      await account.addRecord('task', {
        animalId: await account.addAnimal({ name: 'Mango' }),
        type: 'mist',
        title: 'Mist',
        dueAt: toDueAt(addCalendarDays(toCalendarDate(new Date()), -1)),
        repeatDays: 2,
        state: 'pending',
      });
      await openToday(page);
      await page.getByRole('checkbox').click();
      await waitForText(page, 'All done for today');
    },
  },
  {
    name: 'snooze',
    account: 'demo',
    async open(page) {
      await page.goto('/');
      await page.getByText('Feed Biscuit').click({ delay: 700 });
      await waitForText(page, 'Skip this time');
    },
  },
  createRouteState('schedule', 'demo', '/schedule', 'Every 7 days'),
  {
    name: 'schedule-past',
    account: 'demo',
    async open(page) {
      await page.goto(`/schedule?day=${addCalendarDays(toCalendarDate(new Date()), -1)}`);
      await waitForText(page, 'Done');
    },
  },
  createRouteState('schedule-empty', 'empty', '/schedule', 'Nothing planned'),
  createRouteState('task-list', 'demo', '/tasks', 'Mist Rosa'),
  createRouteState('task-list-empty', 'empty', '/tasks', 'No tasks yet'),
  createRouteState('task-new', 'empty', '/tasks/new', 'New task'),
  {
    name: 'task-errors',
    account: 'empty',
    async open(page) {
      await page.goto('/tasks/new');
      await page.getByRole('radio', { name: 'Set days' }).click();
      await page.getByRole('button', { name: 'Save task' }).click();
      await waitForText(page, 'Choose at least one.');
    },
  },
  {
    name: 'task-edit',
    account: 'demo',
    async open(page) {
      await page.goto('/tasks');
      await page.getByText('Mist Rosa').click();
      await waitForText(page, 'End this series');
    },
  },
  {
    name: 'reminders',
    account: 'demo',
    async open(page) {
      await page.goto('/settings/reminders');
      await page.getByRole('switch').check();
      await waitForText(page, 'Next reminder');
    },
  },
  {
    name: 'reminders-denied',
    account: 'empty',
    async open(page) {
      await page.goto('/settings/reminders');
      await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
      await page.getByRole('switch').check();
      await waitForText(page, 'Open settings');
    },
  },
];
