import { UserError } from '@data/errors';
import { useInventory } from '@data/hooks/useInventory';
import { createThingFields, type ThingKind } from '@data/records/thing';
import { readThingDraft } from '@data/things/thingDraft';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { showErrorToast } from '@web/components/toast/showToast';
import { useDefaultCurrency } from '@web/hooks/useDefaultCurrency';

import { ThingEditorDialog } from '../components/ThingEditorDialog';

interface ThingEditorOpeners {
  addThing(fields: { kind?: ThingKind; parentId?: string | null }): void;
  editThing(thingId: string): void;
  duplicateThing(thingId: string): void;
}

/** An editor gets a snapshot, so a change that syncs later cannot replace what the user has typed. */
export function useOpenThingEditor(): ThingEditorOpeners {
  const inventory = useInventory();
  const currency = useDefaultCurrency();
  const openDialog = useOpenDialog();

  async function openStoredThing(
    title: string,
    thingId: string,
    isDuplicate: boolean,
  ): Promise<void> {
    const draft = await readThingDraft(
      inventory.database,
      thingId,
      isDuplicate,
    );
    if (!draft) {
      throw new UserError('This Thing was deleted');
    }
    openDialog(<ThingEditorDialog title={title} draft={draft} />);
  }

  return {
    addThing({ kind = 'item', parentId }) {
      const parent = parentId
        ? inventory.catalog.getThing(parentId)
        : undefined;
      const fields = createThingFields({
        kind,
        parentId: parent?.id ?? null,
        currency,
      });
      openDialog(<ThingEditorDialog title="New Thing" draft={{ fields }} />);
    },
    editThing: thingId =>
      openStoredThing('Edit Thing', thingId, false).catch(showErrorToast),
    duplicateThing: thingId =>
      openStoredThing('Duplicate Thing', thingId, true).catch(showErrorToast),
  };
}
