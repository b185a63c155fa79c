import type { Mail, Mailer } from '../src/mail/mailer.js';

export class TerminalMailer implements Mailer {
  async sendMail({ to, subject }: Mail): Promise<void> {
    console.log(`Mail to ${to}: ${subject}`);
  }
}
