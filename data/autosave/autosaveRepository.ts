import isEqual from 'lodash/isEqual';

import { discardUnsavedDrafts } from '@data/attachments/discardUnsavedDrafts';
import type { Inventory } from '@data/inventory/Inventory';

import type { Autosave } from './Autosave';

/** Replaces the autosave that has `id`. Null removes it, and leaves its files to its editor. */
export function writeAutosave(
  inventory: Inventory,
  id: string,
  autosave: Autosave | null,
): Promise<void> {
  return inventory.runTransaction(transaction => {
    const stored = inventory.metadata.autosaves;
    const others = stored.filter(other => other.id !== id);
    const autosaves = autosave ? [...others, autosave] : others;
    if (!isEqual(autosaves, stored)) {
      transaction.setMetadata({ autosaves });
    }
  }, 'sync');
}

/** Removes `autosave` and the files that only it refers to. */
export async function discardAutosave(
  inventory: Inventory,
  autosave: Autosave,
): Promise<void> {
  await writeAutosave(inventory, autosave.id, null);
  await discardUnsavedDrafts(inventory, autosave.attachments);
}
