import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { loadFeedSchedule, setFeedingInterval } from '@/domain/tasks/feed-schedule';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { EditTaskScreen } from '../edit-task-screen';

test('a new title keeps the interval that another device set while the form was open', async () => {
  const store = await openTestStore();
  const animalId = await store.addAnimal();
  await store.write((writer) => setFeedingInterval(writer, [animalId], 7));
  const { id } = await loadFeedSchedule(store.database, animalId);
  const { getPathname } = await renderScreen(EditTaskScreen, { store, params: { id } });
  await userEvent.type(await screen.findByLabelText('Title'), ' a rat');
  await act(() => store.write((writer) => setFeedingInterval(writer, [animalId], 14)));

  await userEvent.press(screen.getByRole('button', { name: 'Save task' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(await loadFeedSchedule(store.database, animalId)).toMatchObject({
    title: 'Feed a rat',
    repeatDays: 14,
  });
});
