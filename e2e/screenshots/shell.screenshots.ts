import type { ScreenState } from '../support/screen-states';

export const screens: ScreenState[] = [
  {
    name: 'not-found',
    account: 'empty',
    async open(page) {
      await page.goto('/no-such-screen');
      await page.getByText('Nothing here').waitFor();
    },
  },
];
