import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useInventory } from '@data/hooks/useInventory';
import { describeThings } from '@data/things/describeThing';
import { useOpenDialog } from '@web/components/dialog/useDialog';

import { DeleteThingsDialog } from './DeleteThingsDialog';
import { moveWithUndo } from './moveWithUndo';
import { ParentDialog } from './ParentDialog';

interface MoveAndDelete {
  askToMove(onMoved?: () => void): void;
  askToDelete(onDeleted: () => void): void;
}

export function useMoveAndDelete(things: ThingSummary[]): MoveAndDelete {
  const inventory = useInventory();
  const openDialog = useOpenDialog();
  return {
    askToMove: onMoved =>
      openDialog(
        <ParentDialog
          title={`Move ${describeThings(things)}`}
          movedThings={things}
          onChoose={parentId =>
            moveWithUndo(
              inventory,
              things.map(({ id }) => id),
              parentId,
            ).then(onMoved)
          }
        />,
      ),
    askToDelete: onDeleted =>
      openDialog(<DeleteThingsDialog things={things} onDeleted={onDeleted} />),
  };
}
