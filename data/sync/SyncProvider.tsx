import type { ReactElement, ReactNode } from 'react';

import { DownloadContext } from '@data/hooks/useAttachmentUri';

import type { SyncClient } from './SyncClient';
import { SyncClientContext, useSyncState } from './useSync';

/** Provides the client and its downloads. Mount it inside the Redux provider. */
export function SyncProvider({
  client,
  children,
}: {
  client: SyncClient;
  children: ReactNode;
}): ReactElement {
  const canDownload = useSyncState(
    ({ status }) => status !== 'localOnly' && status !== 'offline',
  );
  return (
    <SyncClientContext value={client}>
      <DownloadContext value={canDownload ? client.downloadFile : null}>
        {children}
      </DownloadContext>
    </SyncClientContext>
  );
}
