import { relaxedRateLimits } from '../dev/relaxed-rate-limits.js';
import type { RateLimitName, Settings } from '../src/config/settings.js';
import { HOUR_MS } from '../src/utils/duration.js';
import { advanceClock } from './support/clock.js';
import { queryDatabase } from './support/database.js';
import { quality } from './support/fixtures.js';
import { createEmail, type SignInClient } from './support/sign-in-client.js';
import { startTestServer } from './support/test-server.js';

beforeEach(() => queryDatabase('truncate rate_limits'));

function startLimitedServer(name: RateLimitName, settings: Partial<Settings> = {}) {
  const rateLimits = { ...relaxedRateLimits, [name]: { requestCount: 1, windowMs: HOUR_MS } };
  return startTestServer({ rateLimits, ...settings });
}

function requestCodeThroughProxy(client: SignInClient, clientAddress: string) {
  return client.sendCodeRequest(createEmail()).set('X-Forwarded-For', clientAddress);
}

it.each(['codePerEmail', 'dailyCodePerEmail'] as const)(
  '%s limits one address only',
  async (name) => {
    const { client } = await startLimitedServer(name);
    const { email } = await client.signIn();
    await client.sendCodeRequest(email).expect(429);
    await client.sendCodeRequest(createEmail()).expect(204);
  },
);

it('says when to retry', async () => {
  const { client } = await startLimitedServer('codePerEmail');
  const reply = await client.sendCodeRequest((await client.signIn()).email);
  expect(reply.body.code).toBe('rate_limited');
  expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
});

it('allows requests again after the window', async () => {
  const { client } = await startLimitedServer('codePerEmail');
  const { email } = await client.signIn();
  advanceClock(HOUR_MS);
  await client.sendCodeRequest(email).expect(204);
});

it('counts across instances', async () => {
  const first = await startLimitedServer('codePerEmail');
  const second = await startLimitedServer('codePerEmail');
  await second.client.sendCodeRequest((await first.client.signIn()).email).expect(429);
});

it('does not count a code that could not be mailed', async () => {
  const { client, mailServer } = await startLimitedServer('codePerEmail');
  const email = createEmail();
  mailServer.isRefusing = true;
  await client.sendCodeRequest(email).expect(503);
  mailServer.isRefusing = false;
  await client.sendCodeRequest(email).expect(204);
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  const { client } = await startLimitedServer('codePerClient');
  await requestCodeThroughProxy(client, '192.0.2.1').expect(204);
  await requestCodeThroughProxy(client, '192.0.2.2').expect(429);
});

it('counts each client behind a trusted proxy', async () => {
  const { client } = await startLimitedServer('codePerClient', { trustedProxyCount: 1 });
  await requestCodeThroughProxy(client, '192.0.2.1').expect(204);
  await requestCodeThroughProxy(client, '192.0.2.2').expect(204);
});

it("limits a client's guesses across addresses", async () => {
  const { client } = await startLimitedServer('verifyPerClient');
  await client.verifyCode(createEmail(), '123456').expect(401);
  await client.verifyCode(createEmail(), '123456').expect(429);
});

it.each([
  ['refreshPerSession', '/auth/refresh', {}],
  ['insightsPerAccount', '/insights', { quality }],
  ['redeemPerAccount', '/billing/redeem', { code: 'GUESS' }],
] as const)('%s limits %s', async (name, path, body) => {
  const device = await (await startLimitedServer(name)).client.signIn();
  expect((await device.send('post', path).send(body)).status).not.toBe(429);
  await device.send('post', path).send(body).expect(429);
});
