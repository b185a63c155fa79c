import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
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
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      await interact?.(page);
    },
  };
}

async function findMismatchedPair(account: TestAccount) {
  const animals = await account.loadRecords('animal');
  const findId = (name: string) => animals.find((animal) => animal.name === name)?.id;
  return `/breeding/plans/new?femaleId=${findId('Juniper')}&maleId=${findId('Maple')}`;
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
  openScreen('clutch-hatched', findClutch(1), 'Hatchlings'),
  openScreen('clutch-dam', '/clutches/new', 'Juniper'),
  openScreen('clutch-form', findPlan('laid', '/clutches/new?planId='), 'Save clutch'),
  openScreen('litter-form', findPlan('gravid', '/clutches/new?planId='), 'Save clutch', (page) =>
    page.getByRole('radio', { name: 'Live birth' }).tap(),
  ),
  openScreen('hatch', findClutch(0, '/hatch'), 'Hatch 6 eggs'),
  {
    name: 'litter',
    account: 'empty',
    async open(page, account) {
      await page.goto(`/clutches/new?damId=${await account.addAnimal({ name: 'Luna' })}`);
      await page.getByRole('radio', { name: 'Live birth' }).tap();
      await page.getByRole('textbox', { name: 'Live young' }).fill('2');
      await page.getByRole('textbox', { name: 'Stillborn' }).fill('1');
      await page.getByRole('button', { name: 'Save litter' }).tap();
      await page.getByText('Born alive').waitFor();
    },
  },
];
