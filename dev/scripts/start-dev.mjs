// Plain JavaScript, so that a Node version that is too old can still run it and say so.
// Arguments go to `expo start`, as in `npm run dev -- --port 8082`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const MINIMUM_NODE_VERSION = '24.3.0';
const SERVER_START_TIMEOUT_MS = 180_000;
const serverPort = Number(process.env.PORT ?? 3000);

function checkInstallation() {
  if (process.versions.node.localeCompare(MINIMUM_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(
      `Scutebook needs Node ${MINIMUM_NODE_VERSION} or later, and this is ${process.versions.node}. ` +
        'Install Node 24 (https://nodejs.org), then run `npm ci` again.',
    );
  }
  if (!existsSync('node_modules/expo')) {
    throw new Error("The app's packages are missing. Run `npm ci`.");
  }
  if (!existsSync('server/node_modules/@nestjs/cli')) {
    throw new Error("The server's packages are missing. Run `npm ci --prefix server`.");
  }
}

// The server's watcher stays alive when the server fails, so its preconditions are checked first.
async function checkServerPreconditions() {
  const { tsImport } = await import('tsx/esm/api');
  const localDatabase = await tsImport('../../server/dev/local-database.ts', import.meta.url);
  await localDatabase.prepareDatabase(
    process.env.DATABASE_URL ?? localDatabase.DEFAULT_DATABASE_URL,
  );

  const listener = createServer().listen(serverPort);
  await once(listener, 'listening').catch(() => {
    throw new Error(`Port ${serverPort} is in use. Stop the process that has it, or set PORT.`);
  });
  await once(listener.close(), 'close');
}

function startServer() {
  // Its own process group, so that one signal reaches npm, the watcher and the server.
  const server = spawn('npm', ['--prefix', 'server', 'run', '--silent', 'start:dev'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  const stopServer = () => process.kill(-server.pid, 'SIGTERM');
  process.on('exit', stopServer);
  server.on('exit', (exitCode) => process.off('exit', stopServer).exit(exitCode ?? 1));
}

async function waitUntilHealthy() {
  const deadline = Date.now() + SERVER_START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`http://127.0.0.1:${serverPort}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(500);
  }
  throw new Error(`The server did not answer on port ${serverPort}. See its output above.`);
}

function startApp() {
  const parameters = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];
  const app = spawn('node_modules/.bin/expo', parameters, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(serverPort) },
  });
  process.on('exit', () => app.kill());
  app.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

try {
  checkInstallation();
  await checkServerPreconditions();
  startServer();
  await waitUntilHealthy();
  startApp();
} catch (error) {
  console.error(`\n${error.message}\n`);
  process.exit(1);
}
