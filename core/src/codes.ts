/** A to Z and 2 to 9, without the look-alikes O and I. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
export const SHARE_CODE_LENGTH = 6;
export const SHARE_CODE_DAYS = 30;

export const normalizeCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\u200b-]/g, '')
    .toUpperCase();
