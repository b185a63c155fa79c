import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import type { TestAccount } from './account';

type UploadFiles = Parameters<Page['setInputFiles']>[1];

export function getInstantDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

export async function findAnimalIds(account: TestAccount, ...names: string[]): Promise<string[]> {
  const animals = await account.loadRecords('animal');
  return names.map((name) => {
    const animal = animals.find((candidate) => candidate.name === name);
    if (!animal) throw new Error(`The account has no animal named "${name}"`);
    return animal.id;
  });
}

export async function chooseMenuItem(
  page: Page,
  menuName: string,
  itemName: string,
): Promise<void> {
  await page.getByRole('button', { name: menuName, exact: true }).tap();
  await page.getByRole('menuitem', { name: itemName, exact: true }).tap();
}

export async function chooseFromLibrary(page: Page, files: UploadFiles): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'From library' }).tap();
  await (await fileChooser).setFiles(files);
}

/** A context that is granted a list of permissions denies every other one. */
export async function denyCamera(page: Page): Promise<void> {
  await page.context().grantPermissions(['local-network-access']);
}
