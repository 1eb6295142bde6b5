import { type ReactElement, useMemo } from 'react';
import {
  mdiArrowRightTop,
  mdiClose,
  mdiTrashCanOutline,
  mdiTrayArrowUp,
} from '@mdi/js';

import { exportCsv } from '@data/csv/exportCsv';
import { useInventory } from '@data/hooks/useInventory';
import { formatTotals } from '@data/values/formatMoney';
import { sumValues } from '@data/values/money';
import { Button } from '@web/components/Button';
import { showErrorToast } from '@web/components/toast/showToast';
import { DocumentButtons } from '@web/features/documents/components/DocumentButtons';
import { useMoveAndDelete } from '@web/features/move/useMoveAndDelete';
import { saveFile } from '@web/files/saveFile';

import type { Selection } from '../hooks/useSelection';
import styles from './SelectionBar.module.css';

export function SelectionBar({
  selection,
}: {
  selection: Selection;
}): ReactElement {
  const inventory = useInventory();
  const { things, clearSelection } = selection;
  const { askToMove, askToDelete } = useMoveAndDelete(things);
  const totals = useMemo(() => sumValues(things), [things]);

  async function exportSelection(): Promise<void> {
    const file = await exportCsv(
      inventory,
      things.map(({ id }) => id),
    );
    saveFile(file.uri, file.fileName);
  }

  return (
    <section aria-label="Selection" className={styles.bar}>
      <div role="status" className={styles.summary}>
        <strong>{things.length.toLocaleString('en')} selected</strong>{' '}
        {formatTotals(totals, inventory.locale)}
      </div>
      <div className={styles.actions}>
        <Button
          variant="plain"
          icon={mdiArrowRightTop}
          onPress={() => askToMove(clearSelection)}
        >
          Move
        </Button>
        <DocumentButtons things={things} />
        <Button
          variant="plain"
          icon={mdiTrayArrowUp}
          onPress={() => exportSelection().catch(showErrorToast)}
        >
          Export
        </Button>
        <Button
          variant="plain"
          icon={mdiTrashCanOutline}
          className={styles.delete}
          onPress={() => askToDelete(clearSelection)}
        >
          Delete
        </Button>
      </div>
      <Button
        variant="plain"
        icon={mdiClose}
        aria-label="Clear selection"
        onPress={clearSelection}
      />
    </section>
  );
}
