import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import sharp from 'sharp';

const DOTS_PER_INCH = 200;
const MM_PER_INCH = 25.4;

/** A rectangle in millimeters from a page's top left corner. */
interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

function runPoppler(command: string, args: string[], pdf: Buffer) {
  return execFileSync(command, args, { input: pdf, maxBuffer: Infinity });
}

function toCropArguments({ left, top, width, height }: Region) {
  const crop = { x: left, y: top, W: width, H: height };
  return [
    ...['-r', String(DOTS_PER_INCH), '-f', '1', '-l', '1'],
    ...Object.entries(crop).flatMap(([flag, lengthMm]) => [
      `-${flag}`,
      String(Math.round((lengthMm / MM_PER_INCH) * DOTS_PER_INCH)),
    ]),
  ];
}

/** Returns each page's text, or that of `region` on the first page, with single spaces. */
export function readPageTexts(pdf: Buffer, region?: Region) {
  const cropArguments = region ? toCropArguments(region) : [];
  return runPoppler('pdftotext', ['-layout', ...cropArguments, '-', '-'], pdf)
    .toString()
    .split('\f')
    .slice(0, -1)
    .map(text => text.replace(/\s+/g, ' ').trim());
}

export function countImages(pdf: Buffer) {
  const listing = runPoppler('pdfimages', ['-list', '-'], pdf).toString();
  return listing.match(/ jpeg /g)?.length ?? 0;
}

/** Renders `region` of the first page and decodes its QR code. */
export async function decodeQrCode(pdf: Buffer, region: Region) {
  const png = runPoppler(
    'pdftoppm',
    ['-png', ...toCropArguments(region), '-'],
    pdf,
  );
  const { data, info } = await sharp(png)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
