import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { ListGroup } from '@app/components/list/ListGroup';
import { useToast } from '@app/components/toast/useToast';
import { ThingRow } from '@app/features/things/components/ThingRow';
import { useAction } from '@app/hooks/useAction';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useInventory } from '@data/hooks/useInventory';
import { undoChanges } from '@data/inventory/undoChanges';
import { moveThings } from '@data/things/moveThings';

interface MislocatedGroupProps {
  parent: ThingSummary;
  mislocatedThings: ThingSummary[];
}

/** Scanned Things that are recorded elsewhere. One tap moves each in. */
export function MislocatedGroup({
  parent,
  mislocatedThings,
}: MislocatedGroupProps): ReactElement {
  const inventory = useInventory();
  const { isLargeText } = useTheme();
  const showToast = useToast();
  const latestThing = mislocatedThings.at(-1);
  useAnnouncement(latestThing && `${latestThing.name} is recorded elsewhere`);
  const moveToParent = useAction(async (thing: ThingSummary) => {
    const changes = await moveThings(inventory, [thing.id], parent.id);
    showToast({
      message: `Moved “${thing.name}” to ${parent.name}`,
      action: { label: 'Undo', onPress: () => undoChanges(inventory, changes) },
    });
  }, 'Couldn’t move');

  return (
    <ListGroup header="Found here, but recorded elsewhere">
      {mislocatedThings.map(thing => (
        <ThingRow
          key={thing.id}
          thing={thing}
          trailing={
            <Button
              label={isLargeText ? 'Move' : 'Move here'}
              accessibilityLabel={`Move ${thing.name} here`}
              variant="tonal"
              size="pill"
              onPress={() => moveToParent.runAction(thing)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
