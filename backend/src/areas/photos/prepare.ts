import { LIMITS } from '@shared-recipe-shopping/core';
import type { Metadata, Sharp } from 'sharp';
import type { Photo } from '../../platform/database/tables/photos';
import { digestOf } from '../../platform/digest';
import { ApiError } from '../../platform/http/errors';
import { takingTurns } from '../../platform/turns';

// Lists draw it at 100 points, on screens with up to three pixels to the point.
const THUMBNAIL_EDGE = 300;

/** Loaded on first use, since it would add to every server's start time and idle memory. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Other formats, SVG above all, never reach a decoder.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  return sharp;
}
let loading: ReturnType<typeof loadSharp> | undefined;
const getSharp = () => (loading ??= loadSharp());

function refuseAsUnreadable(): never {
  throw new ApiError(400, 'invalid', 'The photo must be a complete JPEG, PNG or WebP image');
}

const encode = (image: Sharp) =>
  image
    .resize(LIMITS.photoLongEdge, LIMITS.photoLongEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseAsUnreadable);

const isAsStored = ({ format, width, height, space, exif, icc, iptc, xmp }: Metadata) =>
  format === 'jpeg' &&
  space === 'srgb' &&
  Math.max(width, height) <= LIMITS.photoLongEdge &&
  !(exif ?? icc ?? iptc ?? xmp);

async function withThumbnail(full: Buffer): Promise<Photo> {
  const sharp = await getSharp();
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(refuseAsUnreadable);
  return { digest: digestOf(full), thumbnail, full };
}

const [turnOfHousehold, turnAtDecoder] = [takingTurns(1), takingTurns(1)];

/**
 * Encodes the picture anew, upright and within the size limit, which leaves all metadata behind.
 * Decoding can take hundreds of megabytes, so households take turns. Small pictures, which are all
 * that the app sends, have a line of their own. With `keep`, a picture that needs no change keeps
 * its bytes, so that an exported photo loses nothing on its way back.
 */
export async function preparePhoto(upload: Buffer, householdId: string, { keep = false } = {}) {
  const sharp = await getSharp();
  if (upload.length === 0) refuseAsUnreadable();
  const image = sharp(upload, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const metadata = await image.metadata().catch(refuseAsUnreadable);
  const { width, height } = metadata;
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(413, 'too_large', `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels`);
  }
  const line = width * height > LIMITS.photoLongEdge ** 2 ? 'large' : 'small';
  return turnOfHousehold(householdId, () =>
    turnAtDecoder(line, async () =>
      withThumbnail(keep && isAsStored(metadata) ? upload : await encode(image)),
    ),
  );
}
