import { createId } from '@/utils/id';

import { sendWeightCommand } from '../support/extensions';
import type { ScreenState } from '../support/screen-states';

export const screens: ScreenState[] = [
  {
    name: 'today-rejected-command',
    account: 'demo',
    async open(page) {
      await page.goto('/');
      await sendWeightCommand(page, createId());
      await page.getByRole('button', { name: 'Dismiss' }).waitFor();
    },
  },
];
