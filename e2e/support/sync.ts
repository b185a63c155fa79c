import type { Locator, Page } from '@playwright/test';

import type { ErrorCode, PushRequest } from '@/api/generated';

import { TEST_LOGIN_CODE } from './account';

export function getSyncIndicator(page: Page, summary: string): Locator {
  return page.getByRole('button', { name: `Sync status: ${summary}` });
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Six-digit code').fill(code);
}

export async function submitSignIn(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await enterCode(page, TEST_LOGIN_CODE);
}

/** Adds the first animal through the form, and returns to Today. */
export async function addFirstAnimal(page: Page, name: string, photoPath?: string): Promise<void> {
  await page.goto('/animals/new');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  if (photoPath) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'From library' }).click();
    await (await fileChooser).setFiles(photoPath);
    await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  }
  await page.getByRole('button', { name: 'Save animal' }).click();
  await page.getByText(`${name} added`).waitFor();
  await page.goto('/');
}

/** Answers every request to `path` with an error that the real server cannot be made to give now. */
export async function mockErrorReply(
  page: Page,
  path: string,
  status: number,
  code: ErrorCode,
): Promise<void> {
  await page.route(`**${path}*`, (route) =>
    route.fulfill({ status, json: { statusCode: status, code, message: code } }),
  );
}

/** Empties each pushed name in transit, so that the real server rejects the record. */
export async function corruptPushedNames(page: Page): Promise<void> {
  await page.route('**/sync/push', (route) => {
    const body: PushRequest = route.request().postDataJSON();
    const records = body.records.map((record) => ({
      ...record,
      data: record.data && { ...record.data, name: '' },
    }));
    return route.continue({ postData: { records } });
  });
}
