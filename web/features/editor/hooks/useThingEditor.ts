import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { v4 as createUuid } from 'uuid';

import {
  type AttachmentDrafts,
  useAttachmentDrafts,
} from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';
import type { ThingFields } from '@data/records/thing';
import { saveThing } from '@data/things/saveThing';
import type { ThingDraft } from '@data/things/thingDraft';
import {
  createThingFormSchema,
  type ThingFormValues,
  toThingFormValues,
} from '@data/things/thingForm';
import { useCopyPhotos } from '@data/things/useCopyPhotos';
import { useCloseDialog } from '@web/components/dialog/useDialog';
import { useThingPath } from '@web/hooks/useThingPath';

import { useSavedToast } from './useSavedToast';

interface ThingEditor {
  thingId: string;
  form: UseFormReturn<ThingFormValues, unknown, ThingFields>;
  attachments: AttachmentDrafts;
  submitForm(): void;
  isSaving: boolean;
  error: Error | null;
}

export function useThingEditor({
  fields: initialFields,
  stored,
  photosToCopy,
}: ThingDraft): ThingEditor {
  const inventory = useInventory();
  const navigate = useNavigate();
  const getThingPath = useThingPath();
  const closeDialog = useCloseDialog();
  const showSavedToast = useSavedToast();
  const [thingId] = useState(() => stored?.id ?? createUuid());
  const [schema] = useState(() => createThingFormSchema(inventory.locale));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toThingFormValues(initialFields, inventory.locale),
  });
  const attachments = useAttachmentDrafts(stored?.photos ?? []);

  useCopyPhotos(photosToCopy, attachments);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (fields: ThingFields) =>
      saveThing(inventory, {
        id: thingId,
        fields,
        initialFields: stored && initialFields,
        attachments: attachments.getEdit(),
      }),
    onSuccess(thing) {
      closeDialog();
      showSavedToast(thing.id, thing.name);
      if (!stored) {
        void navigate(getThingPath(thing.id));
      }
    },
  });

  return {
    thingId,
    form,
    attachments,
    submitForm: form.handleSubmit(fields => mutate(fields)),
    isSaving: isPending,
    error,
  };
}
