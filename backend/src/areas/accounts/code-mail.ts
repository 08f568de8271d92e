import { MINUTE, ONE_TIME_CODE } from '@shared-recipe-shopping/core';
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

export function codeMail(challenge: Challenge, code: string): Mail {
  const { aim, action, ifUnasked } = wordsFor(challenge);
  const lead = `Enter this code in ${PRODUCT} to ${action}:`;
  return {
    to: challenge.address,
    // First, so that it shows in a notification however short.
    subject: `${code} is your code to ${aim} (${PRODUCT})`,
    text: `${[lead, code, VALIDITY, ifUnasked].join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="en">
<body style="font-family: sans-serif; font-size: 16px; line-height: 1.4">
<p>${escapeHtml(lead)}</p>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
<p>${VALIDITY}</p>
<p>${ifUnasked}</p>
</body>
</html>
`,
  };
}
