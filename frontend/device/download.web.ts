import { API_HEADER, MINUTE } from '@shared-recipe-shopping/core';
import type { Download } from './download';

/** A link cannot send the bearer header, so the zip is fetched first. Browsers keep a large one on disk. */
export async function saveZip({ path, token, name }: Download) {
  const response = await fetch(path, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok || !response.headers.has(API_HEADER))
    throw new Error(`The download was answered with ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** A browser's download is the user's own file. */
export function forgetSavedZip() {}
