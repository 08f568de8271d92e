export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Where a person finds what was sent. */
  delivery: 'mail' | 'terminal';
  send(mail: Mail): Promise<void>;
}
