import { Fragment, type ReactElement } from 'react';
import { mdiAlertOutline } from '@mdi/js';

import { useInventory } from '@data/hooks/useInventory';
import { dismissConflict, restoreConflict } from '@data/sync/conflicts';
import { useConflicts } from '@data/sync/useSyncQueries';
import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { showErrorToast } from '@web/components/toast/showToast';

import styles from './ThingDetail.module.css';

export function ConflictNotices({
  thingId,
}: {
  thingId: string;
}): ReactElement[] {
  const inventory = useInventory();
  const { data: conflicts = [] } = useConflicts();
  return conflicts
    .filter(conflict => conflict.thingId === thingId)
    .map(conflict => (
      <Banner
        key={conflict.id}
        tone="warning"
        icon={mdiAlertOutline}
        title={`“${conflict.title}” was edited on two devices`}
        actions={
          <>
            <Button
              variant="link"
              onPress={() =>
                restoreConflict(inventory, conflict).catch(showErrorToast)
              }
            >
              Restore the other edit
            </Button>
            <Button
              variant="link"
              onPress={() =>
                dismissConflict(inventory, conflict.id).catch(showErrorToast)
              }
            >
              Dismiss
            </Button>
          </>
        }
      >
        The later edit was kept.
        <dl className={styles.differences}>
          {conflict.differences.map(({ label, currentText, losingText }) => (
            <Fragment key={label}>
              <dt>{label}</dt>
              <dd>Kept: {currentText}</dd>
              <dd>Other edit: {losingText}</dd>
            </Fragment>
          ))}
        </dl>
      </Banner>
    ));
}
