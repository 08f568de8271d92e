import { formatLongCode, MINUTE, ONE_TIME_CODE } from '@shared-recipe-shopping/core';
import type { Mail } from '../../platform/mail/mailer';
import type { Challenge } from './challenge';

const PRODUCT = 'Shared Recipe Shopping';
const VALIDITY = `It works once, for ${ONE_TIME_CODE.lifetimeMs / MINUTE} minutes. Do not pass it on to anyone.`;
const HARMLESS = 'If you did not ask for it, you can ignore this mail.';
const WARNING =
  'If you did not ask for it, someone is using a device that is signed in to your account. Open Account in the app and sign that device out.';

function wordsFor(challenge: Challenge) {
  switch (challenge.purpose) {
    case 'signIn':
      return { aim: 'sign in', action: 'sign in', ifUnasked: HARMLESS };
    case 'approveNewAddress':
      return {
        aim: 'change your address',
        action: `move your account to ${challenge.newAddress}`,
        ifUnasked: WARNING,
      };
    case 'confirmNewAddress':
      return { aim: 'confirm this address', action: "make this your account's address", ifUnasked: HARMLESS };
    case 'deleteAccount':
      return { aim: 'delete your account', action: 'delete your account for good', ifUnasked: WARNING };
  }
}

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Plain text, or text with the style that it has in the HTML. */
type Paragraph = string | { text: string; style: string };

function mailOf(to: string, subject: string, paragraphs: Paragraph[]): Mail {
  const styled = paragraphs.map((paragraph) =>
    typeof paragraph === 'string' ? { text: paragraph, style: '' } : paragraph,
  );
  return {
    to,
    subject: `${subject} (${PRODUCT})`,
    text: `${styled.map(({ text }) => text).join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="en">
<body style="font-family: sans-serif; font-size: 16px; line-height: 1.4">
${styled.map(({ text, style }) => `<p${style && ` style="${style}"`}>${escapeHtml(text)}</p>`).join('\n')}
</body>
</html>
`,
  };
}

/** Without `digits`, the long code is the mail's only one. */
export function codeMail(challenge: Challenge, codes: { digits?: string; longCode: string }): Mail {
  const { aim, action, ifUnasked } = wordsFor(challenge);
  const longCode = formatLongCode(codes.longCode);
  const digits = codes.digits
    ? [
        { text: codes.digits, style: 'font-size: 32px; font-weight: bold; letter-spacing: 6px' },
        'If the app does not take it after too many tries, enter this long code instead:',
      ]
    : [];
  // The digits come first, so that they show in a notification however short.
  const subject = codes.digits ? `${codes.digits} is your code to ${aim}` : `Your long code to ${aim}`;
  return {
    ...mailOf(challenge.address, subject, [
      `Enter this code in ${PRODUCT} to ${action}:`,
      ...digits,
      { text: longCode, style: 'font-family: monospace; font-size: 18px' },
      VALIDITY,
      ifUnasked,
    ]),
    longCode,
  };
}

export const addressChangedMail = (oldAddress: string, newAddress: string) =>
  mailOf(oldAddress, 'Your account has a new address', [
    `Your ${PRODUCT} account has moved from ${oldAddress} to ${newAddress}, with all its households, recipes and lists.`,
    `From here on, sign in with ${newAddress}. Signing in with ${oldAddress} would start a new, empty account.`,
    'If you did not do this, someone else can read this mailbox. Secure it, then tell your households, so that they can remove the account.',
  ]);
