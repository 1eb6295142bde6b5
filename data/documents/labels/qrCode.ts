import { renderSVG } from 'uqr';

import { createThingUrl } from '@data/tags/thingLinks';

import { Html } from '../html';

/** Scoring all eight masks takes most of the encoding time, and any mask suits a random id. */
const MASK_PATTERN = 2;

/** The code has no quiet zone of its own: its layout must leave white space around it. */
export function renderQrCode(thingId: string, linkDomain: string | null): Html {
  return new Html(
    renderSVG(createThingUrl(thingId, linkDomain), {
      ecc: 'M',
      maskPattern: MASK_PATTERN,
      border: 0,
      pixelSize: 1,
    }),
  );
}
