import { expect, type Locator, type Page } from '@playwright/test';

type LayoutName = 'Automatic' | 'Tab' | 'Split' | 'Bubble';

export function getSidebar(page: Page): Locator {
  return page.getByRole('navigation', { name: 'Areas' });
}

/** The Layout screen must be open. */
export async function chooseLayout(page: Page, name: LayoutName): Promise<void> {
  const option = page.getByRole('radio', { name, exact: true });
  await option.click();
  await expect(option).toBeChecked();
}

/** Chooses a layout, then launches the app again at `path`. */
export async function openWithLayout(page: Page, name: LayoutName, path: string): Promise<void> {
  await page.goto('/settings/layout');
  await chooseLayout(page, name);
  await page.goto(path);
}
