import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { resolvePackagePath } from '../../src/utils/package-path.js';
import { SignInClient } from './sign-in-client.js';
import { startEnvironment } from './test-server.js';

type Variables = Record<string, string>;

/** Runs a built script with only `variables` as its environment, until the current test ends. */
export function spawnScript(script: string, variables: Variables, scriptArguments: string[] = []) {
  const child = spawn(process.execPath, [resolvePackagePath(script), ...scriptArguments], {
    env: variables,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  async function waitForUrl() {
    await expect.poll(() => output).toMatch(/listening on \S+\n/);
    return output.match(/listening on (\S+)/)![1]!;
  }
  return { child, exit, waitForUrl };
}

/** An environment in which to start instances of the release build. */
export async function createDeployment() {
  const { variables, mailServer, stop } = await startEnvironment();
  onTestFinished(stop);

  async function startInstance(overrides: Variables = {}) {
    const instance = spawnScript('dist/main.js', { ...variables, ...overrides });
    const client = new SignInClient(await instance.waitForUrl(), (email) =>
      mailServer.readCode(email),
    );
    return { ...instance, client };
  }
  return { variables, mailServer, startInstance };
}

/** A loopback port on which nothing listens. */
export async function findClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
