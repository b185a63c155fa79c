import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';

import { loadHatchlings, openBreedingStore } from '@/domain/breeding/__tests__/breeding-fixture';

import { ClutchDetailScreen } from '../clutches/clutch-detail-screen';
import { HatchScreen } from '../clutches/hatch-screen';

test('a selected egg can be marked as fertile', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch();
  await renderScreen(ClutchDetailScreen, { store, params: { id: clutchId } });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Egg 1 · Incubating' }));
  await userEvent.press(screen.getByRole('button', { name: 'Mark as fertile' }));

  expect(await screen.findByRole('checkbox', { name: 'Egg 1 · Fertile' })).toBeOnTheScreen();
});

test('the hatch form hatches only the eggs that it was opened with', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId, eggIds } = await addClutch();
  await renderScreen(HatchScreen, { store, params: { id: clutchId, eggIds: eggIds[1] ?? '' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Hatch 1 egg' }));

  await waitFor(async () => {
    expect(await loadHatchlings(store)).toMatchObject([{ name: '27-JA-02' }]);
  });
});
