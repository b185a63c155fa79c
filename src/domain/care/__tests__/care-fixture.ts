import { logFeedings } from '../feeding-actions';

export function toInstant(localTime) {
  return new Date(localTime).toISOString();
}

export function buildFeeding(animalId, fields = {}) {
  const date = toInstant('2027-05-01T18:00');
  return { animalId, date, foodLabel: 'Small rat', quantity: 1, accepted: 'eaten', ...fields };
}

/** Logs one feeding a day from 1 April, with each of `fieldSets` in turn. */
export function logDailyFeedings(store, animalId, fieldSets) {
  const inputs = fieldSets.map((fields, index) =>
    buildFeeding(animalId, { date: new Date(2027, 3, 1 + index, 18).toISOString(), ...fields }),
  );
  return store.run((writer) => logFeedings(writer, inputs));
}

export function loadAll(store, type) {
  return store.database.selectFrom(type).selectAll().execute();
}
