import { LIMITS } from '@shared-recipe-shopping/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/http/errors';
import { takingTurns } from '../../platform/turns';
import { preparePhoto } from './prepare';

export const UPLOAD_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 };

const noPhoto = () =>
  new ApiError(400, 'invalid', 'Send the picture as multipart/form-data, in the field "photo"');

async function readUploadedPhoto(request: FastifyRequest) {
  try {
    const file = await request.file();
    const bytes = await file?.toBuffer();
    if (bytes && file?.fieldname === 'photo') return bytes;
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError(413, 'too_large', `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB`);
    }
  }
  throw noPhoto();
}

// An upload that waits for its turn stays unread, and so takes no memory.
const turnOfUser = takingTurns(2);

export const receivePhoto = (request: FastifyRequest) =>
  turnOfUser(request.session.userId, async () =>
    preparePhoto(await readUploadedPhoto(request), request.household.id),
  );
