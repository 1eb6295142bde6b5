import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useAutosave } from '@app/features/autosave/hooks/useAutosave';
import type { Action } from '@app/hooks/useAction';
import { useAction } from '@app/hooks/useAction';
import type { ThingAutosave } from '@data/autosave/Autosave';
import type { ThingLimitError } from '@data/errors';
import { ValidationError } from '@data/errors';
import type { ThingFields } from '@data/records/thing';
import type { ThingDraft } from '@data/things/thingDraft';
import { type ThingFormState, useThingForm } from '@data/things/useThingForm';

import { useThingLimitGuard } from './useThingLimitGuard';

interface ThingEditorOptions {
  draft: ThingDraft;
  autosave?: ThingAutosave;
  onSaved(thingId: string): void;
  /** Called when a rule that spans Things refuses the save. */
  onRefused(): void;
}

interface ThingEditor extends Omit<ThingFormState, 'saveDraft'> {
  limitError: ThingLimitError | null;
  saveForm: Action<[]>;
}

export function useThingEditor({
  draft,
  autosave,
  onSaved,
  onRefused,
}: ThingEditorOptions): ThingEditor {
  const { thingId, form, attachments, saveDraft } = useThingForm(
    draft,
    autosave,
  );
  const { limitError, writeWithinLimit } = useThingLimitGuard();
  // A stored Thing can have several autosaves.
  const [autosaveId] = useState(
    () => autosave?.id ?? (draft.stored ? createUuid() : thingId),
  );
  const { allowRemoval } = useAutosave({
    id: autosaveId,
    editor: 'thing',
    // Without photosToCopy: the copies are among the attachments.
    draft: { fields: draft.fields, stored: draft.stored },
    form,
    attachments,
    isRestored: Boolean(autosave),
  });

  async function saveFields(fields: ThingFields): Promise<void> {
    Keyboard.dismiss();
    try {
      if (await writeWithinLimit(() => saveDraft(fields))) {
        allowRemoval();
        onSaved(thingId);
      } else {
        onRefused();
      }
    } catch (error) {
      if (
        !(error instanceof ValidationError) ||
        (error.field !== 'parentId' && error.field !== 'kind')
      ) {
        throw error;
      }
      form.setError(error.field, { message: error.message });
      onRefused();
    }
  }

  const saveForm = useAction(
    () => form.handleSubmit(saveFields)(),
    'Couldn’t save',
  );

  return { thingId, form, attachments, limitError, saveForm };
}
