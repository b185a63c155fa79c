import { lockAccount } from '../support/database.js';
import { createWeight, JPEG } from '../support/fixtures.js';
import { startPushLoad } from '../support/push-load.js';
import { createDeployment, findClosedPort } from '../support/server-process.js';
import { createEmail } from '../support/sign-in-client.js';

it('wakes a device on one instance after a push to another', async () => {
  const { startInstance } = await createDeployment();
  const [first, second] = await Promise.all([startInstance(), startInstance()]);
  const device = await first.client.signIn();
  const { cursors } = await device.useServer(second.client.url).connectSocket();
  await device.push(createWeight());
  await expect.poll(() => cursors).toEqual([1]);
});

it('serves media that another instance stored', async () => {
  const { startInstance } = await createDeployment();
  const [first, second] = await Promise.all([startInstance(), startInstance()]);
  const device = await first.client.signIn();
  const assetId = await device.storeAsset(JPEG);
  await device.useServer(second.client.url).download(assetId).expect(JPEG);
});

it.each(['SIGKILL', 'SIGTERM'] as const)(
  'loses no acknowledged write to %s under load',
  async (signal) => {
    const { startInstance } = await createDeployment();
    const [victim, survivor] = await Promise.all([startInstance(), startInstance()]);
    const device = await survivor.client.signIn();
    const load = startPushLoad([device, device.useServer(victim.client.url)]);

    await load.waitForProgress();
    victim.child.kill(signal);
    await victim.exit;
    await load.waitForProgress();

    const { acknowledgedIds } = await load.stop();
    const storedIds = new Set((await device.pullAll()).map((record) => record.id));
    expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  },
);

it('finishes an open push after SIGTERM and then exits with 0', async () => {
  const { client, child, exit } = await (await createDeployment()).startInstance();
  const device = await client.signIn();
  const lock = await lockAccount(device.accountId);
  const push = device.sendPush([createWeight()]).then((reply) => reply.status);
  await lock.waitForWaiter();

  child.kill('SIGTERM');
  await expect
    .poll(() =>
      client.http.get('/health').then(
        (reply) => reply.ok,
        () => false,
      ),
    )
    .toBe(false);
  await lock.release();

  expect(await push).toBe(200);
  expect((await exit).exitCode).toBe(0);
});

it('closes sockets at shutdown in a way that makes clients reconnect', async () => {
  const { client, child } = await (await createDeployment()).startInstance();
  const { socket } = await (await client.signIn()).connectSocket();
  child.kill('SIGTERM');
  await expect.poll(() => socket.connected).toBe(false);
  expect(socket.active).toBe(true);
});

it('names the cause when SMTP is down, and keeps syncing', async () => {
  const { startInstance } = await createDeployment();
  const device = await (await startInstance()).client.signIn();
  const { client } = await startInstance({
    SMTP_URL: `smtp://127.0.0.1:${await findClosedPort()}`,
  });
  const reply = await client.sendCodeRequest(createEmail()).expect(503);
  expect(reply.body.code).toBe('mail_unavailable');
  await device.useServer(client.url).sendPush([createWeight()]).expect(200);
});

it('has no test login', async () => {
  const { client } = await (await createDeployment()).startInstance();
  const email = `${crypto.randomUUID()}@scutebook.test`;
  const codes = [await client.requestCode(email), await client.requestCode(email)];
  expect(codes).not.toEqual(['000000', '000000']);
});
