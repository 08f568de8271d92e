const EXAMPLE = 'Enter an address such as recipes.example.com';

export const hostOf = (origin: string) => origin.replace(/^https?:\/\//, '');

/** The origin in a typed or pasted address. Throws a message for the user. */
export function originOf(typed: string) {
  // Only ASCII and no user name, so that the host which is shown cannot pass for another.
  const parts =
    /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#]|$)/i.exec(
      typed.trim(),
    );
  if (!parts || Number(parts[3]) > 65535) throw new Error(EXAMPLE);
  const [, scheme = 'https', host, port = ''] = parts;
  const { origin, protocol } = new URL(`${scheme}://${host}:${port}`.toLowerCase());
  if (protocol !== 'https:' && !__DEV__)
    throw new Error('The app needs a server with HTTPS. Open an http:// address in a browser instead.');
  return origin;
}
