import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { chooseMenuItem, findAnimalIds } from '../support/animals';
import { getField, tapButton, waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';

type PathLoader = (account: TestAccount) => Promise<string>;

/** `index` 0 is the latest lay. */
function findClutch(index: number, suffix = ''): PathLoader {
  return async (account) => {
    const clutches = await account.loadRecords('clutch');
    clutches.sort((left, right) => right.layDate.localeCompare(left.layDate));
    return `/clutches/${clutches[index]?.id}${suffix}`;
  };
}

function findPlan(state: string, prefix = '/breeding/plans/'): PathLoader {
  return async (account) => {
    const plans = await account.loadRecords('breedingPlan');
    return prefix + plans.find((plan) => plan.state === state)?.id;
  };
}

function openScreen(
  name: string,
  path: string | PathLoader,
  text: string,
  interact?: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    name,
    account: name.endsWith('-empty') ? 'empty' : 'demo',
    async open(page, account) {
      await page.goto(typeof path === 'string' ? path : await path(account));
      await waitForText(page, text);
      await interact?.(page);
    },
  };
}

async function findMismatchedPair(account: TestAccount) {
  const [femaleId, maleId] = await findAnimalIds(account, 'Juniper', 'Maple');
  return `/breeding/plans/new?femaleId=${femaleId}&maleId=${maleId}`;
}

async function recordLitter(page: Page, account: TestAccount) {
  await page.goto(`/clutches/new?damId=${await account.addAnimal({ name: 'Luna' })}`);
  await page.getByRole('radio', { name: 'Live birth' }).tap();
  await getField(page, 'Live young').fill('2');
  await getField(page, 'Stillborn').fill('1');
  await tapButton(page, 'Save litter');
  await waitForText(page, 'Born alive');
}

export const screens: ScreenState[] = [
  openScreen('plans', '/breeding/plans', 'Fertility'),
  openScreen('plans-empty', '/breeding/plans', 'Plan your first pairing'),
  openScreen('plan', findPlan('laid'), 'Pairing log'),
  openScreen('plan-unstarted', findPlan('planned'), 'Nothing logged yet'),
  openScreen('plan-form', findMismatchedPair, 'different species'),
  openScreen('pairing-form', findPlan('paired', '/log/pairing?planId='), 'Save entry'),
  openScreen('clutches', '/clutches', 'Fertility', (page) =>
    page.getByRole('radio', { name: 'All seasons' }).tap(),
  ),
  openScreen('clutches-empty', '/clutches', 'No clutches yet'),
  openScreen('clutch', findClutch(0), 'Day 52 of 60'),
  openScreen('clutch-selection', findClutch(0), 'Day 52 of 60', (page) =>
    page.getByRole('checkbox', { name: 'Egg 2' }).tap(),
  ),
  openScreen('clutch-egg-label', findClutch(0), 'Day 52 of 60', async (page) => {
    await page.getByRole('checkbox', { name: 'Egg 2' }).tap();
    await chooseMenuItem(page, 'More for the selection', 'Change label');
    await getField(page, 'Label').waitFor();
  }),
  openScreen('clutch-hatched', findClutch(1), 'Hatchlings'),
  openScreen('clutch-dam', '/clutches/new', 'Juniper'),
  openScreen('clutch-form', findPlan('laid', '/clutches/new?planId='), 'Save clutch'),
  openScreen('litter-form', findPlan('gravid', '/clutches/new?planId='), 'Save clutch', (page) =>
    page.getByRole('radio', { name: 'Live birth' }).tap(),
  ),
  openScreen('hatch', findClutch(0, '/hatch'), 'Hatch 6 eggs'),
  openScreen('clutch-edit', findClutch(0, '/edit'), 'Save clutch', (page) =>
    page.getByRole('radio', { name: 'Live birth' }).tap(),
  ),
  openScreen('clutch-not-found', `/clutches/${randomUUID()}`, 'Nothing here'),
  openScreen('hatch-no-eggs', findClutch(1, '/hatch'), 'No egg left to hatch'),
  openScreen('clutch-dam-empty', '/clutches/new', 'No female to choose'),
  { name: 'litter', account: 'empty', open: recordLitter },
  {
    name: 'litter-edit',
    account: 'empty',
    async open(page, account) {
      await recordLitter(page, account);
      await chooseMenuItem(page, 'More', 'Edit litter');
      await page.getByRole('radio', { name: 'Eggs' }).tap();
      await waitForText(page, 'Delete its 2 young');
    },
  },
];
