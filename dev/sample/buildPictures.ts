/** Renders the sample household's pictures. Run with `npx tsx dev/sample/buildPictures.ts`. */
import path from 'node:path';
import { icons as emojiSet } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

const PICTURE_SIZE = 1200;
const RASTER_SIZE = 1800;
const HORIZON_Y = 880;
const SHADOW = { offsetY: 26, blurSigma: 22, opacity: 0.25 };

/** The colours above and below the horizon. */
const BACKDROPS = {
  ochre: ['#EBCB8F', '#DFB870'],
  green: ['#D3DFCD', '#C1D1BA'],
  blue: ['#D0DEE6', '#BDCFDA'],
  rose: ['#EFD9CF', '#E5C7B9'],
  violet: ['#DDD8E6', '#CCC5DA'],
} as const;

type Picture = [emoji: string, backdrop: keyof typeof BACKDROPS, scale: number];

const PICTURES: Record<string, Picture> = {
  box: ['package', 'blue', 0.56],
  'camera-bag': ['briefcase', 'violet', 0.6],
  'city-bike': ['bicycle', 'blue', 0.7],
  'claw-hammer': ['hammer', 'green', 0.58],
  'film-camera': ['camera', 'ochre', 0.62],
  'film-camera-lens': ['camera', 'green', 0.94],
  'film-projector': ['film-projector', 'rose', 0.64],
  'hand-saw': ['carpentry-saw', 'ochre', 0.62],
  'hiking-boots': ['hiking-boot', 'green', 0.6],
  'mantel-clock': ['mantelpiece-clock', 'rose', 0.6],
  radio: ['radio', 'blue', 0.6],
  receipt: ['receipt', 'blue', 0.6],
  scooter: ['motor-scooter', 'violet', 0.66],
  screwdriver: ['screwdriver', 'blue', 0.58],
  suitcase: ['luggage', 'ochre', 0.64],
  telescope: ['telescope', 'violet', 0.64],
  tent: ['tent', 'ochre', 0.66],
  toolbox: ['toolbox', 'green', 0.54],
  violin: ['violin', 'green', 0.68],
};

function createSvg(size: number, viewBoxSize: number, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${body}</svg>`,
  );
}

async function renderSubject(emoji: string, size: number): Promise<Buffer> {
  const icon = emojiSet.icons[emoji];
  if (!icon) {
    throw new Error(`Fluent Emoji has no icon named ${emoji}`);
  }
  return sharp(createSvg(RASTER_SIZE, 32, icon.body))
    .trim()
    .resize(size, size, { fit: 'contain', background: 'transparent' })
    .modulate({ saturation: 0.76 })
    .png()
    .toBuffer();
}

async function writePicture(
  name: string,
  [emoji, backdrop, scale]: Picture,
): Promise<void> {
  const size = Math.round(PICTURE_SIZE * scale);
  const offset = (PICTURE_SIZE - size) / 2;
  const subject = await renderSubject(emoji, size);
  const [upperColor, lowerColor] = BACKDROPS[backdrop];
  const body = `
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="${SHADOW.offsetY}" stdDeviation="${SHADOW.blurSigma}" flood-opacity="${SHADOW.opacity}"/>
    </filter>
    <rect width="100%" height="100%" fill="${upperColor}"/>
    <rect y="${HORIZON_Y}" width="100%" height="100%" fill="${lowerColor}"/>
    <image x="${offset}" y="${offset}" width="${size}" height="${size}" filter="url(#shadow)" href="data:image/png;base64,${subject.toString('base64')}"/>`;
  await sharp(createSvg(PICTURE_SIZE, PICTURE_SIZE, body))
    .jpeg({ quality: 78, mozjpeg: true })
    .toFile(path.join(__dirname, 'pictures', `${name}.jpg`));
}

async function buildPictures(): Promise<void> {
  for (const [name, picture] of Object.entries(PICTURES)) {
    await writePicture(name, picture);
  }
}

void buildPictures();
