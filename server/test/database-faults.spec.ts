import { DatabaseService } from '../src/database/database.service.js';
import {
  lockAccount,
  queryDatabase,
  runDuringOutage,
  terminateConnections,
} from './support/database.js';
import { createWeight } from './support/fixtures.js';
import { startPushLoad } from './support/push-load.js';
import { startTestServer } from './support/test-server.js';

it('answers the health check while the database does', async () => {
  const { client } = await startTestServer();
  const getStatus = async () => (await client.http.get('/health')).status;
  expect(await getStatus()).toBe(200);
  await runDuringOutage(async () => expect(await getStatus()).toBe(503));
  await expect.poll(getStatus).toBe(200);
});

it('answers 503 during an outage, so that no device signs out', async () => {
  const device = await (await startTestServer()).client.signIn();
  await runDuringOutage(async () => {
    expect((await device.sendPull().expect(503)).body.code).toBe('service_unavailable');
  });
});

it('answers 503 and stores nothing when the connection drops during a push', async () => {
  const device = await (await startTestServer()).client.signIn();
  const lock = await lockAccount(device.accountId);
  const push = device.sendPush([createWeight()]).then((reply) => reply.status);
  await queryDatabase('select pg_terminate_backend($1)', [await lock.waitForWaiter()]);
  await lock.release();
  expect(await push).toBe(503);
  await expect.poll(() => device.pullAll()).toEqual([]);
});

describe('when connections are dropped under load', () => {
  async function runLoadWithDrops() {
    const { app, client } = await startTestServer();
    const device = await client.signIn();
    const load = startPushLoad([device]);
    for (let dropIndex = 0; dropIndex < 12; dropIndex++) {
      await load.waitForProgress();
      await terminateConnections();
    }
    await load.waitForProgress();
    return { app, device, ...(await load.stop()) };
  }

  it('loses no acknowledged write', async () => {
    const { device, acknowledgedIds } = await runLoadWithDrops();
    const storedIds = new Set((await device.pullAll()).map((record) => record.id));
    expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  });

  it('answers every push with 200 or 503', async () => {
    const { statuses } = await runLoadWithDrops();
    expect([...statuses].filter((status) => status !== 200 && status !== 503)).toEqual([]);
  });

  it('leaks no pooled connection', async () => {
    const { pool } = (await runLoadWithDrops()).app.get(DatabaseService);
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  });
});

describe("after the event listener's connection is dropped", () => {
  const terminateListener = () =>
    queryDatabase(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and query like 'listen %'`,
    );

  it('announces a change that it missed', async () => {
    const device = await (await startTestServer()).client.signIn();
    const { cursors } = await device.connectSocket();
    expect(await terminateListener()).toHaveLength(1);
    await device.push(createWeight());
    await expect.poll(() => cursors).toContain(1);
  });

  it('disconnects a session whose revocation it missed', async () => {
    const device = await (await startTestServer()).client.signIn();
    const { socket } = await device.connectSocket();
    expect(await terminateListener()).toHaveLength(1);
    await device.send('post', '/auth/sign-out').expect(204);
    await expect.poll(() => socket.connected).toBe(false);
  });
});
