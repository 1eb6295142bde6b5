import { UserError } from '@data/errors';
import type { Inventory } from '@data/inventory/Inventory';
import { joinPhrases } from '@data/things/describeThing';
import { formatDate } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';

import { html } from '../html';
import { getPageCapacityMm, renderFramedPages } from '../pageFrame';
import { type Block, paginateBlocks } from '../paginateBlocks';
import type { PaperName } from '../paper';
import type { PrintDocument } from '../PrintDocument';
import { type CoverOptions, createCoverBlocks } from './createCoverBlocks';
import { createItemBlocks } from './createItemBlocks';
import { loadPhotos, type PhotoLoadOptions } from './loadPhotos';
import type { Report } from './readReport';
import { REPORT_CSS } from './reportCss';

/** The whole document, photos included, is one string in memory. */
const MAX_ITEM_COUNT = 3000;

const CLOSING: Block = {
  heightMm: 46,
  content: html`<div class="heading"><h2>About this report</h2></div>
    <p class="caption">
      Values are as recorded by the owner, multiplied by quantity. They are not
      converted between currencies or depreciated, and items without a value are
      not in the totals. Named receipts are kept as separate files.
    </p>
    <div class="signature caption">
      <p>Signature</p>
      <p>Date</p>
    </div>`,
};

interface ReportOptions extends CoverOptions {
  paper: PaperName;
}

export interface BuiltReport {
  document: PrintDocument;
  /** The photos that are neither on this device nor downloadable now. */
  unavailablePhotoCount: number;
}

function layOutPages(
  report: Report,
  photoUris: Map<string, string>,
  options: ReportOptions,
): Block[][] {
  const capacityMm = getPageCapacityMm(options.paper);
  let itemCount = 0;
  const blocksBySection = report.sections.map(section => {
    const blocks = createItemBlocks(section, itemCount + 1, {
      locale: options.locale,
      photoUris,
    });
    itemCount += blocks.length;
    return blocks;
  });
  const itemPages = paginateBlocks(
    [...blocksBySection.flat(), CLOSING],
    capacityMm,
  );

  const coverPageCount = paginateBlocks(
    createCoverBlocks(report, [], options),
    capacityMm,
  ).length;
  const pageNumbers = blocksBySection.map(
    ([firstBlock]) =>
      coverPageCount +
      1 +
      itemPages.findIndex(page => page.some(block => block === firstBlock)),
  );
  return [
    ...paginateBlocks(
      createCoverBlocks(report, pageNumbers, options),
      capacityMm,
    ),
    ...itemPages,
  ];
}

export async function buildReport(
  inventory: Inventory,
  report: Report,
  options: ReportOptions & PhotoLoadOptions,
): Promise<BuiltReport> {
  if (report.items.length > MAX_ITEM_COUNT) {
    throw new UserError(
      `A report holds up to ${formatCount(MAX_ITEM_COUNT, 'Thing')}. Make one for each space.`,
    );
  }
  const { paper, today, locale, ownerName, reference } = options;
  const photos = report.items.flatMap(item => item.cover ?? []);
  const photoUris = await loadPhotos(inventory, photos, options);
  const footerText = joinPhrases([
    'Holdall insurance report',
    formatDate(today, locale),
    reference,
    ownerName,
  ]);
  return {
    document: {
      title: `Insurance report ${today}`,
      paper,
      css: REPORT_CSS,
      pages: renderFramedPages(
        layOutPages(report, photoUris, options),
        footerText,
      ),
    },
    unavailablePhotoCount: photos.length - photoUris.size,
  };
}
