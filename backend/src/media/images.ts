import sharp, { type Metadata, type Sharp } from 'sharp';

/** The formats that are decoded. sharp also reads SVG, which is kept away from it. */
export const IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const MAX_IMAGE_PIXELS = 52_000_000;
/** A progressive image, a GIF or a WebP is decoded whole, at up to 8 bytes a pixel. */
const MAX_BUFFERED_IMAGE_PIXELS = 26_000_000;
/** The AVIF decoder needs about 16 bytes a pixel. */
const MAX_AVIF_PIXELS = 13_000_000;
/** Other images are decoded in strips, whose memory grows with their width. */
const MAX_EDGE_PIXELS = 65_535;

// No image is processed twice, so the cache would only keep decoded pixels in memory.
sharp.cache(false);

export interface ImageLimit {
  limit: number;
  /** A plural noun in the user's words. */
  unit: string;
}

function getMaxPixels({ format, isProgressive }: Metadata): number {
  if (format === 'heif') {
    return MAX_AVIF_PIXELS;
  }
  const isDecodedInStrips = !isProgressive && (format === 'jpeg' || format === 'png');
  return isDecodedInStrips ? MAX_IMAGE_PIXELS : MAX_BUFFERED_IMAGE_PIXELS;
}

/** Reads the header only. Rejects if the header is corrupt. */
export async function findExceededLimit(bytes: Buffer): Promise<ImageLimit | undefined> {
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
  const { width, height } = metadata;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    return { limit: MAX_EDGE_PIXELS, unit: 'pixels on one side' };
  }
  const maxPixels = getMaxPixels(metadata);
  return width * height > maxPixels ? { limit: maxPixels / 1e6, unit: 'megapixels' } : undefined;
}

/** Returns the image upright, opaque and at most `maxEdgePixels` long. Its output has no metadata. */
export function normalizeImage(bytes: Buffer, maxEdgePixels: number): Sharp {
  return sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}
