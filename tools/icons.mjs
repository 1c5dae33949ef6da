// Renders the app icons and launch images of both native projects from mark.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Rifqa/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const GRADIENT = `<linearGradient id="brand" x2="1" y2="1">
  <stop stop-color="#E94057"/><stop offset="1" stop-color="#8A2387"/>
</linearGradient>`;

const markSvg = await readFile(path.join(import.meta.dirname, 'mark.svg'), 'utf8');

// Layers are drawn on a canvas of 100 × 100 units.
function drawBackground({ cornerRadius = 0 } = {}) {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function drawMark({ size }) {
  const offset = (100 - size) / 2;
  const attributes = `x="${offset}" y="${offset}" width="${size}" height="${size}" color="white"`;
  return markSvg.replace('<svg', `<svg ${attributes}`);
}

function renderLayers(pixelSize, ...layers) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${pixelSize}" height="${pixelSize}">${GRADIENT}${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writeImage(relativePath, image) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(outputPath);
}

async function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      renderLayers(48 * scale, drawBackground({ cornerRadius: 22 }), drawMark({ size: 68 })),
    );
    await writeImage(
      `${ANDROID_RESOURCES}/drawable-${density}/ic_launcher_background.png`,
      renderLayers(108 * scale, drawBackground()),
    );
    // Also the monochrome icon and the 288 dp launch icon. The mark fits the circular safe zone.
    await writeImage(
      `${ANDROID_RESOURCES}/drawable-${density}/ic_launcher_foreground.png`,
      renderLayers(288 * scale, drawMark({ size: 44 })),
    );
  }
}

async function writeIosImages() {
  // App Store Connect rejects an icon with an alpha channel.
  await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderLayers(1024, drawBackground(), drawMark({ size: 68 })).removeAlpha(),
  );
  await writeImage(
    `${IOS_ASSETS}/LaunchBackground.imageset/LaunchBackground.png`,
    renderLayers(256, drawBackground()),
  );
  for (const scale of [2, 3]) {
    await writeImage(
      `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      renderLayers(120 * scale, drawMark({ size: 100 })),
    );
  }
}

await writeAndroidImages();
await writeIosImages();
