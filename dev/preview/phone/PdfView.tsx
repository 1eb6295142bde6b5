import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import { useLatestCallback } from '@app/hooks/useLatestCallback';
import type { PdfViewProps } from '@app/services/NativeViews';

import { renderPdfPages } from './renderPdfPages';

/** Draws the pages itself: headless and mobile browsers embed no PDF viewer. */
export function PdfView({ uri, onError, style }: PdfViewProps): ReactElement {
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const handleError = useLatestCallback(onError);

  useEffect(() => {
    let isCancelled = false;
    async function loadPages(): Promise<void> {
      for await (const pageUrl of renderPdfPages(uri)) {
        if (isCancelled) {
          return;
        }
        setPageUrls(urls => [...urls, pageUrl]);
      }
    }
    setPageUrls([]);
    loadPages().catch(handleError);
    return () => {
      isCancelled = true;
    };
  }, [uri, handleError]);

  return (
    <ScrollView style={style}>
      <div className="pdf-pages">
        {pageUrls.map((url, index) => (
          <img key={index} src={url} alt={`Page ${index + 1}`} />
        ))}
      </div>
    </ScrollView>
  );
}
