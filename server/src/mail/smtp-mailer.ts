import { createTransport, type Transporter } from 'nodemailer';
import type { Mail, Mailer } from './mailer.js';

/** Shorter than the app's 10 s timeout, so that the keeper sees the cause. */
const TIMEOUT_MS = 8000;

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, from: string) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transporter.sendMail({ ...mail });
  }
}
