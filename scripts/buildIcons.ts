/** Renders the launcher, launch screen and notification icons from assets/icon.svg. */
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const IOS_ASSETS = 'ios/Holdall/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const ROUNDED_CORNERS = '#background { clip-path: url(#corners) }';
const NO_BACKGROUND = '#background { display: none }';
/** An adaptive icon's mask shows only the middle two thirds of its layers. */
const ADAPTIVE_SCALE =
  '#mark { transform: translate(153.6px, 153.6px) scale(0.7) }';
const WHITE_ON_BLACK = `
  #background { fill: black }
  #bag { fill: white }
  #handle { stroke: white }
  #monogram, #stitches { stroke: black }`;

function renderIcon(svg: string, size: number, ...styles: string[]): Sharp {
  const definitions = `
    <style>${styles.join('\n')}</style>
    <clipPath id="corners"><rect width="1024" height="1024" rx="230"/></clipPath>`;
  const styledSvg = svg.replace('</svg>', `${definitions}</svg>`);
  return sharp(Buffer.from(styledSvg)).resize(size);
}

/** Returns a white shape on transparency, which Android tints. */
async function renderSilhouette(
  svg: string,
  size: number,
  ...styles: string[]
): Promise<Sharp> {
  const alphaChannel = await renderIcon(svg, size, WHITE_ON_BLACK, ...styles)
    .extractChannel('red')
    .png()
    .toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 3, background: 'white' },
  }).joinChannel(alphaChannel);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function buildIosIcons(svg: string): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderIcon(svg, 1024).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      renderIcon(svg, 96 * scale, ROUNDED_CORNERS),
    );
  }
}

async function buildAndroidIcons(svg: string): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(
      `${mipmapDirectory}/ic_launcher.png`,
      renderIcon(svg, 48 * scale, ROUNDED_CORNERS),
    );
    await writePng(
      `${mipmapDirectory}/ic_launcher_foreground.png`,
      renderIcon(svg, 108 * scale, NO_BACKGROUND, ADAPTIVE_SCALE),
    );
    await writePng(
      `${mipmapDirectory}/ic_launcher_monochrome.png`,
      await renderSilhouette(svg, 108 * scale, ADAPTIVE_SCALE),
    );
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      await renderSilhouette(svg, 24 * scale),
    );
  }
}

async function main(): Promise<void> {
  const svg = await readFile('assets/icon.svg', 'utf8');
  await buildIosIcons(svg);
  await buildAndroidIcons(svg);
}

void main();
