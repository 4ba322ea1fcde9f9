// Renders every launcher icon, notification icon and splash logo from assets/icon.svg.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const GRID_SIZE = 108;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/DayByDayTrip/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const MARK_ONLY = '#background { display: none }';
const SILHOUETTE = '#background, #sun { display: none }';

/** `size` is in density-independent pixels. `viewSize` is the visible width, in grid units. */
const SPLASH_LOGO = { size: 288, viewSize: 120, stylesheet: MARK_ONLY };
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', size: 48, viewSize: 72 },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    viewSize: 108,
    stylesheet: MARK_ONLY,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    size: 108,
    viewSize: 120,
    stylesheet: SILHOUETTE,
  },
  { type: 'drawable', name: 'ic_notification', size: 24, viewSize: 56, stylesheet: SILHOUETTE },
  { type: 'drawable', name: 'splash_logo', ...SPLASH_LOGO },
];

const iconSvg = await readFile('assets/icon.svg', 'utf8');

function renderIcon({ size, viewSize, stylesheet }, scale) {
  const offset = (GRID_SIZE - viewSize) / 2;
  const svg = iconSvg.replace(
    `viewBox="0 0 ${GRID_SIZE} ${GRID_SIZE}"`,
    `viewBox="${offset} ${offset} ${viewSize} ${viewSize}" width="${size * scale}" height="${size * scale}"`,
  );
  return sharp(Buffer.from(svg), { svg: { stylesheet } });
}

async function writeImage(image, outputPath) {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const image of ANDROID_IMAGES) {
    const outputPath = `${ANDROID_RESOURCES}/${image.type}-${density}/${image.name}.png`;
    await writeImage(renderIcon(image, scale), outputPath);
  }
}

for (const scale of IOS_SCALES) {
  await writeImage(
    renderIcon(SPLASH_LOGO, scale),
    `${IOS_IMAGES}/SplashLogo.imageset/logo@${scale}x.png`,
  );
}

// The App Store rejects an icon with an alpha channel.
const appStoreIcon = renderIcon({ size: 1024, viewSize: 72 }, 1).removeAlpha();
await writeImage(appStoreIcon, `${IOS_IMAGES}/AppIcon.appiconset/icon.png`);
