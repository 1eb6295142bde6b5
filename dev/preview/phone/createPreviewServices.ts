import type { Services } from '@app/services/Services';
import type { Fakes } from '@dev/fakes/createFakes';
import { createFakeViews } from '@dev/fakes/views/createFakeViews';
import { previewPdfPrinter } from '@dev/pdf/previewPdfPrinter';
import type { BlobFileStore } from '@web/files/BlobFileStore';
import { canvasImageResizer } from '@web/files/canvasImageResizer';
import { createBlobArchiver } from '@web/files/createBlobArchiver';

import { getApiUrl } from '../apiUrl';
import type { PreviewOptions } from '../options';
import { documentPicker, photoLibrary, sharing } from './browserPickers';
import { canvasImageAnalyzer } from './canvasImageAnalyzer';
import { HtmlView } from './HtmlView';
import { PdfView } from './PdfView';
import { openPersistentDatabase } from './persistentDatabase';
import { withReadFaults } from './readFaults';
import { StatusBar } from './statusBar';

export function createPreviewServices(
  options: PreviewOptions,
  fakes: Fakes,
  files: BlobFileStore,
): Services {
  return {
    ...fakes,
    platform: options.platform,
    locale: options.locale,
    regionCurrency: 'USD',
    config: { apiUrl: getApiUrl(options), linkDomain: null },
    openDatabase: () => openPersistentDatabase().then(withReadFaults),
    files,
    archiver: createBlobArchiver(files),
    imageResizer: canvasImageResizer,
    imageAnalyzer: canvasImageAnalyzer,
    photoLibrary,
    documentPicker,
    sharing,
    pdfPrinter: previewPdfPrinter,
    views: { ...createFakeViews(fakes.camera), HtmlView, PdfView, StatusBar },
  };
}
