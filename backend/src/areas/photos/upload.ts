import { LIMITS } from '@shared-recipe-shopping/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/http/errors';

export const UPLOAD_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 };

const noPhoto = () =>
  new ApiError(400, 'invalid', 'Send the picture as multipart/form-data, in the field "photo"');

export async function readUploadedPhoto(request: FastifyRequest) {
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
