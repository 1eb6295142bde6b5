import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { IconButton } from '@app/components/IconButton';
import { ListGroup } from '@app/components/list/ListGroup';
import { LoadingState } from '@app/components/LoadingState';
import { Screen } from '@app/components/screen/Screen';
import { useTheme } from '@app/theme/useTheme';
import { useCatalog } from '@data/hooks/useInventory';
import { useSession } from '@data/sync/useSync';
import { useLargestFiles, useStoredData } from '@data/sync/useSyncQueries';
import { formatBytes } from '@data/values/formatCount';

import { AttachmentThumbnail } from '../components/AttachmentThumbnail';
import { StorageMeter } from '../components/StorageMeter';
import { useFreeUpSpace } from '../hooks/useFreeUpSpace';

export function FreeUpSpaceScreen(): ReactElement {
  const { account } = useSession();
  const { isLargeText } = useTheme();
  const catalog = useCatalog();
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
          <ListGroup.Row
            key={file.id}
            title={catalog.getThing(file.thingId)?.name ?? file.fileName}
            subtitle={`${formatBytes(file.bytes)} · ${file.fileName}`}
            numberOfLines={1}
            style={styles.fileRow}
            leading={!isLargeText && <AttachmentThumbnail attachment={file} />}
            trailing={
              <IconButton
                icon="trash-can-outline"
                color="textSecondary"
                label={`Delete ${file.fileName}`}
                onPress={() => deleteFile.runAction(file)}
              />
            }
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

const styles = StyleSheet.create({ fileRow: { minHeight: 64 } });
