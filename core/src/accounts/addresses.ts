const LONGEST_ADDRESS = 254;
const LONGEST_MAILBOX = 64;

const LETTER_OR_DIGIT = /[\p{L}\p{M}\p{N}]/gu;
// These two see an address whose letters and digits of every other script are replaced by "a".
const MAILBOX_WORD = /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+$/;
const DOMAIN_LABEL = /^(?!-)[a-z0-9-]{1,63}(?<!-)$/;

/** Also undoes what keyboards and contact apps add: full-width forms and invisible direction marks. */
export const normalizeAddress = (typed: string) =>
  typed
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replaceAll('。', '.');

/** True for one bare, normalized address: no name, comment, quoting, list or IP address. */
export function isOneAddress(address: string) {
  // Some mail servers decode "=?" as an encoded word, and deliver to whatever it spells.
  if (address.length > LONGEST_ADDRESS || address.includes('=?')) return false;
  const plain = address.replace(LETTER_OR_DIGIT, (character) => (character > '\x7f' ? 'a' : character));
  const [mailbox = '', domain = '', ...more] = plain.split('@');
  const labels = domain.split('.');
  return (
    more.length === 0 &&
    mailbox.length <= LONGEST_MAILBOX &&
    mailbox.split('.').every((word) => MAILBOX_WORD.test(word)) &&
    labels.length > 1 &&
    labels.every((label) => DOMAIN_LABEL.test(label)) &&
    /^[a-z]./.test(labels.at(-1) ?? '')
  );
}

/** The address without its plus tag. Most providers deliver every tag to this one mailbox. */
export const mailboxOf = (address: string) => address.replace(/\+[^@]*/, '');

/** a…@example.com: enough to remind its owner, and of no use to someone who holds a lost phone. */
export const maskAddress = (address: string) => address.replace(/^(.)[^@]*/u, '$1…');
