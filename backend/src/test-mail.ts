import { createMailer } from './platform/mail/create-mailer';
import { MailFailure } from './platform/mail/mailer';
import { StartupError, type Settings } from './platform/settings';

const TEXT = 'Your Shared Recipe Shopping server can send mail. Sign-in codes will come from this sender.';

/** Sends one mail the way that sign-in codes go. */
export async function sendTestMail(settings: Settings, to: string) {
  if (!settings.SMTP_URL) throw new StartupError('SMTP_URL is not set, so there is no mail server to try.');
  const mailer = await createMailer(settings);
  await mailer
    .send({ to, subject: 'A test from Shared Recipe Shopping', text: TEXT, html: `<p>${TEXT}</p>` })
    .catch((error) => {
      throw error instanceof MailFailure
        ? new StartupError(error.message.replace(/\s+/g, ' ').trim())
        : error;
    });
}
