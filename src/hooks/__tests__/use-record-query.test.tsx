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

test('a screen does not start from the stale result of a screen below it', async () => {
  const { store } = await renderScreen(CountScreen);
  await screen.findByText('Opened with 0');
  await act(() => router.push('/other'));
  await act(() => store.addAnimal());

  await act(() => router.push('/screen'));

  expect(await screen.findByText('Opened with 1')).toBeOnTheScreen();
});
