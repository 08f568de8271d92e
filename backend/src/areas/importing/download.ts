import { LIMITS } from '@shared-recipe-shopping/core';
import axios, { type AxiosError } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { PageRules } from '../../platform/context';
import { ApiError } from '../../platform/http/errors';
import { checkPageAddress, notPublic } from './page-address';

interface Options {
  rules: PageRules;
  accept: string;
  maxBytes: number;
  deadline: AbortSignal;
}

const unavailable = (cause: string) =>
  new ApiError(422, 'page_unavailable', `${cause}. Save the page as a file, or paste the recipe`);

function explain({ code, message }: AxiosError, maxBytes: number) {
  if (/^DNS lookup .* is not allowed/.test(message)) return notPublic();
  if (message.startsWith('maxContentLength'))
    return new ApiError(413, 'too_large', `A page can be at most ${maxBytes / 1024 / 1024} MB`);
  if (code === 'ERR_CANCELED')
    return unavailable(`The site did not answer within ${LIMITS.pageSeconds} seconds`);
  return unavailable(
    code === 'ENOTFOUND' ? 'There is no site at that address' : 'The site could not be reached',
  );
}

/** Fetches a public address with no cookies or credentials. Each redirect meets the same rules as the first address. */
export async function download(first: URL, { rules, accept, maxBytes, deadline }: Options) {
  // The agents check each address that a name resolves to, at the moment of connecting.
  const filtering = { allowIPAddressList: rules.allowedAddresses };
  const agents = {
    httpAgent: new RequestFilteringHttpAgent(filtering),
    httpsAgent: new RequestFilteringHttpsAgent(filtering),
  };

  for (let url = first, redirects = 0; redirects <= LIMITS.pageRedirects; redirects++) {
    const { status, headers, data } = await axios
      .get<Buffer>(url.href, {
        ...agents,
        // A proxy from the environment would connect in the agents' place.
        proxy: false,
        maxRedirects: 0,
        maxContentLength: maxBytes,
        signal: deadline,
        responseType: 'arraybuffer',
        validateStatus: null,
        headers: { accept, 'user-agent': 'Mozilla/5.0 (compatible; SharedRecipeShopping)' },
      })
      .catch((error: AxiosError) => Promise.reject(explain(error, maxBytes)));

    if (status < 300)
      return { url, bytes: data, charset: /charset="?([\w-]+)/i.exec(String(headers['content-type']))?.[1] };
    if (status >= 400 || !headers.location)
      throw unavailable(status === 404 ? 'The site has no such page' : `The site refused (error ${status})`);
    url = checkPageAddress(headers.location, rules, url.href);
  }
  throw unavailable(`The address leads on more than ${LIMITS.pageRedirects} times`);
}
