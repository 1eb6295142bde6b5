import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { FilesSection } from '@app/features/files/components/FilesSection';
import { LocationSection } from '@app/features/location/components/LocationSection';
import { MaintenanceSection } from '@app/features/maintenance/components/MaintenanceSection';
import { TagSection } from '@app/features/tags/components/TagSection';
import type { Thing } from '@data/records/thing';

import { RecordDates } from './RecordDates';

interface DetailSectionsProps {
  thing: Thing;
  onDelete(): void;
}

/** The sections below the Contains list. */
export function DetailSections({
  thing,
  onDelete,
}: DetailSectionsProps): ReactElement {
  return (
    <>
      <LocationSection thing={thing} />
      <MaintenanceSection thingId={thing.id} />
      <FilesSection thingId={thing.id} />
      <TagSection thing={thing} />
      <Button label="Delete Thing" variant="danger" onPress={onDelete} />
      <RecordDates thing={thing} />
    </>
  );
}
