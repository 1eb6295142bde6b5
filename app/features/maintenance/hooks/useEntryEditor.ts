import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useToast } from '@app/components/toast/useToast';
import { useAutosave } from '@app/features/autosave/hooks/useAutosave';
import { type Action, useAction } from '@app/hooks/useAction';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import type { EntryAutosave } from '@data/autosave/Autosave';
import {
  type AttachmentDrafts,
  useAttachmentDrafts,
} from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';
import { describeEntryDeletion } from '@data/maintenance/describeMaintenance';
import type { EntryDraft } from '@data/maintenance/entryDraft';
import { deleteEntry, saveEntry } from '@data/maintenance/entryRepository';
import { type EntryForm, useEntryForm } from '@data/maintenance/useEntryForm';
import type { EntryFields } from '@data/records/entry';
import { formatDate } from '@data/values/calendarDate';

interface EntryEditor {
  form: EntryForm;
  attachments: AttachmentDrafts;
  saveForm: Action<[]>;
  removeEntry: Action<[]>;
}

export function useEntryEditor(
  draft: EntryDraft,
  autosave?: EntryAutosave,
): EntryEditor {
  const inventory = useInventory();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { dialogs, locale } = useServices();
  const [autosaveId] = useState(() => autosave?.id ?? createUuid());
  const id = draft.entryId ?? autosaveId;
  const [initialFields] = useState(draft.fields);
  const [isClosing, setIsClosing] = useState(false);
  const form = useEntryForm(initialFields, locale, autosave?.values);
  const attachments = useAttachmentDrafts(
    draft.attachments,
    autosave?.attachments,
  );
  const { allowRemoval } = useAutosave({
    id: autosaveId,
    editor: 'entry',
    draft,
    form,
    attachments,
    isRestored: Boolean(autosave),
  });

  function closeEditor(): void {
    setIsClosing(true);
    allowRemoval();
    navigation.goBack();
  }

  async function saveFields(fields: EntryFields): Promise<void> {
    Keyboard.dismiss();
    await saveEntry(inventory, {
      id,
      fields,
      initialFields: draft.entryId ? initialFields : undefined,
      attachments: attachments.getEdit(),
    });
    closeEditor();
    if (!draft.entryId && fields.nextDue) {
      showToast({
        message: `Logged. Next due ${formatDate(fields.nextDue, locale)}.`,
      });
    }
  }

  const saveForm = useAction(
    () => form.handleSubmit(saveFields)(),
    'Couldn’t save',
  );

  const removeEntry = useAction(async () => {
    const choice = await dialogs.showActionSheet({
      ...describeEntryDeletion(draft),
      actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (choice === 'delete') {
      await deleteEntry(inventory, id);
      closeEditor();
    }
  }, 'Couldn’t delete the entry');

  // Save stays busy while the modal closes, when a second tap would close the screen beneath.
  return {
    form,
    attachments,
    removeEntry,
    saveForm: {
      runAction: saveForm.runAction,
      isRunning: saveForm.isRunning || isClosing,
    },
  };
}
