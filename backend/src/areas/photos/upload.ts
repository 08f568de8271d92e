import { LIMITS } from '@shared-recipe-shopping/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/http/errors';
import { readUploadedFile } from '../../platform/http/uploaded-file';
import { takingTurns } from '../../platform/turns';
import { preparePhoto } from './prepare';

async function readUploadedPhoto(request: FastifyRequest) {
  const file = await readUploadedFile(request, {
    field: 'photo',
    subject: 'A photo',
    maxBytes: LIMITS.photoBytes,
  });
  if (!file)
    throw new ApiError(400, 'invalid', 'Send the picture as multipart/form-data, in the field "photo"');
  return file.bytes;
}

// An upload that waits for its turn stays unread, and so takes no memory.
const turnOfUser = takingTurns(2);

export const receivePhoto = (request: FastifyRequest) =>
  turnOfUser(request.session.userId, async () =>
    preparePhoto(await readUploadedPhoto(request), request.household.id),
  );
