import type { Device } from './support/device.js';
import {
  createPhoto,
  createTombstone,
  createWeight,
  editRecord,
  shiftRecord,
} from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();
const weight = createWeight();
const laterWeight = editRecord(weight, { grams: 130 });
let device: Device;

beforeEach(async () => {
  device = await client.signIn();
});

it('replaces a record with a later version', async () => {
  await device.push(weight);
  expect(await device.push(laterWeight)).toEqual({ rejected: [], superseded: [] });
  expect(await device.pullAll()).toEqual([laterWeight]);
});

it('returns the stored version of a record that lost', async () => {
  await device.push(laterWeight);
  expect((await device.push(weight)).superseded).toEqual([laterWeight]);
  expect(await device.pullAll()).toEqual([laterWeight]);
});

it('keeps the stored record on a tie', async () => {
  await device.push(weight);
  const reply = await device.push({ ...laterWeight, updatedAt: weight.updatedAt });
  expect(reply.superseded).toEqual([weight]);
});

it('stores nothing when a push is repeated', async () => {
  await device.push(weight);
  const { cursor } = await device.pull();
  expect((await device.push(weight)).rejected).toEqual([]);
  expect(await device.pullAll(cursor)).toEqual([]);
});

it('keeps the latest of concurrent versions', async () => {
  const versions = Array.from({ length: 20 }, (_, index) => shiftRecord(weight, index));
  await Promise.all(versions.toReversed().map((version) => device.push(version)));
  expect(await device.pullAll()).toEqual([versions.at(-1)]);
});

it.each([
  ['ascending', [weight, laterWeight]],
  ['descending', [laterWeight, weight]],
  ['mixed-case', [weight, { ...laterWeight, id: weight.id.toUpperCase() }]],
])('keeps the later of two %s versions in one batch', async (_name, versions) => {
  await device.push(...versions);
  expect(await device.pullAll()).toEqual([laterWeight]);
});

it('rejects a change of type', async () => {
  await device.push(weight);
  const reply = await device.push({ ...shiftRecord(createPhoto(), 1), id: weight.id });
  expect(reply.rejected).toEqual([{ index: 0, reason: expect.stringMatching(/^type:/) }]);
});

describe('tombstones', () => {
  const tombstone = createTombstone(weight);

  it('pulls a deleted record without its data', async () => {
    await device.push(weight);
    await device.push(tombstone);
    expect(await device.pullAll()).toEqual([tombstone]);
  });

  it('supersedes an earlier version that arrives after the delete', async () => {
    await device.push(tombstone);
    expect((await device.push(weight)).superseded).toEqual([tombstone]);
  });

  it('restores the record on a later edit', async () => {
    await device.push(weight, tombstone);
    await device.push(shiftRecord(weight, 2));
    expect(await device.pullAll()).toEqual([shiftRecord(weight, 2)]);
  });
});

describe('isCreateOnly', () => {
  it('creates a record that does not exist', async () => {
    await device.push({ ...weight, isCreateOnly: true });
    expect(await device.pullAll()).toEqual([weight]);
  });

  it('keeps a live stored record, even an earlier one', async () => {
    await device.push(weight);
    expect((await device.push({ ...laterWeight, isCreateOnly: true })).superseded).toEqual([
      weight,
    ]);
  });

  it('yields to an earlier edit that arrives after it', async () => {
    await device.push({ ...laterWeight, isCreateOnly: true });
    await device.push(weight);
    expect(await device.pullAll()).toEqual([weight]);
  });

  it('no longer yields once it has been edited', async () => {
    await device.push({ ...weight, isCreateOnly: true });
    await device.push(laterWeight);
    expect((await device.push(weight)).superseded).toEqual([laterWeight]);
  });

  it('survives an earlier tombstone that arrives after it', async () => {
    await device.push({ ...shiftRecord(weight, 2), isCreateOnly: true });
    await device.push(createTombstone(weight));
    expect(await device.pullAll()).toEqual([shiftRecord(weight, 2)]);
  });

  it('replaces an earlier tombstone', async () => {
    await device.push(createTombstone(weight));
    await device.push({ ...shiftRecord(weight, 2), isCreateOnly: true });
    expect(await device.pullAll()).toEqual([shiftRecord(weight, 2)]);
  });
});

describe('replacesSince', () => {
  const undoFields = { isCreateOnly: true, replacesSince: laterWeight.updatedAt };
  const tombstone = createTombstone(shiftRecord(weight, 10));
  const undo = { ...tombstone, ...undoFields };

  it('deletes the generated version that it names', async () => {
    await device.push({ ...laterWeight, isCreateOnly: true });
    await device.push(undo);
    expect(await device.pullAll()).toEqual([tombstone]);
  });

  it('replaces the generated version that it names', async () => {
    await device.push({ ...laterWeight, isCreateOnly: true });
    await device.push({ ...shiftRecord(weight, 10), ...undoFields });
    expect(await device.pullAll()).toEqual([shiftRecord(weight, 10)]);
  });

  it('spares a version that another device generated earlier', async () => {
    await device.push({ ...weight, isCreateOnly: true });
    expect((await device.push(undo)).superseded).toEqual([weight]);
  });

  it('spares an edited version', async () => {
    await device.push(laterWeight);
    expect((await device.push(undo)).superseded).toEqual([laterWeight]);
  });

  it('yields to an earlier version that arrives after it', async () => {
    await device.push(undo);
    await device.push(weight);
    expect(await device.pullAll()).toEqual([weight]);
  });

  it('yields to an earlier generated version that arrives after it', async () => {
    await device.push(undo);
    await device.push({ ...weight, isCreateOnly: true });
    expect(await device.pullAll()).toEqual([weight]);
  });

  it('holds against a late repeat of the push that it undid', async () => {
    await device.push({ ...laterWeight, isCreateOnly: true });
    await device.push(undo);
    await device.push({ ...laterWeight, isCreateOnly: true });
    expect(await device.pullAll()).toEqual([tombstone]);
  });

  it('leaves a deletion in force', async () => {
    await device.push(createTombstone(laterWeight));
    await device.push(undo);
    await device.push(weight);
    expect(await device.pullAll()).toEqual([createTombstone(laterWeight)]);
  });
});

describe('fields of a newer app', () => {
  const newFields = { scale: { model: 'Kitchen', offsets: [1.5, null] }, prototype: true };
  const newerWeight = { ...weight, data: { ...weight.data, ...newFields } };

  it('returns an unknown field untouched', async () => {
    await device.push(newerWeight);
    expect(await device.pullAll()).toEqual([newerWeight]);
  });

  it('keeps the field when an older app edits the record', async () => {
    await device.push(newerWeight);
    await device.push(laterWeight);
    expect(await device.pullAll()).toEqual([editRecord(newerWeight, { grams: 130 })]);
  });

  it('keeps the field when an older app undoes a delete', async () => {
    await device.push(newerWeight);
    await device.push(createTombstone(weight));
    await device.push(shiftRecord(weight, 2));
    expect(await device.pullAll()).toEqual([shiftRecord(newerWeight, 2)]);
  });

  it('clears the field when it is sent as null', async () => {
    await device.push(newerWeight);
    await device.push(editRecord(weight, { scale: null }));
    expect((await device.pullAll())[0]?.data?.scale).toBeNull();
  });
});

describe('accounts', () => {
  it("never returns another account's record", async () => {
    await device.push(laterWeight);
    const stranger = await client.signIn();
    expect(await stranger.pullAll()).toEqual([]);
    expect((await stranger.push(weight)).superseded).toEqual([]);
  });

  it("never overwrites another account's record with the same id", async () => {
    await device.push(weight);
    await (await client.signIn()).push(laterWeight);
    expect(await device.pullAll()).toEqual([weight]);
  });
});
