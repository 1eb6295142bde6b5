import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { ListGroup } from '@app/components/list/ListGroup';
import { LoadingState } from '@app/components/LoadingState';
import { Screen } from '@app/components/screen/Screen';
import { useSession } from '@data/sync/useSync';
import { useLargestFiles, useStoredData } from '@data/sync/useSyncQueries';
import { formatBytes } from '@data/values/formatCount';

import { CloudFileRow } from '../components/CloudFileRow';
import { StorageMeter } from '../components/StorageMeter';
import { useFreeUpSpace } from '../hooks/useFreeUpSpace';

export function FreeUpSpaceScreen(): ReactElement {
  const { account } = useSession();
  const { data: files, error, refetch } = useLargestFiles();
  const deletedBytes = useStoredData().data?.recentlyDeletedFiles.bytes ?? 0;
  const { deleteFile, emptyRecentlyDeleted } = useFreeUpSpace();

  if (!files) {
    return (
      <Screen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <ListGroup>{account && <StorageMeter account={account} />}</ListGroup>
      {deletedBytes > 0 && (
        <ListGroup
          footer={`Deleted Things still use ${formatBytes(deletedBytes)}.`}
        >
          <ListGroup.ActionRow
            isDestructive
            title="Empty Recently deleted"
            onPress={emptyRecentlyDeleted.runAction}
          />
        </ListGroup>
      )}
      <ListGroup header="Largest files">
        {files.map(file => (
          <CloudFileRow
            key={file.id}
            file={file}
            onDelete={() => deleteFile.runAction(file)}
          />
        ))}
      </ListGroup>
      {files.length === 0 && deletedBytes === 0 && (
        <EmptyState
          icon="cloud-outline"
          title="No files in the cloud"
          message="Photos and PDFs appear here once they have uploaded."
        />
      )}
    </Screen>
  );
}
