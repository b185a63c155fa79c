import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { differenceInCalendarDays } from 'date-fns';
import { createDevApp } from '../dev/create-dev-app.js';
import { animalProfiles } from '../dev/demo/animals.js';
import { getDemoId } from '../dev/demo/demo-context.js';
import { TEST_LOGIN_CODE, TestLoginCodeGenerator } from '../dev/test-logins.js';
import { testDatabaseUrl } from './support/database.js';
import { editRecord } from './support/fixtures.js';
import { SignInClient } from './support/sign-in-client.js';
import { startEnvironment } from './support/test-server.js';

const JPEG_4_BY_3 = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffc0000b080003000401011100ffd9',
  'hex',
);

const { mediaDirectory, stop } = await startEnvironment();
await writeFile(path.join(mediaDirectory, 'western-hognose.jpg'), JPEG_4_BY_3);
const app = await createDevApp({
  databaseUrl: testDatabaseUrl,
  mediaDirectory,
  demoPhotoDirectory: mediaDirectory,
});
await app.listen(0, '127.0.0.1');
const client = new SignInClient(await app.getUrl(), () => TEST_LOGIN_CODE);

const demoDevice = await client.signIn(`demo+${randomUUID()}@scutebook.test`);
const demoRecords = await demoDevice.pullAll();

afterAll(async () => {
  await demoDevice.send('delete', '/account');
  await app.close();
  await stop();
});

function getFeedings(animalName: string) {
  return demoRecords
    .filter(
      ({ type, data }) => type === 'feeding' && data?.animalId === getDemoId('animal', animalName),
    )
    .map(({ data }) => ({ date: String(data?.date), accepted: data?.accepted }))
    .sort((left, right) => right.date.localeCompare(left.date));
}

function getLateDayCounts() {
  return new Map(
    animalProfiles.map(({ name, feeding }) => [
      name,
      differenceInCalendarDays(new Date(), getFeedings(name)[0]!.date) - feeding.intervalDays,
    ]),
  );
}

describe('test logins', () => {
  it('start empty', async () => {
    expect(await (await client.signIn('keeper@scutebook.test')).pullAll()).toEqual([]);
  });

  it('let two devices sign in at once', async () => {
    const email = `${randomUUID()}@scutebook.test`;
    await client.requestCode(email);
    await Promise.all([1, 2].map(() => client.verifyCode(email, TEST_LOGIN_CODE).expect(200)));
  });

  it('give other addresses random codes', () => {
    const generator = new TestLoginCodeGenerator();
    const codes = Array.from({ length: 10 }, () => generator.generateCode('keeper@example.com'));
    expect(new Set(codes).size).toBeGreaterThan(1);
  });
});

describe('the demo collection', () => {
  it('refers only to records that it holds', () => {
    const ids = new Set<unknown>(demoRecords.map((record) => record.id));
    const references = demoRecords
      .flatMap(({ data }) => Object.entries(data ?? {}))
      .filter(([field, value]) => value && /(?<!taxon|Asset)Id$/.test(field));
    expect(references.filter(([, id]) => !ids.has(id))).toEqual([]);
  });

  it('has twelve meals due today', () => {
    expect([...getLateDayCounts().values()].filter((dayCount) => dayCount === 0)).toHaveLength(12);
  });

  it('has Biscuit two days late', () => {
    expect(getLateDayCounts().get('Biscuit')).toBe(2);
  });

  it('has three refusals in a row for Olive', () => {
    expect(getFeedings('Olive').findIndex((feeding) => feeding.accepted === 'eaten')).toBe(3);
  });

  it('serves the photos that the photo directory holds', async () => {
    const photos = demoRecords.filter((record) => record.type === 'photo');
    expect(photos).toMatchObject([{ data: { width: 4, height: 3 } }]);
    await demoDevice.download(String(photos[0]?.data?.remoteAssetId)).expect(JPEG_4_BY_3);
  });

  it('keeps an edit at the next sign-in', async () => {
    const record = editRecord(demoRecords[0]!, { name: 'Renamed' });
    await demoDevice.push(record);
    expect(await (await client.signIn(demoDevice.email)).pullAll()).toContainEqual(record);
  });
});
