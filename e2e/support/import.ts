import type { Page } from '@playwright/test';

/** The Import screen must be open at a step that offers a file. */
export async function chooseImportFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).tap();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function openImportFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  await page.goto('/import');
  await chooseImportFile(page, name, content);
}
