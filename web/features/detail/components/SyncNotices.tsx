import { type ReactElement, useState } from 'react';
import { mdiCallSplit } from '@mdi/js';
import xor from 'lodash/xor';

import { useInventory } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import {
  type Conflict,
  dismissConflict,
  restoreConflict,
} from '@data/sync/conflicts';
import { describeInstant } from '@data/sync/describeSync';
import { useConflicts, useRefusedRecords } from '@data/sync/useSyncQueries';
import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { Checkbox } from '@web/components/form/Checkbox';
import { showErrorToast } from '@web/components/toast/showToast';
import textStyles from '@web/theme/text.module.css';

import styles from './ThingDetail.module.css';

function ConflictNotice({ conflict }: { conflict: Conflict }): ReactElement {
  const inventory = useInventory();
  const today = useToday();
  const [skippedLabels, setSkippedLabels] = useState<string[]>([]);
  const chosen = conflict.differences.filter(
    ({ label }) => !skippedLabels.includes(label),
  );

  return (
    <Banner
      tone="warning"
      icon={mdiCallSplit}
      title={`“${conflict.title}” was edited on two devices`}
      actions={
        <>
          <Button
            variant="link"
            isDisabled={chosen.length === 0}
            onPress={() =>
              restoreConflict(inventory, conflict, chosen).catch(showErrorToast)
            }
          >
            Restore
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
      A newer edit replaced this one (
      {describeInstant(conflict.editedAt, today, inventory.locale)}).
      <div className={styles.differences}>
        {conflict.differences.map(({ label, currentText, losingText }) => (
          <Checkbox
            key={label}
            isSelected={!skippedLabels.includes(label)}
            onChange={() => setSkippedLabels(xor(skippedLabels, [label]))}
          >
            <span>
              <span className={textStyles.caption}>{label}</span>
              <span className={styles.editText}>{losingText}</span>
              <span className={`${styles.editText} ${textStyles.caption}`}>
                Now: {currentText}
              </span>
            </span>
          </Checkbox>
        ))}
      </div>
    </Banner>
  );
}

/** The conflicts and refused records of one Thing. */
export function SyncNotices({ thingId }: { thingId: string }): ReactElement {
  const { data: conflicts = [] } = useConflicts();
  const { data: refusedRecords = [] } = useRefusedRecords();
  return (
    <>
      {conflicts
        .filter(conflict => conflict.thingId === thingId)
        .map(conflict => (
          <ConflictNotice key={conflict.id} conflict={conflict} />
        ))}
      {refusedRecords
        .filter(record => record.thingId === thingId)
        .map(record => (
          <Banner
            key={record.id}
            tone="danger"
            title={`“${record.title}” couldn’t be saved`}
          >
            Only this tab has it. Edit it, or try again before you close the
            tab.
          </Banner>
        ))}
    </>
  );
}
