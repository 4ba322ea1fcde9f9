import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildImage } from '../../../test/support/test-media.ts';
import { sliceImage } from './slice-image.ts';

async function measureSlices(width: number, height: number) {
  const slices = await sliceImage(await buildImage(width, height).png().toBuffer());
  return Promise.all(slices.map((slice) => sharp(slice).metadata()));
}

describe('sliceImage', () => {
  it('shrinks a photo to one image', async () => {
    expect(await measureSlices(3_000, 4_000)).toMatchObject([{ format: 'jpeg', height: 2_400 }]);
  });

  it('cuts a scrolling screenshot into overlapping slices of its full width', async () => {
    expect(await measureSlices(1_080, 6_000)).toMatchObject(
      [2_100, 2_100, 2_000].map((height) => ({ width: 1_080, height })),
    );
  });
});
