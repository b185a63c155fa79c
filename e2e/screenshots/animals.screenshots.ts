import path from 'node:path';

import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/account';
import { chooseFromLibrary, chooseMenuItem, denyCamera, findAnimalIds } from '../support/animals';
import { goOffline } from '../support/device';
import { waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';

const DEMO_PHOTO_DIRECTORY = process.env.DEMO_PHOTO_DIRECTORY;
const PHOTO_PATHS = DEMO_PHOTO_DIRECTORY
  ? [1, 2, 3].map((number) => path.join(DEMO_PHOTO_DIRECTORY, `ball-python-${number}.jpg`))
  : ['icon', 'icon-dark', 'icon-tinted'].map((name) =>
      path.join(__dirname, `../../assets/images/${name}.png`),
    );

type Open = ScreenState['open'];

function defineState(name: string, account: ScreenState['account'], ...steps: Open[]): ScreenState {
  return {
    name,
    account,
    async open(page, testAccount) {
      for (const step of steps) await step(page, testAccount);
    },
  };
}

const visit = (url: string) => (page: Page) => page.goto(url);
const awaitText = (text: string | RegExp) => (page: Page) => waitForText(page, text);
const tapButton = (name: string | RegExp) => (page: Page) =>
  page.getByRole('button', { name }).first().tap();
const tapRadio = (name: string) => (page: Page) => page.getByRole('radio', { name }).tap();
const chooseItem = (menuName: string, itemName: string) => (page: Page) =>
  chooseMenuItem(page, menuName, itemName);

const openDemoAnimal = (name: string) => async (page: Page, account: TestAccount) => {
  await page.goto(`/animals/${await findAnimalIds(account, name)}`);
  await page.getByText('Any time').waitFor();
};

async function openNewAnimal(page: Page, account: TestAccount) {
  await page.goto(`/animals/${await account.addAnimal({ name: 'Fern' })}`);
  await page.getByText('No records yet').waitFor();
}

const scrollTo = (text: string) => (page: Page) =>
  page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function fillGallery(page: Page) {
  await chooseFromLibrary(page, PHOTO_PATHS);
  await page.getByText('3 photos added').waitFor();
  await page.reload();
  await page.getByRole('button', { name: /^Cover photo/ }).waitFor();
}

async function openComparison(page: Page, account: TestAccount) {
  const animalIds = await findAnimalIds(account, 'Juniper', 'Atlas', 'Olive', 'Saffron');
  await page.goto(`/compare?animalIds=${animalIds}`);
  await page.getByText('Last shed').waitFor();
}

const openGrid = [visit('/management'), awaitText('Atlas')];
const openJuniper = openDemoAnimal('Juniper');
const openGallery = [openNewAnimal, tapButton('Photos'), awaitText('No photos yet')];

export const screens: ScreenState[] = [
  defineState('grid', 'demo', ...openGrid),
  defineState('grid-list', 'demo', ...openGrid, chooseItem('Sort and view', 'Show as a list')),
  defineState('grid-selection', 'demo', ...openGrid, tapButton('Select animals'), (page) =>
    page.getByRole('checkbox', { name: 'Atlas' }).tap(),
  ),
  defineState('grid-empty', 'empty', visit('/management'), awaitText('Add your first animal')),
  defineState(
    'grid-no-matches',
    'demo',
    ...openGrid,
    (page) => page.getByPlaceholder('Name, morph, ID or tub').fill('axolotl'),
    awaitText('No matches'),
  ),
  defineState('form', 'empty', visit('/animals/new'), awaitText('Save animal')),
  defineState('form-edit', 'demo', openJuniper, chooseItem('More', 'Edit'), awaitText('Morph')),
  defineState(
    'form-invalid',
    'empty',
    visit('/animals/new'),
    (page) => chooseFromLibrary(page, PHOTO_PATHS.slice(0, 1)),
    (page) => page.getByRole('button', { name: 'Remove photo' }).waitFor(),
    tapButton('Save animal'),
    awaitText('Fill this in.'),
  ),
  defineState(
    'form-camera-denied',
    'empty',
    denyCamera,
    visit('/animals/new'),
    tapButton('Take photo'),
    awaitText('Open settings'),
  ),
  defineState('form-species', 'demo', visit('/animals/new'), tapButton(/^Species/)),
  defineState(
    'form-species-offline',
    'empty',
    visit('/animals/new'),
    tapButton(/^Species/),
    goOffline,
    (page) => page.getByPlaceholder('Common or scientific name').fill('Mourning gecko'),
    awaitText('The species list needs a connection.'),
  ),
  defineState('detail', 'demo', openJuniper),
  defineState('detail-chart', 'demo', openJuniper, scrollTo('Weight trend'), (page) =>
    page.getByRole('img', { name: /^Weight:/ }).tap(),
  ),
  defineState('detail-timeline', 'demo', openDemoAnimal('Olive'), scrollTo('Timeline')),
  defineState('detail-profile', 'demo', openJuniper, tapRadio('Profile'), scrollTo('Edit profile')),
  defineState('detail-empty', 'empty', openNewAnimal),
  defineState('detail-deceased', 'demo', openDemoAnimal('Nox')),
  defineState(
    'detail-mark-deceased',
    'empty',
    openNewAnimal,
    chooseItem('More', 'Mark as deceased'),
  ),
  defineState(
    'detail-delete',
    'demo',
    openDemoAnimal('Rusty'),
    chooseItem('More', 'Delete'),
    awaitText('Delete Rusty?'),
  ),
  defineState('detail-not-found', 'empty', visit('/animals/none'), awaitText('Nothing here')),
  defineState('gallery-empty', 'empty', ...openGallery),
  defineState('gallery', 'empty', ...openGallery, fillGallery),
  defineState('viewer', 'empty', ...openGallery, fillGallery, tapButton(/^Cover photo/)),
  defineState('compare', 'demo', openComparison),
  defineState('compare-by-age', 'demo', openComparison, tapRadio('By age')),
  defineState(
    'compare-limit',
    'demo',
    openComparison,
    tapButton('Add or remove animals'),
    (page) => page.getByRole('checkbox', { name: 'Basil' }).tap(),
    awaitText('Compare up to four animals.'),
  ),
  defineState('compare-empty', 'empty', visit('/compare'), awaitText('Add your first animal')),
  defineState('compare-choice', 'demo', visit('/compare'), awaitText(/^Choose two to four/)),
  defineState('records', 'demo', visit('/records'), awaitText(/open plans?$/)),
  defineState('records-empty', 'empty', visit('/records'), awaitText('Compare')),
  defineState('history', 'demo', visit('/history'), awaitText('Any time')),
  defineState(
    'history-dates',
    'demo',
    visit('/history'),
    chooseItem('Dates, Any time', 'Choose dates…'),
  ),
  defineState('history-empty', 'empty', visit('/history'), awaitText('No records yet')),
];
