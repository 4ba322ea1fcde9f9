import sharp from 'sharp';
import { normalizeImage } from '../../media/images.ts';
import { MAX_SOURCES_PER_CONFIRMATION } from '../import-limits.ts';

const READER_EDGE_PIXELS = 2_400;
const JPEG_OPTIONS = { quality: 85 };
/** A phone's screen is at most this many times as high as it is wide. */
const MAX_ASPECT_RATIO = 2.5;
/** So that a line of text that one slice cuts is whole in the next. */
const OVERLAP_PIXELS = 100;

export function countSlices({ width, height }: { width: number; height: number }): number {
  return Math.min(
    Math.ceil(height / Math.max(width * MAX_ASPECT_RATIO, READER_EDGE_PIXELS)),
    MAX_SOURCES_PER_CONFIRMATION,
  );
}

/** Returns JPEGs for the model. A scrolling screenshot is cut up, since shrunk it is illegible. */
export async function sliceImage(bytes: Buffer): Promise<Buffer[]> {
  const sliceCount = countSlices((await sharp(bytes).metadata()).autoOrient);
  const { data, info } = await normalizeImage(bytes, READER_EDGE_PIXELS * sliceCount)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const stepPixels = Math.ceil(info.height / sliceCount);
  return Promise.all(
    Array.from({ length: sliceCount }, (_, index) => {
      const top = index * stepPixels;
      const sliceHeight = Math.min(stepPixels + OVERLAP_PIXELS, info.height - top);
      return sharp(data, { raw: info })
        .extract({ left: 0, top, width: info.width, height: sliceHeight })
        .jpeg(JPEG_OPTIONS)
        .toBuffer();
    }),
  );
}
