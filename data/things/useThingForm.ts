import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import type { ThingAutosave } from '@data/autosave/Autosave';
import {
  type AttachmentDrafts,
  useAttachmentDrafts,
} from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';
import type { Thing, ThingFields } from '@data/records/thing';

import { saveThing } from './saveThing';
import type { ThingDraft } from './thingDraft';
import {
  createThingFormSchema,
  type ThingFormValues,
  toThingFormValues,
} from './thingForm';
import { useCopyPhotos } from './useCopyPhotos';

export interface ThingFormState {
  thingId: string;
  form: UseFormReturn<ThingFormValues, unknown, ThingFields>;
  attachments: AttachmentDrafts;
  /** Saves the validated `fields` with the photo changes. Rejects as saveThing does. */
  saveDraft(fields: ThingFields): Promise<Thing>;
}

/** The state of a Thing's editor. It reads `draft` and `autosave` once, when the editor opens. */
export function useThingForm(
  draft: ThingDraft,
  autosave?: ThingAutosave,
): ThingFormState {
  const inventory = useInventory();
  const [{ fields: initialFields, stored, photosToCopy }] = useState(draft);
  const [thingId] = useState(() => stored?.id ?? autosave?.id ?? createUuid());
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

  useCopyPhotos(photosToCopy, attachments);

  function saveDraft(fields: ThingFields): Promise<Thing> {
    return saveThing(inventory, {
      id: thingId,
      fields,
      initialFields: stored && initialFields,
      attachments: attachments.getEdit(),
    });
  }

  return { thingId, form, attachments, saveDraft };
}
