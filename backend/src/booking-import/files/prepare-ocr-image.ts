import sharp, { type OutputInfo, type Sharp } from 'sharp';

/** A horizontal strip of an image, in black on white. */
export interface OcrStrip {
  png: Buffer;
  /** The strip's offset if the scaled pages were one below the other. */
  top: number;
  /** Of its page. */
  isFirst: boolean;
  isLast: boolean;
}

/** A screen or a page of this many pixels has text of the size that Tesseract reads best. */
const PAGE_PIXELS = 3_500_000;
/** A taller image is several screens. */
const PAGE_ASPECT_RATIO = 2.2;
const MAX_PIXELS = 8 * PAGE_PIXELS;
const MAX_SCALE = 3;
/** A smaller enlargement, which most screenshots would get, only costs time. */
const MIN_UPSCALE = 1.25;
const MAX_WIDTH_PIXELS = 4_000;
export const STRIP_PIXELS = 3_000;
/** So that a line of text that one strip cuts is whole in the next. */
export const STRIP_OVERLAP_PIXELS = 200;
const BACKGROUND_SHRINK_FACTOR = 4;
/** In pixels of the shrunk image. Less than half of such a square is ever text. */
const BACKGROUND_WINDOW_PIXELS = 25;
/** The difference from the background, in grey levels, below which a pixel is noise. */
const NOISE_LEVEL = 12;
const CONTRAST_GAIN = 1.5;
const MAX_TEXT_LEVEL = 200;
/** With more dark pixels, a strip is noise or a texture, on which Tesseract takes minutes. */
const MAX_TEXT_SHARE = 0.3;

function computeScale(width: number, height: number): number {
  const pageHeight = Math.min(height, width * PAGE_ASPECT_RATIO);
  const scale = Math.min(
    Math.sqrt(PAGE_PIXELS / (width * pageHeight)),
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_WIDTH_PIXELS / width,
    MAX_SCALE,
  );
  return scale < MIN_UPSCALE ? Math.min(scale, 1) : scale;
}

function wrapPixels(pixels: Uint8Array | Uint8ClampedArray, width: number): Sharp {
  const raw = { width, height: pixels.length / width, channels: 1 } as const;
  return sharp(pixels, { raw }).toColourspace('b-w');
}

async function estimateBackground(pixels: Buffer, width: number): Promise<Buffer> {
  const height = pixels.length / width;
  const [smallWidth, smallHeight] = [width, height].map((length) =>
    Math.max(Math.ceil(length / BACKGROUND_SHRINK_FACTOR), BACKGROUND_WINDOW_PIXELS),
  );
  const small = await wrapPixels(pixels, width)
    .resize(smallWidth, smallHeight, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer();
  const median = await wrapPixels(small, smallWidth)
    .median(BACKGROUND_WINDOW_PIXELS)
    .raw()
    .toBuffer();
  return wrapPixels(median, smallWidth)
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer();
}

/** Darkens what differs from its surroundings, so dark mode, banners and shadows need no other step. */
async function removeBackground(pixels: Buffer, width: number): Promise<Uint8ClampedArray> {
  const background = await estimateBackground(pixels, width);
  const output = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    output[index] =
      255 - (Math.abs(pixels[index] - background[index]) - NOISE_LEVEL) * CONTRAST_GAIN;
  }
  return output;
}

function mayHaveText(pixels: Uint8ClampedArray): boolean {
  let darkCount = 0;
  // An iterator takes eight times as long.
  for (let index = 0; index < pixels.length; index++) {
    darkCount += pixels[index] < MAX_TEXT_LEVEL ? 1 : 0;
  }
  return darkCount > 0 && darkCount < MAX_TEXT_SHARE * pixels.length;
}

async function scalePage(bytes: Buffer): Promise<{ data: Buffer; info: OutputInfo }> {
  const { width, height } = (await sharp(bytes).metadata()).autoOrient;
  return sharp(bytes)
    .autoOrient()
    .flatten({ background: 'white' })
    .greyscale()
    .resize(Math.ceil(width * computeScale(width, height)))
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Cuts `pages` into overlapping strips, and leaves out those without text. */
export async function prepareOcrStrips(pages: readonly Buffer[]): Promise<OcrStrip[]> {
  const strips: OcrStrip[] = [];
  let pageTop = 0;
  for (const page of pages) {
    const { data, info } = await scalePage(page);
    const { width, height } = info;
    for (let top = 0; top === 0 || top + STRIP_OVERLAP_PIXELS < height; top += STRIP_PIXELS) {
      const bottom = top + STRIP_PIXELS + STRIP_OVERLAP_PIXELS;
      const pixels = await removeBackground(data.subarray(top * width, bottom * width), width);
      if (mayHaveText(pixels)) {
        const png = await wrapPixels(pixels, width).png({ compressionLevel: 1 }).toBuffer();
        strips.push({ png, top: pageTop + top, isFirst: top === 0, isLast: bottom >= height });
      }
    }
    pageTop += height;
  }
  return strips;
}
