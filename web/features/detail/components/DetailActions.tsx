import type { ReactElement } from 'react';
import {
  mdiArrowRightTop,
  mdiContentDuplicate,
  mdiDotsHorizontal,
  mdiLinkVariant,
  mdiPencilOutline,
  mdiTrashCanOutline,
} from '@mdi/js';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { Button } from '@web/components/Button';
import { Menu, MenuItem } from '@web/components/Menu';
import { showErrorToast, showToast } from '@web/components/toast/showToast';
import { DocumentMenuItems } from '@web/features/documents/components/DocumentMenuItems';
import { useOpenThingEditor } from '@web/features/editor/hooks/useOpenThingEditor';
import { useMoveAndDelete } from '@web/features/move/useMoveAndDelete';

import styles from './ThingDetail.module.css';

async function copyLink(thingId: string): Promise<void> {
  await navigator.clipboard.writeText(
    `${window.location.origin}/thing/${thingId}`,
  );
  showToast({ message: 'Link copied. It opens only for your account.' });
}

export function DetailActions({
  thing,
  onDeleted,
}: {
  thing: ThingSummary;
  onDeleted(): void;
}): ReactElement {
  const { editThing, duplicateThing } = useOpenThingEditor();
  const { askToMove, askToDelete } = useMoveAndDelete([thing]);
  return (
    <div className={styles.actions}>
      <Button
        variant="tonal"
        icon={mdiPencilOutline}
        onPress={() => editThing(thing.id)}
      >
        Edit
      </Button>
      <Button icon={mdiArrowRightTop} onPress={() => askToMove()}>
        Move
      </Button>
      <Menu
        trigger={<Button icon={mdiDotsHorizontal} aria-label="More actions" />}
      >
        <MenuItem
          icon={mdiContentDuplicate}
          onAction={() => duplicateThing(thing.id)}
        >
          Duplicate
        </MenuItem>
        <MenuItem
          icon={mdiLinkVariant}
          onAction={() => copyLink(thing.id).catch(showErrorToast)}
        >
          Copy link
        </MenuItem>
        <DocumentMenuItems thing={thing} />
        <MenuItem
          icon={mdiTrashCanOutline}
          isDestructive
          onAction={() => askToDelete(onDeleted)}
        >
          Delete
        </MenuItem>
      </Menu>
    </div>
  );
}
