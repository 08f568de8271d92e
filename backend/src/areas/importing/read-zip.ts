import {
  LIMITS,
  openExport,
  photoLeftOut,
  UnreadableExport,
  type ImportedRecipe,
} from '@shared-recipe-shopping/core';
import { ApiError } from '../../platform/http/errors';

export const startsLikeZip = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const refuseAbout = (subject: string) => (error: unknown) => {
  throw error instanceof UnreadableExport ? new ApiError(400, 'invalid', subject + error.message) : error;
};

/** The recipes of an export, exactly as they were. */
export async function readZip(bytes: Buffer) {
  const { recipes } = await openExport({
    getLength: async () => bytes.length,
    read: async (offset, size) => new Uint8Array(bytes.subarray(offset, offset + size)),
  }).catch(refuseAbout(''));
  if (recipes.length === 0) throw new ApiError(422, 'no_recipe', 'That export holds no recipes');
  if (recipes.reduce((sum, recipe) => sum + recipe.bytes, 0) > LIMITS.unpackedZipBytes)
    throw new ApiError(
      413,
      'too_large',
      `A zip can unpack to at most ${LIMITS.unpackedZipBytes / 2 ** 20} MB`,
    );

  const drafts: ImportedRecipe[] = [];
  for (const { name, read } of recipes) {
    const { content, readPhoto } = await read().catch(refuseAbout(`${name.slice(-100)}: `));
    const notes: string[] = [];
    const photo = await readPhoto().catch(({ message }) => void notes.push(photoLeftOut(message)));
    drafts.push({ ...content, photo, notes });
  }
  return drafts;
}
