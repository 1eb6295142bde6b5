import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { LocationSection } from '@app/features/location/components/LocationSection';
import { TagSection } from '@app/features/tags/components/TagSection';
import type { Thing } from '@data/records/thing';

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
      <TagSection thing={thing} />
      <Button
        label="Delete Thing"

        variant="danger"
        onPress={onDelete}
      />
    </>
  );
}
