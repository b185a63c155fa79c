import { EventsGateway } from '../src/events/events.gateway.js';
import { DAY_MS } from '../src/utils/duration.js';
import { advanceClock } from './support/clock.js';
import { connectSocket } from './support/device.js';
import { createWeight, createWeights } from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { app, client } = await startSharedServer();
const otherInstance = await startSharedServer();

it.each([undefined, 'unknown', 42, { token: 'nested' }])('refuses the token %j', async (token) => {
  await expect(connectSocket(client.url, token)).rejects.toThrow('unauthorized');
});

it('sends the new cursor to a device on another instance', async () => {
  const phone = await client.signIn();
  const { cursors } = await (await otherInstance.client.signIn(phone.email)).connectSocket();
  await phone.push(...createWeights(3));
  await expect.poll(() => cursors).toEqual([(await phone.pull()).cursor]);
});

it("never sends another account's event", async () => {
  const device = await client.signIn();
  const { cursors } = await device.connectSocket();
  await (await client.signIn()).push(...createWeights(7));
  await device.push(createWeight());
  await expect.poll(() => cursors).toEqual([1]);
});

it('sends no event for a push that stored nothing', async () => {
  const device = await client.signIn();
  const { cursors } = await device.connectSocket();
  const weight = createWeight();
  await device.push(weight);
  await device.push(weight);
  await device.push(createWeight());
  await expect.poll(() => cursors).toEqual([1, 2]);
});

it('keeps sending events after the token is rotated', async () => {
  const device = await client.signIn();
  const { cursors } = await device.connectSocket();
  await (await device.refresh()).push(createWeight());
  await expect.poll(() => cursors).toEqual([1]);
});

it('disconnects only the session that signed out, on any instance', async () => {
  const phone = await client.signIn();
  const tablet = await client.signIn(phone.email);
  const phoneEvents = await phone.useServer(otherInstance.client.url).connectSocket();
  const tabletEvents = await tablet.useServer(otherInstance.client.url).connectSocket();

  await phone.send('post', '/auth/sign-out').expect(204);
  await tablet.push(createWeight());

  await expect
    .poll(() => [phoneEvents.socket.connected, tabletEvents.cursors])
    .toEqual([false, [1]]);
  expect(phoneEvents.cursors).toEqual([]);
});

it("disconnects a deleted account's sockets on every instance", async () => {
  const phone = await client.signIn();
  const tablet = await otherInstance.client.signIn(phone.email);
  const connections = [await phone.connectSocket(), await tablet.connectSocket()];
  await phone.send('delete', '/account').expect(204);
  await expect
    .poll(() => connections.map(({ socket }) => socket.connected))
    .toEqual([false, false]);
});

it('disconnects a session that has expired', async () => {
  const { socket } = await (await client.signIn()).connectSocket();
  advanceClock(90 * DAY_MS);
  await app.get(EventsGateway).recoverMissedEvents();
  await expect.poll(() => socket.connected).toBe(false);
});
