import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

// A font from a dependency, so that the picture does not depend on the system's fonts.
const require = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  require.resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'),
  'Screenshot',
);

/** Draws `lines` on a phone's screen. Two spaces in a line start its second column. */
export function buildScreenshot(lines: string[], { isDark = false, height = 900, top = 100 } = {}) {
  const canvas = createCanvas(1_080, height);
  const context = canvas.getContext('2d');
  context.fillStyle = isDark ? '#1c1c1e' : '#ffffff';
  context.fillRect(0, 0, canvas.width, height);
  context.fillStyle = isDark ? '#d8d8dc' : '#202020';
  context.font = '42px Screenshot';
  lines.forEach((line, rowIndex) =>
    line.split('  ').forEach((cell, columnIndex) => {
      context.fillText(cell, 60 + 500 * columnIndex, top + 70 * rowIndex);
    }),
  );
  return sharp(canvas.toBuffer('image/png'));
}
