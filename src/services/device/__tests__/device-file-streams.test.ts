import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileStreams } from '../device-file-streams';

jest.mock('expo-sharing');

const BACKUP = { fileName: 'Backup.zip', contentType: 'application/zip' };

async function shareChunks(...chunks: number[][]) {
  await deviceFileStreams.shareStream(BACKUP, async (write) => {
    for (const chunk of chunks) await write(new Uint8Array(chunk));
  });
  return new File(shareAsync.mock.lastCall[0]);
}

async function openPickedBytes(bytes: number[]) {
  const file = new File(Paths.cache, 'picked.zip');
  await file.write(new Uint8Array(bytes));
  return { file, openFile: await deviceFileStreams.openPickedFile(file.uri) };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-05-09T12:00') });
});

test('the shared file holds the chunks in order', async () => {
  const file = await shareChunks([1, 2], [3]);

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

test('a failed export opens no share sheet', async () => {
  const error = new Error('Disk full');

  await expect(deviceFileStreams.shareStream(BACKUP, () => Promise.reject(error))).rejects.toBe(
    error,
  );
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['keeps', '2027-05-10T11:00', true],
  ['deletes', '2027-05-10T13:00', false],
])('an export %s the one of 9 May 12:00 at %s', async (_verb, now, isKept) => {
  const earlierFile = await shareChunks([1]);
  jest.setSystemTime(new Date(now));

  await shareChunks([2]);

  expect(earlierFile.exists).toBe(isKept);
});

test('a picked file is read at an offset', async () => {
  const { openFile } = await openPickedBytes([1, 2, 3, 4]);

  expect([...(await openFile.read(1, 2))]).toEqual([2, 3]);
});

test('closing a picked file deletes the picker’s copy', async () => {
  const { file, openFile } = await openPickedBytes([1]);

  openFile.close();

  expect(file.exists).toBe(false);
});
