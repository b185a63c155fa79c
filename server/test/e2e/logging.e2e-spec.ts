import { prepareDatabase } from '../../dev/local-database.js';
import { queryDatabase, reserveScratchDatabase } from '../support/database.js';
import { Device } from '../support/device.js';
import { createWeight } from '../support/fixtures.js';
import { createDeployment } from '../support/server-process.js';
import { createEmail } from '../support/sign-in-client.js';

it('logs no token, code, address or record data, also when SQL and SMTP fail', async () => {
  const databaseUrl = await reserveScratchDatabase();
  await prepareDatabase(databaseUrl);
  await queryDatabase('alter table records add check (false)', [], databaseUrl);
  const { startInstance, mailServer } = await createDeployment();
  const { client, child, exit } = await startInstance({
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'debug',
  });

  const email = createEmail();
  const code = await client.requestCode(email);
  const device = new Device(client.url, (await client.verifyCode(email, code)).body, email);
  await device.sendPush([createWeight({ note: 'private-note' })]).expect(500);
  await device.send('get', '/taxa?q=private-search').expect(200);
  mailServer.isRefusing = true;
  await client.sendCodeRequest(email).expect(503);
  child.kill('SIGTERM');

  const { output } = await exit;
  expect(output).toContain('"path":"/sync/push"');
  expect(output).toContain('"code":"23514"');
  expect(output).not.toMatch(
    new RegExp(`${device.session.token}|${email}|private-|(?<![\\d])${code}(?![\\d])`),
  );
});
