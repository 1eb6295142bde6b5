import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import type { Control } from 'react-hook-form';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { useAutosave } from '@app/features/autosave/hooks/useAutosave';
import { useThingLimitGuard } from '@app/features/editor/hooks/useThingLimitGuard';
import type { Action } from '@app/hooks/useAction';
import { useAction } from '@app/hooks/useAction';
import { usePreferences } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';
import { PHOTO_LIMIT_MESSAGE } from '@data/attachments/attachmentRepository';
import { importPhoto } from '@data/attachments/importFiles';
import type { ThingLimitError } from '@data/errors';
import { UserError } from '@data/errors';
import type { SourceFile } from '@data/files/FileStore';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useAttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';
import { LIMITS } from '@data/records/limits';
import { createThingFields, thingShape } from '@data/records/thing';
import { saveThing } from '@data/things/saveThing';

const formSchema = z.object({ name: thingShape.name });
type FormValues = z.infer<typeof formSchema>;

interface RapidAdd {
  control: Control<FormValues>;
  attachments: AttachmentDrafts;
  /** The ids of the Things added so far, the latest first. */
  addedIds: string[];
  limitError: ThingLimitError | null;
  addPhoto(photo: Promise<SourceFile>): Promise<void>;
  addThing: Action<[]>;
}

export function useRapidAdd(parentId: string | null): RapidAdd {
  const inventory = useInventory();
  const { currency } = usePreferences();
  const { haptics } = useServices();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const attachments = useAttachmentDrafts([]);
  const { limitError, writeWithinLimit } = useThingLimitGuard();
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const photoImport = useRef<Promise<void>>(undefined);
  const [autosaveId] = useState(() => createUuid());
  const fields = createThingFields({ parentId, currency });
  useAutosave({
    id: autosaveId,
    editor: 'thing',
    draft: { fields },
    form,
    attachments,
  });

  async function importCapture(photo: Promise<SourceFile>): Promise<void> {
    const source = await photo;
    if (attachments.getEdit().added.length >= LIMITS.photoCount) {
      await inventory.files.removeTemporaryFile(source.uri);
      throw new UserError(PHOTO_LIMIT_MESSAGE);
    }
    await attachments.importSources([source], importPhoto);
  }

  function addPhoto(photo: Promise<SourceFile>): Promise<void> {
    form.setFocus('name');
    photoImport.current = importCapture(photo);
    return photoImport.current;
  }

  async function saveName({ name }: FormValues): Promise<void> {
    // The user can type a name faster than the camera delivers its photo.
    await Promise.allSettled([photoImport.current]);
    const edit = {
      id: createUuid(),
      fields: { ...fields, name },
      attachments: attachments.getEdit(),
    };
    if (await writeWithinLimit(() => saveThing(inventory, edit))) {
      haptics.playFeedback('success');
      setAddedIds(ids => [edit.id, ...ids]);
      edit.attachments.added.forEach(photo =>
        attachments.removeDraft(photo.id),
      );
      form.reset();
      // Someone who takes photos needs the viewfinder next; someone who only types, the keyboard.
      if (edit.attachments.added.length > 0) {
        Keyboard.dismiss();
      }
    }
  }

  const addThing = useAction(
    () => form.handleSubmit(saveName)(),
    'Couldn’t save',
  );

  return {
    control: form.control,
    attachments,
    addedIds,
    limitError,
    addPhoto,
    addThing,
  };
}
