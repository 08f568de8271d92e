import type { CodeSent } from '@shared-recipe-shopping/core';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Where a person finds what was sent. */
  delivery: CodeSent['delivery'];
  send(mail: Mail): Promise<void>;
}

/** Its message is safe to log: it holds nothing of the mail. */
export class MailFailure extends Error {
  constructor(
    message: string,
    readonly addressRefused: boolean,
  ) {
    super(message);
  }
}
