export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  /** Resolves once the mail server has accepted the mail. */
  abstract sendMail(mail: Mail): Promise<void>;
}
