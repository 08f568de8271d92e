import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from './errors';

interface Expected {
  field: string;
  /** Starts the message for one that is too large, such as "A photo". */
  subject: string;
  maxBytes: number;
}

/** The file of a multipart body, or nothing if the body has none in that field. */
export async function readUploadedFile(request: FastifyRequest, { field, subject, maxBytes }: Expected) {
  // The library would wait for ever on a request that broke off while it waited for its turn.
  if (request.raw.destroyed) return undefined;
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    const bytes = await part?.toBuffer();
    // The library cuts a file short without an error when the limit falls in its last piece.
    if (!part?.file.truncated)
      return bytes && part?.fieldname === field ? { name: part.filename, bytes } : undefined;
  } catch (error) {
    if ((error as FastifyError).code !== 'FST_REQ_FILE_TOO_LARGE') return undefined;
  }
  throw new ApiError(413, 'too_large', `${subject} can be at most ${maxBytes / 1024 / 1024} MB`);
}
