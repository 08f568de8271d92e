import { exportFileName, LIMITS } from '@shared-recipe-shopping/core';
import { finished } from 'node:stream';
import { z } from 'zod';
import { householdParams } from '../../platform/access/household-params';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/errors';
import { filesOf } from './contents';

const ZIP_TYPE = 'application/zip';
const TOO_MANY = `At most ${LIMITS.exportsPerUser} exports can be downloaded at once`;

const schema = {
  summary: "Download the household's recipes, photos and lists",
  params: householdParams,
  response: {
    200: {
      description: 'A zip file',
      content: { [ZIP_TYPE]: { schema: z.string().meta({ format: 'binary' }) } },
    },
  },
};

export function exportRoutes(api: Api, context: Context) {
  const running = new Set<{ userId: string }>();

  // Fastify would answer HEAD by making the whole zip.
  api.get('/households/:householdId/export', { schema, exposeHeadRoute: false }, async (request, reply) => {
    const { session, household } = request;
    const { userId } = session;
    if ([...running].filter((other) => other.userId === userId).length >= LIMITS.exportsPerUser)
      throw new ApiError(429, 'too_many_tries', TOO_MANY);
    const download = { userId };
    running.add(download);
    finished(reply.raw, () => running.delete(download));

    // Loaded on first use, since its library would add to every server's start time and idle memory.
    const { zipOf } = await import('./zip');
    const name = encodeURIComponent(exportFileName(household.name, context.now()));
    return reply
      .type(ZIP_TYPE)
      .header('content-disposition', `attachment; filename="export.zip"; filename*=UTF-8''${name}`)
      .send(zipOf(filesOf(context.database.db, household.id, userId)) as never);
  });
}
