import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TaskIcon } from '@/components/task/task-icon';
import { addTask } from '@/domain/tasks/__tests__/task-fixture';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { TodayScreen } from '../today-screen';

// Each render of a row renders its icon.
jest.mock('@/components/task/task-icon', () => ({ TaskIcon: jest.fn(() => null) }));

test('a tick renders its own row and no other', async () => {
  const store = await openTestStore();
  for (const title of ['Change water', 'Check heat', 'Mist', 'Spot clean']) {
    await addTask(store, { title });
  }
  await renderScreen(TodayScreen, { store });
  const tick = await screen.findByRole('checkbox', { name: /Change water/ });
  jest.mocked(TaskIcon).mockClear();

  await userEvent.press(tick);
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(3));

  const renderedTitles = jest.mocked(TaskIcon).mock.calls.map(([{ task }]) => task.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['Change water']));
});
