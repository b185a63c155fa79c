import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { Client } from 'pg';

import { API_URL, getDatabaseUrl, OUTPUT_DIRECTORY } from './environment';
import { createSession } from './support/account';
import { expect, goOffline, test } from './support/fixtures';
import { getSyncIndicator } from './support/sync';

function collectReports(page: Page) {
  const reports: object[] = [];
  page.on('request', (request) => {
    const isReport = request.url().endsWith('/insights') && request.method() === 'POST';
    if (isReport) reports.push(request.postDataJSON());
  });
  return reports;
}

/** Relaunches the app and waits for a further sync, which is when a report would be sent. */
async function completeSyncs(page: Page, addAnimal: (name: string) => Promise<unknown>) {
  await page.goto('/management');
  for (const name of ['Biscuit', 'Mango']) {
    await addAnimal(name);
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
}

/** The names of the tables in which any row contains any of `values`. */
async function findTablesContaining(values: string[]) {
  const client = new Client(getDatabaseUrl());
  await client.connect();
  const tables = await client.query("select tablename from pg_tables where schemaname = 'public'");
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const { rowCount } = await client.query(
      `select from ${client.escapeIdentifier(tablename)} as row where row::text like any($1)`,
      [values.map((value) => `%${value}%`)],
    );
    if (rowCount) tableNames.push(tablename);
  }
  await client.end();
  return tableNames;
}

async function uploadDocument(token: string) {
  const body = new FormData();
  body.append('file', new Blob(['%PDF-1.4\n%%EOF'], { type: 'application/pdf' }), 'permit.pdf');
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${API_URL}/media`, { method: 'POST', headers, body })).ok).toBe(true);
}

async function deleteAccount(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
}

test('no report is sent while both toggles are off', async ({ page, account }) => {
  const reports = collectReports(page);
  await page.goto('/settings/privacy');
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
  await page.getByRole('button', { name: 'See exactly what would be sent' }).tap();
  await expect(page.getByText('Off, not sent')).toHaveCount(2);

  await completeSyncs(page, (name) => account.addAnimal({ name }));

  expect(reports).toEqual([]);
});

for (const [toggleName, part] of [
  ['Quality data', 'quality'],
  ['Husbandry trends', 'trends'],
] as const) {
  test(`${toggleName} sends only its own part, once a day`, async ({ page, account }) => {
    await account.addAnimal({ name: 'Juniper' });
    const reports = collectReports(page);
    await page.goto('/settings/privacy');
    const reply = page.waitForResponse('**/insights');

    await page.getByRole('switch', { name: toggleName }).tap();

    expect((await reply).status()).toBe(204);
    await completeSyncs(page, (name) => account.addAnimal({ name }));
    expect(reports).toEqual([{ [part]: expect.anything() }]);
  });
}

test('deleting the account leaves nothing on the server', async ({ page, account }) => {
  const { accountId, token } = await createSession(account.email);
  const animalId = await account.addAnimal();
  await uploadDocument(token);
  const identifiers = [accountId, account.email, animalId];
  const mediaDirectory = path.join(OUTPUT_DIRECTORY, 'media', accountId);
  expect(await findTablesContaining(identifiers)).toEqual(
    expect.arrayContaining(['accounts', 'records', 'media_assets', 'sessions']),
  );
  expect(existsSync(mediaDirectory)).toBe(true);

  await deleteAccount(page);

  expect(await findTablesContaining(identifiers)).toEqual([]);
  expect(existsSync(mediaDirectory)).toBe(false);
});

test('deleting the account signs the other devices out', async ({ page, secondPage }) => {
  await secondPage.goto('/');
  await expect(getSyncIndicator(secondPage, 'Up to date')).toBeVisible();

  await deleteAccount(page);

  await expect(secondPage.getByLabel('Email address')).toBeVisible();
});

test('the terms and the privacy policy open offline', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText('Up to date').last()).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'Terms of use' }).tap();
  await expect(page.getByRole('heading', { name: 'Not professional advice' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Privacy policy' }).tap();
  await expect(page.getByRole('heading', { name: 'What the server stores' })).toBeVisible();
});

test.describe('before signing in', () => {
  test.use({ accountKind: 'signedOut' });

  test('the privacy policy can be read', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Privacy policy' }).tap();

    await expect(page.getByRole('heading', { name: 'What the server stores' })).toBeVisible();
  });
});
