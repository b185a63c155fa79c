import path from 'node:path';
import { TEST_LOGIN_CODE } from '../../dev/test-logins.js';
import { resolvePackagePath } from '../../src/utils/package-path.js';
import { createEmptyDatabase, reserveScratchDatabase } from '../support/database.js';
import { createDeployment, findClosedPort, spawnScript } from '../support/server-process.js';
import { SignInClient } from '../support/sign-in-client.js';

function createFailure(message: RegExp) {
  return { exitCode: 1, output: expect.stringMatching(message) };
}

async function createUnreachableDatabaseUrl() {
  return `postgres://scutebook:secret@127.0.0.1:${await findClosedPort()}/scutebook`;
}

describe('start:prod', () => {
  async function startWith(overrides: Record<string, string>) {
    return spawnScript('dist/main.js', { ...(await createDeployment()).variables, ...overrides })
      .exit;
  }

  it('names every missing variable', async () => {
    expect(await spawnScript('dist/main.js', {}).exit).toEqual(
      createFailure(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*MEDIA_DIRECTORY/),
    );
  });

  it('names an unreachable database', async () => {
    expect(await startWith({ DATABASE_URL: await createUnreachableDatabaseUrl() })).toEqual(
      createFailure(/^Cannot connect to PostgreSQL/),
    );
  });

  it('refuses a database with pending migrations', async () => {
    expect(await startWith({ DATABASE_URL: await createEmptyDatabase() })).toEqual(
      createFailure(/npm run db:migrate/),
    );
  });

  it('names a media directory that it cannot create', async () => {
    const directoryUnderFile = path.join(resolvePackagePath('package.json'), 'media');
    expect(await startWith({ MEDIA_DIRECTORY: directoryUnderFile })).toEqual(
      createFailure(/^MEDIA_DIRECTORY is not writable/),
    );
  });
});

describe('db:migrate', () => {
  it('prepares an empty database for the release', async () => {
    const variables = { DATABASE_URL: await createEmptyDatabase() };
    expect((await spawnScript('dist/commands/migrate.js', variables).exit).exitCode).toBe(0);
    const { client } = await (await createDeployment()).startInstance(variables);
    await client.signIn();
  });
});

describe('offer-codes', () => {
  const script = 'dist/commands/issue-offer-codes.js';

  it('prints codes that can be redeemed', async () => {
    const { variables, startInstance } = await createDeployment();
    const { output } = await spawnScript(script, variables, ['--count', '2', '--days', '7']).exit;
    const codes = output.trim().split('\n');
    const device = await (await startInstance()).client.signIn();
    expect(new Set(codes).size).toBe(2);
    for (const code of codes)
      await device.send('post', '/billing/redeem').send({ code }).expect(200);
  });

  it('names an invalid option', async () => {
    expect(await spawnScript(script, {}, ['--days', 'many']).exit).toEqual(createFailure(/days/));
  });
});

describe('the dev entry point', () => {
  const script = '.build/static/dev/main.js';

  it('creates and migrates its database, and accepts a test login', async () => {
    const { variables } = await createDeployment();
    const server = spawnScript(script, {
      ...variables,
      DATABASE_URL: await reserveScratchDatabase(),
    });
    await new SignInClient(await server.waitForUrl(), () => TEST_LOGIN_CODE).signIn(
      'keeper@scutebook.test',
    );
  });

  it('says what to do when PostgreSQL is unreachable', async () => {
    const result = await spawnScript(script, { DATABASE_URL: await createUnreachableDatabaseUrl() })
      .exit;
    expect(result).toEqual(createFailure(/^Cannot use PostgreSQL.*CREATE ROLE.*DATABASE_URL/s));
  });
});
