import type { Page } from '@playwright/test';

import { createWorkbook } from '@dev/testing/workbook';

import { openImportFile } from '../support/import';
import { tapButton, waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';

const COLLECTION = [
  'Snake room 2026',
  'Name,Species,Genetics,Gender,DOB,Weight (g),Tub,Father,Bought from',
  'Saffron,Ball python,Banana Enchi,1.0,3/4/2022,980,A1,,Spring expo',
  'Marble,Ball python,Pastel het Clown,0.1,6/7/2021,1620,A2,,',
  'Pepper,Corn snake,Anery Motley,F,2023,310,B1,Onyx,',
  'Biscuit,Western hognose,Conda,M,6/2024,64,B2,,Rescue',
  'Clover,Ball python,Enchi,?,5/8/2025,142,A3,Saffron,',
  'Fennel,Corn snake,Amel,M,last spring,220,B3,,',
  'Olive,Leopard gecko,Mack Snow,F,2024,heavy,C1,,',
  ',Ball python,Normal,,,,A4,,',
].join('\n');

async function openPreview(page: Page): Promise<void> {
  await openImportFile(page, 'Snake room.csv', COLLECTION);
  await page.getByRole('radio', { name: /3 April|April 3/ }).tap();
  await tapButton(page, 'Preview');
  await waitForText(page, 'Row 8');
}

export const screens: ScreenState[] = [
  {
    name: 'choose-file',
    account: 'empty',
    async open(page) {
      await page.goto('/import');
      await waitForText(page, 'Bring your records along');
    },
  },
  {
    name: 'reading',
    account: 'empty',
    async open(page) {
      await page.goto('/import');
      // The job lasts while the file chooser is open.
      await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Choose a file')]);
      await page.getByRole('progressbar', { name: 'Reading the file' }).waitFor();
    },
  },
  {
    name: 'unreadable-file',
    account: 'empty',
    async open(page) {
      await openImportFile(page, 'Snake room.csv', Buffer.from('Name\nZoë', 'latin1'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sheets',
    account: 'empty',
    async open(page) {
      const workbook = createWorkbook({
        Collection: [['Name', 'Species', 'Morph', 'Sex']],
        'Weights 2026': [['Animal', 'Date', 'Weight (g)']],
        'Feeding log': [['Date', 'Animal', 'Prey', 'Ate?']],
      });
      await openImportFile(page, 'Snake room.xlsx', workbook);
      await waitForText(page, 'Which sheet?');
    },
  },
  {
    name: 'columns',
    account: 'empty',
    async open(page) {
      await openImportFile(page, 'Snake room.csv', COLLECTION);
      await waitForText(page, 'Which date is 3/4/2022?');
    },
  },
  { name: 'preview-problems', account: 'empty', open: openPreview },
  {
    name: 'preview-new',
    account: 'empty',
    async open(page) {
      await openPreview(page);
      await page.getByRole('radio', { name: 'New, 5' }).tap();
      await waitForText(page, 'Pepper');
    },
  },
  {
    name: 'done',
    account: 'empty',
    async open(page) {
      await openPreview(page);
      await tapButton(page, 'Import 5 animals');
      await waitForText(page, '5 animals imported');
    },
  },
];
