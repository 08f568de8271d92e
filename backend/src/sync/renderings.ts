import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { pipeline, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createGzip, gzip } from 'node:zlib';
import { JSON_TYPE } from '../platform/http/api';
import { takingTurns } from '../platform/turns';
import { PAGE_BYTES } from './changed-rows';

export const CACHED_BYTES = 24 * 1024 * 1024;
const COMPRESS_FROM_BYTES = 8 * 1024;
const FAST = { level: 1 };
const WHOLE_UP_TO_BYTES = 2 * 1024 * 1024;

/** A collection at one revision, as its JSON. */
interface Whole {
  json: Buffer;
  gzipped?: Promise<Buffer>;
}

/** A collection that is too large to hold: the JSON before its rows, and their keys, page by page. */
interface Paged {
  head: string;
  pages: string[][];
  rowBytes: number;
}

export type Rendering = { tag: string; bytes: number } & (Whole | Paged);

type RowSizes = { key: string; bytes: number }[];

export function pagesOf(sizes: RowSizes) {
  const pages: string[][] = [];
  let [rowBytes, pageEnd] = [0, 0];
  for (const { key, bytes } of sizes) {
    if (rowBytes >= pageEnd) {
      pages.push([]);
      pageEnd = rowBytes + PAGE_BYTES;
    }
    pages.at(-1)!.push(key);
    rowBytes += bytes;
  }
  return { pages, rowBytes };
}

/** Gives nothing for a collection that is small enough to render whole. */
export function splitIntoPages(sizes: RowSizes) {
  const paged = pagesOf(sizes);
  return paged.rowBytes > WHOLE_UP_TO_BYTES ? paged : undefined;
}

// By the page's own list of keys, which belongs to one rendering.
const loadedPages = new LRUCache<string[], Buffer>({
  maxSize: CACHED_BYTES,
  sizeCalculation: (page) => page.length + 1,
});
const turnToLoad = takingTurns(1);

/** Gives the JSON of those rows that still exist, joined by commas. */
type LoadPage = (keys: string[]) => Promise<string>;

/** A page is loaded only once the client has taken the one before, and other requests get a turn in between. */
async function* piecesOf({ head, pages, rowBytes }: Paged, loadPage: LoadPage) {
  yield head;
  let separator = '';
  for (const keys of pages) {
    const page = await turnToLoad('', async () => {
      await setImmediate();
      return loadedPages.get(keys) ?? Buffer.from(await loadPage(keys));
    });
    if (rowBytes <= CACHED_BYTES) loadedPages.set(keys, page);
    if (page.length === 0) continue;
    yield separator;
    yield page;
    separator = ',';
  }
  yield ']}';
}

/** Readies the reply for JSON, and says whether the client takes it compressed. */
function negotiateGzip(reply: FastifyReply) {
  reply.type(JSON_TYPE).header('vary', 'accept-encoding');
  return /\bgzip\b(?!;\s*q=0(?!\.\d*[1-9]))/.test(reply.request.headers['accept-encoding'] ?? '');
}

export async function sendJson(reply: FastifyReply, whole: Whole) {
  if (!negotiateGzip(reply) || whole.json.length < COMPRESS_FROM_BYTES) return reply.send(whole.json);
  whole.gzipped ??= promisify(gzip)(whole.json, FAST);
  return reply.header('content-encoding', 'gzip').send(await whole.gzipped);
}

export async function sendRendering(reply: FastifyReply, rendering: Rendering, loadPage: LoadPage) {
  if (!('pages' in rendering)) return sendJson(reply, rendering);
  const json = Readable.from(piecesOf(rendering, loadPage), { objectMode: false });
  if (!negotiateGzip(reply)) return reply.send(json);
  // A failure reaches Fastify through the last stream.
  return reply.header('content-encoding', 'gzip').send(pipeline(json, createGzip(FAST), () => {}));
}
