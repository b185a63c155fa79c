import { getLabelLink } from '@/domain/labels/label-code';
import { createId } from '@/utils/id';

import { denyCamera, findAnimalIds } from '../support/animals';
import { chooseBackup, downloadFile } from '../support/data-transfer';
import { tapButton, waitForText } from '../support/locators';
import type { ScreenState } from '../support/screen-states';
import { showCodeToWebcam } from '../support/webcam';

export const screens: ScreenState[] = [
  {
    name: 'backup-and-export',
    account: 'demo',
    async open(page) {
      await page.goto('/settings/data');
      await waitForText(page, 'Everything');
    },
  },
  {
    name: 'backup-empty',
    account: 'empty',
    async open(page) {
      await page.goto('/settings/data');
      await waitForText(page, 'Nothing to back up yet');
    },
  },
  {
    name: 'restore',
    account: 'empty',
    async open(page, account) {
      const animalId = await account.addAnimal();
      await account.addRecord('weight', { animalId, date: new Date().toISOString(), grams: 1620 });
      await page.goto('/settings/data');
      await chooseBackup(page, await downloadFile(page, 'Create backup'));
      await waitForText(page, 'In this backup');
    },
  },
  {
    name: 'restore-refused',
    account: 'empty',
    async open(page) {
      await page.goto('/settings/data');
      await chooseBackup(page, Buffer.from('PK, truncated'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'labels',
    account: 'demo',
    async open(page) {
      await page.goto('/labels');
      await waitForText(page, 'Cutting lines');
    },
  },
  {
    name: 'labels-first-position',
    account: 'empty',
    async open(page, account) {
      await page.goto(`/labels?animalIds=${await account.addAnimal()}`);
      const row = page.getByRole('button', { name: /^Start at label/ });
      await row.tap();
      await page.getByRole('radio', { name: 'Label 6', exact: true }).tap();
      await row.tap();
      await page.getByRole('radio', { name: 'Label 6', checked: true }).waitFor();
    },
  },
  {
    name: 'labels-empty',
    account: 'empty',
    variants: ['light'],
    async open(page) {
      await page.goto('/labels?rackName=Rack A');
      await waitForText(page, 'No animals to label');
    },
  },
  {
    name: 'scan-unknown',
    account: 'empty',
    async open(page) {
      await showCodeToWebcam(page, getLabelLink(createId()));
      await page.goto('/scan');
      await waitForText(page, /isn’t in your collection/);
    },
  },
  {
    name: 'scan-denied',
    account: 'empty',
    async open(page) {
      await denyCamera(page);
      await page.goto('/scan');
      await waitForText(page, 'Camera access is off');
    },
  },
  {
    name: 'scan-in-round',
    account: 'demo',
    variants: ['light', 'dark'],
    async open(page, account) {
      const animalIds = await findAnimalIds(account, 'Juniper', 'Biscuit', 'Ember');
      await showCodeToWebcam(page, getLabelLink(animalIds[0] ?? ''));
      await page.goto(`/batch-feeding?animalIds=${animalIds.join()}`);
      await tapButton(page, 'Scan a label');
      await page.getByTestId('scan-highlight').waitFor();
    },
  },
];
