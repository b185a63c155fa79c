import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps the last mail of each recipient. */
export class MailServer {
  isRefusing = false;
  readonly mailByRecipient = new Map<string, string>();
  private readonly server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(this.isRefusing ? new Error(`Refused ${address}`) : undefined),
    onData: (stream, { envelope }, callback) => {
      text(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) this.mailByRecipient.set(address, mail);
        callback();
      }, callback);
    },
  });

  get url() {
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  start() {
    return new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
  }

  stop() {
    return new Promise<void>((resolve) => this.server.close(resolve));
  }

  readCode(email: string) {
    const code = this.mailByRecipient.get(email)?.match(/sign-in code is (\d{6})/)?.[1];
    if (!code) throw new Error(`No code was mailed to ${email}.`);
    return code;
  }
}
