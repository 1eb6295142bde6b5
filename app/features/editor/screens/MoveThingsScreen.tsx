import type { ReactElement } from 'react';
import { useState } from 'react';

import { useToast } from '@app/components/toast/useToast';
import { useReturnResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';
import { getThings } from '@data/catalog/getThings';
import { useInventory } from '@data/hooks/useInventory';
import { undoChanges } from '@data/inventory/undoChanges';
import { describeThings } from '@data/things/describeThing';
import { moveThings } from '@data/things/moveThings';
import { describeMove } from '@data/things/thingNotices';

import { ParentChooser } from '../components/ParentChooser';

export function MoveThingsScreen({
  route,
}: ScreenProps<'MoveThings'>): ReactElement {
  const { thingIds } = route.params;
  const inventory = useInventory();
  const showToast = useToast();
  const returnResult = useReturnResult<'MoveThings'>();
  const [things] = useState(() => getThings(inventory.catalog, thingIds));
  const onlyThing = things.length === 1 ? things[0] : undefined;
  const subject = describeThings(things);
  const hasContents = things.some(
    thing => inventory.catalog.countDescendants(thing.id) > 0,
  );
  const note = onlyThing
    ? `Everything inside ${onlyThing.name} moves with it.`
    : 'Everything inside them moves with them.';

  async function moveTo(parentId: string | null): Promise<void> {
    const changes = await moveThings(inventory, thingIds, parentId);
    if (changes.length > 0) {
      showToast({
        message: describeMove(inventory.catalog, things, parentId),
        action: {
          label: 'Undo',
          onPress: () => undoChanges(inventory, changes),
        },
      });
    }
    returnResult('moved');
  }

  return (
    <ParentChooser
      title={`Move ${subject}`}
      movedThings={things}
      note={hasContents ? note : undefined}
      onDone={moveTo}
    />
  );
}
