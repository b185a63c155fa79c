import { once } from 'node:events';
import { createServer } from 'node:http';

import { pullRecords } from '../generated/sdk.gen';
import { SessionManager } from '../session-manager';

const DAY_MS = 24 * 60 * 60 * 1000;
const EMAIL = 'keeper@example.com';

let server, requests, handlers, items, storage, state, nowMs, manager;

function createManager() {
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const onChange = (nextState) => (state = nextState);
  return new SessionManager({ baseUrl, storage, onChange, getNowMs: () => nowMs });
}

beforeEach(async () => {
  requests = [];
  handlers = {
    '/auth/verify': () => [200, { accountId: 'account', token: 'first' }],
    '/auth/refresh': () => [200, { accountId: 'account', token: 'second' }],
    '/auth/sign-out': () => [204],
    '/sync/pull': () => [401, { statusCode: 401, code: 'unauthorized', message: '' }],
  };
  server = createServer(async (request, response) => {
    const [path] = request.url.split('?');
    requests.push({ path, authorization: request.headers.authorization });
    const [status, body] = await handlers[path](response);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  items = new Map();
  storage = {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
  nowMs = 0;
  manager = createManager();
  await manager.verifyCode(EMAIL, '123456');
  requests.length = 0;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function dropConnection(response) {
  response.destroy();
  return [500];
}

function sendPull(accountId = 'account') {
  return pullRecords({ client: manager.createClient(accountId), query: { since: 0 } }).catch(
    (error) => error,
  );
}

it('restores a stored session without a request', async () => {
  state = null;
  await createManager().restore();
  expect(state).toEqual({ status: 'signedIn', accountId: 'account', email: EMAIL });
  expect(requests).toEqual([]);
});

it('treats an unreadable stored session as signed out', async () => {
  items.set('session', '{');
  await createManager().restore();
  expect(state.status).toBe('signedOut');
});

it("never sends the token with another account's request", async () => {
  await sendPull('other-account');
  expect(requests).toEqual([{ path: '/sync/pull', authorization: undefined }]);
});

it("throws the server's error code", async () => {
  handlers['/auth/verify'] = () => [401, { statusCode: 401, code: 'wrong_code', message: '' }];
  await expect(manager.verifyCode(EMAIL, '000001')).rejects.toMatchObject({ code: 'wrong_code' });
});

it('throws unreachable when no reply arrives', async () => {
  handlers['/auth/code'] = dropConnection;
  await expect(manager.requestCode(EMAIL)).rejects.toMatchObject({ code: 'unreachable' });
});

describe('refresh', () => {
  it('is skipped within a day of the last one', async () => {
    nowMs = DAY_MS - 1;
    await manager.refreshIfDue();
    expect(requests).toEqual([]);
  });

  it('rotates the token once for concurrent calls', async () => {
    nowMs = DAY_MS;
    await Promise.all([manager.refreshIfDue(), manager.refreshIfDue()]);
    expect(requests).toEqual([{ path: '/auth/refresh', authorization: 'Bearer first' }]);
    expect(manager.getToken('account')).toBe('second');
  });

  it('keeps the current token when the successor cannot be stored', async () => {
    nowMs = DAY_MS;
    storage.setItemAsync = () => Promise.reject(new Error('Keychain is locked'));
    await manager.refreshIfDue();
    expect(manager.getToken('account')).toBe('first');
  });

  it('keeps the current token when the reply is lost', async () => {
    nowMs = DAY_MS;
    handlers['/auth/refresh'] = dropConnection;
    await manager.refreshIfDue();
    expect(manager.getToken('account')).toBe('first');
  });

  it('does not restore a session that was signed out meanwhile', async () => {
    nowMs = DAY_MS;
    handlers['/auth/refresh'] = async () => {
      await manager.signOut();
      return [200, { accountId: 'account', token: 'second' }];
    };
    await manager.refreshIfDue();
    expect(items.size).toBe(0);
  });
});

describe('a 401', () => {
  it('signs out when the request carried the current token', async () => {
    await sendPull();
    await new Promise(setImmediate);
    expect(state).toEqual({ status: 'signedOut', expiredEmail: EMAIL });
    expect(items.size).toBe(0);
  });

  it('is ignored when the token was rotated meanwhile', async () => {
    nowMs = DAY_MS;
    handlers['/sync/pull'] = async () => {
      await manager.refreshIfDue();
      return [401];
    };
    await sendPull();
    await new Promise(setImmediate);
    expect(state.status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  it('revokes the token on the server', async () => {
    const requestReceived = once(server, 'request');
    await manager.signOut();
    await requestReceived;
    expect(requests).toEqual([{ path: '/auth/sign-out', authorization: 'Bearer first' }]);
  });

  it('works when the server is unreachable', async () => {
    handlers['/auth/sign-out'] = dropConnection;
    await manager.signOut();
    expect(state).toEqual({ status: 'signedOut', expiredEmail: null });
    expect(items.size).toBe(0);
  });
});
