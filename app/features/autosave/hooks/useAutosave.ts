import { useEffect, useRef } from 'react';
import cloneDeep from 'lodash/cloneDeep';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import {
  type DiscardConfirmation,
  useDiscardConfirmation,
} from '@app/hooks/useDiscardConfirmation';
import { useLatestCallback } from '@app/hooks/useLatestCallback';
import type { Autosave } from '@data/autosave/Autosave';
import { writeAutosave } from '@data/autosave/autosaveRepository';
import { StorageFullError } from '@data/errors';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';

interface AutosaveOptions<Values extends FieldValues> extends Pick<
  Autosave,
  'id' | 'editor' | 'draft'
> {
  form: Pick<UseFormReturn<Values>, 'formState' | 'getValues' | 'subscribe'>;
  attachments: AttachmentDrafts;
  /** Whether the editor opened with an autosave's changes. */
  isRestored?: boolean;
}

/**
 * Protects an editor's unsaved changes: asks before they are discarded, and
 * stores them until the editor closes. iOS ends the app when a permission
 * changes, and Android may end it behind the camera or a picker.
 */
export function useAutosave<Values extends FieldValues>({
  form,
  attachments: { drafts: attachments, hasChanges: hasAttachmentChanges },
  isRestored = false,
  ...identity
}: AutosaveOptions<Values>): DiscardConfirmation {
  const inventory = useInventory();
  const isClosed = useRef(false);
  const hasChanges =
    form.formState.isDirty || hasAttachmentChanges || isRestored;

  const updateAutosave = useLatestCallback(() => {
    // The form changes its values in place.
    const values = cloneDeep(form.getValues());
    const autosave =
      hasChanges && !isClosed.current
        ? ({ ...identity, values, attachments } as Autosave)
        : null;
    writeAutosave(inventory, identity.id, autosave).catch(error => {
      // Save reports a full disk to the user.
      if (!(error instanceof StorageFullError)) {
        console.warn(`Failed to write autosave "${identity.id}"`, error);
      }
    });
  });

  useEffect(() => {
    updateAutosave();
    return form.subscribe({
      formState: { values: true },
      callback: updateAutosave,
    });
  }, [form, hasChanges, attachments, updateAutosave]);

  // Not on unmount: Android also unmounts the app when it destroys the activity.
  return useDiscardConfirmation(hasChanges, () => {
    isClosed.current = true;
    updateAutosave();
  });
}
