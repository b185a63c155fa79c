import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';

import { QueryView } from '@/components/query-view';
import { Text } from '@/components/text';
import { loadAnimalSummaries } from '@/domain/animals/animal-queries';
import { renderScreen } from '@dev/testing/render-screen';

import { useRecordQuery } from '../use-record-query';

function InitialCount({ animals }) {
  const [initialCount] = useState(animals.length);
  return <Text>{`Opened with ${initialCount}`}</Text>;
}

function CountScreen() {
  return (
    <QueryView query={useRecordQuery(loadAnimalSummaries)}>
      {(animals) => <InitialCount animals={animals} />}
    </QueryView>
  );
}

test('a covered screen reads once when it returns, however many writes it missed', async () => {
  const loadAnimals = jest.fn(loadAnimalSummaries);
  const { store } = await renderScreen(function LiveCountScreen() {
    return <Text>{`Showing ${useRecordQuery(loadAnimals).data?.length}`}</Text>;
  });
  await screen.findByText('Showing 0');
  await act(() => router.push('/other'));
  loadAnimals.mockClear();
  await act(() => store.addAnimal());
  await act(() => store.addAnimal());

  await act(() => router.back());

  await screen.findByText('Showing 2');
  expect(loadAnimals).toHaveBeenCalledTimes(1);
});

test('a screen does not start from the stale result of a screen below it', async () => {
  const { store } = await renderScreen(CountScreen);
  await screen.findByText('Opened with 0');
  await act(() => router.push('/other'));
  await act(() => store.addAnimal());

  await act(() => router.push('/screen'));

  expect(await screen.findByText('Opened with 1')).toBeOnTheScreen();
});
