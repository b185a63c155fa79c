import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';

import { openBreedingStore } from '@/domain/breeding/__tests__/breeding-fixture';
import { loadPlanEvents } from '@/domain/breeding/plan-queries';
import { showToast } from '@/state/toast';

import { EventFormScreen } from '../plans/event-form-screen';
import { NewPlanScreen } from '../plans/plan-form-screen';

test('saving a log entry keeps a field that sync changed while the form was open', async () => {
  const { store, planId } = await openBreedingStore();
  const id = await store.addRecord('breedingEvent', { planId, kind: 'lock', date: '2027-02-01' });
  await renderScreen(EventFormScreen, { store, params: { id } });
  await userEvent.press(await screen.findByRole('radio', { name: 'Ovulation' }));

  await act(() => store.run((writer) => writer.update('breedingEvent', [id], { note: 'Synced' })));
  await userEvent.press(screen.getByRole('button', { name: 'Save entry' }));

  await screen.findByText('Pairing log updated');
  expect(await loadPlanEvents(store.database, planId)).toMatchObject([
    { kind: 'ovulation', note: 'Synced' },
  ]);
});

test('the choice of a female lists males last, with their sex', async () => {
  const { store } = await openBreedingStore();
  await renderScreen(NewPlanScreen, { store });

  await userEvent.press(await screen.findByRole('button', { name: /^Female, / }));

  const [firstOption, secondOption] = await screen.findAllByRole('radio');
  expect(firstOption).toHaveTextContent(/Juniper/);
  expect(secondOption).toHaveTextContent(/Atlas.*Male/);
});

test('opening a form hides the toast of an earlier write', async () => {
  showToast({ message: 'Pairing log updated' });

  await renderScreen(NewPlanScreen);

  await screen.findByRole('button', { name: 'Save plan' });
  expect(screen.queryByText('Pairing log updated')).toBeNull();
});
