import type { Page } from '@playwright/test';

import { CONTRACT_VERSION, type Snapshot } from '@/extensions/contract';
import { createId } from '@/utils/id';

function dispatchWindowEvent(page: Page, name: string, detail: string): Promise<boolean> {
  return page.evaluate(
    (event) => dispatchEvent(new CustomEvent(event.name, { detail: event.detail })),
    { name, detail },
  );
}

export async function launchWithLink(page: Page, url: string): Promise<void> {
  await page.goto(`/?link=${encodeURIComponent(url)}`);
}

/** The app must be running. */
export async function openLink(page: Page, url: string): Promise<void> {
  await dispatchWindowEvent(page, 'openLink', url);
}

export async function waitForSnapshot(page: Page): Promise<Snapshot> {
  const handle = await page.waitForFunction(() => localStorage.getItem('extensionSnapshot'));
  return JSON.parse(String(await handle.jsonValue()));
}

/** Sends what the "Log weight" shortcut would, for the account of the published snapshot. */
export async function sendWeightCommand(page: Page, animalId: string): Promise<void> {
  const { accountId } = await waitForSnapshot(page);
  const createdAt = new Date().toISOString();
  const header = { version: CONTRACT_VERSION, id: createId(), accountId, createdAt };
  const command = { ...header, type: 'logWeight', animalId, value: 120, unit: 'g' };
  await dispatchWindowEvent(page, 'extensionCommand', JSON.stringify(command));
}
