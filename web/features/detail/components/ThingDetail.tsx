import type { ReactElement } from 'react';
import { mdiChevronRight } from '@mdi/js';
import { Link } from 'react-router';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog } from '@data/hooks/useInventory';
import { useAttachments } from '@data/hooks/useThingQueries';
import { KIND_LABELS, type Thing } from '@data/records/thing';
import { useSyncState } from '@data/sync/useSync';
import { joinPhrases } from '@data/things/describeThing';
import { selectPhotos } from '@data/things/thingPhotos';
import { Badge } from '@web/components/Badge';
import { Icon } from '@web/components/Icon';
import { MaintenanceLog } from '@web/features/maintenance/components/MaintenanceLog';
import { useThingPath } from '@web/hooks/useThingPath';
import textStyles from '@web/theme/text.module.css';

import { useAddFiles } from '../hooks/useAddFiles';
import { ContentsSection } from './ContentsSection';
import { DetailActions } from './DetailActions';
import { DetailSection } from './DetailSection';
import { FactList } from './FactList';
import { FilesSection } from './FilesSection';
import { LocationSection } from './LocationSection';
import { PhotoGallery } from './PhotoGallery';
import { SyncNotices } from './SyncNotices';
import styles from './ThingDetail.module.css';

interface ThingDetailProps {
  thing: Thing;
  summary: ThingSummary;
  onDeleted(): void;
}

function Breadcrumb({ thingId }: { thingId: string }): ReactElement | null {
  const ancestors = useCatalog().getAncestors(thingId);
  const getThingPath = useThingPath();
  return ancestors.length === 0 ? null : (
    <ol aria-label="Inside" className={styles.breadcrumb}>
      {ancestors.map(({ id, name }, index) => (
        <li key={id}>
          {index > 0 && <Icon path={mdiChevronRight} size={14} />}
          <Link to={getThingPath(id)}>{name}</Link>
        </li>
      ))}
    </ol>
  );
}

export function ThingDetail({
  thing,
  summary,
  onDeleted,
}: ThingDetailProps): ReactElement {
  const { data: attachments = [] } = useAttachments(thing.id);
  const isSyncing = useSyncState(state => state.status === 'syncing');
  const fileInput = useAddFiles(thing.id);

  return (
    <div className={styles.detail}>
      <PhotoGallery
        thing={summary}
        photos={selectPhotos(attachments, null, summary.cover?.id)}
        fileInput={fileInput}
      />
      <div className={styles.heading}>
        <Breadcrumb thingId={thing.id} />
        <h2>{thing.name}</h2>
        <p className={textStyles.secondary}>
          {joinPhrases([KIND_LABELS[thing.kind], thing.description])}
        </p>
        {thing.isPending && !isSyncing && (
          <Badge tone="warning">Not saved yet</Badge>
        )}
      </div>
      <DetailActions thing={summary} onDeleted={onDeleted} />
      <SyncNotices thingId={thing.id} />
      <FactList thing={thing} hasTag={summary.hasTag} />
      {thing.kind !== 'item' && <ContentsSection thingId={thing.id} />}
      {thing.notes && (
        <DetailSection title="Notes">
          <p className={textStyles.multiline}>{thing.notes}</p>
        </DetailSection>
      )}
      <MaintenanceLog thingId={thing.id} attachments={attachments} />
      <FilesSection
        files={attachments.filter(
          ({ type, maintenanceId }) =>
            type === 'file' && maintenanceId === null,
        )}
        fileInput={fileInput}
      />
      {thing.geoPoint && <LocationSection geoPoint={thing.geoPoint} />}
    </div>
  );
}
