import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildGeotaggedImage, hasLocation } from '../../test/support/test-media.ts';
import { eraseImageLocation } from './erase-image-location.ts';

function decodePixels(image) {
  return sharp(image, { failOn: 'warning' })
    .autoOrient()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

describe.each(['jpeg', 'png', 'webp', 'avif'])('eraseImageLocation on %s', (format) => {
  it('removes the Exif coordinates', async () => {
    const image = await buildGeotaggedImage(format);
    expect(hasLocation(image)).toBe(true);

    expect(hasLocation(await eraseImageLocation(image))).toBe(false);
  });

  it('removes the XMP coordinates', async () => {
    const image = await buildGeotaggedImage(format);
    expect(String((await sharp(image).metadata()).xmp)).toContain('GPSLatitude');

    const { xmp } = await sharp(await eraseImageLocation(image)).metadata();

    expect(String(xmp)).not.toContain('GPSLatitude');
  });

  it('keeps every pixel and the orientation', async () => {
    const image = await buildGeotaggedImage(format);

    expect(await decodePixels(await eraseImageLocation(image))).toEqual(await decodePixels(image));
  });

  it('keeps the length of a file that is cut off anywhere in its metadata', async () => {
    const image = await buildGeotaggedImage(format);

    for (let length = 0; length < Math.min(image.length, 1_500); length += 7) {
      expect(await eraseImageLocation(image.subarray(0, length))).toHaveLength(length);
    }
  });
});

describe('eraseImageLocation', () => {
  it('removes big-endian coordinates, as an iPhone writes them', async () => {
    const header = 'ffd8ffe1004c457869660000' + '4d4d002a00000008';
    const rootDirectory = '0001' + '88250004000000010000001a' + '00000000';
    const gpsDirectory = '0001' + '00020005000000030000002c' + '00000000';
    const latitude = '0000002600000001' + '0000002a00000001' + '0000003100000001';

    const image = await eraseImageLocation(
      Buffer.from(header + rootDirectory + gpsDirectory + latitude, 'hex'),
    );

    expect(image.toString('hex')).toMatch(new RegExp(`^${header}${rootDirectory}0+$`));
  });

  it('removes the coordinates of a second image in the file', async () => {
    const image = await buildGeotaggedImage('jpeg');

    expect(hasLocation(await eraseImageLocation(Buffer.concat([image, image])))).toBe(false);
  });

  it('leaves a PDF as it is, because it may be signed', async () => {
    const pdf = Buffer.from('%PDF-1.7 <rdf:RDF></rdf:RDF>');

    expect(await eraseImageLocation(pdf)).toBe(pdf);
  });
});
