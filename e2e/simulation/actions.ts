import type { RecordType } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { Tables } from '@/database/tables';
import * as animals from '@/domain/animals/animal-actions';
import { deleteAnimal } from '@/domain/animals/animal-deletion';
import { deleteClutch, recordClutch } from '@/domain/breeding/clutch-actions';
import { deleteEggs, setEggStates } from '@/domain/breeding/egg-actions';
import { hatchEggs } from '@/domain/breeding/hatching';
import { createEvent, createPlan, deletePlan } from '@/domain/breeding/plan-actions';
import { createCareRecords } from '@/domain/care/care-records';
import { deleteFeeding, logFeedings, updateFeeding } from '@/domain/care/feeding-actions';
import { logHealthEvents } from '@/domain/care/health-actions';
import { logNote } from '@/domain/care/note-actions';
import { logWeight } from '@/domain/care/weight-actions';
import { createEnclosure } from '@/domain/enclosures/enclosure-actions';
import { deleteEnclosures } from '@/domain/enclosures/enclosure-deletion';
import { saveReading } from '@/domain/enclosures/readings';
import * as inventory from '@/domain/inventory/inventory-actions';
import { savePayment } from '@/domain/sales/payment-actions';
import { saveRefund } from '@/domain/sales/refund-actions';
import { cancelSale, createSale, deleteSale } from '@/domain/sales/sale-actions';
import { saveSetting } from '@/domain/settings/settings';
import { completeTask } from '@/domain/tasks/complete-task';
import { setFeedingInterval } from '@/domain/tasks/feed-schedule';
import * as tasks from '@/domain/tasks/task-actions';
import { addCalendarDays, type CalendarDate } from '@/utils/calendar-date';
import { WEIGHT_UNITS } from '@/utils/weight-unit';

import type { Random } from './random';

export interface ActionContext {
  random: Random;
  /** Unique to this action, so that no two saved versions look alike. */
  text: string;
  date: string;
  today: CalendarDate;
  drawRow<Type extends RecordType>(type: Type): Promise<Tables[Type]>;
  /** For `task`, the id of an open task. */
  drawId(type: RecordType): Promise<string>;
}

export type RandomAction = (writer: RecordWriter, context: ActionContext) => Promise<unknown>;

/** Run in this order, they give every other action a record to work on. */
export const CREATING_ACTIONS: Record<string, RandomAction> = {
  createAnimals: async (writer, { text }) => {
    for (const sex of ['female', 'male', 'unknown'] as const)
      await animals.createAnimal(writer, { name: text, sex });
  },
  createEnclosure: (writer, { text }) => createEnclosure(writer, { name: text, kind: 'tub' }),
  createItem: (writer, { text }) =>
    inventory.createItem(writer, { name: text, category: 'food', unit: '', quantity: 20 }),
  logFeeding: async (writer, { text, date, drawId }) => {
    const [animalId, inventoryItemId] = [await drawId('animal'), await drawId('inventoryItem')];
    const meal = { foodLabel: text, quantity: 1, inventoryItemId };
    await logFeedings(writer, [{ ...meal, animalId, date, accepted: 'eaten' }]);
  },
  scheduleFeeding: async (writer, { random, drawRow }) =>
    setFeedingInterval(writer, [(await drawRow('feeding')).animalId], 1 + random.drawInteger(14)),
  createTask: async (writer, { text, today, drawId }) =>
    tasks.createTasks(writer, { type: 'clean', title: text, dueOn: today, repeatDays: 7 }, [
      { enclosureId: await drawId('enclosure') },
    ]),
  createPlan: async (writer, { text, drawId }) => {
    const [femaleId, maleId] = [await drawId('animal'), await drawId('animal')];
    await createPlan(writer, { femaleId, maleId, season: text, notes: null });
  },
  recordClutch: async (writer, { today, drawId }) => {
    const parents = { planId: null, damId: await drawId('animal'), sireId: null };
    const incubation = { incubationDays: 60, incubationTempC: null, enclosureId: null };
    const clutch = { ...parents, ...incubation, layDate: addCalendarDays(today, -60) };
    await recordClutch(writer, clutch, { goodCount: 2, lostCount: 0, slugCount: 0 });
  },
  createSale: async (writer, { text, today, drawId }) => {
    const lines = [{ animalId: await drawId('animal'), description: text, price: '100' }];
    await createSale(writer, { soldOn: today, buyerLabel: text, currency: 'USD', lines });
  },
};

/** Two devices that do one of these to the same record generate the same id. */
export const GENERATING_ACTIONS: Record<string, RandomAction> = {
  completeTask: async (writer, { drawId }) => completeTask(writer, await drawId('task')),
  hatchEgg: async (writer, { text, today, drawRow }) => {
    const { id, clutchId } = await drawRow('egg');
    await hatchEggs(writer, clutchId, [{ eggId: id, hatchDate: today, animal: { name: text } }]);
  },
};

export const ALL_ACTIONS: Record<string, RandomAction> = {
  ...CREATING_ACTIONS,
  ...GENERATING_ACTIONS,

  renameAnimal: async (writer, { text, drawId }) =>
    animals.updateAnimal(writer, await drawId('animal'), { name: text }),
  moveAnimal: async (writer, { drawId }) =>
    animals.moveAnimals(writer, [await drawId('animal')], await drawId('enclosure')),
  archiveAnimal: async (writer, { drawId }) =>
    animals.archiveAnimals(writer, [await drawId('animal')]),
  deleteAnimal: async (writer, { drawId }) => deleteAnimal(writer, await drawId('animal')),

  updateFeeding: async (writer, { text, drawId }) =>
    updateFeeding(writer, await drawId('feeding'), { note: text, quantity: 2 }),
  deleteFeeding: async (writer, { drawId }) => deleteFeeding(writer, await drawId('feeding')),
  logWeight: async (writer, { date, drawId }) =>
    logWeight(writer, { animalId: await drawId('animal'), date, grams: 93.5 }),
  logShed: async (writer, { date, drawId }) =>
    createCareRecords(writer, 'shed', [
      { animalId: await drawId('animal'), date, quality: 'complete' },
    ]),
  logHealthEvent: async (writer, { text, date, today, drawId }) => {
    const event = { date, description: text, followUpDate: addCalendarDays(today, 7) };
    await logHealthEvents(writer, [{ ...event, type: 'vet', animalId: await drawId('animal') }]);
  },
  logNote: async (writer, { text, date, drawId }) =>
    logNote(writer, { animalId: await drawId('animal'), date, kind: 'general', text }),

  updateTask: async (writer, { text, drawId }) =>
    tasks.updateTask(writer, await drawId('task'), { title: text, repeatDays: 3 }),
  skipTask: async (writer, { drawId }) => tasks.skipTasks(writer, [await drawId('task')]),
  snoozeTask: async (writer, { drawId }) => tasks.snoozeTasks(writer, [await drawId('task')]),
  pauseTask: async (writer, { drawId }) => tasks.pauseTask(writer, await drawId('task')),
  endTask: async (writer, { drawId }) => tasks.endTask(writer, await drawId('task')),

  saveReading: async (writer, { date, drawId }) =>
    saveReading(writer, {
      enclosureId: await drawId('enclosure'),
      at: date,
      tempC: 31,
      humidity: 60,
    }),
  deleteEnclosure: async (writer, { drawId }) =>
    deleteEnclosures(writer, [await drawId('enclosure')]),

  adjustStock: async (writer, { random, drawId }) => {
    const inventoryItemId = await drawId('inventoryItem');
    const kind = random.drawItem(inventory.ADJUSTMENT_KINDS);
    await inventory.adjustStock(writer, { inventoryItemId, kind, quantity: 5 });
  },
  deleteItem: async (writer, { drawId }) =>
    inventory.deleteItem(writer, await drawId('inventoryItem')),

  logPairing: async (writer, { text, today, drawId }) =>
    createEvent(writer, {
      planId: await drawId('breedingPlan'),
      date: today,
      kind: 'lock',
      note: text,
    }),
  deletePlan: async (writer, { drawId }) => deletePlan(writer, await drawId('breedingPlan')),
  setEggState: async (writer, { random, drawId }) =>
    setEggStates(writer, [await drawId('egg')], random.drawItem(['fertile', 'died'])),
  deleteEgg: async (writer, { drawId }) => deleteEggs(writer, [await drawId('egg')]),
  deleteClutch: async (writer, { drawId }) => deleteClutch(writer, await drawId('clutch')),

  savePayment: async (writer, { text, date, drawId }) =>
    savePayment(writer, { saleId: await drawId('sale'), at: date, amount: '60', method: text }),
  saveRefund: async (writer, { text, date, drawRow }) => {
    const { saleId } = await drawRow('payment');
    await saveRefund(writer, {
      saleId,
      at: date,
      amount: '60',
      returnedAnimalId: null,
      reason: text,
    });
  },
  cancelSale: async (writer, { drawId }) => cancelSale(writer, await drawId('sale')),
  deleteSale: async (writer, { drawId }) => deleteSale(writer, await drawId('sale')),

  saveSetting: (writer, { random }) =>
    saveSetting(writer, 'weightUnit', random.drawItem(WEIGHT_UNITS)),
};

/** More records than one push or one page holds. */
export const logManyWeights: RandomAction = async (writer, { date, drawId }) => {
  const weight = { animalId: await drawId('animal'), date, grams: 120 };
  await createCareRecords(writer, 'weight', Array<typeof weight>(1100).fill(weight));
};
