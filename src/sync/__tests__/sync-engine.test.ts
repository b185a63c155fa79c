import { createMemoryMediaDirectory } from '@dev/testing/memory-media-directory';

import { ApiError } from '@/api/api-error';

import { MediaLibrary } from '../media-library';
import { SyncEngine } from '../sync-engine';
import { getSyncSummary } from '../sync-status';
import { interceptNextReply, loadName, openSyncedDevices, renameAnimal } from './sync-fixture';

let server, phone, tablet, sync, animalId, engine, feedListener, isSocketConnected, status, pull;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, phone, tablet, sync, animalId } = await openSyncedDevices());
  isSocketConnected = true;
  engine = new SyncEngine({
    store: phone,
    api: server,
    getNow: phone.getNow,
    media: await MediaLibrary.open(phone.database, createMemoryMediaDirectory()),
    createChangeFeed(listener) {
      feedListener = listener;
      return { isConnected: () => isSocketConnected, connect() {}, reconnect() {}, close() {} };
    },
    onStatusChange: (nextStatus) => (status = nextStatus),
  });
  await engine.start();
  await advanceTime(0);
  pull = jest.spyOn(server, 'pullRecords');
});

afterEach(async () => {
  await engine.stop();
  jest.useRealTimers();
});

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function disconnectServer() {
  pull.mockRejectedValue(new ApiError('unreachable'));
  jest.spyOn(server, 'pushRecords').mockRejectedValue(new ApiError('unreachable'));
}

it('pushes a local write without delay', async () => {
  await renameAnimal(phone, animalId, 'Basil');
  await advanceTime(0);
  expect(server.records.get(animalId).record.data.name).toBe('Basil');
});

it('pushes a write that is made during a sync', async () => {
  interceptNextReply(server, 'pullRecords', () => renameAnimal(phone, animalId, 'Basil'));
  engine.resume();
  await advanceTime(0);
  expect(server.records.get(animalId).record.data.name).toBe('Basil');
});

it('pulls on a changed event', async () => {
  await renameAnimal(tablet, animalId, 'Clover');
  await sync(tablet);
  feedListener.onChange();
  await advanceTime(0);
  expect(await loadName(phone, animalId)).toBe('Clover');
});

it('starts no request while another is in flight', async () => {
  pull.mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 500)));
  feedListener.onChange();
  await advanceTime(0);
  const push = jest.spyOn(server, 'pushRecords');
  await renameAnimal(phone, animalId, 'Basil');
  await advanceTime(499);
  expect(push).not.toHaveBeenCalled();
  await advanceTime(1);
});

it('does not poll while the socket is connected', async () => {
  await advanceTime(600_000);
  expect(pull).not.toHaveBeenCalled();
});

it('polls every 60 seconds while the socket is down', async () => {
  isSocketConnected = false;
  feedListener.onConnectionChange();
  await advanceTime(0);
  pull.mockClear();
  await advanceTime(180_000);
  expect(pull).toHaveBeenCalledTimes(3);
});

it('doubles the retry delay up to 5 minutes', async () => {
  const attemptTimes = [];
  pull.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new ApiError('unreachable');
  });
  engine.resume();
  await advanceTime(1_200_000);
  const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('reports waiting while a change is queued offline', async () => {
  disconnectServer();
  await renameAnimal(phone, animalId, 'Basil');
  await advanceTime(0);
  expect(getSyncSummary(status)).toBe('waiting');
});

it('retries at once when the app resumes during backoff', async () => {
  disconnectServer();
  await renameAnimal(phone, animalId, 'Basil');
  await advanceTime(600_000);
  jest.restoreAllMocks();
  engine.resume();
  await advanceTime(0);
  expect(getSyncSummary(status)).toBe('synced');
});

it('abandons a hanging request when the network changes', async () => {
  pull.mockImplementationOnce(
    (_cursor, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  engine.resume();
  await advanceTime(0);
  engine.restart();
  await advanceTime(0);
  expect(status).toMatchObject({ isSyncing: false, failure: null });
});

it('sends nothing after it is stopped', async () => {
  await engine.stop();
  await renameAnimal(phone, animalId, 'Basil');
  await advanceTime(600_000);
  expect(pull).not.toHaveBeenCalled();
});
