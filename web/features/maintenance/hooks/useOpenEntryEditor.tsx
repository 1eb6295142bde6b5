import { UserError } from '@data/errors';
import { useInventory } from '@data/hooks/useInventory';
import { type EntryTarget, readEntryDraft } from '@data/maintenance/entryDraft';
import { getToday } from '@data/values/calendarDate';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { showErrorToast } from '@web/components/toast/showToast';

import { EntryEditorDialog } from '../components/EntryEditorDialog';

export function useOpenEntryEditor(): (target: EntryTarget) => void {
  const inventory = useInventory();
  const openDialog = useOpenDialog();

  async function openEditor(target: EntryTarget): Promise<void> {
    const thing = inventory.catalog.getThing(target.thingId);
    const draft =
      thing &&
      (await readEntryDraft(inventory.database, target, {
        date: getToday(),
        currency: thing.currency,
      }));
    if (!draft) {
      throw new UserError('This entry was deleted');
    }
    openDialog(<EntryEditorDialog thingName={thing.name} draft={draft} />);
  }
  return target => openEditor(target).catch(showErrorToast);
}
