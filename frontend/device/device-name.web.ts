// In this order, since most browsers and systems also name the ones that they descend from.
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

const nameIn = (names: Record<string, RegExp>) =>
  Object.entries(names).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

/** What the list of signed-in devices calls this one. */
export const deviceName = () => [nameIn(BROWSERS) ?? 'Browser', nameIn(SYSTEMS)].filter(Boolean).join(' on ');
