import {
  CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeCode,
  SHARE_CODE_LENGTH,
} from '@shared-recipe-shopping/core';
import { z } from 'zod';

const KINDS = {
  invite: { path: '/join', length: INVITE_CODE_LENGTH },
  share: { path: '/import', length: SHARE_CODE_LENGTH },
};
const PHONE_APP = 'sharedrecipeshopping://open#';

export const codeLinkSchema = z.object({
  kind: z.enum(['invite', 'share']),
  /** The origin of the server that the code belongs to. */
  server: z.string(),
  code: z.string(),
});
export type CodeLink = z.infer<typeof codeLinkSchema>;

/** The code is in the fragment, which a browser sends to no server or proxy. */
export const webLink = ({ kind, server, code }: CodeLink) => `${server}${KINDS[kind].path}#code=${code}`;

/** A phone hands a web link to an app only if the app was built for that host. This one suits any build. */
export const phoneAppLink = (link: CodeLink) => PHONE_APP + encodeURIComponent(webLink(link));

/** Reads a link of either form. Gives nothing for any other text. */
export function readLink(text: string): CodeLink | undefined {
  try {
    const url = new URL(text.startsWith(PHONE_APP) ? decodeURIComponent(text.slice(PHONE_APP.length)) : text);
    const kind = codeLinkSchema.shape.kind.options.find((kind) => KINDS[kind].path === url.pathname);
    if (!kind || !/^https?:$/.test(url.protocol)) return undefined;
    // A chat app may add the full stop or bracket that follows a link.
    const whole = new RegExp(`^#CODE=([${CODE_ALPHABET}]{${KINDS[kind].length}})\\b`);
    const code = whole.exec(normalizeCode(url.hash))?.[1];
    return code ? { kind, server: url.origin, code } : undefined;
  } catch {
    return undefined;
  }
}
