export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** What a terminal shows beside the subject, in place of the text. */
  longCode?: string;
}

export interface Mailer {
  /** Where a person finds what was sent. */
  delivery: 'mail' | 'terminal';
  send(mail: Mail): Promise<void>;
}

/** Its message is safe to log: it holds nothing of the mail. */
export class MailFailure extends Error {
  constructor(
    message: string,
    /** After `unknown` the mail may arrive all the same. */
    readonly outcome: 'notSent' | 'addressRefused' | 'unknown',
  ) {
    super(message);
  }
}
