import type { ReactElement } from 'react';
import {
  mdiFileDocumentOutline,
  mdiHarddisk,
  mdiTrashCanOutline,
} from '@mdi/js';
import { Link, useNavigate } from 'react-router';

import { useCatalog } from '@data/hooks/useInventory';
import { useLargestFiles, useStoredData } from '@data/sync/useSyncQueries';
import { formatBytes, formatCount } from '@data/values/formatCount';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { EmptyState } from '@web/components/EmptyState';
import { Page } from '@web/components/page/Page';
import { Picture } from '@web/components/Picture';
import { Section, SectionRow } from '@web/components/Section';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';
import { DeleteAttachmentDialog } from '@web/features/attachments/DeleteAttachmentDialog';

export function StoragePage(): ReactElement {
  const catalog = useCatalog();
  const navigate = useNavigate();
  const openDialog = useOpenDialog();
  const { data: files } = useLargestFiles();
  const deletedFiles = useStoredData().data?.recentlyDeletedFiles;

  return (
    <Page title="Free up space" backPath="/settings">
      {deletedFiles && deletedFiles.count > 0 && (
        <Section title="Recently deleted">
          <SectionRow
            icon={mdiTrashCanOutline}
            title={`${formatBytes(deletedFiles.bytes)} in ${formatCount(deletedFiles.count, 'file')}`}
            description="They count until you delete their Things permanently."
          >
            <Button onPress={() => navigate('/settings/deleted')}>
              Review
            </Button>
          </SectionRow>
        </Section>
      )}
      {files?.length === 0 && (
        <FirstSyncGate>
          <EmptyState
            icon={mdiHarddisk}
            title="No photos or files"
            message="The largest ones show here once you add some."
          />
        </FirstSyncGate>
      )}
      {files?.[0] && (
        <Section title="Largest files">
          {files.map(file => (
            <SectionRow
              key={file.id}
              icon={
                file.type === 'photo' ? (
                  <Picture photo={file} size={36} />
                ) : (
                  mdiFileDocumentOutline
                )
              }
              title={
                <Link to={`/thing/${file.thingId}`}>
                  {catalog.getThing(file.thingId)?.name ?? file.fileName}
                </Link>
              }
              description={`${file.fileName} · ${formatBytes(file.bytes)}`}
            >
              <Button
                variant="plain"
                icon={mdiTrashCanOutline}
                aria-label={`Delete ${file.fileName}`}
                onPress={() =>
                  openDialog(<DeleteAttachmentDialog attachment={file} />)
                }
              />
            </SectionRow>
          ))}
        </Section>
      )}
    </Page>
  );
}
