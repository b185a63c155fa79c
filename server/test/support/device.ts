import { io } from 'socket.io-client';
import request from 'supertest';
import type { Session } from '../../src/auth/auth.schema.js';
import type { PullReply, PushReply, SyncRecord } from '../../src/sync/sync.schema.js';

/** A signed-in client of one server instance. */
export class Device {
  constructor(
    readonly url: string,
    readonly session: Session,
    readonly email: string,
  ) {}

  get accountId() {
    return this.session.accountId;
  }

  useServer(url: string) {
    return new Device(url, this.session, this.email);
  }

  send(method: 'get' | 'post' | 'delete', path: string) {
    return request(this.url)[method](path).auth(this.session.token, { type: 'bearer' });
  }

  async refresh() {
    const { body } = await this.send('post', '/auth/refresh').expect(200);
    return new Device(this.url, body, this.email);
  }

  sendPush(records: unknown[]) {
    return this.send('post', '/sync/push').send({ records });
  }

  async push(...records: unknown[]): Promise<PushReply> {
    return (await this.sendPush(records).expect(200)).body;
  }

  sendPull(since = 0) {
    return this.send('get', `/sync/pull?since=${since}`);
  }

  async pull(since = 0): Promise<PullReply> {
    return (await this.sendPull(since).expect(200)).body;
  }

  async pullAll(since = 0): Promise<SyncRecord[]> {
    const page = await this.pull(since);
    return page.hasMore ? [...page.records, ...(await this.pullAll(page.cursor))] : page.records;
  }

  upload(content: Buffer, remoteAssetId?: string) {
    return this.send('post', '/media')
      .field(remoteAssetId ? { remoteAssetId } : {})
      .attach('file', content, { filename: 'photo.jpg', contentType: 'image/jpeg' });
  }

  async storeAsset(content: Buffer): Promise<string> {
    return (await this.upload(content).expect(201)).body.remoteAssetId;
  }

  download(remoteAssetId: string) {
    return this.send('get', `/media/${remoteAssetId}`);
  }

  /** `cursors` collects the `changed` events. */
  async connectSocket() {
    const socket = await connectSocket(this.url, this.session.token);
    const cursors: number[] = [];
    socket.on('changed', ({ cursor }) => cursors.push(cursor));
    return { socket, cursors };
  }
}

export async function connectSocket(url: string, token: unknown) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return socket;
}
