import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { type Connect, type Plugin, runnerImport } from 'vite';

import { PRINT_ROUTE } from './printRoute.mts';
import type * as Printer from './printWithChromium.ts';

async function handlePrint(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  // Another site cannot send this content type without a CORS preflight.
  if (
    request.method !== 'POST' ||
    request.headers['content-type'] !== 'text/html'
  ) {
    response.writeHead(400).end('Expected a POST of text/html');
    return;
  }
  // A Vite config can import only .mts files directly.
  const { module: printer } = await runnerImport<typeof Printer>(
    path.join(import.meta.dirname, 'printWithChromium.ts'),
  );
  const pdf = await printer.printWithChromium(await text(request));
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use(PRINT_ROUTE, (request, response, next) => {
    handlePrint(request, response).catch(next);
  });
}

/** Gives the preview the PDF printing that a phone does itself. */
export function createPrintPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
