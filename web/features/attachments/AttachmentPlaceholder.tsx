import type { ReactElement } from 'react';

import type { AttachmentUri } from '@data/hooks/useAttachmentUri';
import { ErrorState } from '@web/components/ErrorState';
import { LoadingState } from '@web/components/LoadingState';

/** Stands in for a photo or a PDF that has not downloaded. */
export function AttachmentPlaceholder({
  noun,
  download,
}: {
  noun: string;
  download: AttachmentUri;
}): ReactElement {
  return download.status === 'downloading' ? (
    <LoadingState message={`Opening the ${noun}`} />
  ) : (
    <ErrorState
      title={`This ${noun} isn’t available`}
      message="You may be offline, or its phone hasn’t uploaded it yet."
      onRetry={download.retryDownload}
    />
  );
}
