import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Taps a button that shares or prints, and returns the file that the preview downloads. */
export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: buttonName, exact: true }).tap();
  return readFile(await (await download).path());
}

/** The Backup and export screen must be open. */
export async function chooseBackup(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore a backup/ }).tap();
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
