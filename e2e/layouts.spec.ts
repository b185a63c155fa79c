import type { Page } from '@playwright/test';

import { waitForSnapshot } from './support/extensions';
import { expect, test } from './support/fixtures';
import { chooseLayout, getSidebar, openWithLayout } from './support/layouts';
import { PHONE_VIEWPORT, VARIANTS } from './support/variants';

const TABLET_VIEWPORT = VARIANTS.tablet.viewport;

/** An area that is not focused stays in the page as inert content, which `getByRole` includes. */
function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).and(page.locator(':not([inert] *)'));
}

async function expectAnimals(page: Page, names: string[]) {
  for (const name of names) await expect(getButton(page, new RegExp(`^${name}`))).toBeVisible();
}

test('switching from Tab to Bubble to Split leaves three animals and their records unchanged', async ({
  page,
  account,
}) => {
  const names = ['Biscuit', 'Juniper', 'Mango'];
  for (const name of names) {
    const animalId = await account.addAnimal({ name });
    await account.addRecord('weight', { animalId, date: new Date().toISOString(), grams: 120 });
  }
  const loadRecords = () =>
    Promise.all([account.loadRecords('animal'), account.loadRecords('weight')]);
  const expectedRecords = await loadRecords();
  await page.setViewportSize({ width: 820, height: 1180 });
  await openWithLayout(page, 'Tab', '/management');
  await expectAnimals(page, names);

  await getButton(page, 'Settings').tap();
  await getButton(page, /^Layout/).tap();
  await chooseLayout(page, 'Bubble');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await expectAnimals(page, names);
  await getButton(page, 'Home').tap();
  await expect(getButton(page, 'Management, 3 animals')).toBeVisible();

  await getButton(page, 'Settings').tap();
  await getButton(page, /^Layout/).tap();
  await chooseLayout(page, 'Split');
  await getSidebar(page).getByRole('tab', { name: 'Management' }).tap();
  await expectAnimals(page, names);
  expect(await loadRecords()).toEqual(expectedRecords);
});

test('Automatic shows tabs at 699 pt and the sidebar at 700 pt', async ({ page }) => {
  await page.setViewportSize({ width: 699, height: 900 });
  await page.goto('/');
  await expect(page.getByRole('tab')).toHaveCount(4);
  await expect(getSidebar(page)).toBeHidden();

  await page.setViewportSize({ width: 700, height: 900 });

  await expect(getSidebar(page).getByRole('tab')).toHaveCount(4);
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('changing the layout runs no SQL', async ({ page, account }) => {
  // The preview's SQLite runs in a worker, so every statement is a message to it.
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...messageArguments) {
      sessionStorage.sqlMessageCount = Number(sessionStorage.sqlMessageCount ?? 0) + 1;
      Reflect.apply(postMessage, this, messageArguments);
    };
  });
  const countSqlMessages = () => page.evaluate(() => Number(sessionStorage.sqlMessageCount));
  await account.addAnimal();
  await page.setViewportSize(TABLET_VIEWPORT);
  await page.goto('/settings/layout');
  await expect(getButton(page, 'Sync status: Up to date')).toBeVisible();
  await waitForSnapshot(page);
  let expectedCount = 0;
  await expect(async () => {
    const previousCount = expectedCount;
    expectedCount = await countSqlMessages();
    expect(expectedCount).toBe(previousCount);
  }).toPass({ intervals: [1000] });
  expect(expectedCount).toBeGreaterThan(0);

  for (const layout of ['Tab', 'Bubble', 'Split', 'Automatic'] as const) {
    await chooseLayout(page, layout);
  }

  expect(await countSqlMessages()).toBe(expectedCount);
});

test('Split on a narrow screen shows tabs and says why', async ({ page }) => {
  await page.goto('/settings/layout');
  await chooseLayout(page, 'Split');
  await expect(page.getByText('Split needs a screen at least 700 points wide')).toBeVisible();

  await getButton(page, 'Back').tap();

  await expect(page.getByRole('tab')).toHaveCount(4);
  await expect(getSidebar(page)).toBeHidden();
});

test('an open form keeps its values when the window crosses into Split', async ({ page }) => {
  await page.goto('/animals/new');
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill('Juniper');

  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(getSidebar(page)).toBeVisible();
  await expect(nameField).toHaveValue('Juniper');
});

test.describe('Split', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  for (const [area, path] of [
    ['Today', '/'],
    ['Records', '/records'],
  ] as const) {
    test(`choosing ${area} in the sidebar leaves a detail screen`, async ({ page }) => {
      await page.goto('/management');
      await getSidebar(page).getByRole('button', { name: 'Settings' }).tap();
      await getButton(page, 'Help').tap();

      await getSidebar(page).getByRole('tab', { name: area }).tap();

      await expect(page).toHaveURL(path);
      await expect(page.getByRole('heading', { name: area, exact: true })).toBeVisible();
      await expect(page.getByText('The four layouts')).toHaveCount(0);
    });
  }

  test('the chosen animal shows beside the grid with its card marked', async ({
    page,
    account,
  }) => {
    await account.addAnimal({ name: 'Juniper' });
    await account.addAnimal({ name: 'Mango' });
    await page.goto('/management');

    await getButton(page, 'Mango').tap();

    await expect(page.getByRole('heading', { name: 'Mango' })).toBeVisible();
    await expect(getButton(page, 'Mango')).toHaveAttribute('aria-current', 'true');
    await expect(getButton(page, 'Juniper')).toBeVisible();
  });

  test('Settings in the sidebar leaves a screen within Settings', async ({ page }) => {
    await page.goto('/settings/sync');

    await getSidebar(page).getByRole('button', { name: 'Settings' }).tap();

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('deleting the chosen animal closes its pane', async ({ page, account }) => {
    await account.addAnimal({ name: 'Juniper' });
    await account.addAnimal({ name: 'Mango' });
    await page.goto('/management');
    await getButton(page, 'Mango').tap();
    await getButton(page, 'More').tap();
    await page.getByRole('menuitem', { name: 'Delete' }).tap();

    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();

    await expect(page.getByText('Choose an animal')).toBeVisible();
    await expect(page).toHaveURL('/management');
  });

  test('narrowing the window keeps the chosen animal open', async ({ page, account }) => {
    await account.addAnimal({ name: 'Juniper' });
    await page.goto('/management');
    await getButton(page, 'Juniper').tap();

    await page.setViewportSize(PHONE_VIEWPORT);

    await expect(getButton(page, 'Juniper')).toBeHidden();
    await expect(page.getByRole('heading', { name: 'Juniper' })).toBeVisible();
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Juniper')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Management' })).toBeVisible();
  });
});

test.describe('Bubble', () => {
  test('every area opens from its bubble and has a way back home', async ({ page }) => {
    await openWithLayout(page, 'Bubble', '/');

    for (const area of ['Today', 'Schedule', 'Records', 'Management']) {
      await getButton(page, new RegExp(`^${area}`)).tap();
      await expect(page.getByRole('heading', { name: area, exact: true })).toBeVisible();
      await getButton(page, 'Home').tap();
      await expect(page.getByRole('heading', { name: 'Scutebook' })).toBeVisible();
    }
  });

  test('a link to an area opens it rather than the bubbles', async ({ page }) => {
    await openWithLayout(page, 'Bubble', '/management');

    await expect(page.getByText('Add your first animal')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });

  test('a bubble grows after a visit, not while its sheet is open', async ({ page }) => {
    await openWithLayout(page, 'Bubble', '/');
    const bubble = page.getByLabel('Shed', { exact: true }).first();
    const getWidth = async () => (await bubble.boundingBox())?.width ?? 0;
    const initialWidth = await getWidth();

    await bubble.tap();
    await expect(page.getByTestId('sheet').first()).toBeVisible();
    expect(await getWidth()).toBe(initialWidth);
    await getButton(page, 'Close').last().tap();

    await expect.poll(getWidth).toBeGreaterThan(initialWidth);
  });
});
