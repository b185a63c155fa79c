import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { Device } from './device.js';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** A signed-out client of one server instance. */
export class SignInClient {
  constructor(
    readonly url: string,
    readonly readCode: (email: string) => string,
  ) {}

  get http() {
    return request(this.url);
  }

  sendCodeRequest(email: string) {
    return this.http.post('/auth/code').send({ email });
  }

  async requestCode(email: string) {
    await this.sendCodeRequest(email).expect(204);
    return this.readCode(email);
  }

  verifyCode(email: string, code: string) {
    return this.http.post('/auth/verify').send({ email, code });
  }

  async signIn(email = createEmail()) {
    const { body } = await this.verifyCode(email, await this.requestCode(email)).expect(200);
    return new Device(this.url, body, email);
  }
}
