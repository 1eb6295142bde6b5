import { type ReactElement, useState } from 'react';
import xor from 'lodash/xor';

import { Banner } from '@app/components/Banner';
import { Icon } from '@app/components/Icon';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { useInventory } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import {
  type Conflict,
  dismissConflict,
  restoreConflict,
} from '@data/sync/conflicts';
import { describeInstant } from '@data/sync/describeSync';

/** Shows the fields in which a losing edit differs, and restores the chosen ones. */
export function ConflictNotice({
  conflict,
}: {
  conflict: Conflict;
}): ReactElement {
  const inventory = useInventory();
  const { locale } = useServices();
  const editedAt = describeInstant(conflict.editedAt, useToday(), locale);
  const [skippedLabels, setSkippedLabels] = useState<string[]>([]);
  const chosenDifferences = conflict.differences.filter(
    ({ label }) => !skippedLabels.includes(label),
  );
  const restoreEdit = useAction(
    () => restoreConflict(inventory, conflict, chosenDifferences),
    'Couldn’t restore',
  );
  const dismissEdit = useAction(() => dismissConflict(inventory, conflict.id));
  const subject =
    conflict.collection === 'things'
      ? 'Edited'
      : `“${conflict.title}” was edited`;

  return (
    <Banner
      tone="warning"
      icon="call-split"
      title={`${subject} on two devices`}
      message="A newer edit replaced this one. Choose what to restore."
      actions={[
        {
          label: 'Restore',
          onPress: restoreEdit.runAction,
          isDisabled: chosenDifferences.length === 0,
        },
        { label: 'Dismiss', onPress: dismissEdit.runAction },
      ]}
    >
      <ListGroup header={editedAt}>
        {conflict.differences.map(({ label, losingText, currentText }) => {
          const isChosen = !skippedLabels.includes(label);
          return (
            <ListGroup.Row
              key={label}
              role="checkbox"
              aria-checked={isChosen}
              overline={label}
              title={losingText}
              subtitle={`Now: ${currentText}`}
              trailing={
                <Icon
                  name={isChosen ? 'check-circle' : 'circle-outline'}
                  color={isChosen ? 'accent' : 'outline'}
                  size={24}
                />
              }
              onPress={() => setSkippedLabels(xor(skippedLabels, [label]))}
            />
          );
        })}
      </ListGroup>
    </Banner>
  );
}
