import { ApiException } from '../common/api-exception.ts';
import { detectMime } from './detect-mime.ts';
import { countPixels, IMAGE_MIMES, MAX_IMAGE_PIXELS, normalizeImage } from './images.ts';
import type { MediaVariant } from '../storage/media-storage.ts';

const PHOTO_EDGE_PIXELS = 3_200;
const THUMBNAIL_EDGE_PIXELS = 640;

function throwUnsupportedPhoto(): never {
  throw new ApiException('unsupported_file', `file must be a valid ${IMAGE_MIMES.join(', ')}`);
}

/** Re-encodes an uploaded photo as upright JPEGs without its location or any other metadata. */
export async function convertPhoto(bytes: Buffer): Promise<Record<MediaVariant, Buffer>> {
  if (!IMAGE_MIMES.includes(await detectMime(bytes))) {
    throwUnsupportedPhoto();
  }
  const pixelCount = await countPixels(bytes).catch(throwUnsupportedPhoto);
  if (pixelCount > MAX_IMAGE_PIXELS) {
    throw new ApiException(
      'too_large',
      `file must have at most ${MAX_IMAGE_PIXELS} pixels, received ${pixelCount}`,
    );
  }
  const [full, thumbnail] = await Promise.all([
    normalizeImage(bytes, PHOTO_EDGE_PIXELS).jpeg({ quality: 85 }).toBuffer(),
    normalizeImage(bytes, THUMBNAIL_EDGE_PIXELS).jpeg({ quality: 75 }).toBuffer(),
  ]).catch(throwUnsupportedPhoto);
  return { full, thumbnail };
}
