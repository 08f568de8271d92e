import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';
import { isUtf8 } from 'node:buffer';
import { z } from 'zod';
import { ApiError } from './errors';

/** For a rule that has no message of its own: zod's wording, with the field's name. */
const nameTheField: z.core.$ZodErrorMap = (issue) =>
  issue.path?.length
    ? `${z.core.toDotPath(issue.path)}: ${z.config().localeError?.(issue)}`
    : 'The request must be a JSON object';

const checkAgainst: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const { error, data: value } = schema.safeParse(data, { error: nameTheField });
    return error ? { error: new ApiError(400, 'invalid', String(error.issues[0]?.message)) } : { value };
  };

/** Bodies are JSON in UTF-8, and every part of a request is checked against its route's zod schema. */
export function readRequestsStrictly(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body: Buffer, done) => {
    // Many clients name the content type on every request, also on those without a body.
    if (body.length === 0) done(null, undefined);
    // Decoding would quietly put U+FFFD in place of what was meant.
    else if (!isUtf8(body)) done(new ApiError(400, 'bad_request', 'The request is not valid UTF-8'));
    else parseJson(request, body.toString(), done);
  });
  app.setValidatorCompiler(checkAgainst);
}
