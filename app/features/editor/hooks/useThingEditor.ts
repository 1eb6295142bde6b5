import { useState } from 'react';
import { Keyboard } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseFormReturn } from 'react-hook-form';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useAutosave } from '@app/features/autosave/hooks/useAutosave';
import type { Action } from '@app/hooks/useAction';
import { useAction } from '@app/hooks/useAction';
import type { ThingAutosave } from '@data/autosave/Autosave';
import type { ThingLimitError } from '@data/errors';
import { ValidationError } from '@data/errors';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useAttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';
import type { ThingFields } from '@data/records/thing';
import { saveThing } from '@data/things/saveThing';
import type { ThingDraft } from '@data/things/thingDraft';
import type { ThingFormValues } from '@data/things/thingForm';
import {
  createThingFormSchema,
  toThingFormValues,
} from '@data/things/thingForm';
import { useCopyPhotos } from '@data/things/useCopyPhotos';

import { useThingLimitGuard } from './useThingLimitGuard';

interface ThingEditorOptions {
  draft: ThingDraft;
  autosave?: ThingAutosave;
  onSaved(thingId: string): void;
  /** Called when a rule that spans Things refuses the save. */
  onRefused(): void;
}

interface ThingEditor {
  thingId: string;
  form: UseFormReturn<ThingFormValues, unknown, ThingFields>;
  attachments: AttachmentDrafts;
  limitError: ThingLimitError | null;
  saveForm: Action<[]>;
}

export function useThingEditor({
  draft,
  autosave,
  onSaved,
  onRefused,
}: ThingEditorOptions): ThingEditor {
  const inventory = useInventory();
  const [{ fields: initialFields, stored, photosToCopy }] = useState(draft);
  const [autosaveId] = useState(() => autosave?.id ?? createUuid());
  const thingId = stored?.id ?? autosaveId;
  const [schema] = useState(() => createThingFormSchema(inventory.locale));

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...toThingFormValues(initialFields, inventory.locale),
      ...autosave?.values,
    },
  });
  const attachments = useAttachmentDrafts(
    stored?.photos ?? [],
    autosave?.attachments,
  );
  const { limitError, writeWithinLimit } = useThingLimitGuard();
  const { allowRemoval } = useAutosave({
    id: autosaveId,
    editor: 'thing',
    // Without photosToCopy: the copies are among the attachments.
    draft: { fields: initialFields, stored },
    form,
    attachments,
    isRestored: Boolean(autosave),
  });

  useCopyPhotos(photosToCopy, attachments);

  async function saveFields(fields: ThingFields): Promise<void> {
    Keyboard.dismiss();
    const edit = {
      id: thingId,
      fields,
      initialFields: stored && initialFields,
      attachments: attachments.getEdit(),
    };
    try {
      if (await writeWithinLimit(() => saveThing(inventory, edit))) {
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
