import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** The preview downloads what a phone would open, share or print. */
export async function captureDownload(
  page: Page,
  trigger: () => Promise<void>,
): Promise<{ fileName: string; content: Buffer }> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    trigger(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Taps a button that shares or prints, and returns the file. */
export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const button = page.getByRole('button', { name: buttonName, exact: true });
  return (await captureDownload(page, () => button.tap())).content;
}

/** The Backup and export screen must be open. */
export async function chooseBackup(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore a backup/ }).tap();
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
