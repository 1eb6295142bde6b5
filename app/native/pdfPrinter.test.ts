import { generatePDF } from 'react-native-html-to-pdf';

import { html } from '@data/documents/html';
import type { PrintDocument } from '@data/documents/PrintDocument';
import { StorageFullError } from '@data/errors';
import { writeCacheFile } from '@test/native/reactNativeFs';

import { TEMPORARY_DIRECTORY, toPath } from './paths';
import { pdfPrinter } from './pdfPrinter';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const generatePdfMock = generatePDF as jest.Mock;
const DOCUMENT: PrintDocument = {
  title: 'Labels',
  paper: 'a4',
  css: '',
  pages: [html`<p>Drill</p>`],
};

async function writePdf() {
  return { filePath: await writeCacheFile('PDF_1.pdf', '%PDF-') };
}

beforeEach(() => generatePdfMock.mockImplementation(writePdf));
afterEach(() => jest.useRealTimers());

test('prints on white paper of the document’s size, without margins', async () => {
  await pdfPrinter.createPdf(DOCUMENT, 'Labels.pdf');

  expect(generatePdfMock).toHaveBeenCalledWith({
    html: expect.stringContaining('<p>Drill</p>'),
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test('the PDF becomes a temporary file with a safe name', async () => {
  const uri = await pdfPrinter.createPdf(DOCUMENT, 'Contents of A/B.pdf');

  expect(toPath(uri)).toMatch(
    new RegExp(`^${TEMPORARY_DIRECTORY}/[^/]+/Contents of A_B.pdf$`),
  );
});

test('a second document waits for the first', async () => {
  const events: string[] = [];
  generatePdfMock.mockImplementation(async () => {
    events.push('start');
    const result = await writePdf();
    events.push('end');
    return result;
  });

  await Promise.all([
    pdfPrinter.createPdf(DOCUMENT, '1.pdf'),
    pdfPrinter.createPdf(DOCUMENT, '2.pdf'),
  ]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a conversion that never ends times out', async () => {
  jest.useFakeTimers();
  generatePdfMock.mockReturnValue(new Promise(() => {}));

  const outcome = pdfPrinter.createPdf(DOCUMENT, 'Labels.pdf').catch(String);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await outcome).toContain('timed out');
});

test('a full disk rejects with StorageFullError', async () => {
  generatePdfMock.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(
    pdfPrinter.createPdf(DOCUMENT, 'Labels.pdf'),
  ).rejects.toBeInstanceOf(StorageFullError);
});
