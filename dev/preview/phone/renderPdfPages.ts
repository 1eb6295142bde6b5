import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

const PAGE_WIDTH_PX = 1000;

/** Yields each page of the PDF at `uri` as the data URL of an image. */
export async function* renderPdfPages(uri: string): AsyncGenerator<string> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const task = getDocument(uri);
  try {
    const pdf = await task.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({
        scale: PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width,
      });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
      await page.render({ canvasContext, viewport }).promise;
      yield canvas.toDataURL();
    }
  } finally {
    await task.destroy();
  }
}
