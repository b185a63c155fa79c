import { QueryObserver } from '@tanstack/react-query';

import { loadAnimalSummaries } from '@/domain/animals/animal-queries';
import { openTestStore } from '@dev/testing/test-store';

import { createRecordQueries } from '../record-queries';

let store;
let queries;
let loadCount;
let queryOptions;

beforeEach(async () => {
  store = await openTestStore();
  queries = createRecordQueries(store);
  loadCount = 0;
  const { id, database } = queries.getLoaderState(loadAnimalSummaries);
  queryOptions = {
    queryKey: [id],
    queryFn: () => {
      loadCount += 1;
      return loadAnimalSummaries(database);
    },
  };
});

afterEach(() => queries.client.clear());

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function observeQuery() {
  const observer = new QueryObserver(queries.client, queryOptions);
  observer.subscribe(() => {});
  return observer;
}

test('a write to a table that the query reads refreshes it', async () => {
  const observer = observeQuery();
  await flushPromises();

  await store.addAnimal({ name: 'Atlas' });
  await flushPromises();

  expect(observer.getCurrentResult().data).toMatchObject([{ name: 'Atlas' }]);
});

test('a write to another table does not run the query again', async () => {
  observeQuery();
  await flushPromises();

  await store.addRecord('setting', { key: 'weightUnit', value: 'oz' });
  await flushPromises();

  expect(loadCount).toBe(1);
});

test('a write during the first read is not missed', async () => {
  const write = Promise.withResolvers();
  const { queryFn } = queryOptions;
  queryOptions.queryFn = async () => (await Promise.all([queryFn(), write.promise]))[0];
  const observer = observeQuery();
  await flushPromises();

  await store.addAnimal({ name: 'Atlas' });
  write.resolve();
  await flushPromises();

  expect(observer.getCurrentResult().data).toMatchObject([{ name: 'Atlas' }]);
});

test('a write drops a stale result that no screen shows', async () => {
  await queries.client.fetchQuery(queryOptions);

  await store.addAnimal();

  expect(queries.client.getQueryData(queryOptions.queryKey)).toBeUndefined();
});
