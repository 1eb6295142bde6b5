import { useMutation } from '@tanstack/react-query';
import { useNavigate } from 'react-router';

import type { ThingDraft } from '@data/things/thingDraft';
import { type ThingFormState, useThingForm } from '@data/things/useThingForm';
import { useCloseDialog } from '@web/components/dialog/useDialog';
import { useThingPath } from '@web/hooks/useThingPath';

import { useSavedToast } from './useSavedToast';

interface ThingEditor extends Omit<ThingFormState, 'saveDraft'> {
  submitForm(): void;
  isSaving: boolean;
  error: Error | null;
}

export function useThingEditor(draft: ThingDraft): ThingEditor {
  const navigate = useNavigate();
  const getThingPath = useThingPath();
  const closeDialog = useCloseDialog();
  const showSavedToast = useSavedToast();
  const { thingId, form, attachments, saveDraft } = useThingForm(draft);

  const { mutate, isPending, error } = useMutation({
    mutationFn: saveDraft,
    onSuccess(thing) {
      closeDialog();
      showSavedToast(thing.id, thing.name);
      if (!draft.stored) {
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
