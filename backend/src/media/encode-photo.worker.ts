// The entry point of the child process that `PhotoConverter` starts.
import workerpool from 'workerpool';
import type { MediaVariant } from '../storage/media-storage.ts';
import { normalizeImage } from './images.ts';

const PHOTO_EDGE_PIXELS = 3_200;
const THUMBNAIL_EDGE_PIXELS = 640;

/** Returns null if `bytes` cannot be decoded, so that a rejection means that the process failed. */
export async function encodePhoto(bytes: Buffer): Promise<Record<MediaVariant, Buffer> | null> {
  try {
    const full = await normalizeImage(bytes, PHOTO_EDGE_PIXELS).jpeg({ quality: 85 }).toBuffer();
    const thumbnail = await normalizeImage(full, THUMBNAIL_EDGE_PIXELS)
      .jpeg({ quality: 75 })
      .toBuffer();
    return { full, thumbnail };
  } catch {
    return null;
  }
}

workerpool.worker({ encodePhoto });
