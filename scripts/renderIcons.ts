/** Renders every icon of both native projects from the SVG files in apps/mobile/assets/icon. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const IOS_ASSETS = 'ios/Nearbrush/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Each layer has the 108 dp canvas of an adaptive icon, whose central 72 dp are visible.
const LAYER_DP = 108;
const VISIBLE_DP = 72;
const SOURCE_SCALE = 16;

function renderLayer(fileName: string): Promise<Buffer> {
  return sharp(path.join(APP_DIRECTORY, 'assets/icon', fileName))
    .resize(LAYER_DP * SOURCE_SCALE)
    .toBuffer();
}

async function writeIcon(image: Sharp, sidePx: number, relativePath: string): Promise<void> {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image
    .resize(sidePx, sidePx, { fit: 'contain', background: 'transparent' })
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

const landscape = await renderLayer('landscape.svg');
const brush = await renderLayer('brush.svg');
const layers = await sharp(landscape)
  .composite([{ input: brush }])
  .toBuffer();

const side = VISIBLE_DP * SOURCE_SCALE;
const margin = ((LAYER_DP - VISIBLE_DP) / 2) * SOURCE_SCALE;
const square = await sharp(layers)
  .extract({ left: margin, top: margin, width: side, height: side })
  .removeAlpha()
  .toBuffer();
const mask = `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="22%"/></svg>`;
const rounded = await sharp(square)
  .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
  .toBuffer();

await writeIcon(sharp(square), 1024, `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
await writeIcon(sharp(rounded), 288, `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon.png`);
await writeIcon(sharp(rounded), 384, `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_icon.png`);
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  await writeIcon(sharp(rounded), 48 * scale, `${mipmaps}/ic_launcher.png`);
  await writeIcon(sharp(landscape), LAYER_DP * scale, `${mipmaps}/ic_launcher_background.png`);
  await writeIcon(sharp(brush), LAYER_DP * scale, `${mipmaps}/ic_launcher_foreground.png`);
  await writeIcon(sharp(brush).trim(), 24 * scale, `${drawables}/ic_notification.png`);
}
