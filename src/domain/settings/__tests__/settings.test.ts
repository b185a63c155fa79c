import { openTestStore } from '@dev/testing/test-store';

import { loadSettings, saveSetting } from '../settings';

test('both privacy toggles start off', async () => {
  const store = await openTestStore();

  expect(await loadSettings(store.database)).toMatchObject({
    shareQuality: false,
    shareTrends: false,
  });
});

test('the latest value of a setting replaces the earlier one', async () => {
  const store = await openTestStore();
  await store.run((writer) => saveSetting(writer, 'shareTrends', true));
  await store.run((writer) => saveSetting(writer, 'shareTrends', false));

  expect((await loadSettings(store.database)).shareTrends).toBe(false);
});

test('a unit that this version does not know reads as the default', async () => {
  const store = await openTestStore();
  await store.addRecord('setting', { key: 'weightUnit', value: 'lb' });

  expect((await loadSettings(store.database)).weightUnit).toBe('g');
});
