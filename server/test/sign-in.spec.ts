import { MINUTE_MS } from '../src/utils/duration.js';
import { advanceClock } from './support/clock.js';
import { dumpDatabase } from './support/database.js';
import { createEmail } from './support/sign-in-client.js';
import { startSharedServer } from './support/test-server.js';

const { client, mailServer } = await startSharedServer();

function changeCode(code: string) {
  return code === '111111' ? '222222' : '111111';
}

async function guessWrong(email: string, code: string, guessCount: number) {
  const guesses = Array.from({ length: guessCount }, () =>
    client.verifyCode(email, changeCode(code)),
  );
  return (await Promise.all(guesses)).map((reply) => reply.body.code);
}

it('signs in with the code that was mailed', async () => {
  const email = createEmail();
  const reply = await client.verifyCode(email, await client.requestCode(email)).expect(200);
  expect(reply.body).toEqual({
    accountId: expect.any(String),
    token: expect.any(String),
    expiresAt: expect.any(String),
  });
});

it('sends the mail from MAIL_FROM', async () => {
  const email = createEmail();
  await client.requestCode(email);
  expect(mailServer.mailByRecipient.get(email)).toContain('From: Scutebook <codes@example.com>');
});

it('trims and lowercases the address', async () => {
  const { email, accountId } = await client.signIn();
  await client.sendCodeRequest(` ${email.toUpperCase()} `).expect(204);
  const reply = await client.verifyCode(email.toUpperCase(), client.readCode(email));
  expect(reply.body.accountId).toBe(accountId);
});

it.each(['', 'keeper', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'refuses the address %j',
  async (email) => {
    const reply = await client.sendCodeRequest(email).expect(400);
    expect(reply.body.message).toContain('email');
  },
);

it('accepts a code once, also from concurrent requests', async () => {
  const email = createEmail();
  const code = await client.requestCode(email);
  const replies = await Promise.all([1, 2, 3, 4].map(() => client.verifyCode(email, code)));
  expect(replies.filter((reply) => reply.ok)).toHaveLength(1);
});

it("refuses another address's code", async () => {
  const code = await client.requestCode(createEmail());
  await client.verifyCode(createEmail(), code).expect(401);
});

it('accepts the right code on the fifth try', async () => {
  const email = createEmail();
  const code = await client.requestCode(email);
  await guessWrong(email, code, 4);
  await client.verifyCode(email, code).expect(200);
});

it('refuses the right code on the sixth try', async () => {
  const email = createEmail();
  const code = await client.requestCode(email);
  await guessWrong(email, code, 5);
  expect((await client.verifyCode(email, code)).body.code).toBe('too_many_tries');
});

it('gives 40 concurrent guesses five tries', async () => {
  const email = createEmail();
  const errorCodes = await guessWrong(email, await client.requestCode(email), 40);
  expect(errorCodes.filter((code) => code === 'wrong_code')).toHaveLength(5);
  expect(errorCodes.filter((code) => code === 'too_many_tries')).toHaveLength(35);
});

it('gives a new code new tries', async () => {
  const email = createEmail();
  await guessWrong(email, await client.requestCode(email), 6);
  await client.verifyCode(email, await client.requestCode(email)).expect(200);
});

it('expires a code after ten minutes', async () => {
  const email = createEmail();
  const code = await client.requestCode(email);
  advanceClock(10 * MINUTE_MS);
  expect((await client.verifyCode(email, code)).body.code).toBe('expired_code');
});

it('answers alike for an address with an account and one without', async () => {
  async function collectReplies(email: string) {
    const withoutCode = await client.verifyCode(email, '123456');
    const wrongCode = await client.verifyCode(email, changeCode(await client.requestCode(email)));
    return [withoutCode.body, wrongCode.body];
  }
  const { email } = await client.signIn();
  expect(await collectReplies(email)).toEqual(await collectReplies(createEmail()));
});

it('stores no address before its first sign-in', async () => {
  const email = createEmail();
  await client.requestCode(email);
  expect(await dumpDatabase()).not.toContain(email);
});

it('keeps the previous code valid when the mail server refuses a new one', async () => {
  const email = createEmail();
  const code = await client.requestCode(email);
  mailServer.isRefusing = true;
  onTestFinished(() => void (mailServer.isRefusing = false));
  await client.sendCodeRequest(email).expect(503);
  await client.verifyCode(email, code).expect(200);
});
