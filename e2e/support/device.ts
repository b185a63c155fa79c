import type { Page } from '@playwright/test';

import { PREVIEW_URL } from '../environment';
import { resolvePreviewFile } from '../servers/preview-files';
import { createSession, type TestAccount } from './account';

const SESSION_STORAGE_KEY = 'preview.secureStorage.session';
const FONT_SCALE_STORAGE_KEY = 'preview.fontScale';

/** Gives access to the preview's storage without starting the app. */
export async function openBlankPage(page: Page): Promise<void> {
  const blankUrl = `${PREVIEW_URL}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto(blankUrl);
}

async function setStorageItem(page: Page, key: string, value: string): Promise<void> {
  await openBlankPage(page);
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
}

/** Gives the device a session of its own. The next `page.goto` starts the app signed in. */
export async function signIn(page: Page, { email }: TestAccount): Promise<void> {
  const { accountId, token } = await createSession(email);
  const session = { accountId, email, token, refreshedAtMs: Date.now() };
  await setStorageItem(page, SESSION_STORAGE_KEY, JSON.stringify(session));
}

/** Takes effect at the next `page.goto`. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await setStorageItem(page, FONT_SCALE_STORAGE_KEY, String(fontScale));
}

/** Airplane mode. The app's own files still load, as those of an installed app do. */
export async function goOffline(page: Page): Promise<void> {
  // Chromium treats a page that a route served as public, and asks before it may call localhost.
  await page.context().grantPermissions(['local-network-access'], { origin: PREVIEW_URL });
  await page
    .context()
    .route(`${PREVIEW_URL}/**`, (route) =>
      route.fulfill({ path: resolvePreviewFile(route.request().url()) }),
    );
  await page.context().setOffline(true);
}

/** The route stays, because removing it fails a request that it is still answering. */
export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
