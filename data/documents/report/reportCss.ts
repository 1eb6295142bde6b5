import { BRAND_COLORS, COLORS } from '@data/design/tokens';

import { PAGE_FRAME_CSS } from '../pageFrame';

export const PHOTO_SIZE_MM = 22;

const { accent, accentSoft, background, outline, separator, textSecondary } =
  COLORS.light;

export const REPORT_CSS = `${PAGE_FRAME_CSS}
  .masthead { padding: 16mm 0 8mm; border-top: 3mm solid ${accent}; }
  .masthead h1 { margin-top: 2mm; font-size: 34pt; letter-spacing: -0.02em; }
  .masthead .scope { color: ${textSecondary}; font-size: 15pt; }
  .masthead::after { content: ''; display: block; width: 18mm; margin-top: 6mm; border-top: 1mm solid ${BRAND_COLORS.gold}; }

  .facts { display: grid; grid-template-columns: repeat(3, 1fr); column-gap: 6mm; padding-bottom: 8mm; }
  .facts dd { font-size: 11pt; font-weight: 700; }

  .total { display: flex; align-items: center; justify-content: space-between; gap: 6mm; height: 16mm; margin-bottom: 2mm; padding: 0 6mm; border-radius: 2mm; background: ${accentSoft}; color: ${accent}; }
  .total span { font-size: 11pt; font-weight: 700; }
  .total strong { font-size: 22pt; white-space: nowrap; }

  .statistics { display: grid; grid-template-columns: repeat(4, 1fr); height: 18mm; padding-top: 5mm; }
  .statistics div { padding-left: 6mm; }
  .statistics div + div { border-left: 0.5pt solid ${separator}; }
  .statistics dd { font-size: 16pt; font-weight: 700; }
  .statistics dt, .statistics dd { padding-top: 0.5mm; }

  .heading { display: flex; align-items: flex-end; justify-content: space-between; gap: 6mm; padding: 7mm 0 1mm; }
  .heading:first-child { padding-top: 0; }
  .heading h2 { color: ${accent}; font-size: 14pt; }
  .heading .caption { flex: none; }

  .summary { grid-template-columns: 1fr 18mm 52mm 14mm; padding: 2mm 0; font-size: 10pt; }
  .signature { display: grid; grid-template-columns: 2fr 1fr; column-gap: 10mm; padding-top: 16mm; }
  .signature p { padding-top: 1mm; border-top: 0.5pt solid ${outline}; }

  .item { grid-template-columns: 8mm ${PHOTO_SIZE_MM}mm 1fr 21mm 10mm 22mm 24mm; column-gap: 2.5mm; padding: 2mm 0; }
  .item h3 { font-size: 10pt; }
  .item .caption b { color: ${COLORS.light.text}; font-weight: 400; }
  .photo { display: flex; align-items: center; justify-content: center; width: ${PHOTO_SIZE_MM}mm; height: ${PHOTO_SIZE_MM}mm; border-radius: 1.5mm; background: ${background}; text-align: center; object-fit: contain; }
  .subtotal { display: flex; justify-content: flex-end; gap: 6mm; padding-top: 2mm; font-size: 10pt; font-weight: 700; }`;
