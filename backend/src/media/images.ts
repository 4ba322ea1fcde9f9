import sharp, { type Sharp } from 'sharp';

/** The formats that are decoded. sharp also reads SVG, which is kept away from it. */
export const IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
export const MAX_IMAGE_PIXELS = 52_000_000;

/** Reads the header only. Rejects if the header is corrupt. */
export async function countPixels(bytes: Buffer): Promise<number> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  return width * height;
}

/** Returns the image upright, opaque and at most `maxEdgePixels` long. Its output has no metadata. */
export function normalizeImage(bytes: Buffer, maxEdgePixels: number): Sharp {
  return sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}
