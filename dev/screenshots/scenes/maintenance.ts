import { randomUUID } from 'node:crypto';

import { getSamplePicturePath } from '../../../test/e2e/support/phone';
import { printWithChromium } from '../../pdf/printWithChromium';
import {
  addBooks,
  goBack,
  launchPhone,
  launchSample,
  openRoute,
  openThing,
  saveForm,
  tapTab,
} from '../phoneSteps';
import type { Flow, Step } from '../Scene';
import {
  fillInput,
  pickFile,
  tapControl,
  tapText,
  waitForText,
} from '../steps';
import { AMBIGUOUS_CSV, LONG_NAME, LONG_TEXT, PDF_FILE } from './inputs';

const RECEIPT_HTML = `<body style="margin: 20mm; font: 20pt sans-serif"><h1>Receipt</h1><hr><p>Violin, with bow and case</p><p><b>Total: $850.00</b></p>`;

const CLOUD_ONLY_FILE = {
  id: randomUUID(),
  type: 'file',
  fileName: 'Manual.pdf',
  bytes: 1024,
  hasFile: false,
  hasThumbnail: false,
  remoteKey: null,
} as const;

const attachReceipt: Step = async context =>
  pickFile('Add PDF', {
    ...PDF_FILE,
    name: 'Receipt.pdf',
    buffer: await printWithChromium(RECEIPT_HTML),
  })(context);

export const MAINTENANCE_FLOWS: Flow[] = [
  [
    { name: 'maintenance', steps: [launchSample, tapTab('Maintenance')] },
    {
      name: 'maintenance-entry',
      steps: [tapControl('Log Replace light seals')],
    },
    {
      name: 'maintenance-entry-invalid',
      steps: [
        fillInput('Title', ''),
        fillInput('Cost', 'a lot'),
        tapControl('Save'),
      ],
    },
    {
      name: 'maintenance-entry-attachments',
      steps: [
        fillInput('Title', LONG_NAME),
        fillInput('Cost', '1240.50'),
        fillInput('Notes', LONG_TEXT),
        pickFile('Library', getSamplePicturePath('receipt.jpg')),
        pickFile('Attach PDF', PDF_FILE),
        waitForText(PDF_FILE.name),
      ],
      scrollTo: 'Library',
    },
    { name: 'long-text-maintenance', steps: [saveForm], scrollTo: 'Later' },
    {
      name: 'maintenance-log',
      steps: [openThing('Film camera')],
      scrollTo: 'Add entry',
    },
    {
      name: 'maintenance-entry-edit',
      steps: [tapControl(/^Shutter service,/)],
      scrollTo: 'Delete entry',
    },
  ],
  [
    {
      name: 'maintenance-nothing-due',
      steps: [launchPhone(), addBooks(1), tapTab('Maintenance')],
    },
  ],
  [
    {
      name: 'file-pdf',
      steps: [
        launchSample,
        openThing('Violin'),
        attachReceipt,
        tapText('Receipt.pdf'),
      ],
    },
    {
      name: 'file-pdf-damaged',
      steps: [
        goBack,
        pickFile('Add PDF', PDF_FILE),
        tapText(PDF_FILE.name),
        waitForText('Can’t show this PDF'),
      ],
    },
    {
      name: 'file-invalid',
      steps: [
        goBack,
        pickFile('Add PDF', AMBIGUOUS_CSV),
        waitForText(/isn’t a PDF/),
      ],
      scrollTo: 'Add PDF',
    },
    {
      name: 'file-offline',
      steps: [openRoute('PdfViewer', { file: CLOUD_ONLY_FILE })],
    },
  ],
];
