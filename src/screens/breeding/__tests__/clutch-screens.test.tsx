import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';

import { loadHatchlings, openBreedingStore } from '@/domain/breeding/__tests__/breeding-fixture';
import { loadClutchDetail } from '@/domain/breeding/clutch-queries';
import { createPlan, setPlanState } from '@/domain/breeding/plan-actions';
import { loadTaskSeries } from '@/domain/tasks/task-queries';

import { ClutchDetailScreen } from '../clutches/clutch-detail-screen';
import { EditClutchScreen } from '../clutches/edit-clutch-screen';
import { HatchScreen } from '../clutches/hatch-screen';
import { NewClutchScreen } from '../clutches/new-clutch-screen';

test('a selected egg can be marked as fertile', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch();
  await renderScreen(ClutchDetailScreen, { store, params: { id: clutchId } });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Egg 1 · Incubating' }));
  await userEvent.press(screen.getByRole('button', { name: 'Mark as fertile' }));

  expect(await screen.findByRole('checkbox', { name: 'Egg 1 · Fertile' })).toBeOnTheScreen();
});

test('the choice of a mother lists a gravid female first', async () => {
  const { store, planId } = await openBreedingStore();
  await store.addAnimal({ name: 'Amber', sex: 'female' });
  await store.run((writer) => setPlanState(writer, planId, 'gravid'));
  await renderScreen(NewClutchScreen, { store });

  const [firstRow] = await screen.findAllByRole('button', { name: /Amber|Juniper/ });

  expect(firstRow).toHaveTextContent(/Juniper.*Gravid/);
});

test('finishing a due egg check schedules the next one', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch();
  await renderScreen(ClutchDetailScreen, { store, params: { id: clutchId } });

  await userEvent.press(await screen.findByRole('button', { name: 'Done' }));

  await screen.findByText('Eggs checked');
  expect(await loadTaskSeries(store.database, { clutchId })).toMatchObject([
    { dueOn: '2027-05-16' },
  ]);
});

test('the hatch form hatches only the eggs that it was opened with', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId, eggIds } = await addClutch();
  await renderScreen(HatchScreen, { store, params: { id: clutchId, eggIds: eggIds[1] ?? '' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Hatch 1 egg' }));

  await screen.findByText('1 hatchling added');
  expect(await loadHatchlings(store)).toMatchObject([{ name: '27-JA-02' }]);
});

test('a clutch moved to another plan takes the male of that plan as its sire', async () => {
  const { store, planInput, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch();
  const maleId = await store.addAnimal({ name: 'Onyx', sex: 'male' });
  const planId = await store.run((writer) => createPlan(writer, { ...planInput, maleId }));
  await renderScreen(EditClutchScreen, { store, params: { id: clutchId } });

  await userEvent.press(await screen.findByRole('button', { name: 'Plan, Atlas, 2027' }));
  await userEvent.press(screen.getByRole('menuitem', { name: 'Onyx, 2027' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save clutch' }));

  await screen.findByText('Clutch saved');
  expect(await loadClutchDetail(store.database, clutchId)).toMatchObject({
    planId,
    sireId: maleId,
  });
});

test('saving a clutch keeps a field that sync changed while the form was open', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch();
  await renderScreen(EditClutchScreen, { store, params: { id: clutchId } });
  await userEvent.clear(await screen.findByLabelText('Incubation'));
  await userEvent.type(screen.getByLabelText('Incubation'), '55');

  await act(() =>
    store.run((writer) => writer.update('clutch', [clutchId], { layDate: '2027-03-02' })),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Save clutch' }));

  await screen.findByText('Clutch saved');
  expect(await loadClutchDetail(store.database, clutchId)).toMatchObject({
    incubationDays: 55,
    layDate: '2027-03-02',
  });
});

test('a litter corrected to eggs that have not hatched incubates them for 60 days', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch({ incubationDays: 0 });
  await renderScreen(EditClutchScreen, { store, params: { id: clutchId } });

  await userEvent.press(await screen.findByRole('radio', { name: 'Eggs' }));
  await fireEvent(screen.getByLabelText('Delete its 2 young'), 'valueChange', true);
  await userEvent.press(screen.getByRole('button', { name: 'Save clutch' }));

  await screen.findByText('Clutch saved');
  expect(await loadClutchDetail(store.database, clutchId)).toMatchObject({
    incubationDays: 60,
    eggCounts: { incubating: 2, hatched: 0 },
  });
});

test('the outcome picker closes before the gene editor opens', async () => {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch({ goodCount: 1 });
  await renderScreen(HatchScreen, { store, params: { id: clutchId } });

  await userEvent.press(await screen.findByRole('button', { name: /^Genes, / }));
  await userEvent.press(await screen.findByRole('button', { name: 'Enter other genes' }));

  expect(await screen.findByRole('button', { name: 'Use these genes' })).toBeOnTheScreen();
  expect(screen.queryByText('Possible outcomes')).toBeNull();
});
