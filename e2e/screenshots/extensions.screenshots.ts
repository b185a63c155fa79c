import { createId } from '@/utils/id';

import { sendWeightCommand } from '../support/extensions';
import { waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';

export const screens: ScreenState[] = [
  {
    name: 'today-saved-command',
    account: 'empty',
    async open(page, account) {
      const animalId = await account.addAnimal();
      await page.goto('/');
      await sendWeightCommand(page, animalId);
      await waitForText(page, '1 entry from your watch or Siri saved');
    },
  },
  {
    name: 'today-rejected-command',
    account: 'demo',
    async open(page) {
      await page.goto('/');
      await sendWeightCommand(page, createId());
      await page.getByRole('button', { name: 'Dismiss' }).waitFor();
    },
  },
  {
    name: 'today-rejected-commands',
    account: 'empty',
    async open(page) {
      await page.goto('/');
      await sendWeightCommand(page, createId());
      await sendWeightCommand(page, createId());
      await page.getByRole('button', { name: 'Next (1 more)' }).waitFor();
    },
  },
];
