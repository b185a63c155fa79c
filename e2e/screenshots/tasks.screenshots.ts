import type { Page } from '@playwright/test';

import { toDueAt } from '@/domain/tasks/open-task';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { goOffline } from '../support/device';
import { createRouteState, type ScreenState } from '../support/screen-states';
import { addRackCleanings } from '../support/tasks';

async function openToday(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByText('Mist Mango').waitFor();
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
      await page.getByText('Waiting to sync').waitFor();
      await page.getByText('Show each feeding').click();
      await page.getByText('Hide feedings').waitFor();
    },
  },
  {
    name: 'today-rack',
    account: 'empty',
    async open(page, account) {
      await addRackCleanings(account, 6);
      await page.goto('/');
      await page.getByText('6 tasks').click();
      await page.getByText('Clean Rack A, Tub 1').waitFor();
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
      await page.getByText('All done for today').waitFor();
    },
  },
  {
    name: 'snooze',
    account: 'demo',
    async open(page) {
      await page.goto('/');
      await page.getByText('Feed Biscuit').click({ delay: 700 });
      await page.getByText('Skip this time').waitFor();
    },
  },
  createRouteState('schedule', 'demo', '/schedule', 'Every 7 days'),
  {
    name: 'schedule-past',
    account: 'demo',
    async open(page) {
      await page.goto(`/schedule?day=${addCalendarDays(toCalendarDate(new Date()), -1)}`);
      await page.getByText('Done').first().waitFor();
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
      await page.getByText('Choose at least one.').first().waitFor();
    },
  },
  {
    name: 'task-edit',
    account: 'demo',
    async open(page) {
      await page.goto('/tasks');
      await page.getByText('Mist Rosa').click();
      await page.getByText('End this series').waitFor();
    },
  },
  {
    name: 'reminders',
    account: 'demo',
    async open(page) {
      await page.goto('/settings/reminders');
      await page.getByRole('switch').check();
      await page.getByText('Next reminder').waitFor();
    },
  },
  {
    name: 'reminders-denied',
    account: 'empty',
    async open(page) {
      await page.goto('/settings/reminders');
      await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
      await page.getByRole('switch').check();
      await page.getByText('Open settings').waitFor();
    },
  },
];
