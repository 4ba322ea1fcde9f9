import pLimit from 'p-limit';
import { ApiException } from '../common/api-exception.ts';
import { detectMime } from './detect-mime.ts';
import { findExceededLimit, IMAGE_MIMES, normalizeImage } from './images.ts';
import type { MediaVariant } from '../storage/media-storage.ts';

const PHOTO_EDGE_PIXELS = 3_200;
const THUMBNAIL_EDGE_PIXELS = 640;

/** Decoding one photo can take over 200 MB, so the process decodes one at a time. */
const limitDecoding = pLimit(1);

function throwUnsupportedPhoto(): never {
  throw new ApiException('unsupported_file', `file must be a valid ${IMAGE_MIMES.join(', ')}`);
}

async function encodeVariants(bytes: Buffer): Promise<Record<MediaVariant, Buffer>> {
  const full = await normalizeImage(bytes, PHOTO_EDGE_PIXELS).jpeg({ quality: 85 }).toBuffer();
  const thumbnail = await normalizeImage(full, THUMBNAIL_EDGE_PIXELS)
    .jpeg({ quality: 75 })
    .toBuffer();
  return { full, thumbnail };
}

/** Re-encodes an uploaded photo as upright JPEGs without its location or any other metadata. */
export async function convertPhoto(bytes: Buffer): Promise<Record<MediaVariant, Buffer>> {
  if (!IMAGE_MIMES.includes(await detectMime(bytes))) {
    throwUnsupportedPhoto();
  }
  const exceededLimit = await findExceededLimit(bytes).catch(throwUnsupportedPhoto);
  if (exceededLimit) {
    const { limit, unit } = exceededLimit;
    throw new ApiException('too_large', `file must have at most ${limit} ${unit}`);
  }
  return limitDecoding(encodeVariants, bytes).catch(throwUnsupportedPhoto);
}
