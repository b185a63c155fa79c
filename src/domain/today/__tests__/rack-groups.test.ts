import { groupByRackTask } from '../rack-groups';

function buildTasks(taskCount, fields = {}) {
  const task = { type: 'clean', title: 'Clean', rackName: 'Rack A', animalId: null, ...fields };
  return Array.from({ length: taskCount }, (_, index) => ({ ...task, id: `${index}` }));
}

function getRowSizes(tasks) {
  return groupByRackTask(tasks).map((row) => row.tasks?.length ?? 1);
}

test('four equal tasks in one rack become one row', () => {
  expect(getRowSizes(buildTasks(4))).toEqual([4]);
});

test('three equal tasks keep their rows', () => {
  expect(getRowSizes(buildTasks(3))).toEqual([1, 1, 1]);
});

test.each([
  ['another rack', { rackName: 'Rack B' }],
  ['another title', { title: 'Deep clean' }],
  ['another type', { type: 'custom' }],
])('tasks with %s form their own group', (_difference, fields) => {
  expect(getRowSizes([...buildTasks(4), ...buildTasks(5, fields)])).toEqual([4, 5]);
});

test.each([
  ['tasks outside a rack', { rackName: null }],
  ['feedings', { type: 'feed', title: 'Feed', animalId: 'atlas' }],
])('%s are never grouped', (_kind, fields) => {
  expect(getRowSizes(buildTasks(4, fields))).toEqual([1, 1, 1, 1]);
});
