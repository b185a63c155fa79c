import { openWithLayout } from '../support/layouts';
import { waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';
import {
  addActiveAnimals,
  mockExpiredEntitlement,
  redeemCode,
  submitNewAnimal,
} from '../support/subscription';

function createPageState(name: string, path: string, text: string): ScreenState {
  return {
    name,
    account: 'empty',
    async open(page) {
      await page.goto(path);
      await waitForText(page, text);
    },
  };
}

export const screens: ScreenState[] = [
  createPageState('settings', '/settings', 'Temperature'),
  createPageState('layout', '/settings/layout', 'Round buttons'),
  createPageState('privacy', '/settings/privacy', 'Quality data'),
  createPageState('privacy-policy', '/settings/privacy-policy', 'What the server stores'),
  createPageState('help', '/settings/help', 'The four layouts'),
  createPageState('about', '/settings/about', 'Credits'),
  createPageState('licenses', '/settings/licenses', '@babel/runtime'),
  createPageState('terms', '/settings/terms', 'Your account'),
  createPageState('delete-account', '/settings/delete-account', 'What happens'),
  {
    name: 'currency',
    account: 'empty',
    async open(page) {
      await page.goto('/settings');
      await page.getByRole('button', { name: /^Currency/ }).click();
      await page.getByRole('radio', { name: /^Afghani/ }).waitFor();
    },
  },
  createPageState('subscription', '/settings/subscription', '0 of 10 active animals'),
  {
    name: 'insights-preview',
    account: 'demo',
    async open(page) {
      await page.goto('/settings/privacy');
      await page.getByRole('button', { name: 'See exactly what would be sent' }).click();
      await page.getByText('App version', { exact: true }).waitFor();
    },
  },
  {
    name: 'subscription-active',
    account: 'empty',
    variants: ['light', 'dark'],
    async open(page) {
      await page.goto('/settings/subscription');
      await redeemCode(page, 'VALID');
      await waitForText(page, 'Thank you');
    },
  },
  {
    name: 'subscription-expired',
    account: 'demo',
    variants: ['light'],
    async open(page) {
      await mockExpiredEntitlement(page);
      await page.goto('/settings/subscription');
      await waitForText(page, 'Your Premium ended');
    },
  },
  {
    name: 'paywall-refused',
    account: 'empty',
    async open(page, account) {
      await addActiveAnimals(account, 10);
      await submitNewAnimal(page, 'Juniper');
      await redeemCode(page, 'GUESS');
      await waitForText(page, 'That code wasn’t accepted');
    },
  },
  {
    name: 'bubble',
    account: 'demo',
    async open(page) {
      await openWithLayout(page, 'Bubble', '/');
      await page.getByRole('button', { name: /^Management, / }).waitFor();
    },
  },
  {
    name: 'bubble-area',
    account: 'demo',
    variants: ['light', 'narrow'],
    async open(page) {
      await openWithLayout(page, 'Bubble', '/management');
      await page.getByRole('button', { name: /^Biscuit/ }).waitFor();
    },
  },
  {
    name: 'split-grid',
    account: 'demo',
    variants: ['tablet'],
    async open(page) {
      await page.goto('/management');
      await waitForText(page, 'Choose an animal');
    },
  },
  {
    name: 'split-animal',
    account: 'demo',
    variants: ['tablet'],
    async open(page) {
      await page.goto('/management');
      await page.getByRole('button', { name: /^Biscuit/ }).click();
      await page.getByRole('heading', { name: 'Biscuit' }).waitFor();
    },
  },
];
