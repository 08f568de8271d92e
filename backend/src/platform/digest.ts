import { createHash } from 'node:crypto';

/** A name for content, under which equal content is stored once. */
export const digestOf = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 32);
