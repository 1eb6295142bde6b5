import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { useOpenForResult } from '@app/navigation/results';
import type { TreeNode } from '@data/things/tree';

interface NewParentActionsProps {
  movedThings: TreeNode[];
  /** The new Thing's name, from the search field. */
  name: string;
  /** Where a new container starts. */
  selectedId: string | null;
  onCreated(thingId: string): void;
}

export function NewParentActions({
  movedThings,
  name,
  selectedId,
  onCreated,
}: NewParentActionsProps): ReactElement {
  const openForResult = useOpenForResult();

  async function createParent(kind: 'space' | 'container'): Promise<void> {
    const parentId = kind === 'container' ? selectedId : null;
    const result = await openForResult('NewParent', { kind, name, parentId });
    if (result) {
      onCreated(result.thingId);
    }
  }

  return (
    <ListGroup>
      <ListGroup.ActionRow
        icon="plus"
        title="New space"
        onPress={() => createParent('space')}
      />
      {movedThings.every(thing => thing.kind !== 'space') && (
        <ListGroup.ActionRow
          icon="plus"
          title="New container"
          onPress={() => createParent('container')}
        />
      )}
    </ListGroup>
  );
}
