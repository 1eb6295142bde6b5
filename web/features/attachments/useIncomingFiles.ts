import { useState } from 'react';

import { useWindowEvent } from '@web/hooks/useWindowEvent';

/**
 * Receives the files that are dropped or pasted anywhere in the window, while
 * `isEnabled`. Returns whether files are being dragged over the window.
 */
export function useIncomingFiles(
  onFiles: (files: File[]) => void,
  isEnabled = true,
): boolean {
  const [isDragging, setIsDragging] = useState(false);

  function receiveFiles(event: Event, transfer: DataTransfer | null): void {
    setIsDragging(false);
    if (isEnabled && transfer?.files.length) {
      event.preventDefault();
      onFiles([...transfer.files]);
    }
  }

  useWindowEvent('dragover', event => {
    if (isEnabled && event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
      setIsDragging(true);
    }
  });
  useWindowEvent('dragleave', event => {
    if (event.relatedTarget === null) {
      setIsDragging(false);
    }
  });
  useWindowEvent('drop', event => receiveFiles(event, event.dataTransfer));
  useWindowEvent('paste', event => {
    // Office programs copy text together with a picture of it.
    const isTextPaste =
      event.clipboardData?.types.includes('text/plain') &&
      (event.target as Element).matches('input, textarea');
    if (!isTextPaste) {
      receiveFiles(event, event.clipboardData);
    }
  });
  return isDragging;
}
